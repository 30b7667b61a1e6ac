/* eslint-disable @typescript-eslint/no-require-imports -- mock factories run before imports */
import { resetApp } from './app';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-file-system', () => require('./device').fileSystem);
jest.mock('expo-notifications', () => require('./device').notifications);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => true),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@expo/vector-icons/Feather', () => 'Feather');
jest.mock('@expo/vector-icons/FontAwesome6', () => 'FontAwesome6');
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  DashPathEffect: 'DashPathEffect',
  Line: 'Line',
  RoundedRect: 'RoundedRect',
  vec: (x, y) => ({ x, y }),
}));

beforeEach(resetApp);
