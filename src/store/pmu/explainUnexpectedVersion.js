import {FAILURE_CODES} from '../../constants/failureCodes';
import {selectUnconfirmedWrite} from '../drafts/draftSelectors';
import {selectSiteById} from '../records/recordSelectors';
import {pullChanges} from '../sync/syncThunks';
import {commitDraft} from './changeCommits';
import {recordReading} from './readThunks';

/**
 * Pulls after a tap found an unexpected device version, and resolves with the
 * failure to show. Rejects with a PmuError if the pull forbids the change.
 */
export function explainUnexpectedVersion(change, failure, signal) {
  const {siteId, serial} = change;
  const {reading, reportedDeviceVersion} = failure;
  return async (dispatch, getState) => {
    const isOwnAttempt =
      selectUnconfirmedWrite(getState(), serial)?.deviceVersion ===
      reportedDeviceVersion;
    // Stored before the pull: the site must stop showing Synced even if the
    // installer leaves now. An own attempt has already seen to that.
    if (reading && !isOwnAttempt && selectSiteById(getState(), siteId)) {
      await dispatch(recordReading(siteId, {serial, reading}));
    }

    await dispatch(pullChanges());
    // After a cancel the form has moved on, and `change` must not replace its draft.
    if (signal.aborted) {
      return {code: FAILURE_CODES.cancelled};
    }
    await dispatch(commitDraft(change));

    const site = selectSiteById(getState(), siteId);
    return site?.confirmedConfiguration?.deviceVersion === reportedDeviceVersion
      ? {code: FAILURE_CODES.siteRefreshed}
      : {...failure, isOwnAttempt};
  };
}
