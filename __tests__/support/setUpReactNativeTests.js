import {configure} from '@testing-library/react-native';

import {forbidConsoleErrors} from './consoleErrors';

// React captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// In simulated time: `findBy…` and `waitFor` advance the fake timers.
configure({asyncUtilTimeout: 5000});

// On real timers, lists, toasts and animations would update between a test's
// steps, at moments that depend on the machine's speed.
beforeEach(() => {
  jest.useFakeTimers();
});

forbidConsoleErrors();

afterEach(() => {
  jest.restoreAllMocks();
});
