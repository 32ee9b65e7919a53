import {createFakePmu} from '../dev/fakes/fakePmu';
import {createBlankTag} from '../dev/fakes/fakeTags';
import {expect, test} from './support/fixtures';
import {getField, getHeading, pressButton} from './support/pageActions';
import {fillWizard, scanTag, setUpPmu} from './support/setupActions';

/** A reload aborts a write that IndexedDB has not committed yet. */
async function waitForStoredText(page, pattern) {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({indexedDB: true}));
  await expect.poll(readStorage).toMatch(pattern);
}

test('lists a newly set up PMU under Active as Synced', async ({
  company,
  phone,
  page,
}) => {
  const pmu = createFakePmu({serial: 'PMU-7F21A9'});
  await phone.signIn(company.installer);

  await setUpPmu(phone, pmu);
  await pressButton(page, 'Done');

  await expect(page.getByRole('radio', {name: 'Active · 1'})).toBeChecked();
  await expect(
    page.getByRole('button', {
      name: 'Alder Lane garage, Priya Raman, PMU-7F21A9, Active, Synced',
    }),
  ).toBeVisible();
  expect(pmu.getSettings()).toEqual({
    maxLoadAmps: 40,
    gridLimitKw: 7.2,
    tariffMode: 'flat',
    backupReservePct: 20,
  });
  expect((await company.fetchRecords()).sites).toMatchObject([
    {pmuSerial: 'PMU-7F21A9', syncState: 'synced'},
  ]);
});

test('refuses a blank tag and saves nothing', async ({
  company,
  phone,
  page,
}) => {
  await phone.signIn(company.installer);
  const storedKeys = await phone.storage.getAllKeys();

  await scanTag(phone, createBlankTag());

  await expect(getHeading(page, 'Not a supported PMU')).toBeVisible();
  expect(await phone.storage.getAllKeys()).toEqual(storedKeys);
  expect(await company.fetchRecords()).toMatchObject({
    sites: [],
    pmus: [],
    events: [],
  });
});

test('opens the site of a known serial', async ({company, phone, page}) => {
  const site = await company.createSite({
    name: 'Alder Lane garage',
    pmuSerial: 'PMU-7F21A9',
  });
  await phone.signIn(company.installer);

  await scanTag(phone, site.pmu);

  await expect(getHeading(page, 'Alder Lane garage')).toBeVisible();
  await expect(getHeading(page, 'Live info')).toBeVisible();
});

test('blocks a time-of-use setup without peak times', async ({
  company,
  phone,
  page,
}) => {
  await phone.signIn(company.installer);
  await scanTag(phone, createFakePmu());
  await fillWizard(page);

  await page.getByRole('radio', {name: 'Time of use'}).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Enter the start time')).toBeVisible();
  await expect(page.getByText('Enter the end time')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await phone.nfc.isSessionOpen()).toBe(false);
});

test('resumes an unfinished setup after a restart', async ({
  company,
  phone,
  page,
}) => {
  const pmu = createFakePmu();
  await phone.signIn(company.installer);
  await scanTag(phone, pmu);
  await fillWizard(page);
  await waitForStoredText(page, /backupReservePct\W+20/);

  await phone.restartApp();
  await phone.openTab('Scan');
  await pressButton(page, /^Alder Lane garage, Unfinished setup/);
  await pressButton(page, 'Resume setup');
  await expect(getField(page, 'Backup reserve')).toHaveValue('20');
  await pressButton(page, 'Save');
  await phone.presentTag(pmu);

  await expect(getHeading(page, 'PMU is set up')).toBeVisible();
  await expect.poll(company.fetchRecords).toMatchObject({
    customers: [{name: 'Priya Raman'}],
    sites: [{name: 'Alder Lane garage', syncState: 'synced'}],
  });
});
