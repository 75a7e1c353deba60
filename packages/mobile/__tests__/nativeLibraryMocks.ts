// Mocks of the native libraries that the phone entry loads on both platforms.

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async () => false,
  },
}));
jest.mock('react-native-config', () => ({
  SERVER_URL: 'https://quadrello.example',
}));
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock')
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-share', () => ({}));
