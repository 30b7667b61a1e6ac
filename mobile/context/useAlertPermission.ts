import { useEffect } from 'react';
import { create } from 'zustand';
import { notifier } from '../clients/notifier';
import type { AlertPermission } from '../models/alerts';
import { useAppActive } from '../utils/useAppActive';

const useKnown = create<{ permission?: AlertPermission }>(() => ({}));

const remember = (permission: AlertPermission): void =>
  useKnown.setState({ permission });
const request = (): Promise<void> =>
  notifier.requestPermission().then(remember);

/** It is read again on each return to the app, which may be from system settings. */
export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  request: () => Promise<void>;
} {
  const active = useAppActive();
  useEffect(() => {
    if (active) void notifier.permission().then(remember);
  }, [active]);
  return { permission: useKnown(state => state.permission), request };
}
