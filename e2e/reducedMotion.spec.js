import {expect, test} from './support/fixtures';

for (const [reducedMotion, expectedAnimationCount] of [
  ['no-preference', 3],
  ['reduce', 0],
]) {
  test(`runs ${expectedAnimationCount} scan animations when reduced motion is "${reducedMotion}"`, async ({
    company,
    phone,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await phone.restartApp();
    await phone.signIn(company.installer);

    await phone.openTab('Scan');

    await expect(page.getByText('Hold phone near the PMU')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => document.getAnimations().length))
      .toBe(expectedAnimationCount);
  });
}
