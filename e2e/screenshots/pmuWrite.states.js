import {createFakePmu} from '../../dev/fakes/fakePmu';
import {
  openEditConfiguration,
  saveWithoutDevice,
} from '../support/configurationActions';
import {expect, test} from '../support/fixtures';
import {getField, getHeading, pressButton} from '../support/pageActions';

async function startApplyLive(company, phone) {
  const site = await company.createSite({version: 3});
  await openEditConfiguration(phone, company.lead, site);
  await getField(phone.page, 'Max load').fill('40');
  await pressButton(phone.page, 'Apply live');
  await expect(getHeading(phone.page, 'Hold phone near the PMU')).toBeVisible();
  return site;
}

test('NFC write: confirmed', async ({company, phone, page, captureState}) => {
  const site = await startApplyLive(company, phone);
  await captureState('write-waiting');

  await phone.presentTag(site.pmu, {pausesAt: 'confirm'});
  await expect(page.getByText('Settings written')).toBeVisible();
  await captureState('write-confirming');

  await phone.nfc.resumeTap();
  await expect(getHeading(page, 'Settings applied')).toBeVisible();
  await captureState('write-confirmed');
});

test('NFC write: unconfirmed', async ({company, phone, page, captureState}) => {
  const site = await startApplyLive(company, phone);
  await phone.presentTag(site.pmu, {pausesAt: 'write', leavesAt: 'afterWrite'});
  await expect(getHeading(page, 'Keep holding')).toBeVisible();
  await captureState('write-writing');

  await phone.nfc.resumeTap();
  await expect(getHeading(page, 'The PMU did not confirm')).toBeVisible();
  await captureState('write-unconfirmed');

  await pressButton(page, 'Write again');
  await phone.presentTag(site.pmu, {leavesAt: 'read'});
  await expect(getHeading(page, 'Lost contact with the PMU')).toBeVisible();
  await captureState('write-retry-failed');

  await pressButton(page, 'Close');
  await expect(page.getByRole('alert')).toContainText('was not confirmed');
  await captureState('configuration-unconfirmed');
});

test('NFC write: unexpected version', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await startApplyLive(company, phone);
  await phone.setConditions({transportMode: 'hanging'});
  await phone.presentTag(createFakePmu({deviceVersion: 7}));
  await expect(getHeading(page, 'Checking for changes…')).toBeVisible();
  await captureState('write-checking');

  await phone.setConditions({transportMode: 'normal'});
  await expect(getHeading(page, 'The PMU has other settings')).toBeVisible();
  await captureState('write-unexpected-version');
});

test('NFC write: refused tags', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await startApplyLive(company, phone);
  const states = [
    ['write-wrong-pmu', {serial: 'PMU-31C0D4'}, 'Wrong PMU'],
    ['write-read-only', {isWritable: false}, 'This PMU is locked'],
    [
      'write-too-small',
      {capacityBytes: 100},
      "The settings don't fit on this PMU",
    ],
  ];
  for (const [stateName, pmuOptions, heading] of states) {
    await phone.presentTag(createFakePmu({deviceVersion: 3, ...pmuOptions}));
    await expect(getHeading(page, heading)).toBeVisible();
    await captureState(stateName);
    await pressButton(page, 'Close');
    await pressButton(page, 'Apply live');
  }
});

test('NFC write: without NFC', async ({company, phone, page, captureState}) => {
  await startApplyLive(company, phone);
  await phone.setConditions({nfcAvailability: 'disabled'});
  await expect(getHeading(page, 'Turn on NFC')).toBeVisible();
  await captureState('write-nfc-off');
  await pressButton(page, 'Close');

  await phone.setConditions({nfcAvailability: 'unsupported'});
  await pressButton(page, 'Apply live');
  await expect(getHeading(page, "This phone can't read PMUs")).toBeVisible();
  await captureState('write-no-nfc');

  await pressButton(page.getByRole('dialog'), 'Save without device');
  await expect(
    getHeading(page, 'Saved. The PMU has not been changed.'),
  ).toBeVisible();
  await captureState('configuration-saved-without-device');
});

test('NFC write: sync required', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const site = await company.createSite({version: 3});
  await openEditConfiguration(phone, company.installer, site);
  phone.allowConsoleError(/net::ERR_FAILED/);
  await page.route('**/outbox', route => route.abort());
  await getField(page, 'Max load').fill('40');
  await saveWithoutDevice(page);
  await company.saveConfiguration(site, {settings: {maxLoadAmps: 16}});
  await company.recordReading(site, {pmuStatus: 'fault'});
  // The reading proves that the configuration before it has been pulled.
  await expect(page.getByText('The PMU reported a fault')).toBeVisible();

  await pressButton(page, 'Apply to PMU');
  await phone.presentTag(site.pmu);
  await expect(getHeading(page, 'Sync this site first')).toBeVisible();
  await captureState('write-sync-required');
});
