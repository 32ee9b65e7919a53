import {
  pickChangedValues,
  toConfigurationValues,
} from '../../validation/configurationValues';
import {deleteRow, putRow} from '../persistence/tables';
import {selectConfigurationDraft, selectIsBaseCurrent} from './draftSelectors';

// Both sets of values hold changed fields only, so that they can go on top of
// another installer's settings. They are kept apart because a conflict can
// arrive while the form is open, and the form then replaces `typedValues`.
const EMPTY_DRAFT = {
  base: null,
  typedValues: {},
  rejectedValues: {},
  conflict: null,
};

/** The draft of a form that was opened on `base` and now holds `values`. */
export function buildTypedDraftRow(state, base, values) {
  return putDraft(base.siteId, getTypedDraft(state, base, values));
}

/** As buildTypedDraftRow, for a form whose save found `base` out of date. */
export function buildStaleDraftRow(state, base, values) {
  const draft = getTypedDraft(state, base, values);
  const conflict = draft.conflict ?? {
    previousSettings: base.settings,
    previousPmuSerial: base.pmuSerial,
    writtenDeviceVersion: null,
  };
  return putDraft(base.siteId, {...draft, conflict});
}

/** The draft that keeps `items`, a refused chain of one site's changes. */
export function buildConflictDraftRow(state, items) {
  const [{payload, baseSettings}] = items;
  const draft = selectConfigurationDraft(state, payload.siteId) ?? EMPTY_DRAFT;
  const rejectedValues = {...draft.rejectedValues};
  let writtenDeviceVersion = draft.conflict?.writtenDeviceVersion ?? null;
  for (const item of items) {
    Object.assign(rejectedValues, getChangedValues(item));
    writtenDeviceVersion =
      item.payload.confirmedDeviceVersion ?? writtenDeviceVersion;
  }
  return putDraft(payload.siteId, {
    ...draft,
    rejectedValues,
    conflict: {
      previousSettings: baseSettings,
      previousPmuSerial: payload.pmuSerial,
      writtenDeviceVersion,
    },
  });
}

/** Once the PMU holds the current settings, only unsaved values stay in conflict. */
export function buildAppliedDraftRows(state, siteId) {
  const draft = selectConfigurationDraft(state, siteId);
  return draft && !hasValues(draft) ? [deleteConfigurationDraft(siteId)] : [];
}

export function deleteConfigurationDraft(siteId) {
  return deleteRow('configurationDrafts', siteId);
}

function getTypedDraft(state, base, values) {
  const draft = selectConfigurationDraft(state, base.siteId) ?? EMPTY_DRAFT;
  // A conflict outdates the base of an open form. So a form on the current
  // base opened after the conflict, and `values` includes the rejected ones.
  const includesRejectedValues = selectIsBaseCurrent(state, base);
  return {
    ...draft,
    base,
    typedValues: pickChangedValues(base.settings, values),
    rejectedValues: includesRejectedValues ? {} : draft.rejectedValues,
  };
}

function getChangedValues({baseSettings, payload}) {
  const values = toConfigurationValues(payload.settings ?? baseSettings);
  return pickChangedValues(baseSettings, values);
}

function hasValues({typedValues, rejectedValues}) {
  return Object.keys({...typedValues, ...rejectedValues}).length > 0;
}

function putDraft(siteId, draft) {
  return hasValues(draft) || draft.conflict
    ? putRow('configurationDrafts', siteId, draft)
    : deleteConfigurationDraft(siteId);
}
