import {screen} from '@testing-library/react-native';

import {navigateTo, renderApp, restartApp} from '../../support/renderApp';
import {
  acceptTeammateItem,
  waitForAcceptedItems,
} from '../../support/serverActions';
import {renderEditSite} from '../../support/siteScenarios';
import {fillField, pressButton} from '../../support/userActions';

async function chooseMeiLin() {
  await pressButton(/^Change customer/);
  await fillField('Search customers', 'mei');
  await pressButton('Mei Lin, Orchard House');
}

test('reassigns the site to the picked customer', async () => {
  const {server} = await renderEditSite();

  await chooseMeiLin();
  await pressButton('Save');

  expect(await waitForAcceptedItems(server)).toEqual([
    {kind: 'updateSite', payload: {siteId: 'site-1', customerId: 'customer-2'}},
  ]);
});

test('creates an inline customer only when the site is saved', async () => {
  const {server} = await renderEditSite();
  await pressButton('New customer');
  await fillField('Customer name', 'Amina Hassan');
  await fillField('Billing address', '52 Greenbank Road');
  expect(server.acceptedItems).toEqual([]);

  await pressButton('Save');

  await waitForAcceptedItems(server, 2);
  const {customerId} = server.records.sites['site-1'];
  expect(server.records.customers[customerId].name).toBe('Amina Hassan');
});

test("shows an inline customer's errors on its own fields", async () => {
  await renderEditSite();
  await pressButton('New customer');

  await pressButton('Save');

  expect(
    await screen.findByHintText("Enter the customer's name"),
  ).toHaveAccessibleName('Customer name');
});

test('keeps a half-typed customer after Cancel', async () => {
  await renderEditSite();
  await pressButton('New customer');
  await fillField('Customer name', 'Amina');

  await pressButton('Cancel new customer');
  await pressButton('New customer');

  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Amina');
});

test('chooses the existing customer in place of a duplicate', async () => {
  await renderEditSite();
  await pressButton('New customer');
  await fillField('Customer name', 'Lin Mei');

  await pressButton('Use this customer');

  expect(
    screen.getByRole('button', {name: 'Change customer, Mei Lin'}),
  ).toBeOnTheScreen();
});

test('asks for another customer when a teammate deletes the chosen one', async () => {
  const {server} = await renderEditSite();
  await chooseMeiLin();

  await acceptTeammateItem(server, {
    kind: 'deleteCustomer',
    payload: {customerId: 'customer-2'},
  });

  expect(
    await screen.findByText('Mei Lin was deleted. Choose another customer.'),
  ).toBeOnTheScreen();
});

test("keeps a half-typed customer in the wizard's draft after a restart", async () => {
  const device = {serial: 'PMU-C41D07', reading: null};
  const {services} = await renderApp();
  await navigateTo('NewSetup', {device});
  await pressButton('Next');
  await pressButton('New customer');
  await fillField('Phone', '07');

  await restartApp(services);
  await navigateTo('NewSetup', {device});
  await pressButton('Resume setup');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('07');
});
