import {expect, test} from '../support/fixtures';

test('Splash', async ({phone, page, captureState}) => {
  await phone.setConditions({areStorageReadsHanging: true});
  await page.reload();
  await expect(page.getByRole('img', {name: 'Amptap'})).toBeVisible();
  await captureState('launch-splash');
});

test('Release build without HTTPS', async ({phone, page, captureState}) => {
  await phone.setConditions({isReleaseBuild: true});
  await phone.restartApp();
  await expect(page.getByText('No secure server address')).toBeVisible();
  await captureState('launch-no-https-address');
});

test('First download', async ({company, phone, page, captureState}) => {
  await company.createSite();
  // The first page announces a second one, which never arrives.
  await page.route('**/sync?since=*', () => {});
  await page.route('**/sync', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), hasMore: true},
    });
  });
  await phone.submitSignIn(company.lead);
  await expect(page.getByText(/records so far/)).toBeVisible();
  await captureState('launch-downloading');
});

test('Download failed', async ({company, phone, page, captureState}) => {
  phone.allowConsoleError(/ERR_FAILED/);
  await page.route('**/sync', route => route.abort());
  await phone.submitSignIn(company.lead);
  await expect(page.getByText("Couldn't download your sites")).toBeVisible();
  await captureState('launch-download-failed');
});

test('Storage error', async ({phone, page, captureState}) => {
  await phone.setConditions({areStorageReadsFailing: true});
  await phone.restartApp();
  await expect(page.getByText("Couldn't open your saved data")).toBeVisible();
  await captureState('launch-storage-error');
});

test('Unexpected error', async ({company, phone, page, captureState}) => {
  phone.allowConsoleError(/TypeError|saga|above error/);
  await page.route('**/sync', async route => {
    await route.fulfill({
      response: await route.fetch(),
      json: {changedRecords: {sites: [null]}},
    });
  });
  await phone.submitSignIn(company.lead);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState('launch-unexpected-error');
});
