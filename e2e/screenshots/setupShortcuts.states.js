import {createFakePmu} from '../../dev/fakes/fakePmu';
import {expect, test} from '../support/fixtures';
import {getField, getHeading, pressButton} from '../support/pageActions';
import {fillWizard, scanTag, setUpPmu} from '../support/setupActions';

test('Repeat setup', async ({company, phone, page, captureState}) => {
  const firstPmu = createFakePmu();
  await phone.signIn(company.installer);
  await setUpPmu(phone, firstPmu, {
    siteName: 'Flat 7',
    customerName: 'Avonmouth and Severnside Housing Co-operative Limited',
    address: 'Brunel Court, 120 Cumberland Road, Bristol BS1 6UX',
  });

  await pressButton(page, 'Next PMU, same settings');
  await expect(getHeading(page, 'Hold phone near the PMU')).toBeVisible();
  await captureState('repeat-setup-scan');

  await phone.presentTag(firstPmu);
  await expect(getHeading(page, 'This PMU is already on a site')).toBeVisible();
  await captureState('repeat-setup-serial-in-use');

  await pressButton(page, 'Scan again');
  await phone.presentTag(
    createFakePmu({serial: 'PMU-C40E12', deviceVersion: 2}),
  );
  await expect(getHeading(page, 'Flat 8')).toBeVisible();
  await captureState('repeat-setup-review');

  await pressButton(page, 'Edit customer and site');
  await expect(getField(page, 'Site name')).toBeVisible();
  await captureState('repeat-setup-edit');
});

test('Replace PMU', async ({company, phone, page, captureState}) => {
  await company.createSite({
    name: 'St Bartholomew’s Community Centre, east wing',
    settings: {tariffMode: 'timeOfUse', peakStart: '17:00', peakEnd: '21:00'},
  });
  await company.createSite({name: 'Harbour Bakery', pmuSerial: 'PMU-31C0D4'});
  await phone.signIn(company.installer);
  await pressButton(page, /^St Bartholomew/);

  await pressButton(page, /^Replace PMU/);
  await expect(getHeading(page, 'Settings for the new PMU')).toBeVisible();
  await captureState('replace-pmu-start');

  await pressButton(page, 'Enter serial instead');
  await getField(page, 'PMU serial').fill('PMU-31C0D4');
  await pressButton(page, 'Continue');
  await expect(page.getByText(/already installed at Harbour/)).toBeVisible();
  await captureState('replace-pmu-serial-in-use');

  await getField(page, 'PMU serial').fill('31C0D4');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Check the serial')).toBeVisible();
  await captureState('replace-pmu-similar-serial');

  await pressButton(page, 'Choose another PMU');
  await pressButton(page, 'Scan new PMU');
  await phone.presentTag(createFakePmu({serial: 'PMU-C40E12'}));
  await expect(page.getByText('PMU-C40E12 · P200')).toBeVisible();
  await captureState('replace-pmu-review');
});

test('Correct serial', async ({company, phone, page, captureState}) => {
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});
  await company.createSite({name: 'Harbour Bakery'});
  await scanTag(phone, createFakePmu());
  await fillWizard(page);
  await pressButton(page, 'Save without device');
  await pressButton(page, 'View site');
  await phone.setConditions({isOnline: true});

  await pressButton(page, 'Fix');
  await expect(getHeading(page, 'Correct serial')).toBeVisible();
  await captureState('replace-pmu-correction');
});
