// Stands in for the Swift and Kotlin that jest-expo leaves empty, with the library's own mock where it has one.
import { NativeModules } from 'react-native';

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
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const keychain = new Map();
const networkListeners = new Set();

export const network = {
  isConnected: true,
  set(isConnected) {
    network.isConnected = isConnected;
    for (const listener of networkListeners) listener({ isConnected });
  },
};

export const native = Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
  ExpoNetwork: {
    getNetworkStateAsync: async () => ({ isConnected: network.isConnected }),
    addListener(_, listener) {
      networkListeners.add(listener);
      return { remove: () => networkListeners.delete(listener) };
    },
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
  },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoImage: {},
});

Object.assign(NativeModules, {
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
});

// Node's would turn a file's description into text.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// The live socket never connects.
globalThis.WebSocket = class {
  close() {}
};
