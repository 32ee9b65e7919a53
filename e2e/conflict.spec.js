import {
  applyLive,
  openEditConfiguration,
  saveWithoutDevice,
} from './support/configurationActions';
import {expect, test} from './support/fixtures';
import {getField, getHeading, pressButton} from './support/pageActions';

/** Both phones edit a site at version 4, the second one without a connection. */
async function editOnBothPhones(company, phone, secondPhone) {
  const site = await company.createSite({version: 4});
  await openEditConfiguration(phone, company.installer, site);
  await openEditConfiguration(secondPhone, company.lead, site);
  await secondPhone.setConditions({isOnline: false});
  await getField(phone.page, 'Grid limit').fill('9');
  await getField(secondPhone.page, 'Max load').fill('40');
  return site;
}

async function waitForServerVersion(company, version) {
  await expect
    .poll(company.fetchRecords)
    .toMatchObject({configurations: [{version}]});
}

async function expectConflictWithDraft(page) {
  await expect(page.getByRole('alert')).toContainText(
    /Site changed by another installer.*Jo Berg saved version 5.*Grid limit went from 7.2\skW to 9\skW/,
  );
  await expect(getField(page, 'Max load')).toHaveValue('40');
  await expect(getField(page, 'Grid limit')).toHaveValue('9');
}

test('shows the conflict and keeps the draft of the second Apply live', async ({
  company,
  phone,
  secondPhone,
}) => {
  const site = await editOnBothPhones(company, phone, secondPhone);
  await applyLive(phone, site.pmu);
  await waitForServerVersion(company, 5);

  await pressButton(secondPhone.page, 'Apply live');
  await expect(
    getHeading(secondPhone.page, 'Hold phone near the PMU'),
  ).toBeVisible();
  await secondPhone.setConditions({isOnline: true});
  await secondPhone.presentTag(site.pmu);
  await pressButton(secondPhone.page, 'Review changes');

  await expectConflictWithDraft(secondPhone.page);
  expect(site.pmu.getSettings().maxLoadAmps).toBe(32);
});

test('shows the conflict and keeps the draft of the second Save without device', async ({
  company,
  phone,
  secondPhone,
}) => {
  await editOnBothPhones(company, phone, secondPhone);
  await saveWithoutDevice(phone.page);
  await waitForServerVersion(company, 5);

  await saveWithoutDevice(secondPhone.page);
  await secondPhone.setConditions({isOnline: true});
  await pressButton(secondPhone.page, 'Review draft');

  await expectConflictWithDraft(secondPhone.page);
});
