import {useState} from 'react';

import useSave from '../../hooks/useSave';
import showToast from '../../utils/showToast';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import SaveErrorNotice from '../SaveErrorNotice';
import RevisitNotice from './RevisitNotice';

/**
 * Dispatches `discardThunk` after a confirmation. While `isSending`, the server
 * may still accept the change, so it cannot be discarded.
 */
export default function DiscardButton({
  label,
  title,
  body,
  isOnPmu,
  isSending = false,
  discardThunk,
  onDiscarded,
  'aria-label': accessibleName,
}) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {runSave, isSaving, saveError} = useSave();

  function handleDiscarded() {
    setIsDialogOpen(false);
    if (isOnPmu) {
      showToast('The PMU needs another visit', 'warning');
    } else {
      showToast('Discarded');
    }
    onDiscarded?.();
  }

  return (
    <>
      <Button
        compact
        variant="destructive"
        label={label}
        aria-label={accessibleName}
        disabled={isSending}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        destructive
        visible={isDialogOpen}
        title={title}
        body={body}
        confirmLabel="Discard it"
        cancelLabel="Keep it"
        loading={isSaving || isSending}
        onConfirm={() => runSave(discardThunk, handleDiscarded)}
        onDismiss={() => setIsDialogOpen(false)}>
        {isOnPmu && (
          <RevisitNotice body="Discarding does not change the PMU, so it needs another visit." />
        )}
        <SaveErrorNotice error={saveError} />
      </ConfirmDialog>
    </>
  );
}
