import type { Notifier } from '../models/alerts';

/** On the web an alert is a toast in the open page, which needs no permission. */
export const notifier: Notifier = {
  permission: async () => 'granted',
  requestPermission: async () => 'granted',
  show: async () => false,
  onOpened: () => () => {},
  setBackgroundChecks: async () => {},
  dismissAll: async () => {},
};
