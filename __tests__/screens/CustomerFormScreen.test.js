import {screen} from '@testing-library/react-native';

import {createCustomer} from '../../src/store/customers/customerThunks';
import {buildApiError} from '../support/createFakeApi';
import {buildCustomerItem} from '../support/recordBuilders';
import {navigateTo, renderApp} from '../support/renderApp';
import {
  acceptTeammateItem,
  createRejectedChange,
  waitForAcceptedItems,
} from '../support/serverActions';
import {fillField, findHeading, pressButton} from '../support/userActions';

const ITEMS = [
  buildCustomerItem({phone: '07700 900123', email: 'priya@raman.example'}),
];

async function renderForm(params) {
  const app = await renderApp({items: ITEMS});
  await navigateTo('CustomerForm', params);
  return app;
}

describe('a new customer', () => {
  async function saveMeiLin() {
    await fillField('Customer name', ' Mei Lin ');
    await fillField('Billing address', 'Orchard House');
    await pressButton('Save');
  }

  test('is sent without its empty fields', async () => {
    const {server} = await renderForm();

    await saveMeiLin();

    expect(await waitForAcceptedItems(server)).toEqual([
      {
        kind: 'createCustomer',
        payload: {
          customerId: expect.any(String),
          name: 'Mei Lin',
          address: 'Orchard House',
        },
      },
    ]);
  });

  test('is sent with the coordinates from Use my location', async () => {
    const {server} = await renderForm();

    await pressButton(/^Use my location/);
    await saveMeiLin();

    const [item] = await waitForAcceptedItems(server);
    expect(item.payload).toMatchObject({lat: 51.4545, lng: -2.5879});
  });

  test('opens after saving', async () => {
    await renderForm();

    await saveMeiLin();

    expect(await findHeading('Mei Lin')).toBeOnTheScreen();
  });

  test('needs a name and a billing address', async () => {
    await renderForm();

    await pressButton('Save');

    expect(
      await screen.findByText("Enter the customer's name"),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter the billing address')).toBeOnTheScreen();
  });

  test('stays in the form when storage fails', async () => {
    const {services} = await renderForm();
    services.storage.setWritesFailing(true);

    await saveMeiLin();

    expect(
      await screen.findByText("Couldn't save on this phone"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Billing address')).toHaveDisplayValue(
      'Orchard House',
    );
  });

  test.each([
    ['Customer name', 'Mrs RAMAN, Priya', /has a matching name/],
    ['Phone', '+44 7700 900123', /has the same phone number/],
    ['Email', 'Priya@Raman.example ', /has the same email/],
  ])(
    'is pointed out as a duplicate by its %s',
    async (label, text, expectedText) => {
      await renderForm();

      await fillField(label, text);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('is not a duplicate of a customer with the same surname', async () => {
    await renderForm();

    await fillField('Customer name', 'Anil Raman');

    expect(screen.queryByText('Already a customer?')).not.toBeOnTheScreen();
  });

  test('is replaced by its duplicate on Use this customer', async () => {
    await renderForm();
    await fillField('Customer name', 'priya raman');

    await pressButton('Use this customer');

    expect(await findHeading('Priya Raman')).toBeOnTheScreen();
  });
});

describe('an edited customer', () => {
  const customerId = 'customer-1';

  test("does not overwrite a teammate's change to another field", async () => {
    const {server} = await renderForm({customerId});
    await acceptTeammateItem(server, {
      kind: 'updateCustomer',
      payload: {customerId, notes: 'Side gate'},
    });

    await fillField('Phone', '');
    await pressButton('Save');

    expect(await waitForAcceptedItems(server)).toEqual([
      {kind: 'updateCustomer', payload: {customerId, phone: null}},
    ]);
  });

  test('asks before its changes are discarded', async () => {
    await renderForm({customerId});
    await fillField('Notes', 'Side gate');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('can be saved as new after a teammate deleted it', async () => {
    const {server} = await renderForm({customerId});
    await acceptTeammateItem(server, {
      kind: 'deleteCustomer',
      payload: {customerId},
    });

    await pressButton('Save as new customer');

    expect(await waitForAcceptedItems(server)).toMatchObject([
      {
        kind: 'createCustomer',
        payload: {name: 'Priya Raman', phone: '07700 900123'},
      },
    ]);
  });
});

describe('a rejected customer', () => {
  async function renderRejectedCustomer() {
    const {server} = await renderApp();
    const item = await createRejectedChange(
      server,
      createCustomer({name: 'Mei Lin', address: 'Orchard House', phone: '101'}),
      buildApiError('validation_failed', 422, {phone: 'is not a phone number'}),
    );
    await navigateTo('CustomerForm', {outboxItemId: item.id});
    return {server, item};
  }

  test("shows the server's reason and field error", async () => {
    await renderRejectedCustomer();

    expect(
      screen.getByText('Some details were not accepted'),
    ).toBeOnTheScreen();
    expect(
      screen.getByHintText('Not accepted. Correct it and save again.'),
    ).toHaveAccessibleName('Phone');
  });

  test('is corrected without retyping', async () => {
    const {server, item} = await renderRejectedCustomer();

    await fillField('Phone', '07700 900781');
    await pressButton('Save');

    expect(await waitForAcceptedItems(server)).toEqual([
      {
        kind: 'createCustomer',
        payload: {...item.payload, phone: '07700 900781'},
      },
    ]);
  });
});
