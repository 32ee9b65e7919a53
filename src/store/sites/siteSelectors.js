import {createSelector} from '@reduxjs/toolkit';

import {createNameSorter} from '../../utils/createNameSorter';
import {
  selectPmusBySerial,
  selectSiteById,
  selectSitesById,
} from '../records/recordSelectors';
import {selectSyncStateGetter, SYNC_STATES} from './syncStateSelectors';

const ATTENTION_SYNC_STATES = [SYNC_STATES.failed, SYNC_STATES.pendingDevice];

export const selectAllSites = createSelector(
  [selectSitesById],
  createNameSorter(),
);

export const selectActiveSites = createSelector([selectAllSites], sites =>
  sites.filter(site => site.status === 'active'),
);

export const selectPastSites = createSelector([selectAllSites], sites =>
  sites.filter(site => site.status === 'decommissioned'),
);

/** The sites that are Pending device or Failed, or whose PMU reports a fault. */
export const selectAttentionSites = createSelector(
  [selectAllSites, selectSyncStateGetter, selectPmusBySerial],
  (sites, getSyncState, pmus) =>
    sites.filter(
      site =>
        hasPmuFault(site, pmus) ||
        ATTENTION_SYNC_STATES.includes(getSyncState(site)),
    ),
);

export const selectHasPmuFault = (state, siteId) =>
  hasPmuFault(selectSiteById(state, siteId), selectPmusBySerial(state));

// The server's sites come first, so a rejected setup never hides the real site.
export const selectActiveSiteBySerial = createSelector(
  [state => selectSitesById(state), (state, serial) => serial],
  (sitesById, serial) =>
    Object.values(sitesById).find(
      site => site.pmuSerial === serial && site.status === 'active',
    ),
);

// A site that was never read must not show what its PMU reported elsewhere.
function hasPmuFault(site, pmus) {
  return (
    site?.status === 'active' &&
    site.lastReadAt !== null &&
    pmus[site.pmuSerial]?.lastStatus === 'fault'
  );
}
