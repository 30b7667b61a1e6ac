import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

// In development the server usually runs on the computer that runs Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const serverAddress: string =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ??
  `http://${metroHost ?? 'localhost'}:${DEFAULT_PORT}`;
