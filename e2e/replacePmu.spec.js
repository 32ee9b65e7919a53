import {createFakePmu} from '../dev/fakes/fakePmu';
import {expect, test} from './support/fixtures';
import {clickButton, getField, getHeading, scanTag} from './support/setupSteps';

test.beforeEach(async ({company, phone, page}) => {
  await company.createSite({
    name: 'Alder Lane garage',
    pmuSerial: 'PMU-7F21A9',
    version: 3,
  });
  await phone.signIn(company.installer);
  await clickButton(page, /^Alder Lane garage/);
  await clickButton(page, /^Replace PMU/);
});

async function replaceWithTypedSerial(page, serial) {
  await clickButton(page, 'Enter serial instead');
  await getField(page, 'PMU serial').fill(serial);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Save without device');
  await getHeading(page, 'Live info').waitFor();
}

test("applies the site's settings to a scanned replacement", async ({
  company,
  phone,
  page,
}) => {
  const newPmu = createFakePmu({serial: 'PMU-C40E12'});

  await clickButton(page, 'Scan new PMU');
  await phone.presentTag(newPmu);
  await clickButton(page, 'Replace and apply');
  await phone.presentTag(newPmu);
  await clickButton(page, 'Done');

  await expect(
    page.getByText('Version 3 is on the PMU and the server'),
  ).toBeVisible();
  expect(newPmu.getSettings()).toEqual({
    maxLoadAmps: 32,
    gridLimitKw: 7.2,
    tariffMode: 'flat',
    backupReservePct: 20,
  });
  const {sites, events} = await company.fetchRecords();
  expect(sites).toMatchObject([{pmuSerial: 'PMU-C40E12', syncState: 'synced'}]);
  expect(events.find(event => event.type === 'pmuReplaced')).toMatchObject({
    previousPmuSerial: 'PMU-7F21A9',
    pmuSerial: 'PMU-C40E12',
  });
});

test('leaves a site Pending device after a typed replacement', async ({
  company,
  page,
}) => {
  await replaceWithTypedSerial(page, 'pmu-c40e12');

  await expect(page.getByRole('button', {name: 'Apply to PMU'})).toBeVisible();
  await expect.poll(company.fetchRecords).toMatchObject({
    sites: [{pmuSerial: 'PMU-C40E12', syncState: 'pendingDevice'}],
  });
});

test('frees the replaced serial for a new setup', async ({phone, page}) => {
  await replaceWithTypedSerial(page, 'PMU-C40E12');
  await clickButton(page, 'Back');

  await scanTag(phone, createFakePmu({serial: 'PMU-7F21A9'}));

  await expect(getHeading(page, 'Device')).toBeVisible();
});
