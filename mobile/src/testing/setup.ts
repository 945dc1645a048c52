// Loaded for the first time under the router's fake timers, this reads every zone as UTC.
import '@date-fns/tz';
import 'react-native-gesture-handler/jestSetup';

import '@/i18n';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }) => children,
}));
jest.mock('react-native-nitro-modules', () => ({}));
// The router's test library swaps in Reanimated's mock, which is too thin for the UI library.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet'));
jest.mock('uniwind', () => {
  const greys = Array(100).fill('#808080');
  return {
    ...jest.requireActual('uniwind'),
    useCSSVariable: (name) => (Array.isArray(name) ? greys : greys[0]),
  };
});
jest.mock('socket.io-client', () => ({ io: require('./fake-socket').openFakeSocket }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});
jest.mock('expo-iap', () => require('../lib/billing/testing/fake-iap'));
