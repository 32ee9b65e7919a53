import {selectSetupDraft} from '../store/drafts/draftSelectors';
import {selectActiveSiteBySerial} from '../store/sites/siteSelectors';

/**
 * Returns the `{name, params}` of the route for a scanned or typed `device`.
 * A new PMU repeats the site `sourceSiteId` when that is given, unless the PMU
 * has a draft, which a repeat setup would overwrite.
 */
export default function getDeviceRoute(state, device, sourceSiteId) {
  const site = selectActiveSiteBySerial(state, device.serial);
  if (site) {
    return {name: 'SiteDetail', params: {siteId: site.id}};
  }
  return sourceSiteId && !selectSetupDraft(state, device.serial)
    ? {name: 'RepeatSetup', params: {device, sourceSiteId}}
    : {name: 'NewSetup', params: {device}};
}
