import {screen} from '@testing-library/react-native';

import {commitOutboxItem} from '../../src/store/outbox/outboxThunks';
import {updateSite} from '../../src/store/sites/siteThunks';
import {buildApiError} from '../support/createFakeApi';
import {buildSiteItem} from '../support/recordBuilders';
import {navigateTo, renderApp} from '../support/renderApp';
import {
  acceptTeammateItem,
  createRejectedChange,
  waitForAcceptedItems,
} from '../support/serverActions';
import {CUSTOMER_ITEMS, renderEditSite} from '../support/siteScenarios';
import {fillField, pressButton} from '../support/userActions';

const siteId = 'site-1';

test('disables Save until something changes', async () => {
  await renderEditSite();

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('sends only the changed field', async () => {
  const {server} = await renderEditSite();

  await fillField('Site name', 'Alder Lane workshop');
  await pressButton('Save');

  expect(await waitForAcceptedItems(server)).toEqual([
    {kind: 'updateSite', payload: {siteId, name: 'Alder Lane workshop'}},
  ]);
});

test('blocks saving a one-letter name', async () => {
  const {server} = await renderEditSite();

  await fillField('Site name', 'A');
  await pressButton('Save');

  expect(screen.getByText('Use at least 2 characters')).toBeOnTheScreen();
  expect(server.acceptedItems).toEqual([]);
});

test('fills in the billing address on request', async () => {
  await renderEditSite({address: '2 Canal Street'});

  await pressButton('Use the billing address');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(
    '14 Alder Lane, Bristol',
  );
});

test('asks before leaving with changes', async () => {
  await renderEditSite();
  await fillField('Address', '2 Canal Street');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe("a teammate's change that arrives while the form is open", () => {
  async function renderCompetingRename() {
    const {server} = await renderEditSite();
    await fillField('Site name', 'Workshop');
    await acceptTeammateItem(server, {
      kind: 'updateSite',
      payload: {siteId, name: 'Studio'},
    });
  }

  test('is reported with its value', async () => {
    await renderCompetingRename();

    expect(
      await screen.findByText(/The name is now “Studio”/),
    ).toBeOnTheScreen();
  });

  test('does not alter the typed text', async () => {
    await renderCompetingRename();

    await screen.findByText('Site changed by another installer');
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Workshop');
  });
});

test('disables Save when a teammate decommissions the site', async () => {
  const {server} = await renderEditSite();
  await fillField('Site name', 'Workshop');

  await acceptTeammateItem(server, {
    kind: 'decommissionSite',
    payload: {siteId},
  });

  expect(
    await screen.findByText('This site was decommissioned'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

describe('a rejected new site', () => {
  async function renderRejectedSite() {
    const {server} = await renderApp({items: CUSTOMER_ITEMS});
    const item = await createRejectedChange(
      server,
      commitOutboxItem(() => buildSiteItem()),
      buildApiError('customer_deleted', 409),
    );
    await navigateTo('EditSite', {siteId, outboxItemId: item.id});
    return server;
  }

  test("shows the server's reason", async () => {
    await renderRejectedSite();

    expect(screen.getByText('The customer was deleted')).toBeOnTheScreen();
  });

  test('syncs with another customer and its other values unchanged', async () => {
    const server = await renderRejectedSite();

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
    const server = await renderRejectedSite();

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
  await createRejectedChange(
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
