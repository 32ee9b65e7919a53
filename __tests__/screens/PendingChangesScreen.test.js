import {fireEventAsync, screen} from '@testing-library/react-native';

import {updateCustomer} from '../../src/store/customers/customerThunks';
import {updateSite} from '../../src/store/sites/siteThunks';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {dispatchAction, navigateTo} from '../support/renderApp';
import {rejectChanges} from '../support/serverActions';
import {
  causeConflict,
  queueChange,
  renderAppWithSite,
  saveSettings,
  SITE_ID,
  writeSettings,
} from '../support/siteScenarios';
import {pressButton, queryButton, setConnected} from '../support/userActions';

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

describe('a queued change', () => {
  test.each([
    ['Orchard House, New site', NEW_SITE],
    ['Mei Lin, New customer', NEW_CUSTOMER],
    [
      'Alder Lane garage, Site decommissioned',
      {kind: 'decommissionSite', payload: {siteId: SITE_ID}},
    ],
  ])('is listed as %p', async (expectedName, item) => {
    const {services} = await renderPendingChanges();
    await setConnected(services, false);

    await queueChange(item);

    expect(
      queryButton(new RegExp(`^${expectedName} · today`)),
    ).toBeOnTheScreen();
  });

  test('lists its settings as a diff', async () => {
    const {services} = await renderPendingChanges();
    await setConnected(services, false);

    await saveSettings({gridLimitKw: 5});

    expect(
      screen.getByLabelText('Grid limit changed from 7.2 kW to 5 kW'),
    ).toBeOnTheScreen();
  });

  test('lists a cleared field as Removed', async () => {
    const {services} = await renderPendingChanges();
    await setConnected(services, false);

    await dispatchAction(updateCustomer('customer-1', {phone: null}));

    expect(screen.getByText('Phone')).toBeOnTheScreen();
    expect(screen.getByText('Removed')).toBeOnTheScreen();
  });

  test('waits for a connection while offline', async () => {
    const {services} = await renderPendingChanges();
    await setConnected(services, false);

    await renameSite();

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  test('names the earlier change that it waits for', async () => {
    const {server} = await renderPendingChanges();
    rejectChanges(server, 'customer_deleted');
    await renameSite();

    await saveSettings({gridLimitKw: 5});

    expect(
      await screen.findByText(
        'Waiting for an earlier change to Alder Lane garage',
      ),
    ).toBeOnTheScreen();
  });

  test('shows its last error and its next retry', async () => {
    const {server} = await renderPendingChanges();
    server.failRequests('sendOutboxItem');

    await renameSite();

    expect(
      await screen.findByText(/^Can't reach the server\. Next try at 09:41/),
    ).toBeOnTheScreen();
  });

  test('is sent at once by Retry', async () => {
    const {server} = await renderPendingChanges();
    const restoreRequests = server.failRequests('sendOutboxItem');
    await renameSite();
    restoreRequests();

    await pressButton('Retry');

    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('cannot be discarded while it is being sent', async () => {
    const {server} = await renderPendingChanges();
    server.holdRequests('sendOutboxItem');

    await renameSite();

    expect(queryButton('Discard')).toBeDisabled();
  });
});

describe('a rejected change', () => {
  test.each([
    ['customer_deleted', 'Site name', 'Orchard House', NEW_SITE],
    ['validation_failed', 'Customer name', 'Mei Lin', NEW_CUSTOMER],
  ])(
    'with %s opens Fix on its %s',
    async (code, label, expectedValue, item) => {
      const {server} = await renderPendingChanges();
      rejectChanges(server, code);
      await queueChange(item);

      await pressButton('Fix');

      expect(await screen.findByLabelText(label)).toHaveDisplayValue(
        expectedValue,
      );
    },
  );

  test('with serial_in_use opens Fix on the serial', async () => {
    const {server} = await renderPendingChanges();
    rejectChanges(server, 'serial_in_use');
    await queueChange(NEW_SITE);

    await pressButton('Fix');

    expect(
      screen.getByRole('heading', {name: 'Correct serial'}),
    ).toBeOnTheScreen();
  });

  test('offers neither Fix nor Retry for a decommissioned site', async () => {
    const {server} = await renderPendingChanges();
    rejectChanges(server, 'site_decommissioned');

    await renameSite();

    await screen.findByText('The site was decommissioned');
    expect(queryButton(/^(Fix|Retry)$/)).not.toBeOnTheScreen();
  });

  test('says that the PMU holds the settings that reached it', async () => {
    const app = await renderPendingChanges();
    rejectChanges(app.server, 'site_decommissioned');

    await writeSettings(app.services, {maxLoadAmps: 40});

    expect(
      await screen.findByText('The PMU holds these settings'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/needs another visit/)).toBeOnTheScreen();
  });

  test('says nothing of the PMU when it was saved without the device', async () => {
    const {server} = await renderPendingChanges();
    rejectChanges(server, 'site_decommissioned');

    await saveSettings({maxLoadAmps: 40});

    await screen.findByText('The site was decommissioned');
    expect(screen.queryByText(/another visit/)).not.toBeOnTheScreen();
  });
});

describe('Discard', () => {
  test('removes the change after a confirmation', async () => {
    const {services} = await renderPendingChanges();
    await setConnected(services, false);
    await renameSite();

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('warns that the PMU keeps settings that reached it', async () => {
    const app = await renderPendingChanges();
    await setConnected(app.services, false);
    await writeSettings(app.services, {maxLoadAmps: 40});

    await pressButton('Discard');

    expect(
      screen.getByText(
        'Discarding does not change the PMU, so it needs another visit.',
      ),
    ).toBeOnTheScreen();
  });

  test('counts the later changes that go with it', async () => {
    const {services} = await renderPendingChanges();
    await setConnected(services, false);
    await saveSettings({maxLoadAmps: 40});
    await saveSettings({gridLimitKw: 5});

    await fireEventAsync.press(screen.getAllByText('Discard')[0]);

    expect(
      screen.getByText(/with 1 later change built on it/),
    ).toBeOnTheScreen();
  });
});

test('lists a conflict with a way to review the draft', async () => {
  await causeConflict(await renderPendingChanges());

  expect(
    await screen.findByText('Site changed by another installer'),
  ).toBeOnTheScreen();
  expect(queryButton('Review draft')).toBeOnTheScreen();
});
