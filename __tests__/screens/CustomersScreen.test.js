import {screen} from '@testing-library/react-native';

import {updateCustomer} from '../../src/store/customers/customerThunks';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {
  dispatchAction,
  openTab,
  renderApp,
  renderAppDuringDownload,
} from '../support/renderApp';
import {
  fillField,
  findHeading,
  pressButton,
  setConnected,
} from '../support/userActions';

const ITEMS = [
  buildCustomerItem({
    customerId: 'customer-2',
    name: 'Tomás Ortega',
    address: '3 Mill Road',
    phone: '07700 900456',
  }),
  buildCustomerItem(),
  buildSiteItem(),
];

async function renderCustomers(items = ITEMS) {
  const app = await renderApp({items});
  await openTab('Customers');
  return app;
}

const getRows = () => screen.queryAllByRole('button', {name: /active site/});

test('lists customers in name order with their active site counts', async () => {
  await renderCustomers();

  const [firstRow, secondRow] = getRows();
  expect(firstRow).toHaveAccessibleName(
    'Priya Raman, 14 Alder Lane, Bristol, 1 active site',
  );
  expect(secondRow).toHaveAccessibleName(
    'Tomás Ortega, 3 Mill Road, No active sites',
  );
});

test('shows a skeleton during the first download', async () => {
  await renderAppDuringDownload();
  await openTab('Customers');

  expect(
    screen.getByRole('progressbar', {name: 'Loading customers'}),
  ).toBeOnTheScreen();
});

test('shows the empty state without customers', async () => {
  await renderCustomers([]);

  expect(screen.getByText('No customers — add one')).toBeOnTheScreen();
});

test('opens the form from the empty state', async () => {
  await renderCustomers([]);

  await pressButton('Add customer');

  expect(await findHeading('New customer')).toBeOnTheScreen();
});

test.each(['tomas', 'mill road', '07700900456'])(
  'finds a customer by "%s"',
  async query => {
    await renderCustomers();

    await fillField('Search customers', query);

    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveAccessibleName(/^Tomás Ortega/);
  },
);

test('says when no customer matches', async () => {
  await renderCustomers();

  await fillField('Search customers', '(');

  expect(screen.getByText('No matching customers')).toBeOnTheScreen();
});

test('marks a customer changed offline as Pending', async () => {
  const {services} = await renderCustomers();
  await setConnected(services, false);

  await dispatchAction(updateCustomer('customer-1', {notes: 'Side gate'}));

  expect(getRows()[0]).toHaveTextContent(/Pending/);
});

test('mounts only the first rows of a long list', async () => {
  const items = Array.from({length: 300}, (_, index) =>
    buildCustomerItem({
      customerId: `customer-${index}`,
      name: `Tenant ${index}`,
    }),
  );

  await renderCustomers(items);

  expect(screen.getByText('300 customers')).toBeOnTheScreen();
  expect(getRows()).toHaveLength(10);
});
