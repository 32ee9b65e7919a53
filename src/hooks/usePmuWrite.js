import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {FAILURE_CODES} from '../constants/failureCodes';
import {
  addConsent,
  saveWithoutDevice,
  WRITE_PHASES,
  writeToPmu,
} from '../store/pmu/writeThunks';
import useThrowToErrorBoundary from './useThrowToErrorBoundary';

/**
 * @typedef {object} SaveAttempt What PmuWriteSheet shows.
 * @property {import('../store/pmu/writeThunks').SettingsChange} change
 * @property {boolean} usesDevice False for Save without device.
 * @property {Array<number|null>} [consentedDeviceVersions]
 * @property {boolean} [followsUnconfirmedWrite] It is a retry after one.
 * @property {string} [phase] One of WRITE_PHASES, while an NFC write runs.
 * @property {object} [outcome] `{failure}` or `{siteId, deviceVersion}`.
 */

/**
 * Saves a SettingsChange, with an NFC write (`startWrite`) or without one
 * (`startSave`). Spread `sheetProps` onto PmuWriteSheet.
 *
 * @param {object} [callbacks]
 * @param {(outcome: object) => void} [callbacks.onSaved] The change is stored.
 * @param {(outcome: object) => void} [callbacks.onClose] The installer closed
 *   the sheet. `outcome` is empty if the attempt had not ended.
 */
export default function usePmuWrite({onSaved, onClose} = {}) {
  const dispatch = useDispatch();
  const throwToErrorBoundary = useThrowToErrorBoundary();
  const [attempt, setAttempt] = useState(null);
  // Set from the start of an attempt until it fails or the sheet closes. A ref,
  // because a second press can arrive before the next render.
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runAttempt(newAttempt, createThunk) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setAttempt(newAttempt);

    dispatch(createThunk(signal))
      .then(outcome => {
        if (!signal.aborted) {
          finishAttempt(newAttempt, outcome);
        }
      })
      .catch(throwToErrorBoundary);
  }

  function finishAttempt(endedAttempt, outcome) {
    if (outcome.failure?.code === FAILURE_CODES.cancelled) {
      closeSheet({});
      return;
    }
    setAttempt({...endedAttempt, outcome});
    if (outcome.failure) {
      controllerRef.current = null;
    } else {
      onSaved?.(outcome);
    }
  }

  function runWrite(write) {
    const {change, consentedDeviceVersions} = write;
    const newAttempt = {
      ...write,
      usesDevice: true,
      phase: WRITE_PHASES.waiting,
    };
    runAttempt(newAttempt, signal =>
      writeToPmu(change, {
        signal,
        consentedDeviceVersions,
        onPhaseChange(phase) {
          if (!signal.aborted) {
            setAttempt(current => current && {...current, phase});
          }
        },
      }),
    );
  }

  function startSave(change) {
    runAttempt({change, usesDevice: false}, () => saveWithoutDevice(change));
  }

  function retryAttempt() {
    const {change, usesDevice, consentedDeviceVersions} = attempt;
    const {failure} = attempt.outcome;
    if (usesDevice) {
      runWrite({
        change,
        consentedDeviceVersions: addConsent(consentedDeviceVersions, failure),
        followsUnconfirmedWrite:
          attempt.followsUnconfirmedWrite ||
          failure.code === FAILURE_CODES.unconfirmed,
      });
    } else {
      startSave(change);
    }
  }

  function closeSheet(outcome) {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setAttempt(null);
    onClose?.(outcome);
  }

  return {
    startWrite: change => runWrite({change, consentedDeviceVersions: []}),
    startSave,
    isActive: attempt !== null,
    sheetProps: {
      attempt,
      onRetry: retryAttempt,
      onSaveWithoutDevice: () => startSave(attempt.change),
      onClose: () => closeSheet(attempt.outcome ?? {}),
    },
  };
}
