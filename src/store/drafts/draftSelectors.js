import {createSelector} from '@reduxjs/toolkit';

import {pickSettings} from '../../pmu/settings';
import {toConfigurationValues} from '../../validation/configurationValues';
import {
  selectSiteById,
  selectSiteConfiguration,
  selectSitesById,
} from '../records/recordSelectors';

export const selectSetupDraft = (state, serial) =>
  state.tables.setupDrafts[serial];

/** The unfinished setups, newest first. */
export const selectSetupDrafts = createSelector(
  [state => state.tables.setupDrafts],
  drafts =>
    Object.values(drafts).sort((first, second) =>
      second.updatedAt.localeCompare(first.updatedAt),
    ),
);

export const selectConfigurationDraft = (state, siteId) =>
  state.tables.configurationDrafts[siteId];

/** What a change to the site's settings would be based on now. */
export const selectConfigurationBase = createSelector(
  [
    selectSiteConfiguration,
    (state, siteId) => selectSiteById(state, siteId)?.pmuSerial,
  ],
  (configuration, pmuSerial) =>
    configuration && {
      siteId: configuration.siteId,
      pmuSerial,
      configurationId: configuration.id,
      version: configuration.version,
      settings: pickSettings(configuration),
    },
);

export function selectIsBaseCurrent(state, base) {
  const currentBase = selectConfigurationBase(state, base.siteId);
  return (
    currentBase?.configurationId === base.configurationId &&
    currentBase.pmuSerial === base.pmuSerial
  );
}

/** The sites with a conflict that the installer has not resolved. */
export const selectConflictSiteIds = createSelector(
  [state => state.tables.configurationDrafts, selectSitesById],
  (drafts, sitesById) =>
    Object.keys(drafts).filter(
      siteId => drafts[siteId].conflict && sitesById[siteId],
    ),
);

/**
 * A site's unresolved conflict, or null: `previousSettings` and
 * `previousPmuSerial` are what the refused change started from, and
 * `isOnPmu` says that the PMU may still hold that change.
 */
export const selectSiteConflict = createSelector(
  [
    (state, siteId) => selectConfigurationDraft(state, siteId)?.conflict,
    selectSiteById,
  ],
  (conflict, site) => {
    if (!conflict || !site) {
      return null;
    }
    const {previousSettings, previousPmuSerial, writtenDeviceVersion} =
      conflict;
    const isOnPmu =
      writtenDeviceVersion !== null &&
      previousPmuSerial === site.pmuSerial &&
      writtenDeviceVersion >= (site.confirmedConfiguration?.deviceVersion ?? 0);
    return {previousSettings, previousPmuSerial, isOnPmu};
  },
);

/**
 * What Edit configuration opens on: the current `base`, its `values` with the
 * installer's draft on top, and the `conflict` to explain, if any. The form
 * keeps this result until it is reloaded, so it is not for useSelector.
 */
export function selectConfigurationForm(state, siteId) {
  const base = selectConfigurationBase(state, siteId);
  const draft = selectConfigurationDraft(state, siteId);
  return {
    base,
    values: getDraftValues(base, draft),
    conflict: selectSiteConflict(state, siteId) ?? findStaleBase(draft, base),
  };
}

/** The form values of `base`, with the changed fields of `draft` on top. */
export function getDraftValues(base, draft) {
  return {
    ...toConfigurationValues(base.settings),
    ...draft?.rejectedValues,
    ...draft?.typedValues,
  };
}

/** A draft typed on an earlier configuration is explained like a conflict. */
function findStaleBase(draft, base) {
  if (!draft?.base || draft.base.configurationId === base.configurationId) {
    return null;
  }
  return {
    previousSettings: draft.base.settings,
    previousPmuSerial: draft.base.pmuSerial,
    isOnPmu: false,
  };
}

/** `{tagId, deviceVersion}` of this phone's last unconfirmed write to a PMU. */
export const selectUnconfirmedWrite = (state, serial) =>
  state.tables.unconfirmedWrites[serial];

export const selectSerialByTagId = (state, tagId) =>
  Object.keys(state.tables.unconfirmedWrites).find(
    serial => tagId && selectUnconfirmedWrite(state, serial).tagId === tagId,
  );
