import {screen} from '@testing-library/react-native';

import {storeConfigurationDraft} from '../../src/store/drafts/draftThunks';
import {replacePmu, updateSite} from '../../src/store/sites/siteThunks';
import {syncRequested} from '../../src/store/sync/syncSlice';
import {toConfigurationValues} from '../../src/validation/configurationValues';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {dispatchAction, navigateTo, renderApp} from '../support/renderApp';
import {rejectChanges} from '../support/serverActions';
import {
  causeConflict,
  createSitePmu,
  getConfigurationBase,
  queueChange,
  renderSiteDetail,
  saveTeammateSettings,
  SITE_ID,
  writeSettings,
} from '../support/siteScenarios';
import {pressButton, queryButton, setConnected} from '../support/userActions';

const INCREASE_LABEL = 'Max load increased from 32 A to 40 A';

test('names the version of a Synced site', async () => {
  await renderSiteDetail();

  expect(
    screen.getByText('Version 3 is on the PMU and the server'),
  ).toBeOnTheScreen();
});

test('leads from Pending to the pending changes', async () => {
  const {services} = await renderSiteDetail();
  await setConnected(services, false);
  await dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));

  await pressButton('Pending, 1 change waiting to sync');

  expect(
    screen.getByRole('heading', {name: 'Pending changes'}),
  ).toBeOnTheScreen();
});

describe('Pending device', () => {
  async function renderTeammateChange() {
    const app = await renderSiteDetail();
    await saveTeammateSettings(app.server, {maxLoadAmps: 40});
    await screen.findByText('Pending device');
    return app;
  }

  test('shows what is waiting, from whom and since when', async () => {
    await renderTeammateChange();

    expect(screen.getByLabelText(INCREASE_LABEL)).toBeOnTheScreen();
    expect(screen.getByText(/^Saved by Jo Berg, today at/)).toBeOnTheScreen();
  });

  test('writes the waiting settings to the PMU', async () => {
    const {services} = await renderTeammateChange();
    const pmu = createSitePmu();
    services.nfc.presentTag(pmu);

    await pressButton('Apply to PMU');

    expect(await screen.findByText('Settings applied')).toBeOnTheScreen();
    expect(pmu.getSettings()).toMatchObject({maxLoadAmps: 40});
  });

  test('claims no settings after an unconfirmed write', async () => {
    const app = await renderSiteDetail();

    await writeSettings(
      app.services,
      {maxLoadAmps: 40},
      {leavesAt: 'reconnect'},
    );

    expect(
      screen.getByText('The settings on the PMU are not confirmed'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^The last write/)).toBeOnTheScreen();
  });

  test('says that a replacement PMU needs the settings', async () => {
    await renderSiteDetail();

    await dispatchAction(
      replacePmu({
        siteId: SITE_ID,
        previousPmuSerial: 'PMU-7F21A9',
        device: {serial: 'PMU-5A9F10', reading: null},
      }),
    );

    expect(await screen.findByText(/^The PMU was replaced/)).toBeOnTheScreen();
  });
});

describe('a change that is out of retries', () => {
  async function renderFailedChange() {
    const {server} = await renderSiteDetail();
    const restoreRequests = server.failRequests('sendOutboxItem');
    await dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));
    for (let retryCount = 0; retryCount < 5; retryCount += 1) {
      await dispatchAction(syncRequested());
    }
    return {restoreRequests};
  }

  test('is shown as Failed with the reason', async () => {
    await renderFailedChange();

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  });

  test('syncs on Retry', async () => {
    const {restoreRequests} = await renderFailedChange();
    restoreRequests();

    await pressButton('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('a rejected new site', () => {
  async function renderRejectedSetup(site) {
    const app = await renderApp({items: [buildCustomerItem()]});
    const acceptChanges = rejectChanges(app.server, 'serial_in_use');
    await queueChange(buildSiteItem(site));
    await navigateTo('SiteDetail', {siteId: SITE_ID});
    await screen.findByText('Failed');
    return {acceptChanges};
  }

  test('shows the reason', async () => {
    await renderRejectedSetup();

    expect(
      screen.getByText('This PMU is already on another site'),
    ).toBeOnTheScreen();
  });

  test('offers Fix and no way to write to the PMU', async () => {
    await renderRejectedSetup({confirmedDeviceVersion: undefined});

    expect(queryButton('Fix')).toBeOnTheScreen();
    expect(queryButton('Apply to PMU')).not.toBeOnTheScreen();
    expect(queryButton('Edit configuration')).not.toBeOnTheScreen();
  });

  test('syncs on Retry once the serial is free', async () => {
    const {acceptChanges} = await renderRejectedSetup();
    acceptChanges();

    await pressButton('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('is gone after Discard', async () => {
    await renderRejectedSetup();

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(
      await screen.findByText('This site is not on this phone'),
    ).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  test('is shown as Failed with the draft', async () => {
    await causeConflict(await renderSiteDetail());

    expect(
      await screen.findByText('Site changed by another installer'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByLabelText(INCREASE_LABEL)).toBeOnTheScreen();
  });

  test('opens the draft for review', async () => {
    await causeConflict(await renderSiteDetail());

    await pressButton('Review draft');

    expect(await screen.findByLabelText('Max load')).toHaveDisplayValue('40');
  });

  test('is resolved by discarding the draft', async () => {
    await causeConflict(await renderSiteDetail());

    await pressButton('Discard draft');
    await pressButton('Discard it');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('an unsaved draft', () => {
  function storeDraft(typedValues) {
    const base = getConfigurationBase();
    const values = {...toConfigurationValues(base.settings), ...typedValues};
    return dispatchAction(storeConfigurationDraft({base, values}));
  }

  test('is shown with its changes', async () => {
    await renderSiteDetail();

    await storeDraft({maxLoadAmps: '40'});

    expect(screen.getByText('Unsaved draft')).toBeOnTheScreen();
    expect(screen.getByLabelText(INCREASE_LABEL)).toBeOnTheScreen();
  });

  test('opens in Edit configuration on Resume', async () => {
    await renderSiteDetail();
    await storeDraft({maxLoadAmps: '40'});

    await pressButton('Resume');

    expect(await screen.findByLabelText('Max load')).toHaveDisplayValue('40');
  });

  test('is shown while a typed value is invalid', async () => {
    await renderSiteDetail();

    await storeDraft({gridLimitKw: '7x'});

    expect(screen.getByText('Unsaved draft')).toBeOnTheScreen();
  });
});
