import NfcManager, {NfcEvents} from 'react-native-nfc-manager';

const AVAILABILITY_BY_ADAPTER_STATE = {on: 'enabled', off: 'disabled'};

// The library keeps only one listener for each event.
const listeners = new Set();

NfcManager.setEventListener(NfcEvents.StateChanged, ({state}) => {
  const availability = AVAILABILITY_BY_ADAPTER_STATE[state];
  if (availability) {
    [...listeners].forEach(listener => listener(availability));
  }
});

export async function getAvailability() {
  if (!(await NfcManager.isSupported())) {
    return 'unsupported';
  }
  // `start` enables state events for the current Android activity only, so it
  // is repeated in case the activity was recreated.
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
}

/** Reports changes since `getAvailability`. NFC has no switch on iOS. */
export function subscribeToAvailability(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
