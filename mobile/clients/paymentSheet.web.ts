import { i18n } from '../locales';
import type { PaymentSheet } from '../models/payment';

const FEATURES = 'popup,width=480,height=760';

let popup: Window | null = null;
let isBlank = false;

function close(): void {
  popup?.close();
  popup = null;
  isBlank = false;
}

// `noopener` would give no handle to send to the page later, so the tie is cut by hand.
function reserve(): void {
  if (isBlank && !popup?.closed) return;
  close();
  popup = window.open('', '_blank', FEATURES);
  if (!popup) return;
  isBlank = true;
  popup.opener = null;
  popup.document.body.textContent = i18n.t('topup.opening');
  popup.document.body.style.cssText = 'font: 16px system-ui; padding: 24px';
}

export const paymentSheet: PaymentSheet = {
  reserve,
  show(url) {
    reserve();
    // The blank window has our origin, so any other scheme could run as the app.
    if (!popup || !/^https?:\/\//i.test(url)) {
      close();
      return false;
    }
    isBlank = false;
    popup.location.replace(url);
    return true;
  },
  close,
  // A window at another origin cannot be watched, but our own focus can.
  onReturn(listener) {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
};
