import {expect, test} from './support/fixtures';

// What remains of a small phone's screen above its keyboard.
const SIZE_ABOVE_KEYBOARD = {width: 320, height: 300};

test('moves to the next field on the return key', async ({phone: {page}}) => {
  await page.getByLabel('Email').press('Enter');

  await expect(page.getByLabel('Password', {exact: true})).toBeFocused();
});

test('keeps the focused field in view when the viewport shrinks', async ({
  phone: {page},
}) => {
  const passwordField = page.getByLabel('Password', {exact: true});
  await passwordField.focus();

  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);

  await expect(passwordField).toBeInViewport({ratio: 1});
});

test('scrolls to the first error on submit', async ({phone: {page}}) => {
  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);
  await page.getByText(/^No account\?/).scrollIntoViewIfNeeded();

  await page.getByRole('button', {name: 'Sign in'}).click();

  await expect(page.getByText('Enter an email address')).toBeInViewport({
    ratio: 1,
  });
});
