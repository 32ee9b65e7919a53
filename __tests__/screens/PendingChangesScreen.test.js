import {fireEventAsync, screen} from '@testing-library/react-native';

import {updateCustomer} from '../../src/store/customers/customerThunks';
import {updateSite} from '../../src/store/sites/siteThunks';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {dispatchAction, navigateTo} from '../support/renderApp';
import {
  causeConflict,
  queueChange,
  rejectChanges,
  renderAppWithSite,
  saveSettings,
  setConnected,
  SITE_ID,
  writeSettings,
} from '../support/siteScenarios';
import {pressButton} from '../support/userActions';

const NEW_SITE = buildSiteItem({
  siteId: 'site-2',
  name: 'Orchard House',
  pmuSerial: 'PMU-5A9F10',
});
const NEW_CUSTOMER = buildCustomerItem({
  customerId: 'customer-2',
  name: 'Mei Lin',
});

async function renderPendingChanges() {
  const app = await renderAppWithSite();
  await navigateTo('PendingChanges');
  return app;
}

const renameSite = () =>
  dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));

const queryButton = name => screen.queryByRole('button', {name});

describe('a queued change', () => {
  it.each([
    ['Orchard House, New site', NEW_SITE],
    ['Mei Lin, New customer', NEW_CUSTOMER],
    [
      'Alder Lane garage, Site decommissioned',
      {kind: 'decommissionSite', payload: {siteId: SITE_ID}},
    ],
  ])('is listed as %p', async (expectedName, item) => {
    await setConnected(await renderPendingChanges(), false);

    await queueChange(item);

    expect(
      queryButton(new RegExp(`^${expectedName} · today`)),
    ).toBeOnTheScreen();
  });

  it('lists its settings as a diff', async () => {
    await setConnected(await renderPendingChanges(), false);

    await saveSettings({gridLimitKw: 5});

    expect(
      screen.getByLabelText('Grid limit changed from 7.2 kW to 5 kW'),
    ).toBeOnTheScreen();
  });

  it('lists a cleared field as Removed', async () => {
    await setConnected(await renderPendingChanges(), false);

    await dispatchAction(updateCustomer('customer-1', {phone: null}));

    expect(screen.getByText('Phone')).toBeOnTheScreen();
    expect(screen.getByText('Removed')).toBeOnTheScreen();
  });

  it('waits for a connection while offline', async () => {
    await setConnected(await renderPendingChanges(), false);

    await renameSite();

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('names the earlier change that it waits for', async () => {
    rejectChanges(await renderPendingChanges(), 'customer_deleted');
    await renameSite();

    await saveSettings({gridLimitKw: 5});

    expect(
      await screen.findByText('Waiting for “Site edited”: Alder Lane garage'),
    ).toBeOnTheScreen();
  });

  it('shows its last error and its next retry', async () => {
    const {server} = await renderPendingChanges();
    server.failRequests('sendOutboxItem');

    await renameSite();

    expect(
      await screen.findByText(
        /^Can't reach the server\. Next try at \d\d:\d\d/,
      ),
    ).toBeOnTheScreen();
  });

  it('is sent at once by Retry', async () => {
    const {server} = await renderPendingChanges();
    const restoreServer = server.failRequests('sendOutboxItem');
    await renameSite();
    restoreServer();

    await pressButton('Retry');

    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('cannot be discarded while it is being sent', async () => {
    const {server} = await renderPendingChanges();
    server.holdRequests('sendOutboxItem');

    await renameSite();

    expect(queryButton('Discard')).toBeDisabled();
  });
});

describe('a rejected change', () => {
  it.each([
    ['customer_deleted', 'Site name', 'Orchard House', NEW_SITE],
    ['validation_failed', 'Customer name', 'Mei Lin', NEW_CUSTOMER],
  ])(
    'with %s opens Fix on its %s',
    async (code, label, expectedValue, item) => {
      rejectChanges(await renderPendingChanges(), code);
      await queueChange(item);

      await pressButton('Fix');

      expect(await screen.findByLabelText(label)).toHaveDisplayValue(
        expectedValue,
      );
    },
  );

  it('with serial_in_use opens Fix on the serial', async () => {
    rejectChanges(await renderPendingChanges(), 'serial_in_use');
    await queueChange(NEW_SITE);

    await pressButton('Fix');

    expect(
      screen.getByRole('heading', {name: 'Correct serial'}),
    ).toBeOnTheScreen();
  });

  it('offers neither Fix nor Retry for a decommissioned site', async () => {
    rejectChanges(await renderPendingChanges(), 'site_decommissioned');

    await renameSite();

    await screen.findByText('The site was decommissioned');
    expect(queryButton(/^(Fix|Retry)$/)).not.toBeOnTheScreen();
  });

  it('says that the PMU holds the settings that reached it', async () => {
    const app = await renderPendingChanges();
    rejectChanges(app, 'site_decommissioned');

    await writeSettings(app, {maxLoadAmps: 40});

    expect(
      await screen.findByText('The PMU holds these settings'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/needs another visit/)).toBeOnTheScreen();
  });

  it('says nothing of the PMU when it was saved without the device', async () => {
    rejectChanges(await renderPendingChanges(), 'site_decommissioned');

    await saveSettings({maxLoadAmps: 40});

    await screen.findByText('The site was decommissioned');
    expect(screen.queryByText(/another visit/)).not.toBeOnTheScreen();
  });
});

describe('Discard', () => {
  it('removes the change after a confirmation', async () => {
    await setConnected(await renderPendingChanges(), false);
    await renameSite();

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('warns that the PMU keeps settings that reached it', async () => {
    const app = await renderPendingChanges();
    await setConnected(app, false);
    await writeSettings(app, {maxLoadAmps: 40});

    await pressButton('Discard');

    expect(
      screen.getByText(
        'Discarding does not change the PMU, so it needs another visit.',
      ),
    ).toBeOnTheScreen();
  });

  it('counts the later changes that go with it', async () => {
    await setConnected(await renderPendingChanges(), false);
    await saveSettings({maxLoadAmps: 40});
    await saveSettings({gridLimitKw: 5});

    await fireEventAsync.press(screen.getAllByText('Discard')[0]);

    expect(
      screen.getByText(/with 1 later change built on it/),
    ).toBeOnTheScreen();
  });
});

it('lists a conflict with a way to review the draft', async () => {
  await causeConflict(await renderPendingChanges());

  expect(
    await screen.findByText('Site changed by another installer'),
  ).toBeOnTheScreen();
  expect(queryButton('Review draft')).toBeOnTheScreen();
});
