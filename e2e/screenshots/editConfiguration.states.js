import {openEditConfiguration} from '../support/configurationActions';
import {expect, test} from '../support/fixtures';
import {
  getField,
  getHeading,
  getVisibleText,
  pressButton,
} from '../support/pageActions';
import {openSite} from '../support/siteActions';

const TIME_OF_USE = {
  tariffMode: 'timeOfUse',
  peakStart: '17:00',
  peakEnd: '21:00',
};
const LONG_NAME = 'St Bartholomew’s Community Sports Pavilion, east plant room';

test('Edit configuration: changes and conflict', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const site = await company.createSite({version: 3, settings: TIME_OF_USE});
  await openEditConfiguration(phone, company.lead, site);
  await expect(page.getByText('No changes yet')).toBeVisible();
  await captureState('configuration-unchanged');

  await getField(page, 'Max load').fill('40');
  await expect(page.getByText('Increase')).toBeVisible();
  await captureState('configuration-changed');

  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Discard changes?')).toBeVisible();
  await captureState('configuration-discard');
  await pressButton(page, 'Keep editing');

  await company.saveConfiguration(site, {
    user: company.installer,
    settings: {gridLimitKw: 9},
  });
  await expect(page.getByText('Load latest settings')).toBeVisible();
  await captureState('configuration-conflict-arrived');

  await pressButton(page, 'Apply live');
  await expect(
    getHeading(page, 'Site changed by another installer'),
  ).toBeVisible();
  await captureState('write-conflict');

  await pressButton(page, 'Review changes');
  await expect(getField(page, 'Grid limit')).toHaveValue('9');
  await captureState('configuration-conflict');
});

test('Edit configuration: errors, times and draft', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const site = await company.createSite({name: LONG_NAME});
  await openEditConfiguration(phone, company.lead, site);
  await getField(page, 'Max load').fill('120');
  await getField(page, 'Grid limit').fill('7.25');
  await page.getByRole('radio', {name: 'Time of use'}).click();
  await pressButton(page, 'Apply live');
  await expect(page.getByText('Enter the end time')).toBeVisible();
  await captureState('configuration-errors');

  await pressButton(page, 'Pick the start time');
  await expect(getHeading(page, 'Peak starts')).toBeVisible();
  await captureState('configuration-time-picker');
  await pressButton(page, 'Close');

  await getField(page, 'Max load').fill('100');
  await getField(page, 'Grid limit').fill('22,5');
  await getField(page, 'Backup reserve').fill('35');
  await getField(page, 'Peak starts').fill('2200');
  await getField(page, 'Peak ends').fill('600');
  await getField(page, 'Peak ends').blur();
  await page.getByText('The peak runs past midnight.').scrollIntoViewIfNeeded();
  await captureState('configuration-all-changed');

  await phone.restartApp();
  await openSite(page, site.name);
  await pressButton(page, 'Edit configuration');
  await expect(getVisibleText(page, 'Your draft was kept')).toBeVisible();
  await captureState('configuration-draft');
});

test('Edit configuration: copy settings', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const site = await company.createSite();
  await company.createSite({name: LONG_NAME, pmuSerial: 'PMU-88B2E7'});
  await company.createSite({
    name: 'Harbour Bakery',
    pmuSerial: 'PMU-31C0D4',
    settings: {maxLoadAmps: 63, gridLimitKw: 22.5, ...TIME_OF_USE},
  });
  await openEditConfiguration(phone, company.lead, site);
  await pressButton(page, 'Copy settings from another site');
  await expect(getHeading(page, 'Copy settings')).toBeVisible();
  await captureState('copy-settings');

  await page.getByRole('searchbox', {name: 'Search sites'}).fill('orchard');
  await expect(getHeading(page, 'No matching sites')).toBeVisible();
  await captureState('copy-settings-no-match');

  await pressButton(page, 'Clear search');
  await pressButton(page, /^Harbour Bakery/);
  await expect(page.getByText('Settings copied')).toBeVisible();
  await captureState('copy-settings-done');
});
