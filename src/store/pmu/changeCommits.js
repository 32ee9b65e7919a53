import {FAILURE_CODES} from '../../constants/failureCodes';
import PmuError from '../../pmu/PmuError';
import {enqueueOutboxItems} from '../outbox/outboxItems';
import {commitRows} from '../persistence/commitRows';
import {deleteRow, putRow} from '../persistence/tables';
import {syncRequested} from '../sync/syncSlice';

// Each thunk stores one stage of a SettingsChange in one storage write.

export function commitDraft(change) {
  return commitIfAllowed(change, change.buildDraftRows);
}

export function commitWithoutDevice(change) {
  return commitIfAllowed(change, state => change.buildSavedRows(state, null));
}

export function commitAttempt(change, tagId, deviceVersion) {
  return commitIfAllowed(change, state => [
    putRow('unconfirmedWrites', change.serial, {tagId, deviceVersion}),
    ...change.buildDraftRows(state),
    ...enqueueOutboxItems(state, [
      {
        kind: 'recordPmuWriteAttempt',
        payload: {
          pmuSerial: change.serial,
          attemptedDeviceVersion: deviceVersion,
        },
      },
    ]),
  ]);
}

export function commitConfirmation(change, reading) {
  return commitRows(state => [
    deleteRow('unconfirmedWrites', change.serial),
    ...change.buildSavedRows(state, reading),
  ]);
}

/** Commits `buildRowChanges`, or keeps the draft and throws the change's failure. */
function commitIfAllowed(change, buildRowChanges) {
  return async dispatch => {
    let failure;
    await dispatch(
      commitRows(state => {
        failure = change.findFailure(state);
        return failure ? change.buildDraftRows(state) : buildRowChanges(state);
      }),
    );
    if (failure?.code === FAILURE_CODES.syncRequired) {
      dispatch(syncRequested());
    }
    if (failure) {
      throw new PmuError(failure.code, failure);
    }
  };
}
