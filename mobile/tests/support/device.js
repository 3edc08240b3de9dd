// Stands in for the phone's native modules. The server is real: see app.js.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Generous, because Babel compiles a screen the first time that it opens.
configure({ asyncUtilTimeout: 40_000 });

// Reanimated takes seconds to load, and only the keyboard needs it. Both run for real in `npm run check:hermes`.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// The preset's stand-in never says that iOS has dismissed a sheet.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = require('react');
  class Modal extends Component {
    componentDidUpdate(before) {
      if (before.visible && !this.props.visible) this.props.onDismiss?.();
    }
    render() {
      return this.props.visible ? createElement('Modal', this.props) : null;
    }
  }
  return { __esModule: true, default: Modal };
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `greenstoop://${path}`,
  resolveScheme: () => 'greenstoop',
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.5072, longitude: -0.1276 } })),
  hasServicesEnabledAsync: jest.fn(async () => true),
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
  Polyline: 'Polyline',
}));
