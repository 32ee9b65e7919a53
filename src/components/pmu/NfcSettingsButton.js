import {useEffect, useEffectEvent} from 'react';

import useNfcAvailability from '../../hooks/useNfcAvailability';
import useServices from '../../hooks/useServices';
import openSystemSettings from '../../utils/openSystemSettings';
import Button from '../Button';

/** Opens the phone's NFC settings, and calls `onEnabled` once NFC is on. */
export default function NfcSettingsButton({onEnabled}) {
  const {nfc} = useServices();
  const availability = useNfcAvailability();
  const handleEnabled = useEffectEvent(onEnabled);

  useEffect(() => {
    if (availability === 'enabled') {
      handleEnabled();
    }
  }, [availability]);

  return (
    <Button
      icon="settings-outline"
      label="Open NFC settings"
      onPress={() => openSystemSettings(nfc)}
    />
  );
}
