import {commitRows} from '../persistence/commitRows';
import {
  buildTypedDraftRow,
  deleteConfigurationDraft,
} from './configurationDraftRows';
import {deleteSetupDraft, putSetupDraft} from './setupDraftRows';

export function storeSetupDraft(draft) {
  return commitRows(() => [putSetupDraft(draft)]);
}

export function discardSetupDraft(serial) {
  return commitRows(() => [deleteSetupDraft(serial)]);
}

export function storeConfigurationDraft({base, values}) {
  return commitRows(state => [buildTypedDraftRow(state, base, values)]);
}

/** Also resolves the site's conflict. */
export function discardConfigurationDraft(siteId) {
  return commitRows(() => [deleteConfigurationDraft(siteId)]);
}
