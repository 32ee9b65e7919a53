import {act, screen} from '@testing-library/react-native';

import {createCustomer} from '../../src/store/customers/customerThunks';
import {storeSetupDraft} from '../../src/store/drafts/draftThunks';
import {INSTALLER} from '../support/recordBuilders';
import {dispatchAction, openTab, renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

async function openAccount(options) {
  const phone = await renderApp(options);
  await openTab('Account');
  return phone;
}

async function openAccountWithPendingChange() {
  const phone = await openAccount();
  const restoreRequests = phone.server.failRequests('sendOutboxItem');
  await dispatchAction(
    createCustomer({name: 'Mei Lin', address: '3 Orchard Row'}),
  );
  return {...phone, restoreRequests};
}

test.each([
  'Sam Okafor',
  'sam@northside.example',
  'Northside Electrical',
  'Lead',
])('shows "%s" in the profile', async text => {
  await openAccount();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('offers Team to a lead', async () => {
  await openAccount();

  expect(
    screen.getByRole('button', {name: 'Team, 2 members'}),
  ).toBeOnTheScreen();
});

test('has no Team entry for an installer', async () => {
  await openAccount({user: INSTALLER});

  expect(screen.getByText('Jo Berg')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).not.toBeOnTheScreen();
});

test('shows the offline banner', async () => {
  const {services} = await openAccount();

  await act(async () => services.network.setConnected(false));

  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
});

describe('sync', () => {
  test('counts the pending changes', async () => {
    await openAccountWithPendingChange();

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('sends the pending changes on Sync now', async () => {
    const {restoreRequests} = await openAccountWithPendingChange();

    restoreRequests();
    await pressButton('Sync now');

    expect(await screen.findByText('No changes waiting')).toBeOnTheScreen();
  });

  test('shows a sync in progress', async () => {
    const {server} = await openAccount();
    server.holdRequests('fetchChanges');

    await pressButton('Sync now');

    expect(screen.getByRole('button', {name: 'Syncing…'})).toBeBusy();
  });

  test('explains a failed sync', async () => {
    const {server} = await openAccount();
    server.failRequests('fetchChanges');

    await pressButton('Sync now');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('clears storage without asking when nothing is pending', async () => {
    const {services} = await openAccount();

    await pressButton('Sign out');

    await screen.findByRole('heading', {name: 'Sign in'});
    expect(services.storage.getEntries()).toEqual({});
  });

  test('warns about a pending change', async () => {
    await openAccountWithPendingChange();

    await pressButton('Sign out');

    expect(screen.getByText('Sign out and lose 1 change?')).toBeOnTheScreen();
  });

  test('warns about an unfinished setup', async () => {
    await openAccount();
    await dispatchAction(
      storeSetupDraft({device: {serial: 'PMU-7F21A9', reading: null}}),
    );

    await pressButton('Sign out');

    expect(
      screen.getByText('Sign out and lose unfinished work?'),
    ).toBeOnTheScreen();
  });

  test('warns offline that signing in needs a connection', async () => {
    const {services} = await openAccount();
    await act(async () => services.network.setConnected(false));

    await pressButton('Sign out');

    expect(
      screen.getByText("You'll need a connection to sign in again."),
    ).toBeOnTheScreen();
  });

  test('keeps the pending change when the warning is declined', async () => {
    await openAccountWithPendingChange();
    await pressButton('Sign out');

    await pressButton('Stay signed in');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('proceeds when the warning is accepted', async () => {
    await openAccountWithPendingChange();
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(
      await screen.findByRole('heading', {name: 'Sign in'}),
    ).toBeOnTheScreen();
  });
});
