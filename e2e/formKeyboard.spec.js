import {expect, test} from './support/fixtures';
import {getField, pressButton} from './support/pageActions';

// What remains of a small phone's screen above its keyboard.
const SIZE_ABOVE_KEYBOARD = {width: 320, height: 300};

test('moves to the next field on the return key', async ({phone: {page}}) => {
  await getField(page, 'Email').press('Enter');

  await expect(getField(page, 'Password')).toBeFocused();
});

test('keeps the focused field in view when the viewport shrinks', async ({
  phone: {page},
}) => {
  const passwordField = getField(page, 'Password');
  await passwordField.focus();

  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);

  await expect(passwordField).toBeInViewport({ratio: 1});
});

test('scrolls to the first error on submit', async ({phone: {page}}) => {
  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);
  await page.getByText(/^No account\?/).scrollIntoViewIfNeeded();

  await pressButton(page, 'Sign in');

  await expect(page.getByText('Enter an email address')).toBeInViewport({
    ratio: 1,
  });
});
