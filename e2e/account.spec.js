import {requestResetLink, setPassword} from './support/accountActions';
import {expect, test} from './support/fixtures';
import {getHeading, pressButton} from './support/pageActions';

test('refuses a wrong password', async ({company, phone, page}) => {
  await phone.submitSignIn({...company.lead, password: 'not the password'});

  await expect(page.getByText('Wrong email or password')).toBeVisible();
});

test('signs in with a password set from a reset email', async ({
  company,
  mailbox,
  phone,
  page,
}) => {
  const {email} = company.installer;
  await requestResetLink(page, email);
  const {link} = await mailbox.waitForEmail(email);
  await page.goto(link);
  await setPassword(page, 'a brand new password');
  await phone.restartApp();

  await phone.submitSignIn({email, password: 'a brand new password'});

  await expect(getHeading(page, 'Installations')).toBeVisible();
});

test('stays signed in after an offline restart', async ({
  company,
  phone,
  page,
}) => {
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});

  await phone.restartApp();
  await phone.openTab('Account');

  await expect(page.getByText('jo@northside.example')).toBeVisible();
});

test('clears the cache on sign-out', async ({company, phone, page}) => {
  await company.createSite();
  await phone.signIn(company.installer);
  await phone.openTab('Account');

  await pressButton(page, 'Sign out');

  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await expect.poll(phone.storage.getEntries).toEqual({});
});
