import {createFakePmu} from '../../dev/fakes/fakePmu';
import {signInAndEdit} from '../support/configurationSteps';
import {expect, test} from '../support/fixtures';
import {expectHeading, getField, pressButton} from '../support/pageActions';

async function startApplyLive(company, phone) {
  const site = await company.createSite({version: 3});
  await signInAndEdit(phone, company.lead, site);
  await getField(phone.page, 'Max load').fill('40');
  await pressButton(phone.page, 'Apply live');
  await expectHeading(phone.page, 'Hold phone near the PMU');
  return site;
}

test('NFC write: confirmed', async ({company, phone, page, captureState}) => {
  const site = await startApplyLive(company, phone);
  await captureState('write-waiting');

  await phone.presentTag(site.pmu, {pausesAt: 'confirm'});
  await expect(page.getByText('Settings written')).toBeVisible();
  await captureState('write-confirming');

  await phone.nfc.resumeTap();
  await expectHeading(page, 'Settings applied');
  await captureState('write-confirmed');
});

test('NFC write: unconfirmed', async ({company, phone, page, captureState}) => {
  const site = await startApplyLive(company, phone);
  await phone.presentTag(site.pmu, {pausesAt: 'write', leavesAt: 'afterWrite'});
  await expectHeading(page, 'Keep holding');
  await captureState('write-writing');

  await phone.nfc.resumeTap();
  await expectHeading(page, 'The PMU did not confirm');
  await captureState('write-unconfirmed');

  await pressButton(page, 'Write again');
  await phone.presentTag(site.pmu, {leavesAt: 'read'});
  await expectHeading(page, 'Lost contact with the PMU');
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
  await expectHeading(page, 'Checking for changes…');
  await captureState('write-checking');

  await phone.setConditions({transportMode: 'normal'});
  await expectHeading(page, 'The PMU has other settings');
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
    ['write-too-small', {capacityBytes: 100}, "The settings don't fit"],
  ];
  for (const [stateName, pmuOptions, heading] of states) {
    await phone.presentTag(createFakePmu({deviceVersion: 3, ...pmuOptions}));
    await expectHeading(page, heading);
    await captureState(stateName);
    await pressButton(page, 'Close');
    await pressButton(page, 'Apply live');
  }
});

test('NFC write: without NFC', async ({company, phone, page, captureState}) => {
  await startApplyLive(company, phone);
  await phone.setConditions({nfcAvailability: 'disabled'});
  await expectHeading(page, 'Turn on NFC');
  await captureState('write-nfc-off');
  await pressButton(page, 'Close');

  await phone.setConditions({nfcAvailability: 'unsupported'});
  await pressButton(page, 'Apply live');
  await expectHeading(page, "This phone can't read PMUs");
  await captureState('write-no-nfc');

  await pressButton(page.getByRole('dialog'), 'Save without device');
  await expectHeading(page, 'Saved. The PMU has not been changed.');
  await captureState('configuration-saved-without-device');
});
