import {act, screen} from '@testing-library/react-native';

import {createFakeViews} from '../../dev/fakes/fakeViews';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {navigateTo, renderApp} from '../support/renderApp';

const PIN = {lat: 51.4545, lng: -2.5879};

async function openCustomerMap({customerPin, sitePin, services}) {
  const phone = await renderApp({
    items: [buildCustomerItem(customerPin), buildSiteItem(sitePin)],
    services,
  });
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});
  return phone;
}

test("pins the customer's address and its site", async () => {
  await openCustomerMap({customerPin: PIN, sitePin: PIN});

  expect(screen.getByRole('img', {name: 'Map with 2 pins'})).toBeOnTheScreen();
});

test('pins a site at 0, 0', async () => {
  await openCustomerMap({sitePin: {lat: 0, lng: 0}});

  expect(screen.getByRole('img', {name: 'Map with 1 pin'})).toBeOnTheScreen();
});

test('shows No location without coordinates', async () => {
  await openCustomerMap({});

  expect(screen.getByText('No location')).toBeOnTheScreen();
});

test('shows the coordinates in place of the map while offline', async () => {
  const {services} = await openCustomerMap({sitePin: PIN});

  await act(async () => services.network.setConnected(false));

  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText('Pinned at 51.45450, -2.58790')).toBeOnTheScreen();
});

test('does not mount the map without an access token', async () => {
  await openCustomerMap({
    sitePin: PIN,
    services: createFakeViews({isMapConfigured: false}),
  });

  expect(screen.getByText('Map not set up')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});
