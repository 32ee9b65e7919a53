import {getField, getHeading, pressButton} from './pageActions';

export async function openPendingChanges(phone) {
  await phone.openTab('Account');
  await pressButton(phone.page, /^\d+ changes? /);
}

export async function openTeam(phone) {
  await phone.openTab('Account');
  await pressButton(phone.page, /^Team/);
}

/** Starts on the Team screen. */
export async function sendInvite(page, email) {
  await pressButton(page, 'Invite a teammate');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send invite');
}

/** Starts on the Sign in screen. */
export async function requestResetLink(page, email) {
  await pressButton(page, 'Forgot password?');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send reset link');
}

/** Starts on the server's set-password page. */
export async function setPassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await pressButton(page, 'Set password');
  await getHeading(page, 'Password set').waitFor();
}
