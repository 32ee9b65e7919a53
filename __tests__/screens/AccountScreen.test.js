import {screen} from '@testing-library/react-native';

import {createCustomer} from '../../src/store/customers/customerThunks';
import {storeSetupDraft} from '../../src/store/drafts/draftThunks';
import {INSTALLER} from '../support/recordBuilders';
import {dispatchAction, openTab, renderApp} from '../support/renderApp';
import {findHeading, pressButton, setConnected} from '../support/userActions';

async function renderAccount(options) {
  const app = await renderApp(options);
  await openTab('Account');
  return app;
}

async function renderAccountWithPendingChange() {
  const app = await renderAccount();
  const restoreRequests = app.server.failRequests('sendOutboxItem');
  await dispatchAction(
    createCustomer({name: 'Mei Lin', address: '3 Orchard Row'}),
  );
  return {...app, restoreRequests};
}

test("shows the user's profile", async () => {
  await renderAccount();

  expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
  expect(screen.getByText('sam@northside.example')).toBeOnTheScreen();
  expect(screen.getByText('Northside Electrical')).toBeOnTheScreen();
  expect(screen.getByText('Lead')).toBeOnTheScreen();
});

test('offers Team to a lead', async () => {
  await renderAccount();

  expect(
    screen.getByRole('button', {name: 'Team, 2 members'}),
  ).toBeOnTheScreen();
});

test('has no Team entry for an installer', async () => {
  await renderAccount({user: INSTALLER});

  expect(screen.getByText('Jo Berg')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).not.toBeOnTheScreen();
});

test('shows the offline banner', async () => {
  const {services} = await renderAccount();

  await setConnected(services, false);

  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
});

describe('sync', () => {
  test('counts the pending changes', async () => {
    await renderAccountWithPendingChange();

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('shows the time of the last sync', async () => {
    await renderAccount();

    expect(screen.getByText('Last synced today at 09:41')).toBeOnTheScreen();
  });

  test('sends the pending changes on Sync now', async () => {
    const {restoreRequests} = await renderAccountWithPendingChange();

    restoreRequests();
    await pressButton('Sync now');

    expect(await screen.findByText('No changes waiting')).toBeOnTheScreen();
  });

  test('shows a sync in progress', async () => {
    const {server} = await renderAccount();
    server.holdRequests('fetchChanges');

    await pressButton('Sync now');

    expect(screen.getByRole('button', {name: 'Syncing…'})).toBeBusy();
  });

  test('explains a failed sync', async () => {
    const {server} = await renderAccount();
    server.failRequests('fetchChanges');

    await pressButton('Sync now');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('clears storage without asking when nothing is pending', async () => {
    const {services} = await renderAccount();

    await pressButton('Sign out');

    await findHeading('Sign in');
    expect(services.storage.getEntries()).toEqual({});
  });

  test('warns about a pending change', async () => {
    await renderAccountWithPendingChange();

    await pressButton('Sign out');

    expect(screen.getByText('Sign out and lose 1 change?')).toBeOnTheScreen();
  });

  test('warns about an unfinished setup', async () => {
    await renderAccount();
    await dispatchAction(
      storeSetupDraft({device: {serial: 'PMU-7F21A9', reading: null}}),
    );

    await pressButton('Sign out');

    expect(
      screen.getByText('Sign out and lose unfinished work?'),
    ).toBeOnTheScreen();
  });

  test('warns offline that signing in needs a connection', async () => {
    const {services} = await renderAccount();
    await setConnected(services, false);

    await pressButton('Sign out');

    expect(
      screen.getByText("You'll need a connection to sign in again."),
    ).toBeOnTheScreen();
  });

  test('keeps the pending change when the warning is declined', async () => {
    await renderAccountWithPendingChange();
    await pressButton('Sign out');

    await pressButton('Stay signed in');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('proceeds when the warning is accepted', async () => {
    await renderAccountWithPendingChange();
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });
});
