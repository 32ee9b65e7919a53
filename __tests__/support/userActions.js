import {fireEventAsync, screen} from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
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
