import {openCustomer} from '../support/customerActions';
import {expect, test} from '../support/fixtures';

const PIN = {lat: 51.4705, lng: -2.5931};

const PLACEHOLDERS = [
  {stateName: 'map-no-location', title: 'No location', conditions: {}},
  {
    stateName: 'map-offline',
    title: 'Map unavailable offline',
    pin: PIN,
    conditions: {isOnline: false},
  },
  {
    stateName: 'map-no-token',
    title: 'Map not set up',
    pin: PIN,
    conditions: {hasMapToken: false},
  },
];

for (const {stateName, title, pin, conditions} of PLACEHOLDERS) {
  test(title, async ({company, phone, page, captureState}) => {
    await company.createSite(pin);
    await phone.signIn(company.installer);
    await phone.setConditions(conditions);
    await openCustomer(phone, 'Priya Raman');
    await expect(page.getByText(title)).toBeVisible();
    await captureState(stateName);
  });
}

test('Map with pins', async ({company, phone, page, captureState}) => {
  const customer = await company.createCustomer({lat: 51.4681, lng: -2.6042});
  await company.createSite({customerId: customer.id, ...PIN});
  await phone.signIn(company.installer);
  await openCustomer(phone, 'Priya Raman');
  await expect(page.getByRole('img', {name: 'Map with 2 pins'})).toBeVisible();
  await captureState('map-pins');
});
