import {FAILURE_CODES} from '../../constants/failureCodes';
import {getExpectedDeviceVersion} from '../../pmu/versions';
import {omitNullValues} from '../../utils/omitNullValues';
import {toConfigurationValues} from '../../validation/configurationValues';
import {
  buildAppliedDraftRows,
  buildStaleDraftRow,
  buildTypedDraftRow,
  deleteConfigurationDraft,
} from '../drafts/configurationDraftRows';
import {selectIsBaseCurrent} from '../drafts/draftSelectors';
import {enqueueOutboxItems} from '../outbox/outboxItems';
import {selectIsQueuedConfigurationStale} from '../outbox/outboxSelectors';
import {selectSiteById} from '../records/recordSelectors';
import {selectIsPendingDevice} from '../sites/syncStateSelectors';

/**
 * New `settings` from a form that was opened on `base`.
 *
 * @returns {import('./writeThunks').SettingsChange}
 */
export function createEditChange({base, settings}) {
  function buildDraftRows(state) {
    const buildDraftRow = selectIsBaseCurrent(state, base)
      ? buildTypedDraftRow
      : buildStaleDraftRow;
    return [buildDraftRow(state, base, toConfigurationValues(settings))];
  }

  function buildSavedRows(state, confirmedReading) {
    const outboxRows = enqueueChange(state, base, confirmedReading, {
      kind: 'saveConfiguration',
      fields: {fromVersion: base.version, settings},
    });
    // If the base went out of date during the tap, the server will refuse the
    // change, and the draft is still needed.
    return selectIsBaseCurrent(state, base)
      ? [...outboxRows, deleteConfigurationDraft(base.siteId)]
      : outboxRows;
  }

  return {
    ...describeTarget(base),
    settings,
    version: base.version + 1,
    findFailure: state => findBaseFailure(state, base),
    buildDraftRows,
    buildSavedRows,
  };
}

/**
 * Brings `base`, a Pending device site's configuration, to its PMU.
 *
 * @returns {import('./writeThunks').SettingsChange}
 */
export function createPendingChange(base) {
  function findAlreadyAppliedFailure(state) {
    return selectIsPendingDevice(state, base.siteId)
      ? null
      : {code: FAILURE_CODES.alreadyApplied};
  }

  return {
    ...describeTarget(base),
    settings: base.settings,
    version: base.version,
    findFailure: state =>
      findBaseFailure(state, base) ?? findAlreadyAppliedFailure(state),
    buildDraftRows: () => [],
    buildSavedRows: (state, confirmedReading) => [
      ...enqueueChange(state, base, confirmedReading, {
        kind: 'confirmConfiguration',
      }),
      ...buildAppliedDraftRows(state, base.siteId),
    ],
  };
}

function describeTarget(base) {
  return {
    siteId: base.siteId,
    serial: base.pmuSerial,
    getExpectedDeviceVersion: state =>
      getExpectedDeviceVersion(
        selectSiteById(state, base.siteId)?.confirmedConfiguration,
      ),
  };
}

function findBaseFailure(state, base) {
  if (selectSiteById(state, base.siteId)?.status !== 'active') {
    return {code: FAILURE_CODES.siteDecommissioned};
  }
  if (selectIsQueuedConfigurationStale(state, base.siteId)) {
    return {code: FAILURE_CODES.syncRequired};
  }
  return selectIsBaseCurrent(state, base)
    ? null
    : {code: FAILURE_CODES.conflict};
}

function enqueueChange(state, base, reading, {kind, fields}) {
  const {siteId, pmuSerial} = base;
  const changeItem = {
    kind,
    baseSettings: base.settings,
    payload: omitNullValues({
      siteId,
      pmuSerial,
      baseConfigurationId: base.configurationId,
      confirmedDeviceVersion: reading?.reportedDeviceVersion,
      ...fields,
    }),
  };
  const readingItem = {
    kind: 'recordReading',
    payload: {siteId, pmuSerial, reading, followsWrite: true},
  };
  return enqueueOutboxItems(
    state,
    reading ? [changeItem, readingItem] : [changeItem],
  );
}
