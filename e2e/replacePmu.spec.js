import {createFakePmu} from '../dev/fakes/fakePmu';
import {expect, test} from './support/fixtures';
import {getField, getHeading, pressButton} from './support/pageActions';
import {scanTag} from './support/setupActions';

test.beforeEach(async ({company, phone, page}) => {
  await company.createSite({
    name: 'Alder Lane garage',
    pmuSerial: 'PMU-7F21A9',
    version: 3,
  });
  await phone.signIn(company.installer);
  await pressButton(page, /^Alder Lane garage/);
  await pressButton(page, /^Replace PMU/);
});

async function replaceWithTypedSerial(page, serial) {
  await pressButton(page, 'Enter serial instead');
  await getField(page, 'PMU serial').fill(serial);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save without device');
  await getHeading(page, 'Live info').waitFor();
}

test("applies the site's settings to a scanned replacement", async ({
  company,
  phone,
  page,
}) => {
  const newPmu = createFakePmu({serial: 'PMU-C40E12'});

  await pressButton(page, 'Scan new PMU');
  await phone.presentTag(newPmu);
  await pressButton(page, 'Replace and apply');
  await phone.presentTag(newPmu);
  await pressButton(page, 'Done');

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
  await pressButton(page, 'Back');

  await scanTag(phone, createFakePmu({serial: 'PMU-7F21A9'}));

  await expect(getHeading(page, 'Device')).toBeVisible();
});
