import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

// The background check for alerts reads it while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function readRefreshToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeRefreshToken(token: string | null): Promise<void> {
  return token === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
