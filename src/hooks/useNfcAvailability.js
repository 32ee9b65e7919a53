import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectIsForeground} from '../store/connectivity/connectivitySelectors';
import useServices from './useServices';

/** Returns 'enabled', 'disabled' or 'unsupported', and null while it is unknown. */
export default function useNfcAvailability() {
  const {nfc} = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [availability, setAvailability] = useState(null);

  useEffect(() => nfc.subscribeToAvailability(setAvailability), [nfc]);

  // A suspended app can miss the system's notification.
  useEffect(() => {
    if (isForeground) {
      nfc.getAvailability().then(setAvailability, () => setAvailability(null));
    }
  }, [nfc, isForeground]);

  return availability;
}
