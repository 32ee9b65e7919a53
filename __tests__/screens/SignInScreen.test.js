import {act, fireEventAsync, screen} from '@testing-library/react-native';

import {buildApiError} from '../support/createFakeApi';
import {findTabBar, renderApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/userActions';

async function submitCredentials(email = 'sam@northside.example') {
  await fillField('Email', email);
  await fillField('Password', 'correct horse ');
  await pressButton('Sign in');
}

test('opens the tabs after signing in', async () => {
  await renderApp({user: null});

  await submitCredentials();

  expect(await findTabBar()).toBeOnTheScreen();
});

test('trims and lower-cases the email', async () => {
  const {server} = await renderApp({user: null});

  await submitCredentials(' Sam@Northside.Example ');

  expect(server.api.logIn).toHaveBeenCalledWith(
    expect.objectContaining({email: 'sam@northside.example'}),
  );
});

test("keeps the password's trailing space", async () => {
  const {server} = await renderApp({user: null});

  await submitCredentials();

  expect(server.api.logIn).toHaveBeenCalledWith(
    expect.objectContaining({password: 'correct horse '}),
  );
});

test('shows an error on each empty field', async () => {
  await renderApp({user: null});

  await pressButton('Sign in');

  expect(await screen.findByText('Enter an email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('reports a malformed email on leaving the field', async () => {
  await renderApp({user: null});

  await fillField('Email', 'sam@northside');

  expect(
    await screen.findByText('Enter an email like name@company.com'),
  ).toBeOnTheScreen();
});

test.each([
  ['invalid_credentials', 401, 'Wrong email or password'],
  ['rate_limited', 429, 'Too many attempts'],
  ['unreachable', undefined, "Can't reach the server"],
  ['internal_error', 500, 'The server had a problem'],
])('explains the error %s', async (code, status, expectedTitle) => {
  const {server} = await renderApp({user: null});
  server.failRequests('logIn', buildApiError(code, status));

  await submitCredentials();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('keeps the typed values after a failure', async () => {
  const {server} = await renderApp({user: null});
  server.failRequests('logIn');

  await submitCredentials();

  await screen.findByText("Can't reach the server");
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'sam@northside.example',
  );
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'correct horse ',
  );
});

test('ignores the return key while a request is in flight', async () => {
  const {server} = await renderApp({user: null});
  server.holdRequests('logIn');
  await submitCredentials();

  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

  expect(server.api.logIn).toHaveBeenCalledTimes(1);
});

test('reveals the password on request', async () => {
  await renderApp({user: null});

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('reports a session that the server has revoked', async () => {
  const {server, services} = await renderApp();
  server.failRequests('fetchChanges', buildApiError('unauthorized', 401));

  await act(async () => {
    services.appState.setForeground(false);
    services.appState.setForeground(true);
  });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
