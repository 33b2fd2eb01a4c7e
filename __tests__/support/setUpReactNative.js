const { Dimensions, Platform } = require('react-native');

// Animations end at once. Their frames would otherwise update state outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
// The preset's font scale is 2, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-gesture-handler/jestSetup.js');
// Skia is slow to load, so only the files that select SkiaEnvironment.js get it.
if (global.CanvasKit) {
  require('@shopify/react-native-skia/jestSetup.js');
} else {
  jest.doMock('@shopify/react-native-skia', () => ({}));
}
require('@shopify/flash-list/jestSetup.js');
require('react-native-reanimated').setUpTests();

// React Native loads components on first use, which can be during a `findBy` query.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});

const IGNORED_WARNINGS = [
  // react-native-modal uses this deprecated API, which would warn in each test file that opens a modal.
  'InteractionManager has been deprecated',
  // Jest has no layout, so measure() returns null, which its callers handle.
  '[Reanimated] measure() cannot be used with Jest',
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some(prefix => String(message).startsWith(prefix))) {
    logWarning(message, ...details);
  }
};

require('../../src/i18n');
