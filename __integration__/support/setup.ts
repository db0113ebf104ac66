import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  // Returns the clock to the time in jest.config.js.
  jest.useFakeTimers();
  consoleSpies = [jest.spyOn(console, 'error').mockClear(), jest.spyOn(console, 'warn').mockClear()];
});

// A warning, such as React's about act(), fails the test that caused it.
afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));
