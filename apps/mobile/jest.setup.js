// Stand-ins for the native modules that nearly every screen reaches, and that jest-expo leaves empty.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'test' } } } }));

// Elements that keep their props, so that a test can read them and fire their events.
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
  ViewAnnotation: 'ViewAnnotation',
}));
