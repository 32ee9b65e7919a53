import {screen} from '@testing-library/react-native';

import {buildReading} from '../support/recordBuilders';
import {createSitePmu, renderSiteDetail} from '../support/siteScenarios';
import {pressButton} from '../support/userActions';

async function readPmu({services}, pmuOptions) {
  services.nfc.presentTag(createSitePmu(pmuOptions));
  await pressButton('Read PMU');
}

test('shows the settings that the PMU confirmed', async () => {
  await renderSiteDetail();

  expect(screen.getByText('Settings confirmed on the PMU')).toBeOnTheScreen();
  expect(screen.getByText('32 A')).toBeOnTheScreen();
});

test('shows the time and firmware of a new reading', async () => {
  const app = await renderSiteDetail();

  await readPmu(app, {firmware: '2.5.0'});

  expect(
    await screen.findByText('Read just now · Firmware 2.5.0'),
  ).toBeOnTheScreen();
});

test('shows a new reading in colour', async () => {
  const app = await renderSiteDetail();

  await readPmu(app);

  await screen.findByText(/^Read just now/);
  expect(screen.getByText('OK')).toHaveStyle({color: '#166B3F'});
});

test('shows a reading older than a day without colour', async () => {
  await renderSiteDetail();

  expect(screen.getByText('OK')).toHaveStyle({color: '#6B635B'});
});

test("refuses to read another site's PMU", async () => {
  const app = await renderSiteDetail();

  await readPmu(app, {serial: 'PMU-31C0D4'});

  expect(
    await screen.findByText(/This is PMU-31C0D4, not PMU-7F21A9/),
  ).toBeOnTheScreen();
});

test('explains a fault', async () => {
  await renderSiteDetail({site: {reading: buildReading({status: 'fault'})}});

  expect(screen.getByText('The PMU reported a fault')).toBeOnTheScreen();
});

test('shows a missing firmware as Unknown', async () => {
  await renderSiteDetail({site: {reading: buildReading({firmware: null})}});

  expect(screen.getByText(/Firmware Unknown$/)).toBeOnTheScreen();
});

test('says that a typed serial was never read', async () => {
  await renderSiteDetail({
    site: {reading: undefined, confirmedDeviceVersion: undefined},
  });

  expect(screen.getByText('This PMU has not been read yet')).toBeOnTheScreen();
});

test('offers to apply the settings again after reading a reset PMU', async () => {
  const app = await renderSiteDetail();

  await readPmu(app, {deviceVersion: 0});

  expect(
    await screen.findByText(/^The PMU reported version 0/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Apply to PMU'})).toBeOnTheScreen();
});
