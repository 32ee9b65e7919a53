import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from 'react-redux';

import {FAILURE_CODES} from '../constants/failureCodes';
import {selectConfigurationBase} from '../store/drafts/draftSelectors';
import {selectOutboxItemById} from '../store/outbox/outboxSelectors';
import {correctOutboxItem} from '../store/outbox/outboxThunks';
import {createPendingChange} from '../store/pmu/configurationChanges';
import {selectSiteById} from '../store/records/recordSelectors';
import {selectActiveSiteBySerial} from '../store/sites/siteSelectors';
import {replacePmu} from '../store/sites/siteThunks';
import {omitNullValues} from '../utils/omitNullValues';
import showToast from '../utils/showToast';
import useDiscardGuard from './useDiscardGuard';
import usePmuWrite from './usePmuWrite';
import useSave from './useSave';

/**
 * Gives the site `siteId` another PMU, and leaves the screen afterwards. With
 * `outboxItemId` it corrects the serial of that rejected item instead.
 */
export default function usePmuReplacement({siteId, outboxItemId}) {
  const store = useStore();
  const navigation = useNavigation();
  const [{siteSerial, rejectedSerial}] = useState(() => ({
    siteSerial: selectSiteById(store.getState(), siteId).pmuSerial,
    rejectedSerial: selectOutboxItemById(store.getState(), outboxItemId)
      ?.payload.pmuSerial,
  }));
  const [device, setDevice] = useState(null);
  const [failure, setFailure] = useState(null);
  const {runSave, saveError} = useSave();
  const {dialogProps, disableGuard} = useDiscardGuard(device !== null);
  const {startWrite, sheetProps} = usePmuWrite({onClose: closeScreen});

  function chooseDevice(nextDevice) {
    setDevice(nextDevice);
    setFailure(null);
  }

  function closeScreen(outcome) {
    if (outcome.deviceVersion) {
      showToast('PMU replaced');
    } else {
      showToast('Saved, not yet applied', 'info');
    }
    disableGuard();
    navigation.goBack();
  }

  function findFailure(state) {
    const site = selectSiteById(state, siteId);
    if (site.status !== 'active') {
      return {code: FAILURE_CODES.siteDecommissioned};
    }
    if (site.pmuSerial !== siteSerial) {
      return {code: FAILURE_CODES.conflict};
    }
    // A later replacement may already have given this site the corrected serial.
    const activeSite = selectActiveSiteBySerial(state, device.serial);
    return activeSite && !(outboxItemId && activeSite.id === siteId)
      ? {code: FAILURE_CODES.serialInUse}
      : null;
  }

  function saveDevice(onSaved) {
    const recordFailure = findFailure(store.getState());
    setFailure(recordFailure);
    if (recordFailure) {
      return;
    }
    const {serial: pmuSerial, reading} = device;
    const thunk = outboxItemId
      ? correctOutboxItem(outboxItemId, omitNullValues({pmuSerial, reading}))
      : replacePmu({siteId, previousPmuSerial: siteSerial, device});
    runSave(thunk, onSaved);
  }

  function applySettings() {
    const base = selectConfigurationBase(store.getState(), siteId);
    startWrite(createPendingChange(base));
  }

  return {
    previousSerial: rejectedSerial ?? siteSerial,
    device,
    chooseDevice,
    failure,
    saveError,
    saveAndApply: () => saveDevice(applySettings),
    saveWithoutDevice: () => saveDevice(() => closeScreen({})),
    sheetProps,
    discardDialogProps: dialogProps,
  };
}
