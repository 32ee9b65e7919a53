import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

/**
 * Gives the iOS preset Android's back button, and returns a function that
 * presses it. Call it before rendering.
 */
export function mockBackButton() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((eventName, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  return () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
}
