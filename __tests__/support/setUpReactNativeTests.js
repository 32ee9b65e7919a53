import {configure} from '@testing-library/react-native';

// In simulated time: `findBy…` and `waitFor` advance the fake timers.
configure({asyncUtilTimeout: 5000});

// On real timers, lists, toasts and animations would update between a test's
// steps, at moments that depend on the machine's speed.
beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCalls = console.error.mock.calls;
  jest.restoreAllMocks();
  expect(errorCalls).toEqual([]);
});
