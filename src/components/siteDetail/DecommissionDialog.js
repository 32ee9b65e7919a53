import useSave from '../../hooks/useSave';
import useSchemaForm from '../../hooks/useSchemaForm';
import {decommissionSite} from '../../store/sites/siteThunks';
import showToast from '../../utils/showToast';
import {decommissionSchema} from '../../validation/decommissionSchema';
import ConfirmDialog from '../ConfirmDialog';
import TextField from '../form/TextField';
import Notice from '../Notice';
import SaveErrorNotice from '../SaveErrorNotice';

/** Stays mounted while closed, so that dismissing it keeps the typed note. */
export default function DecommissionDialog({site, visible, onDismiss}) {
  const {runSave, isSaving, saveError} = useSave();
  const form = useSchemaForm(decommissionSchema, {note: ''});

  function saveDecommission({note}) {
    runSave(decommissionSite(site.id, note), () => showToast('Moved to Past'));
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title="Decommission this site?"
      body={`${site.name} moves to Past with its history, and ${site.pmuSerial} can be set up again. This can't be undone.`}
      confirmLabel="Decommission"
      loading={isSaving}
      onConfirm={form.handleSubmit(saveDecommission)}
      onDismiss={onDismiss}>
      <Notice
        tone="warning"
        title="This does not switch off or reset the PMU."
        announced={false}
      />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Why is the site closing?"
      />
      <SaveErrorNotice error={saveError} />
    </ConfirmDialog>
  );
}
