import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import './clear-timeouts';

// React's development build records a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// FlashList renders only the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any time, so they cannot be wrapped in act().
const logError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes('not wrapped in act')) logError(...args);
};
