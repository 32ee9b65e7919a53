import {useEffect, useState} from 'react';

import useServices from './useServices';

/** Returns 'enabled', 'disabled' or 'unsupported', and null until it is known. */
export default function useNfcAvailability() {
  const {nfc, appState} = useServices();
  const [availability, setAvailability] = useState(null);

  useEffect(() => nfc.subscribeToAvailability(setAvailability), [nfc]);

  useEffect(() => {
    const refreshAvailability = () =>
      nfc.getAvailability().then(setAvailability);
    refreshAvailability();
    // A suspended app can miss the system's notification.
    return appState.subscribe(isForeground => {
      if (isForeground) {
        refreshAvailability();
      }
    });
  }, [nfc, appState]);

  return availability;
}
