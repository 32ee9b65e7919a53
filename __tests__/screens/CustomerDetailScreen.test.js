import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';

import {buildApiError} from '../support/createFakeApi';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {navigateTo, renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';
import {waitForAcceptedItems} from '../support/waitForAcceptedItems';

const CUSTOMER_ITEM = buildCustomerItem({
  phone: '07700 900123',
  email: 'priya@raman.example',
});
const DECOMMISSION_ITEM = {
  kind: 'decommissionSite',
  payload: {siteId: 'site-1'},
};

async function openCustomer(siteItems = []) {
  const phone = await renderApp({items: [CUSTOMER_ITEM, ...siteItems]});
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});
  return phone;
}

async function confirmDeletion() {
  await pressButton('Delete customer');
  const dialog = within(screen.getByLabelText('Delete this customer?'));
  await fireEventAsync.press(dialog.getByRole('button', {name: 'Delete'}));
}

test.each([
  ['Call 07700 900123', 'tel:07700900123'],
  ['Email priya@raman.example', 'mailto:priya@raman.example'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  const {services} = await openCustomer();

  await pressButton(buttonName);

  expect(services.links.getOpenedUrls()).toEqual([expectedUrl]);
});

test('copies the email when the phone has no mail app', async () => {
  const {services} = await openCustomer();
  services.links.setFailing(true);

  await pressButton('Email priya@raman.example');

  expect(
    await screen.findByText('No mail app: email copied'),
  ).toBeOnTheScreen();
  expect(services.clipboard.getCopiedTexts()).toEqual(['priya@raman.example']);
});

test('lists active sites before past ones', async () => {
  await openCustomer([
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

test("shows the rest of a landlord's sites on request", async () => {
  await openCustomer(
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
  const {server} = await openCustomer([buildSiteItem(), DECOMMISSION_ITEM]);

  await confirmDeletion();

  expect(await waitForAcceptedItems(server)).toEqual([
    {kind: 'deleteCustomer', payload: {customerId: 'customer-1'}},
  ]);
});

test('keeps the customer when the deletion is cancelled', async () => {
  const {server} = await openCustomer();

  await pressButton('Delete customer');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', {name: 'Priya Raman'})).toBeOnTheScreen();
  expect(server.acceptedItems).toEqual([]);
});

test('leads from a refused deletion to the active site', async () => {
  await openCustomer([buildSiteItem()]);

  await pressButton('Delete customer');
  const sheet = within(
    screen.getByLabelText('Reassign or decommission sites first'),
  );
  await fireEventAsync.press(
    sheet.getByRole('button', {name: /^Alder Lane garage/}),
  );

  expect(
    await screen.findByRole('heading', {name: 'Alder Lane garage'}),
  ).toBeOnTheScreen();
});

test('restores the customer with the reason when the server refuses the deletion', async () => {
  const {server} = await openCustomer();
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
  const {services} = await openCustomer();
  services.storage.setWritesFailing(true);

  await confirmDeletion();

  expect(
    await screen.findByText("Couldn't save on this phone"),
  ).toBeOnTheScreen();
});

test('says that a teammate deleted the open customer', async () => {
  const {server} = await openCustomer();

  await act(async () =>
    server.acceptItem({
      kind: 'deleteCustomer',
      payload: {customerId: 'customer-1'},
    }),
  );

  expect(await screen.findByText('Priya Raman was deleted')).toBeOnTheScreen();
});
