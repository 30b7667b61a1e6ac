import { routes, type Notification } from '@cafeteria/contract';
import { AppState, Platform } from 'react-native';
import type { PushGateway } from '../models/alerts';
import { storedValue } from '../storage/storedValue';
import { call } from './api';

const POLL_MS = 15_000;

/** Absent until this device has first looked. `lastId` is absent if it found none. */
const position = storedValue<{ lastId?: string }>('alerts');
const handlers = new Set<(message: Notification) => unknown>();
let timer: ReturnType<typeof setInterval> | undefined;
let reading: Promise<Notification[]> | undefined;
let registrations = 0;

async function readUnseen(): Promise<Notification[]> {
  const startedIn = registrations;
  const seen = await position.read();
  const unseen: Notification[] = [];
  let cursor = seen?.lastId;
  let more = true;
  while (more) {
    const { items, nextCursor } = await call(routes.listNotifications, {
      query: { cursor },
    });
    unseen.push(...items);
    cursor = items.at(-1)?.id ?? cursor;
    more = nextCursor !== null && items.length > 0;
  }
  if (startedIn !== registrations) return [];
  await position.write({ lastId: cursor });
  // What was sent before this device first looked is old news.
  return seen ? unseen : [];
}

/** Gives each new alert to one caller only, though the app and its background task both ask. */
export async function takeNewAlerts(): Promise<Notification[]> {
  if (reading) return [];
  reading = readUnseen();
  try {
    return await reading;
  } finally {
    reading = undefined;
  }
}

async function poll(): Promise<void> {
  if (AppState.currentState === 'background') return;
  // A poll that fails loses nothing: the next starts from the same place.
  const messages = await takeNewAlerts().catch(() => []);
  messages.forEach(message => handlers.forEach(handler => handler(message)));
}

export function stopPolling(): void {
  clearInterval(timer);
  registrations += 1;
}

/** Needs no push vendor: it asks the server while the app is open. */
export const pollingGateway: PushGateway = {
  async register(token) {
    clearInterval(timer);
    timer = setInterval(poll, POLL_MS);
    const platform = Platform.select({
      ios: 'ios',
      android: 'android',
      default: 'web',
    } as const);
    await Promise.all([
      poll(),
      call(routes.registerDevice, { body: { platform, token } }),
    ]);
  },

  async unregister() {
    stopPolling();
    await position.write(null);
    await call(routes.unregisterDevice);
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
