import { deviceStorage } from './deviceStorage';

export interface StoredValue<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value | null) => Promise<void>;
}

/** A value that outlives a restart, and is wiped at sign-out. */
export function storedValue<Value>(key: string): StoredValue<Value> {
  return {
    async read() {
      try {
        return JSON.parse(
          (await deviceStorage.getItem(key)) ?? 'null',
        ) as Value | null;
      } catch {
        return null;
      }
    },
    write: value =>
      value === null
        ? deviceStorage.removeItem(key)
        : deviceStorage.setItem(key, JSON.stringify(value)),
  };
}
