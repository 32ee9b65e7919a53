import {screen, waitFor} from '@testing-library/react-native';

import {decommissionSite} from '../../src/store/sites/siteThunks';
import {openEditor} from '../support/configurationActions';
import {buildApiError} from '../support/createFakeApi';
import {buildReading} from '../support/recordBuilders';
import {dispatchAction, navigateTo, restartApp} from '../support/renderApp';
import {acceptTeammateItem} from '../support/serverActions';
import {
  renderAppWithSite,
  saveTeammateSettings,
} from '../support/siteScenarios';
import {
  fillField,
  findHeading,
  pressButton,
  setConnected,
} from '../support/userActions';

const openHistory = () => navigateTo('History', {siteId: 'site-1'});

async function renderHistory() {
  const app = await renderAppWithSite();
  await openHistory();
  return app;
}

async function acceptSiteItem(server, kind, payload) {
  await acceptTeammateItem(server, {
    kind,
    payload: {siteId: 'site-1', ...payload},
  });
}

test('shows a skeleton while the history is read', async () => {
  const {services} = await renderAppWithSite();
  services.storage.pauseReads();

  await openHistory();

  expect(screen.getByLabelText('Loading history')).toBeVisible();
});

test('groups the entries by day, newest first', async () => {
  const {server} = await renderHistory();

  await saveTeammateSettings(server, {maxLoadAmps: 40});
  await saveTeammateSettings(server, {maxLoadAmps: 45});

  const headings = screen.getAllByRole('heading');
  expect(headings.map(heading => heading.props.children)).toEqual([
    'History',
    'Today',
    '12 November 2026',
  ]);
});

test('shows the local time and the user of an entry', async () => {
  await renderHistory();

  expect(screen.getByText('16:30 · Sam Okafor')).toBeVisible();
});

test('shows a diff in units, with the peak times as one row', async () => {
  const {server} = await renderHistory();

  await saveTeammateSettings(server, {
    maxLoadAmps: 40,
    tariffMode: 'timeOfUse',
    peakStart: '17:00',
    peakEnd: '21:00',
  });

  const rows = screen.getAllByRole('listitem', {name: /changed/});
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName('Max load changed from 32 A to 40 A');
  expect(rows[1]).toHaveAccessibleName(
    'Tariff changed from Flat to Time of use',
  );
  expect(rows[2]).toHaveAccessibleName(
    'Peak hours changed from None to 17:00–21:00',
  );
});

test('distinguishes a change saved without the device from an applied one', async () => {
  const {server} = await renderHistory();

  await saveTeammateSettings(server, {maxLoadAmps: 40});

  const results = screen.getAllByText(/Applied to PMU|Saved without device/);
  expect(results.map(result => result.props.children)).toEqual([
    'Saved without device',
    'Applied to PMU',
  ]);
});

test.each([
  {
    kind: 'recordReading',
    payload: {
      pmuSerial: 'PMU-7F21A9',
      reading: buildReading({status: 'fault', reportedDeviceVersion: 0}),
      expectedDeviceVersion: 3,
    },
    expectedTexts: ['Scanned · PMU fault', /The PMU reported version 0/],
  },
  {
    kind: 'decommissionSite',
    payload: {note: 'Building sold'},
    expectedTexts: ['Decommissioned', 'Building sold'],
  },
  {
    kind: 'recordSyncFailure',
    payload: {note: "Can't reach the server"},
    expectedTexts: ['Sync failed', "Can't reach the server"],
  },
])('describes the event of $kind', async ({kind, payload, expectedTexts}) => {
  const {server} = await renderHistory();

  await acceptSiteItem(server, kind, payload);

  for (const expectedText of expectedTexts) {
    expect(screen.getByText(expectedText)).toBeVisible();
  }
});

test('shows the later apply of waiting settings as its own entry', async () => {
  const {server} = await renderHistory();
  await saveTeammateSettings(server, {maxLoadAmps: 40});

  await acceptSiteItem(server, 'confirmConfiguration', {
    pmuSerial: 'PMU-7F21A9',
    baseConfigurationId: server.records.configurations['site-1'].id,
    confirmedDeviceVersion: 4,
  });

  expect(screen.getAllByText(/^Applied to PMU/)).toHaveLength(2);
  expect(screen.getByText('Saved without device')).toBeVisible();
});

test('shows both serials of a replacement', async () => {
  const {server} = await renderHistory();

  await acceptSiteItem(server, 'replacePmu', {
    previousPmuSerial: 'PMU-7F21A9',
    pmuSerial: 'PMU-31C0D4',
  });

  expect(screen.getByLabelText('Old PMU PMU-7F21A9')).toBeVisible();
  expect(screen.getByLabelText('New PMU PMU-31C0D4')).toBeVisible();
});

test('opens from storage after an offline restart', async () => {
  const {services} = await renderAppWithSite();
  await setConnected(services, false);
  await restartApp(services);

  await openHistory();

  expect(await screen.findByText('Site set up · version 3')).toBeVisible();
});

test('keeps the earlier entries of a decommissioned site', async () => {
  await renderHistory();

  await dispatchAction(decommissionSite('site-1'));

  await screen.findByText('Decommissioned');
  expect(screen.getByText('Site set up · version 3')).toBeVisible();
});

test('marks an entry made offline until it has synced', async () => {
  const {services} = await renderHistory();
  await setConnected(services, false);
  await dispatchAction(decommissionSite('site-1'));
  const chip = screen.getByText('Not synced yet');

  await setConnected(services, true);

  await waitFor(() => expect(chip).not.toBeOnTheScreen());
});

test('marks an entry that the server rejected', async () => {
  const {server} = await renderHistory();
  server.failRequests('sendOutboxItem', buildApiError('forbidden', 403));

  await dispatchAction(decommissionSite('site-1'));

  expect(await screen.findByText('Not accepted')).toBeVisible();
});

test('loads on Try again after a storage failure', async () => {
  const {services} = await renderAppWithSite();
  services.storage.setReadsFailing(true);
  await openHistory();
  await findHeading("Couldn't open the history");
  services.storage.setReadsFailing(false);

  await pressButton('Try again');

  expect(await screen.findByText('Site set up · version 3')).toBeVisible();
});

describe('Restore', () => {
  test('saves the earlier settings as a new version', async () => {
    const {server} = await renderHistory();
    await saveTeammateSettings(server, {maxLoadAmps: 40}, 4);

    await pressButton('Restore version 3');
    await pressButton('Save without device');

    await waitFor(() =>
      expect(server.records.configurations['site-1']).toMatchObject({
        version: 5,
        maxLoadAmps: 32,
      }),
    );
  });

  test('asks before replacing a draft', async () => {
    const {server, services} = await renderAppWithSite();
    await saveTeammateSettings(server, {maxLoadAmps: 40}, 4);
    await openEditor();
    await fillField('Max load', '50');
    await restartApp(services);
    await openHistory();

    await pressButton('Restore version 3');
    await pressButton('Replace draft');

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('32');
  });

  test('is not offered for the current settings', async () => {
    await renderHistory();

    await screen.findByText('Site set up · version 3');
    expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
  });

  test('is not offered on a past site', async () => {
    const {server} = await renderHistory();
    await saveTeammateSettings(server, {maxLoadAmps: 40}, 4);
    const restoreButton = screen.getByText('Restore');

    await acceptSiteItem(server, 'decommissionSite');

    expect(restoreButton).not.toBeOnTheScreen();
  });
});
