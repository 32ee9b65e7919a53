import {createFakePmu} from '../../dev/fakes/fakePmu';
import {createBlankTag} from '../../dev/fakes/fakeTags';
import {expect, test} from '../support/fixtures';
import {getField, getHeading, pressButton} from '../support/pageActions';
import {scanTag} from '../support/setupActions';

const LONG_SITE_NAME =
  'St Bartholomew’s Community Centre, east wing plant room 12';

test('Scan', async ({company, phone, page, captureState}) => {
  async function captureHeading(heading, name) {
    await expect(getHeading(page, heading)).toBeVisible();
    await captureState(name);
  }
  await phone.signIn(company.installer);

  await phone.openTab('Scan');
  await captureHeading('Hold phone near the PMU', 'scan-waiting');

  await pressButton(page, 'Cancel');
  await captureHeading('Scan cancelled', 'scan-cancelled');

  await pressButton(page, 'Scan again');
  await phone.presentTag(createBlankTag());
  await captureHeading('Not a supported PMU', 'scan-unsupported-tag');

  await pressButton(page, 'Scan again');
  await phone.presentTag(createFakePmu(), {leavesAt: 'read'});
  await captureHeading('Lost contact with the PMU', 'scan-tag-lost');

  await pressButton(page, 'Scan again');
  await phone.nfc.failNextSession('timeout');
  await captureHeading('No PMU found', 'scan-timed-out');

  await pressButton(page, 'Scan again');
  await phone.setConditions({nfcAvailability: 'disabled', isOnline: false});
  await captureHeading('Turn on NFC', 'scan-nfc-off');

  await phone.setConditions({nfcAvailability: 'unsupported', isOnline: true});
  await phone.restartApp();
  await phone.openTab('Scan');
  await captureHeading("This phone can't read PMUs", 'scan-no-nfc');
});

test('Scan of an erased tag', async ({company, phone, page, captureState}) => {
  const site = await company.createSite({name: LONG_SITE_NAME});
  await phone.signIn(company.installer);
  await scanTag(phone, site.pmu);
  await pressButton(page, 'Edit configuration');
  await getField(page, 'Max load').fill('40');
  await pressButton(page, 'Apply live');
  await phone.presentTag(site.pmu, {leavesAt: 'duringWrite'});
  await expect(getHeading(page, 'The PMU did not confirm')).toBeVisible();
  await phone.restartApp();

  await scanTag(phone, site.pmu);
  await expect(
    getHeading(page, 'The last write was interrupted'),
  ).toBeVisible();
  await captureState('scan-interrupted-write');
});

test('Manual serial', async ({company, phone, page, captureState}) => {
  await company.createSite({pmuSerial: 'PMU-7F21A9'});
  await company.createSite({name: LONG_SITE_NAME, pmuSerial: 'PMU-7F21C3'});
  await phone.signIn(company.installer);
  await phone.openTab('Scan');

  await pressButton(page, 'Enter serial instead');
  await expect(getField(page, 'PMU serial')).toBeVisible();
  await captureState('manual-serial-empty');

  await pressButton(page, 'Continue');
  await expect(
    page.getByText("Enter the serial from the PMU's label"),
  ).toBeVisible();
  await captureState('manual-serial-error');

  await getField(page, 'PMU serial').fill('7f21');
  await expect(
    getHeading(page, '2 sites with a matching serial'),
  ).toBeVisible();
  await captureState('manual-serial-suggestions');

  await getField(page, 'PMU serial').fill('pmu-c40e12');
  await pressButton(page, 'Continue');
  await expect(getHeading(page, 'Device')).toBeVisible();
  await captureState('setup-device-typed');
});
