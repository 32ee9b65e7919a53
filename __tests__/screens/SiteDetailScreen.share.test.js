import {screen, waitFor} from '@testing-library/react-native';

import {acceptTeammateItem} from '../support/serverActions';
import {
  renderSiteDetail,
  saveSettings,
  SITE_ID,
  writeSettings,
} from '../support/siteScenarios';
import {pressButton, setConnected} from '../support/userActions';

async function shareRecord({services: {sharing}}) {
  await pressButton('Share setup record');
  await waitFor(() => expect(sharing.getSharedTexts()).toHaveLength(1));
  return sharing.getSharedTexts()[0].message;
}

test('shares the site, its PMU and the confirmed settings', async () => {
  const message = await shareRecord(await renderSiteDetail());

  expect(message.split('\n')).toEqual([
    'PMU setup record: Alder Lane garage',
    'Northside Electrical',
    '',
    'Customer: Priya Raman',
    'Address: 14 Alder Lane, Bristol',
    '',
    'Serial: PMU-7F21A9',
    'Model: P200',
    'Firmware: 2.4.1',
    '',
    'Version 3, confirmed on the PMU',
    'Max load: 32 A',
    'Grid limit: 7.2 kW',
    'Backup reserve: 20 %',
    'Tariff: Flat',
    'Applied by Sam Okafor on 12 November 2026 at 16:30',
  ]);
});

test('marks waiting settings as not confirmed', async () => {
  const app = await renderSiteDetail();
  await saveSettings({maxLoadAmps: 40});

  const message = await shareRecord(app);

  expect(message).toContain('Version 3, confirmed on the PMU\nMax load: 32 A');
  expect(message).toContain(
    'Version 4, NOT CONFIRMED on the PMU\nMax load: 40 A',
  );
});

test('marks all settings as not confirmed after an unconfirmed write', async () => {
  const app = await renderSiteDetail();
  await writeSettings(app.services, {maxLoadAmps: 40}, {leavesAt: 'reconnect'});

  const message = await shareRecord(app);

  expect(message.match(/^Version .*/gm)).toEqual([
    'Version 3, NOT CONFIRMED on the PMU',
  ]);
});

test('includes settings that were applied offline', async () => {
  const app = await renderSiteDetail();
  await setConnected(app.services, false);
  await writeSettings(app.services, {maxLoadAmps: 40});

  const message = await shareRecord(app);

  expect(message).toContain('Version 4, confirmed on the PMU\nMax load: 40 A');
});

test('names the installer who made the tap, not the one who saved', async () => {
  const app = await renderSiteDetail({
    site: {confirmedDeviceVersion: undefined},
  });
  const payload = {
    siteId: SITE_ID,
    pmuSerial: 'PMU-7F21A9',
    baseConfigurationId: app.server.records.configurations[SITE_ID].id,
    confirmedDeviceVersion: 4,
  };
  await acceptTeammateItem(app.server, {kind: 'confirmConfiguration', payload});

  expect(await shareRecord(app)).toContain('Applied by Jo Berg');
});

test('reports a history that cannot be read', async () => {
  const {services} = await renderSiteDetail();
  services.storage.setReadsFailing(true);

  await pressButton('Share setup record');

  expect(
    await screen.findByText("Couldn't share. Try again."),
  ).toBeOnTheScreen();
});
