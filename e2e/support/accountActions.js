import {expect} from '@playwright/test';

export function clickButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function fillEmail(page, email) {
  return page.getByRole('textbox', {name: 'Email'}).fill(email);
}

export async function openTeam(phone) {
  await phone.openTab('Account');
  await clickButton(phone.page, /^Team/);
}

/** Starts on the Team screen. */
export async function sendInvite(page, email) {
  await clickButton(page, 'Invite a teammate');
  await fillEmail(page, email);
  await clickButton(page, 'Send invite');
}

/** Starts on the Sign in screen. */
export async function requestResetLink(page, email) {
  await clickButton(page, 'Forgot password?');
  await fillEmail(page, email);
  await clickButton(page, 'Send reset link');
}

/** Starts on the server's set-password page. */
export async function setPassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await clickButton(page, 'Set password');
  await expect(page.getByRole('heading', {name: 'Password set'})).toBeVisible();
}
