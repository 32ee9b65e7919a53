import {expect, test} from '../support/fixtures';
import {getField, pressButton} from '../support/pageActions';

const MAX_FAILED_LOGIN_COUNT = 10;

test('Sign in', async ({company, phone, page, captureState}) => {
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await captureState('sign-in-empty');

  await pressButton(page, 'Sign in');
  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureState('sign-in-field-errors');

  await phone.submitSignIn({...company.lead, password: 'not the password'});
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await captureState('sign-in-wrong-credentials');

  await phone.setConditions({transportMode: 'unreachable'});
  await pressButton(page, 'Sign in');
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await captureState('sign-in-unreachable');

  await phone.setConditions({transportMode: 'hanging'});
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeDisabled();
  await captureState('sign-in-submitting');
});

test('Too many attempts', async ({
  server,
  request,
  phone,
  page,
  captureState,
}) => {
  const credentials = {
    email: 'sam@northside.example',
    password: 'not the password',
  };
  for (let count = 0; count < MAX_FAILED_LOGIN_COUNT; count += 1) {
    await request.post(`${server.url}/auth/login`, {data: credentials});
  }
  await phone.submitSignIn(credentials);
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await captureState('sign-in-too-many-attempts');
});

test('Signed out by the server', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await phone.signIn(company.installer);
  await company.lead.sendRequest('DELETE', `/team/${company.installer.id}`);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureState('sign-in-signed-out-by-server');
});

test('Reset password', async ({phone, page, captureState}) => {
  await pressButton(page, 'Forgot password?');
  await getField(page, 'Email').fill('sam@northside.example');
  await captureState('reset-password-form');

  await phone.setConditions({transportMode: 'unreachable'});
  await pressButton(page, 'Send reset link');
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await captureState('reset-password-unreachable');

  await phone.setConditions({transportMode: 'normal'});
  await pressButton(page, 'Send reset link');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureState('reset-password-sent');
});
