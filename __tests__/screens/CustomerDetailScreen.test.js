import {screen, within} from '@testing-library/react-native';

import {buildApiError} from '../support/createFakeApi';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {navigateTo, renderApp} from '../support/renderApp';
import {
  acceptTeammateItem,
  waitForAcceptedItems,
} from '../support/serverActions';
import {findHeading, pressButton} from '../support/userActions';

const CUSTOMER_ITEM = buildCustomerItem({
  phone: '07700 900123',
  email: 'priya@raman.example',
});
const DECOMMISSION_ITEM = {
  kind: 'decommissionSite',
  payload: {siteId: 'site-1'},
};

async function renderCustomer(siteItems = []) {
  const app = await renderApp({items: [CUSTOMER_ITEM, ...siteItems]});
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete customer');
  const dialog = within(screen.getByLabelText('Delete this customer?'));
  await pressButton('Delete', dialog);
}

test.each([
  ['Call 07700 900123', 'tel:07700900123'],
  ['Email priya@raman.example', 'mailto:priya@raman.example'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  const {services} = await renderCustomer();

  await pressButton(buttonName);

  expect(services.links.getOpenedUrls()).toEqual([expectedUrl]);
});

test('copies the email when the phone has no mail app', async () => {
  const {services} = await renderCustomer();
  services.links.setFailing(true);

  await pressButton('Email priya@raman.example');

  expect(
    await screen.findByText('No mail app: email copied'),
  ).toBeOnTheScreen();
  expect(services.clipboard.getCopiedTexts()).toEqual(['priya@raman.example']);
});

test('lists active sites before past ones', async () => {
  await renderCustomer([
    buildSiteItem(),
    DECOMMISSION_ITEM,
    buildSiteItem({siteId: 'site-2', name: 'Studio', pmuSerial: 'PMU-2'}),
  ]);

  const [firstRow, secondRow] = screen.getAllByRole('button', {name: /PMU-/});
  expect(firstRow).toHaveAccessibleName('Studio, PMU-2, Synced');
  expect(secondRow).toHaveAccessibleName(
    'Alder Lane garage, PMU-7F21A9, Decommissioned',
  );
});

test('expands a truncated site list on request', async () => {
  await renderCustomer(
    Array.from({length: 9}, (_, index) =>
      buildSiteItem({
        siteId: `site-${index}`,
        name: `Flat ${index + 1}`,
        pmuSerial: `PMU-${index}`,
      }),
    ),
  );
  expect(screen.queryByText('Flat 9')).not.toBeOnTheScreen();

  await pressButton('Show all 9 sites');

  expect(await screen.findByText('Flat 9')).toBeOnTheScreen();
});

test('deletes a customer whose only site is past', async () => {
  const {server} = await renderCustomer([buildSiteItem(), DECOMMISSION_ITEM]);

  await confirmDeletion();

  expect(await waitForAcceptedItems(server)).toEqual([
    {kind: 'deleteCustomer', payload: {customerId: 'customer-1'}},
  ]);
});

test('keeps the customer when the deletion is cancelled', async () => {
  const {server} = await renderCustomer();

  await pressButton('Delete customer');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', {name: 'Priya Raman'})).toBeOnTheScreen();
  expect(server.acceptedItems).toEqual([]);
});

test('leads from a refused deletion to the active site', async () => {
  await renderCustomer([buildSiteItem()]);

  await pressButton('Delete customer');
  const sheet = within(
    screen.getByLabelText('Reassign or decommission sites first'),
  );
  await pressButton(/^Alder Lane garage/, sheet);

  expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
});

test('restores the customer with the reason when the server refuses the deletion', async () => {
  const {server} = await renderCustomer();
  server.failRequests(
    'sendOutboxItem',
    buildApiError('customer_has_active_sites', 409),
  );

  await confirmDeletion();
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});

  expect(
    await screen.findByText('Reassign or decommission sites first'),
  ).toBeOnTheScreen();
  expect(screen.getByText('07700 900123')).toBeOnTheScreen();
});

test('shows a storage failure in the delete dialog', async () => {
  const {services} = await renderCustomer();
  services.storage.setWritesFailing(true);

  await confirmDeletion();

  expect(
    await screen.findByText("Couldn't save on this phone"),
  ).toBeOnTheScreen();
});

test('says that a teammate deleted the open customer', async () => {
  const {server} = await renderCustomer();

  await acceptTeammateItem(server, {
    kind: 'deleteCustomer',
    payload: {customerId: 'customer-1'},
  });

  expect(await screen.findByText('Priya Raman was deleted')).toBeOnTheScreen();
});

test('leads from a deleted customer to the list', async () => {
  await renderCustomer([
    {kind: 'deleteCustomer', payload: {customerId: 'customer-1'}},
  ]);

  await pressButton('Show customers');

  expect(await findHeading('Customers')).toBeOnTheScreen();
});
