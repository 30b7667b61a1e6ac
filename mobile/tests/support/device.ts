/* eslint-disable max-classes-per-file */
// Stand-ins for the phone's own modules, written from their types.

export const keychain = new Map<string, string>();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async key => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => {
    keychain.set(key, value);
  },
  deleteItemAsync: async key => {
    keychain.delete(key);
  },
};

/** The files in app storage, by URI. */
export const savedFiles = new Map<string, Uint8Array>();

class Directory {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }

  private contents = () =>
    [...savedFiles.keys()].filter(uri => uri.startsWith(this.uri));

  get exists() {
    return this.contents().length > 0;
  }

  create = jest.fn();

  delete = () => this.contents().forEach(uri => savedFiles.delete(uri));
}

class File extends Directory {
  write = bytes => savedFiles.set(this.uri, bytes);

  arrayBuffer = async () => savedFiles.get(this.uri).buffer;
}

export const fileSystem = {
  Directory,
  File,
  Paths: { cache: { uri: 'file:///app/cache' } },
};

export const notificationPermission = { status: 'granted', canAskAgain: true };

const permission = async () => ({
  ...notificationPermission,
  granted: notificationPermission.status === 'granted',
});

export const notifications = {
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(permission),
  requestPermissionsAsync: jest.fn(permission),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
};
