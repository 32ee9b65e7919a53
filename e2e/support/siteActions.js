import {getHeading, getRow, pressButton} from './pageActions';

/** Starts on Installations. The search brings any row of a long list into view. */
export async function openSite(page, siteName) {
  await page.getByRole('searchbox').fill(siteName);
  await getRow(page, siteName).click();
  await getHeading(page, siteName).waitFor();
}

/** Returns from a site that openSite opened to the whole list. */
export async function closeSite(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
}

/** Starts on a screen that lists the site. */
export async function openEditSite(page, siteName) {
  await getRow(page, siteName).click();
  await pressButton(page, 'Edit site');
}
