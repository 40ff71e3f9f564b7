// Stands in for the Swift and Kotlin that jest-expo leaves empty, with the library's own mock where it has one.

process.env.EXPO_PUBLIC_API_URL = 'https://booklet.example.org/';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const { requireNativeModule } = jest.requireActual('expo');
const { NativeModules } = jest.requireActual('react-native');

const keychain = new Map();
Object.assign(requireNativeModule('ExpoSecureStore'), {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(async (key) => keychain.get(key) ?? null),
  setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
  deleteValueWithKeyAsync: jest.fn(async (key) => keychain.delete(key)),
});
Object.assign(requireNativeModule('ExpoCrypto'), {
  randomUUID: jest.requireActual('node:crypto').randomUUID,
});
Object.assign(requireNativeModule('ExpoNetwork'), {
  getNetworkStateAsync: async () => ({ isConnected: true }),
});
Object.assign(NativeModules, {
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCWebViewModule: {},
});

// The live socket never connects.
globalThis.WebSocket = class {
  close() {}
};
