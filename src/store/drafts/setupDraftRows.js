import {deleteRow, putRow} from '../persistence/tables';

/** A setup draft is the wizard's state, with its `device: {serial, reading}`. */
export function putSetupDraft(draft) {
  const updatedAt = new Date().toISOString();
  return putRow('setupDrafts', draft.device.serial, {...draft, updatedAt});
}

export function deleteSetupDraft(serial) {
  return deleteRow('setupDrafts', serial);
}
