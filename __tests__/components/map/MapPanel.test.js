import {screen} from '@testing-library/react-native';

import {createFakeViews} from '../../../dev/fakes/fakeViews';
import {navigateTo, renderApp} from '../../support/renderApp';
import {setConnected} from '../../support/userActions';
import {buildCustomerItem, buildSiteItem} from '../../support/recordBuilders';

const PIN = {lat: 51.4545, lng: -2.5879};

async function renderCustomerMap({customerPin, sitePin, services}) {
  const app = await renderApp({
    items: [buildCustomerItem(customerPin), buildSiteItem(sitePin)],
    services,
  });
  await navigateTo('CustomerDetail', {customerId: 'customer-1'});
  return app;
}

test("pins the customer's address and its site", async () => {
  await renderCustomerMap({customerPin: PIN, sitePin: PIN});

  expect(screen.getByRole('img', {name: 'Map with 2 pins'})).toBeOnTheScreen();
});

test('pins a site at 0, 0', async () => {
  await renderCustomerMap({sitePin: {lat: 0, lng: 0}});

  expect(screen.getByRole('img', {name: 'Map with 1 pin'})).toBeOnTheScreen();
});

test('shows No location without coordinates', async () => {
  await renderCustomerMap({});

  expect(screen.getByText('No location')).toBeOnTheScreen();
});

test('shows the coordinates in place of the map while offline', async () => {
  const {services} = await renderCustomerMap({sitePin: PIN});

  await setConnected(services, false);

  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText('Pinned at 51.45450, -2.58790')).toBeOnTheScreen();
});

test('does not mount the map without an access token', async () => {
  await renderCustomerMap({
    sitePin: PIN,
    services: createFakeViews({isMapConfigured: false}),
  });

  expect(screen.getByText('Map not set up')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});
