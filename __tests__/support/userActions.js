import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

export function findHeading(name) {
  return screen.findByRole('heading', {name});
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}

export async function pressButton(name, scope = screen) {
  await fireEventAsync.press(await scope.findByRole('button', {name}));
}

export async function selectOption(name) {
  await fireEventAsync.press(await screen.findByRole('radio', {name}));
}

/** Replaces the text of the field labelled `label`, then leaves the field. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await fireEventAsync.changeText(field, text);
  await fireEventAsync(field, 'blur');
}

export async function presentTag(services, tag, tapOptions) {
  await act(async () => services.nfc.presentTag(tag, tapOptions));
}

export async function setConnected(services, isConnected) {
  await act(async () => services.network.setConnected(isConnected));
}

/**
 * Gives the iOS preset Android's back button. Call it before rendering. The
 * returned function presses the button, and resolves with whether a handler
 * consumed the press.
 */
export function mockBackButton() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  return () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
}
