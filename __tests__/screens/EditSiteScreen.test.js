import {act, screen} from '@testing-library/react-native';

import {commitOutboxItem} from '../../src/store/outbox/outboxThunks';
import {updateSite} from '../../src/store/sites/siteThunks';
import {buildApiError} from '../support/createFakeApi';
import {CUSTOMER_ITEMS, openEditSite} from '../support/openEditSite';
import {buildSiteItem} from '../support/recordBuilders';
import {rejectChange} from '../support/rejectChange';
import {navigateTo, renderApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/userActions';
import {waitForAcceptedItems} from '../support/waitForAcceptedItems';

const siteId = 'site-1';

test('disables Save until something changes', async () => {
  await openEditSite();

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('sends only the changed field', async () => {
  const {server} = await openEditSite();

  await fillField('Site name', 'Alder Lane workshop');
  await pressButton('Save');

  expect(await waitForAcceptedItems(server)).toEqual([
    {kind: 'updateSite', payload: {siteId, name: 'Alder Lane workshop'}},
  ]);
});

test('blocks saving a one-letter name', async () => {
  const {server} = await openEditSite();

  await fillField('Site name', 'A');
  await pressButton('Save');

  expect(screen.getByText('Use at least 2 characters')).toBeOnTheScreen();
  expect(server.acceptedItems).toEqual([]);
});

test('fills in the billing address on request', async () => {
  await openEditSite({address: '2 Canal Street'});

  await pressButton('Use the billing address');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(
    '14 Alder Lane, Bristol',
  );
});

test('asks before leaving with changes', async () => {
  await openEditSite();
  await fillField('Address', '2 Canal Street');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test("reports a teammate's change and keeps the typed text", async () => {
  const {server} = await openEditSite();
  await fillField('Site name', 'Workshop');

  await act(async () =>
    server.acceptItem({kind: 'updateSite', payload: {siteId, name: 'Studio'}}),
  );

  expect(await screen.findByText(/The name is now “Studio”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Workshop');
});

test('disables Save when a teammate decommissions the site', async () => {
  const {server} = await openEditSite();
  await fillField('Site name', 'Workshop');

  await act(async () =>
    server.acceptItem({kind: 'decommissionSite', payload: {siteId}}),
  );

  expect(
    await screen.findByText('This site was decommissioned'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

describe('a rejected new site', () => {
  async function openRejectedSite() {
    const {server} = await renderApp({items: CUSTOMER_ITEMS});
    const item = await rejectChange(
      server,
      commitOutboxItem(() => buildSiteItem()),
      buildApiError('customer_deleted', 409),
    );
    await navigateTo('EditSite', {siteId, outboxItemId: item.id});
    return server;
  }

  test("shows the server's reason", async () => {
    await openRejectedSite();

    expect(screen.getByText('The customer was deleted')).toBeOnTheScreen();
  });

  test('syncs with another customer and its other values unchanged', async () => {
    const server = await openRejectedSite();

    await pressButton(/^Change customer/);
    await pressButton(/^Mei Lin/);
    await pressButton('Save');

    expect(await waitForAcceptedItems(server)).toEqual([
      {
        kind: 'createSite',
        payload: buildSiteItem({customerId: 'customer-2'}).payload,
      },
    ]);
  });

  test('is sent after its new customer', async () => {
    const server = await openRejectedSite();

    await pressButton('New customer');
    await fillField('Customer name', 'Amina Hassan');
    await fillField('Billing address', '52 Greenbank Road');
    await pressButton('Save');

    const [customerItem, siteItem] = await waitForAcceptedItems(server, 2);
    expect(customerItem.kind).toBe('createCustomer');
    expect(siteItem.payload.customerId).toBe(customerItem.payload.customerId);
  });
});

test('corrects a rejected edit instead of queuing a change behind it', async () => {
  const {server} = await renderApp({
    items: [...CUSTOMER_ITEMS, buildSiteItem()],
  });
  await rejectChange(
    server,
    updateSite(siteId, {name: 'Workshop', address: '?'}),
    buildApiError('validation_failed', 422, {address: 'is not valid'}),
  );
  await navigateTo('EditSite', {siteId});

  await fillField('Address', '2 Canal Street');
  await pressButton('Save');

  expect(await waitForAcceptedItems(server)).toEqual([
    {
      kind: 'updateSite',
      payload: {siteId, name: 'Workshop', address: '2 Canal Street'},
    },
  ]);
});
