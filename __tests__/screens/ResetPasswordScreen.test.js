import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/userActions';

async function renderResetPassword(email) {
  const {server} = await renderApp({user: null});
  await fillField('Email', email);
  await pressButton('Forgot password?');
  return server;
}

test('requests a link for the email typed on Sign in', async () => {
  const server = await renderResetPassword(' Jo@Northside.example');

  await pressButton('Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(server.api.requestPasswordReset).toHaveBeenCalledWith({
    email: 'jo@northside.example',
  });
});

test('sends nothing for a malformed email', async () => {
  const server = await renderResetPassword('jo');

  await pressButton('Send reset link');

  expect(
    await screen.findByText('Enter an email like name@company.com'),
  ).toBeOnTheScreen();
  expect(server.api.requestPasswordReset).not.toHaveBeenCalled();
});

test('keeps the email when the server is unreachable', async () => {
  const server = await renderResetPassword('jo@northside.example');
  server.failRequests('requestPasswordReset');

  await pressButton('Send reset link');

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'jo@northside.example',
  );
});
