import {FAILURE_CODES} from '../../constants/failureCodes';
import {NFC_PROMPTS} from '../../constants/pmuMessages';
import {writeConfiguration} from '../../pmu/writeConfiguration';
import {selectUnconfirmedWrite} from '../drafts/draftSelectors';
import {selectMaxAttemptedDeviceVersion} from '../records/recordSelectors';
import {pmuWriteEnded, pmuWriteStarted} from '../sync/syncSlice';
import {
  commitAttempt,
  commitConfirmation,
  commitDraft,
  commitWithoutDevice,
} from './changeCommits';
import {explainUnexpectedVersion} from './explainUnexpectedVersion';
import {runTagSession, toFailure} from './tagSession';

/**
 * @typedef {object} SettingsChange What differs between a new setup, an edit
 *   and a pending apply.
 * @property {string} siteId
 * @property {string} serial
 * @property {object} settings
 * @property {number} version The configuration version being applied.
 * @property {(state) => object|null} findFailure Why the records forbid it.
 * @property {(state) => number} getExpectedDeviceVersion
 * @property {(state) => object[]} buildDraftRows Rows that keep it unsaved.
 * @property {(state, confirmedReading: object|null) => object[]} buildSavedRows
 *   Rows that queue it and clear its draft.
 */

export const WRITE_PHASES = Object.freeze({
  waiting: 'waiting',
  writing: 'writing',
  confirming: 'confirming',
  /** The tap ended on an unexpected version, and the app is pulling. */
  checking: 'checking',
});

/** Saves `change` for a later tap. Resolves with `{failure}` or `{siteId}`. */
export function saveWithoutDevice(change) {
  return async dispatch => {
    try {
      await dispatch(commitWithoutDevice(change));
      return {siteId: change.siteId};
    } catch (error) {
      return {failure: toFailure(error)};
    }
  };
}

/**
 * Writes `change` in one tap, and saves it once the PMU confirms. Resolves with
 * `{failure}` or `{siteId, deviceVersion}`.
 *
 * @param {SettingsChange} change
 * @param {object} options
 * @param {AbortSignal} options.signal
 * @param {(phase: string) => void} options.onPhaseChange
 * @param {Array<number|null>} [options.consentedDeviceVersions] See addConsent.
 */
export function writeToPmu(change, options) {
  return async (dispatch, getState, {services}) => {
    try {
      await dispatch(commitDraft(change));
      options.onPhaseChange(WRITE_PHASES.waiting);
      const reading = await dispatch(runWriteSession(change, options));
      services.haptics.vibrate();
      return {
        siteId: change.siteId,
        deviceVersion: reading.reportedDeviceVersion,
      };
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code !== FAILURE_CODES.unexpectedVersion) {
        return {failure};
      }
      options.onPhaseChange(WRITE_PHASES.checking);
      const explanation = dispatch(
        explainUnexpectedVersion(change, failure, options.signal),
      );
      return {failure: await explanation.catch(toFailure)};
    }
  };
}

/**
 * Returns the device versions that the next tap may overwrite, once the
 * installer answers `failure` with Overwrite, Write again or Try again.
 */
export function addConsent(consentedDeviceVersions, failure) {
  switch (failure.code) {
    case FAILURE_CODES.unexpectedVersion:
      return [failure.reportedDeviceVersion];
    case FAILURE_CODES.unconfirmed:
      // The write may have landed, done nothing, or erased the device record.
      return [...consentedDeviceVersions, failure.attemptedDeviceVersion, null];
    default:
      return consentedDeviceVersions;
  }
}

function runWriteSession(change, options) {
  return async (dispatch, getState, {services}) => {
    try {
      return await runTagSession(services.nfc, options.signal, tag => {
        dispatch(pmuWriteStarted());
        return dispatch(writeTag(tag, change, options));
      });
    } finally {
      dispatch(pmuWriteEnded());
    }
  };
}

function writeTag(tag, change, {onPhaseChange, consentedDeviceVersions = []}) {
  const {serial, settings, version} = change;

  function enterPhase(phase) {
    tag.setPrompt(NFC_PROMPTS[phase]);
    onPhaseChange(phase);
  }

  return async (dispatch, getState) => {
    const reading = await writeConfiguration(tag, {
      serial,
      settings,
      version,
      consentedDeviceVersions,
      expectedDeviceVersion: change.getExpectedDeviceVersion(getState()),
      maxAttemptedDeviceVersion: selectMaxAttemptedDeviceVersion(
        getState(),
        serial,
      ),
      interruptedTagId: selectUnconfirmedWrite(getState(), serial)?.tagId,
      onBeforeWrite: async deviceVersion => {
        await dispatch(commitAttempt(change, tag.id, deviceVersion));
        enterPhase(WRITE_PHASES.writing);
      },
      onWritten: () => enterPhase(WRITE_PHASES.confirming),
      onConfirmed: confirmedReading =>
        dispatch(commitConfirmation(change, confirmedReading)),
    });
    tag.setPrompt(NFC_PROMPTS.confirmed);
    return reading;
  };
}
