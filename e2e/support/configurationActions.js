import {getField, getHeading, pressButton} from './pageActions';
import {openSite} from './siteActions';

/** Starts on the Sign in screen. */
export async function openEditConfiguration(phone, user, site) {
  await phone.signIn(user);
  await openSite(phone.page, site.name);
  await pressButton(phone.page, 'Edit configuration');
}

export async function applyLive(phone, pmu) {
  await pressButton(phone.page, 'Apply live');
  await phone.presentTag(pmu);
  await getHeading(phone.page, 'Settings applied').waitFor();
  await pressButton(phone.page, 'Done');
}

export async function saveWithoutDevice(page) {
  await pressButton(page, 'Save without device');
  await getHeading(page, 'Saved. The PMU has not been changed.').waitFor();
  await pressButton(page, 'Done');
}

/** Starts and ends on Site detail. Without `pmu`, it saves without the device. */
export async function changeMaxLoad(phone, maxLoadAmps, pmu) {
  await pressButton(phone.page, 'Edit configuration');
  await getField(phone.page, 'Max load').fill(maxLoadAmps);
  if (pmu) {
    await applyLive(phone, pmu);
  } else {
    await saveWithoutDevice(phone.page);
  }
}
