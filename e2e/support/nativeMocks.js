// Replaces the native parts of the UI libraries with the mocks that those libraries document.

import { Animated } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import './hermesTextDecoding';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test device has "Reduce motion" on, so screens and sheets change without a transition.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// FlashList 2.0.2's own jestSetup replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
  };
});

setUpTests();

// BarChart starts an animation when it mounts and never cancels it, so the environment outlives it.
const CHART_ANIMATION_MS = 600;
afterAll(() => new Promise((resolve) => setTimeout(resolve, CHART_ANIMATION_MS)));

// On Android the toast's spring runs in JavaScript, where it would render on every frame.
const createSpring = Animated.spring;
Animated.spring = (value, config) => createSpring(value, { ...config, useNativeDriver: true });
