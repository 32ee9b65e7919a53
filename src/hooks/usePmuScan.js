import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {FAILURE_CODES} from '../constants/failureCodes';
import {selectIsForeground} from '../store/connectivity/connectivitySelectors';
import {scanPmu} from '../store/pmu/readThunks';
import useThrowToErrorBoundary from './useThrowToErrorBoundary';

/**
 * Waits for one tap while the screen is focused and the app is in the
 * foreground. `result` is null until the scan ends, and then that of scanPmu.
 *
 * An ended scan does not restart by itself, since on iOS that would reopen the
 * system sheet. It restarts on `restartScan`, and when the screen regains the
 * focus.
 *
 * @param {object} options
 * @param {string} [options.expectedSerial] Any other PMU is a failure.
 * @param {(result: {device: object, siteId: string|null}) => void} options.onScanned
 * @param {() => void} [options.onCancelled] The iOS system sheet was cancelled.
 */
export default function usePmuScan({expectedSerial, onScanned, onCancelled}) {
  const dispatch = useDispatch();
  const throwToErrorBoundary = useThrowToErrorBoundary();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [result, setResult] = useState(null);
  const isScanning = isFocused && isForeground && result === null;

  const restartScan = useCallback(() => setResult(null), []);

  const handleResult = useEffectEvent(scanResult => {
    setResult(scanResult);
    if (!scanResult.failure) {
      onScanned(scanResult);
    } else if (scanResult.failure.code === FAILURE_CODES.cancelled) {
      onCancelled?.();
    }
  });

  useEffect(() => {
    if (!isScanning) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    dispatch(scanPmu({signal, expectedSerial}))
      .then(scanResult => {
        if (!signal.aborted) {
          handleResult(scanResult);
        }
      })
      .catch(throwToErrorBoundary);
    return () => controller.abort();
  }, [dispatch, expectedSerial, isScanning, throwToErrorBoundary]);

  // Returned as the clean-up, so that the result is cleared on blur.
  useFocusEffect(useCallback(() => restartScan, [restartScan]));

  function cancelScan() {
    setResult({failure: {code: FAILURE_CODES.cancelled}});
  }

  return {result, cancelScan, restartScan};
}
