import {expect, test} from '../support/fixtures';
import {getVisibleText, pressButton} from '../support/pageActions';

test('Installations of the demo firm', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await company.loadDemoData();
  await phone.signIn(company.lead);
  await expect(getVisibleText(page, 'Alder Lane garage')).toBeVisible();
  await captureState('installations-active');

  await page.getByRole('checkbox').check();
  await captureState('installations-needs-attention');
  await page.getByRole('checkbox').uncheck();

  await page.getByRole('searchbox').fill('a40ff0');
  await expect(getVisibleText(page, 'Active · 1')).toBeVisible();
  await captureState('installations-search');

  await page.getByRole('searchbox').fill('quayside');
  await expect(getVisibleText(page, 'No matching active sites')).toBeVisible();
  await captureState('installations-match-in-past');

  await page.getByRole('searchbox').fill('lighthouse');
  await expect(getVisibleText(page, 'No matching sites')).toBeVisible();
  await captureState('installations-no-match');

  await pressButton(page, 'Clear search');
  await page.getByRole('radio', {name: 'Past · 3'}).click();
  await captureState('installations-past');

  await page.getByRole('radio', {name: 'Active'}).click();
  await phone.setConditions({transportMode: 'hanging'});
  await phone.appState.setForeground(false);
  await phone.appState.setForeground(true);
  await expect(getVisibleText(page, 'Syncing…')).toBeVisible();
  await captureState('installations-refreshing');
});

test('Installations of a new firm', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  // A handler that never answers holds the first download.
  await page.route('**/sync*', () => {});
  await phone.submitSignIn(company.lead);
  await pressButton(page, 'Continue while it downloads');
  await expect(page.getByLabel('Loading installations')).toBeVisible();
  await captureState('installations-skeleton');

  await page.unrouteAll();
  await phone.restartApp();
  await expect(page.getByText('No installations yet')).toBeVisible();
  await captureState('installations-empty');

  const site = await company.createSite();
  await page.getByRole('radio', {name: 'Past · 0'}).click();
  await captureState('installations-past-empty');

  await company.postOutboxItem('decommissionSite', {siteId: site.id});
  await page.getByRole('radio', {name: 'Active · 0'}).click();
  await captureState('installations-active-empty');
});
