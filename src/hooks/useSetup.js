import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';

import {selectSetupDraft} from '../store/drafts/draftSelectors';
import {autosaveSetupDraft} from '../store/drafts/setupDrafts';
import {pullChanges} from '../store/sync/syncThunks';
import {configurationSchema} from '../validation/configurationSchema';
import {EMPTY_CONFIGURATION_VALUES} from '../validation/configurationValues';
import {EMPTY_SITE_VALUES, siteSchema} from '../validation/siteSchema';
import useDiscardGuard from './useDiscardGuard';
import useDraftAutosave from './useDraftAutosave';
import useSchemaForm from './useSchemaForm';

/**
 * The state of one PMU's setup: two forms that start from `initialDraft`, and
 * their autosaved `draft`. The screen must render LeaveSetupSheet.
 *
 * @param {{device: object, siteValues: object, configurationValues: object}} initialDraft
 */
export default function useSetup(initialDraft) {
  const {device} = initialDraft;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const storedDraft = useSelector(state =>
    selectSetupDraft(state, device.serial),
  );

  const siteForm = useSchemaForm(siteSchema, initialDraft.siteValues);
  const configurationForm = useSchemaForm(
    configurationSchema,
    initialDraft.configurationValues,
  );
  const draft = {
    device,
    siteValues: useWatch({control: siteForm.control}),
    configurationValues: useWatch({control: configurationForm.control}),
  };

  const hasAutosaveFailed = useDraftAutosave(draft, autosaveSetupDraft);
  const {dialogProps, disableGuard} = useDiscardGuard(
    Boolean(storedDraft) || hasAutosaveFailed,
  );

  // A teammate may have set this PMU up since the last pull.
  useEffect(() => {
    dispatch(pullChanges());
  }, [dispatch]);

  function clearForms() {
    siteForm.reset(EMPTY_SITE_VALUES);
    configurationForm.reset(EMPTY_CONFIGURATION_VALUES);
  }

  return {
    device,
    draft,
    storedDraft,
    siteForm,
    configurationForm,
    hasAutosaveFailed,
    leaveDialogProps: dialogProps,
    clearForms,
    closeSetup: () => navigation.goBack(),
    disableGuard,
  };
}
