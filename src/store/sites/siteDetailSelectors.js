import {ITEM_STATUSES} from '../outbox/outboxItems';
import {selectPendingChanges} from '../outbox/outboxSelectors';
import {selectPmuBySerial, selectSiteById} from '../records/recordSelectors';
import {selectSiteFailedChange} from './syncStateSelectors';

/** A rejected setup is corrected first, since its PMU may be another site's. */
export function selectIsSiteEditable(state, siteId) {
  const {kind, status} = selectSiteFailedChange(state, siteId) ?? {};
  const isRejectedSetup =
    kind === 'createSite' && status === ITEM_STATUSES.rejected;
  return selectSiteById(state, siteId)?.status === 'active' && !isRejectedSetup;
}

/** The site's Pmu record, or undefined if the PMU was never read on this site. */
export const selectReportedPmu = (state, site) =>
  site.lastReadAt ? selectPmuBySerial(state, site.pmuSerial) : undefined;

export const selectSitePendingChangeCount = (state, siteId) =>
  selectPendingChanges(state).filter(item => item.payload.siteId === siteId)
    .length;
