import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { i18n } from '../locales';
import type { PaymentSheet } from '../models/payment';
import { toast } from '../utils/toast';

const RETURN_LINK = 'cafeteria://payment-return';

const listeners = new Set<() => void>();
let isOpen = false;

// Of the library's two sheets, only this one reports its closing on Android and
// catches the return link on iOS. A private session spares iOS's "sign in" prompt.
async function present(url: string): Promise<void> {
  isOpen = true;
  try {
    await openAuthSessionAsync(url, RETURN_LINK, {
      preferEphemeralSession: true,
    });
  } catch {
    toast(i18n.t('topup.noBrowser'), { kind: 'error' });
  }
  isOpen = false;
  listeners.forEach(listener => listener());
}

export const paymentSheet: PaymentSheet = {
  reserve() {},
  show(url) {
    if (!isOpen) void present(url);
    return true;
  },
  close() {
    // Android cannot close a Custom Tab; there the return page leads back.
    if (isOpen && Platform.OS === 'ios') dismissAuthSession();
  },
  onReturn(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
