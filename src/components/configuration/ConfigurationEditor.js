import {useNavigation} from '@react-navigation/native';

import {FAILURE_CODES} from '../../constants/failureCodes';
import useConfigurationDraft from '../../hooks/useConfigurationDraft';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import usePmuWrite from '../../hooks/usePmuWrite';
import {
  createEditChange,
  createPendingChange,
} from '../../store/pmu/configurationChanges';
import {matchesSettings} from '../../validation/configurationSchema';
import DiscardDialog from '../form/DiscardDialog';
import DiscardDraftButton from '../pendingChanges/DiscardDraftButton';
import PmuWriteSheet from '../pmu/PmuWriteSheet';
import Screen from '../Screen';
import ConfigurationActions from './ConfigurationActions';
import ConfigurationFields from './ConfigurationFields';
import ConfigurationTarget from './ConfigurationTarget';
import DraftNotices from './DraftNotices';

export default function ConfigurationEditor({
  site,
  restoredSettings,
  restoredVersion,
}) {
  const navigation = useNavigation();
  const pmuWrite = usePmuWrite({onClose: handleSheetClose});
  const draft = useConfigurationDraft(site.id, {
    restoredSettings,
    isSaving: pmuWrite.isActive,
  });
  const {form, values, base} = draft;
  const {dialogProps, disableGuard} = useDiscardGuard(draft.hasNewChanges, {
    onDiscard: draft.discardDraft,
  });
  const isUnchanged = matchesSettings(values, base.settings);

  function createSubmitHandler(startAttempt) {
    return form.handleSubmit(settings =>
      startAttempt(
        isUnchanged
          ? createPendingChange(base)
          : createEditChange({base, settings}),
      ),
    );
  }

  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  function handleSheetClose({failure, siteId}) {
    if (siteId) {
      closeScreen();
    } else if (failure?.code === FAILURE_CODES.conflict) {
      draft.reloadBase();
    } else if (failure?.code === FAILURE_CODES.siteDecommissioned) {
      draft.discardDraft();
      closeScreen();
    }
  }

  return (
    <>
      <Screen
        // A new base scrolls back to the top, where the conflict is explained.
        key={`${base.configurationId}/${base.pmuSerial}`}
        title="Edit configuration"
        headerAction={
          draft.isResumed && (
            <DiscardDraftButton
              siteId={site.id}
              label="Discard"
              onDiscarded={closeScreen}
            />
          )
        }
        footer={
          <ConfigurationActions
            base={base}
            values={values}
            isUnchanged={isUnchanged}
            onApplyLive={createSubmitHandler(pmuWrite.startWrite)}
            onSaveWithoutDevice={createSubmitHandler(pmuWrite.startSave)}
          />
        }>
        <ConfigurationTarget siteName={site.name} serial={base.pmuSerial} />
        <DraftNotices draft={draft} restoredVersion={restoredVersion} />
        <ConfigurationFields form={form} siteId={site.id} />
      </Screen>
      <PmuWriteSheet
        {...pmuWrite.sheetProps}
        canSaveWithoutDevice={!isUnchanged}
      />
      <DiscardDialog {...dialogProps} />
    </>
  );
}
