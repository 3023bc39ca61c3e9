import 'react-native-gesture-handler/jestSetup';

// React captures a stack trace for each element, which is slow at jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Native modules, replaced by the mocks that their own packages ship.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-notifications ships no mock, and importing it fails under the Android preset.
jest.mock('expo-notifications', () => ({ getDevicePushTokenAsync: jest.fn() }));

// The mock of jest-expo returns undefined from `randomUUID`.
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
