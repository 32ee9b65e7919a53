import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';

import {
  selectConfigurationDraft,
  selectConfigurationForm,
  selectIsBaseCurrent,
  selectSiteConflict,
  selectUnconfirmedWrite,
} from '../store/drafts/draftSelectors';
import {
  discardConfigurationDraft,
  storeConfigurationDraft,
} from '../store/drafts/draftThunks';
import {selectConfirmedSettings} from '../store/sites/syncStateSelectors';
import showToast from '../utils/showToast';
import {configurationSchema} from '../validation/configurationSchema';
import {
  pickChangedValues,
  toConfigurationValues,
} from '../validation/configurationValues';
import useDraftAutosave from './useDraftAutosave';
import useSchemaForm from './useSchemaForm';

/**
 * The form of Edit configuration, autosaved as the site's draft. It keeps the
 * `base` that it opened on until `reloadBase` is called.
 *
 * @param {string} siteId
 * @param {object} options
 * @param {object} [options.restoredSettings] Replace the stored draft's values.
 * @param {boolean} options.isSaving A save, which stores or deletes the draft
 *   itself and then replaces the base, is in progress.
 */
export default function useConfigurationDraft(
  siteId,
  {restoredSettings, isSaving},
) {
  const store = useStore();
  const [snapshot, setSnapshot] = useState(() =>
    takeSnapshot(store.getState(), siteId),
  );
  const {base} = snapshot;
  const form = useSchemaForm(
    configurationSchema,
    restoredSettings
      ? toConfigurationValues(restoredSettings)
      : snapshot.values,
  );
  const {isDirty} = form.formState;
  const values = useWatch({control: form.control});
  const changedValues = pickChangedValues(base.settings, values);
  const hasAutosaveFailed = useDraftAutosave(
    {base, values},
    storeConfigurationDraft,
    {isPaused: isSaving},
  );

  const isBaseCurrent = useSelector(state => selectIsBaseCurrent(state, base));
  const isBaseStale = !isBaseCurrent && !isSaving;
  const storedConflict = useSelector(state =>
    selectSiteConflict(state, siteId),
  );
  const staleBaseConflict = storedConflict ?? {
    previousSettings: base.settings,
    previousPmuSerial: base.pmuSerial,
    isOnPmu: false,
  };

  const hasUnconfirmedWrite = useSelector(
    state =>
      Boolean(selectUnconfirmedWrite(state, base.pmuSerial)) &&
      !selectConfirmedSettings(state, siteId),
  );

  function reloadBase() {
    const newSnapshot = takeSnapshot(store.getState(), siteId);
    setSnapshot({...newSnapshot, conflict: staleBaseConflict});
    // The stored draft lacks `changedValues` if the autosave failed.
    form.reset({...newSnapshot.values, ...changedValues});
  }

  function discardDraft() {
    store
      .dispatch(discardConfigurationDraft(siteId))
      .catch(() => showToast("Couldn't discard the draft", 'error'));
  }

  return {
    form,
    values,
    base,
    isBaseStale,
    conflict: isBaseStale ? staleBaseConflict : snapshot.conflict,
    isResumed: snapshot.hasStoredDraft,
    hasNewChanges:
      Object.keys(changedValues).length > 0 &&
      (isDirty || hasAutosaveFailed || Boolean(restoredSettings)),
    hasAutosaveFailed,
    hasUnconfirmedWrite: hasUnconfirmedWrite && !isSaving,
    reloadBase,
    discardDraft,
  };
}

function takeSnapshot(state, siteId) {
  return {
    ...selectConfigurationForm(state, siteId),
    hasStoredDraft: Boolean(selectConfigurationDraft(state, siteId)),
  };
}
