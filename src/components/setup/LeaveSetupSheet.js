import useSave from '../../hooks/useSave';
import {
  discardSetupDraft,
  storeSetupDraft,
} from '../../store/drafts/draftThunks';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import SaveErrorNotice from '../SaveErrorNotice';

/** Asks whether to keep the draft of `setup` when its screen is being left. */
export default function LeaveSetupSheet({setup}) {
  const {draft} = setup;
  const {visible, onConfirm, onDismiss} = setup.leaveDialogProps;
  const {runSave, saveError} = useSave();

  // Not awaited, so that a storage failure cannot block the exit.
  function discardSetup() {
    runSave(discardSetupDraft(draft.device.serial));
    onConfirm();
  }

  return (
    <BottomSheet
      visible={visible}
      title="Leave this setup?"
      onDismiss={onDismiss}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button
            label="Finish later"
            onPress={() => runSave(storeSetupDraft(draft), onConfirm)}
          />
          <Button variant="outlined" label="Keep editing" onPress={onDismiss} />
          <Button
            variant="destructive"
            label="Discard setup"
            onPress={discardSetup}
          />
        </>
      }>
      <AppText color="textSecondary">
        The site has not been saved yet. You can pick it up again from Scan.
      </AppText>
    </BottomSheet>
  );
}
