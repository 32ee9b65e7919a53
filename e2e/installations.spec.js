import {expect, test} from './support/fixtures';

test('filters the sites that need attention', async ({
  company,
  phone,
  page,
}) => {
  await company.createSite();
  await company.createSite({
    name: 'Harbour Bakery',
    pmuSerial: 'PMU-31C0D4',
    isApplied: false,
  });
  await company.createSite({
    name: 'Mill Road workshop',
    pmuSerial: 'PMU-88B2E7',
    pmuStatus: 'fault',
  });
  await phone.signIn(company.installer);

  await page.getByRole('checkbox', {name: 'Needs attention · 2'}).click();

  await expect(page.getByRole('button', {name: ', PMU-'})).toHaveText([
    /^Harbour Bakery.*Pending device/,
    /^Mill Road workshop.*Fault/,
  ]);
});
