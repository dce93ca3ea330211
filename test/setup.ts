import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let warnings = [];

beforeEach(() => {
  // Toasts and lists set timers, which would otherwise fire in the middle of a test.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'hrtime'] });
  jest.clearAllMocks();
  warnings = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...message) => warnings.push(format(...message)));
  }
});

afterEach(() => {
  if (warnings.length > 0) {
    throw new Error(`The app logged a warning:\n${warnings[0]}`);
  }
});
