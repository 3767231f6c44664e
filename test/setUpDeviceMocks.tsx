import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { View } from 'react-native';

setUpTests();

// With Reduce Motion on, overlays appear at once and skeletons start no endless animation.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Jest performs no layout, and FlashList renders no item into a viewport of size zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 50 }),
}));

jest.mock('expo-symbols', () => ({ SymbolView: 'SymbolView' }));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

// The preset's mock never calls back, and a menu opens only after its anchor is measured.
View.prototype.measureInWindow = (callback) => callback(0, 0, 44, 44);

// Screen tests wait for real SQLite and real files, also on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });
