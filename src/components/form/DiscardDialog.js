import ConfirmDialog from '../ConfirmDialog';

/** Takes useDiscardGuard's `dialogProps`; other props replace the wording. */
export default function DiscardDialog(dialogProps) {
  return (
    <ConfirmDialog
      destructive
      title="Discard changes?"
      body="Your changes have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...dialogProps}
    />
  );
}
