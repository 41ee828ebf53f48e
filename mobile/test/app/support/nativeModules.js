/** Stands in for native code, with each library's own test double where it has one. */
import 'react-native-gesture-handler/jestSetup';
import './hermes.js';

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

// FlashList's own jestSetup does this too, but also swaps the list for an export that has gone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(390, 600),
    measureFirstChildLayout: sized(390, 600),
    measureItemLayout: sized(130, 150),
  };
});

// Jest has no XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { version: '1.0.0', extra: { apiUrl: process.env.API_URL } },
  },
}));

jest.mock('expo-crypto', () => {
  const { hash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => randomUUID(),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding }) => hash('sha256', text, encoding),
  };
});

jest.mock('expo-file-system', () => jest.requireActual('../../glance/fakeDisk.js'));
jest.mock('expo-notifications', () => jest.requireActual('../../glance/fakeNotifications.js'));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('A picture') }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(() => null),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group',
  createWidget: () => ({ getTimeline: async () => [], updateSnapshot() {} }),
}));

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: Object.assign(new globalThis.expo.EventEmitter(), {
    isRecognitionAvailable: () => true,
    requestPermissionsAsync: async () => ({ granted: true }),
    start: jest.fn(),
    abort: jest.fn(),
  }),
}));
