import {createSelector} from '@reduxjs/toolkit';

import {areSettingsConfirmed, isPendingDevice} from '../../pmu/versions';
import {selectConflictSiteIds} from '../drafts/draftSelectors';
import {ITEM_STATUSES} from '../outbox/outboxItems';
import {
  selectOutboxItems,
  selectPendingChanges,
} from '../outbox/outboxSelectors';
import {
  selectConfigurationsBySiteId,
  selectMaxAttemptedDeviceVersion,
  selectPmusBySerial,
  selectSiteById,
} from '../records/recordSelectors';

export const SYNC_STATES = Object.freeze({
  failed: 'failed',
  pendingDevice: 'pendingDevice',
  pending: 'pending',
  synced: 'synced',
});

/** Returns a function from a site to its sync state, for use over many sites. */
export const selectSyncStateGetter = createSelector(
  [
    selectOutboxItems,
    selectPendingChanges,
    selectConflictSiteIds,
    selectConfigurationsBySiteId,
    selectPmusBySerial,
  ],
  (items, pendingChanges, conflictSiteIds, configurations, pmus) => {
    const getSiteId = item => item.payload.siteId;
    const pendingSiteIds = new Set(pendingChanges.map(getSiteId));
    const failedSiteIds = new Set([
      ...conflictSiteIds,
      ...pendingChanges.filter(hasFailed).map(getSiteId),
    ]);
    const queuedSubjectIds = new Set(
      items.flatMap(({payload}) => [payload.siteId, payload.pmuSerial]),
    );

    return function getSyncState(site) {
      if (failedSiteIds.has(site.id)) {
        return SYNC_STATES.failed;
      }
      const hasQueuedItem =
        queuedSubjectIds.has(site.id) || queuedSubjectIds.has(site.pmuSerial);
      if (!hasQueuedItem) {
        // The server derived it from the same records.
        return site.syncState;
      }
      if (isSitePendingDevice(site, configurations, pmus)) {
        return SYNC_STATES.pendingDevice;
      }
      return pendingSiteIds.has(site.id)
        ? SYNC_STATES.pending
        : SYNC_STATES.synced;
    };
  },
);

export function selectSiteSyncState(state, siteId) {
  const site = selectSiteById(state, siteId);
  return site && selectSyncStateGetter(state)(site);
}

/** Whether the site awaits a tap, even while its badge shows Failed. */
export const selectIsPendingDevice = (state, siteId) =>
  isSitePendingDevice(
    selectSiteById(state, siteId),
    selectConfigurationsBySiteId(state),
    selectPmusBySerial(state),
  );

/** The site's oldest change that is out of retries or was rejected. */
export const selectSiteFailedChange = (state, siteId) =>
  selectPendingChanges(state).find(
    item => item.payload.siteId === siteId && hasFailed(item),
  );

/** The settings that the PMU is known to hold, or null. */
export function selectConfirmedSettings(state, siteId) {
  const {confirmedConfiguration = null, pmuSerial} =
    selectSiteById(state, siteId) ?? {};
  const isConfirmed = areSettingsConfirmed({
    confirmedConfiguration,
    maxAttemptedDeviceVersion: selectMaxAttemptedDeviceVersion(
      state,
      pmuSerial,
    ),
  });
  return isConfirmed ? confirmedConfiguration.settings : null;
}

export function isSitePendingDevice(site, configurations, pmus) {
  return (
    site?.status === 'active' &&
    isPendingDevice({
      configurationId: configurations[site.id]?.id,
      confirmedConfiguration: site.confirmedConfiguration,
      maxAttemptedDeviceVersion:
        pmus[site.pmuSerial]?.maxAttemptedDeviceVersion ?? 0,
    })
  );
}

function hasFailed(item) {
  return item.status !== ITEM_STATUSES.queued;
}
