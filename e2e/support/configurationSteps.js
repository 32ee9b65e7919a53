import {expectHeading, pressButton} from './pageActions';

/** Goes from Installations to the Site detail of `site`. */
export function openSite(page, site) {
  return page.getByRole('button', {name: `${site.name}, `}).click();
}

export async function signInAndEdit(phone, user, site) {
  await phone.signIn(user);
  await openSite(phone.page, site);
  await pressButton(phone.page, 'Edit configuration');
}

export async function applyLive(phone, pmu) {
  await pressButton(phone.page, 'Apply live');
  await phone.presentTag(pmu);
  await expectHeading(phone.page, 'Settings applied');
  await pressButton(phone.page, 'Done');
}

export async function saveWithoutDevice(page) {
  await pressButton(page, 'Save without device');
  await expectHeading(page, 'Saved. The PMU has not been changed.');
  await pressButton(page, 'Done');
}
