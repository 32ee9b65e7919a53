import {fireEvent, screen} from '@testing-library/react-native';

import {waitForAcceptedItems} from '../../support/serverActions';
import {renderEditSite} from '../../support/siteScenarios';
import {pressButton} from '../../support/userActions';

const PIN = {lat: 51.4545, lng: -2.6};

const requestLocation = () => pressButton(/^Use my location/);

test('does not ask for the location when the form opens', async () => {
  const {services} = await renderEditSite();

  expect(services.location.getRequestCount()).toBe(0);
});

test('shows progress while it waits for a fix', async () => {
  const {services} = await renderEditSite();
  services.location.getCurrentPosition = () => new Promise(() => {});

  fireEvent.press(screen.getByRole('button', {name: /^Use my location/}));

  expect(await screen.findByText('Finding your location…')).toBeOnTheScreen();
});

test.each([
  [7.2, 'Pinned to within 8 m'],
  [2000, 'Rough pin, only to within 2 km'],
])(
  'describes an accuracy of %d m as "%s"',
  async (accuracyMeters, expectedText) => {
    const {services} = await renderEditSite();
    services.location.setPosition({...PIN, accuracyMeters});

    await requestLocation();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('sends both coordinates when only one changed', async () => {
  const {server} = await renderEditSite(PIN);

  await requestLocation();
  await pressButton('Save');

  const [item] = await waitForAcceptedItems(server);
  expect(item.payload).toEqual({siteId: 'site-1', lat: 51.4545, lng: -2.5879});
});

test('clears the coordinates of a removed pin', async () => {
  const {server} = await renderEditSite(PIN);

  await pressButton('Remove pin');
  await pressButton('Save');

  const [item] = await waitForAcceptedItems(server);
  expect(item.payload).toEqual({siteId: 'site-1', lat: null, lng: null});
});

test.each(['denied', 'blocked', 'timedOut', 'unavailable'])(
  'offers typing the address when the status is %s',
  async status => {
    const {services} = await renderEditSite();
    services.location.setStatus(status);

    await requestLocation();

    expect(
      await screen.findByRole('button', {name: 'Type the address'}),
    ).toBeOnTheScreen();
  },
);

test('keeps the saved pin when locating fails', async () => {
  const {services} = await renderEditSite(PIN);
  services.location.setStatus('timedOut');

  await requestLocation();

  expect(screen.getByRole('img', {name: 'Map with 1 pin'})).toBeOnTheScreen();
});

test('opens Settings when the permission is blocked', async () => {
  const {services} = await renderEditSite();
  services.location.setStatus('blocked');
  await requestLocation();

  await pressButton('Open Settings');

  expect(services.location.getSettingsOpenCount()).toBe(1);
});
