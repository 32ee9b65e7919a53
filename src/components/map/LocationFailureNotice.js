import {View} from 'react-native';

import useServices from '../../hooks/useServices';
import openSystemSettings from '../../utils/openSystemSettings';
import Button from '../Button';
import Notice from '../Notice';

const MESSAGES_BY_STATUS = {
  denied: {
    title: 'Location not allowed',
    body: 'Type the address instead. A pin is optional.',
  },
  blocked: {
    title: 'Location is off for Amptap',
    body: 'Type the address instead, or allow location in Settings.',
  },
  timedOut: {
    title: "Couldn't find your location",
    body: 'Type the address instead, or try again outdoors.',
  },
  unavailable: {
    title: 'Location is not available',
    body: "Type the address instead, or turn on the phone's location and try again.",
  },
};

/** `status` is a failed status of the location service. */
export default function LocationFailureNotice({status, onTypeAddress}) {
  const {location} = useServices();
  return (
    <View>
      <Notice
        tone="warning"
        icon="location"
        {...MESSAGES_BY_STATUS[status]}
        action={{label: 'Type the address', onPress: onTypeAddress}}
      />
      {status === 'blocked' && (
        <Button
          variant="text"
          icon="settings-outline"
          label="Open Settings"
          onPress={() => openSystemSettings(location)}
        />
      )}
    </View>
  );
}
