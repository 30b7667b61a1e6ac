import type { Notification } from '@cafeteria/contract';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

/** How alerts reach a device. A push vendor would be another implementation. */
export interface PushGateway {
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Gives a function that removes the handler. */
  onMessage: (handler: (message: Notification) => unknown) => () => void;
}

/** The system's own notifications. */
export interface Notifier {
  permission: () => Promise<AlertPermission>;
  requestPermission: () => Promise<AlertPermission>;
  /** False when the system will not show it. */
  show: (message: Notification) => Promise<boolean>;
  /** Also reports the tap that started the app. Gives a function that stops it. */
  onOpened: (handler: (studentId: string) => void) => () => void;
  /** Whether the system wakes the app now and then to look for alerts. */
  setBackgroundChecks: (enabled: boolean) => Promise<void>;
  dismissAll: () => Promise<void>;
}
