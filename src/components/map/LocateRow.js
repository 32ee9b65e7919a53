import {ActivityIndicator} from 'react-native';
import {useTheme} from 'react-native-paper';

import useAnnouncement from '../../hooks/useAnnouncement';
import Icon from '../Icon';
import ListRow from '../ListRow';

// A less accurate fix, as from the coarse permission, can be on another street.
const MAX_PRECISE_ACCURACY_METERS = 100;

function formatDistance(meters) {
  return meters < 1000
    ? `${Math.ceil(meters)} m`
    : `${Math.ceil(meters / 100) / 10} km`;
}

function isApproximate(pin) {
  return pin.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
}

function describePin(pin) {
  if (!pin) {
    return 'Optional: adds a pin to the map';
  }
  if (pin.accuracyMeters === undefined) {
    return 'Moves the pin to where you are';
  }
  const distance = formatDistance(pin.accuracyMeters);
  return isApproximate(pin)
    ? `Rough pin, only to within ${distance}`
    : `Pinned to within ${distance}`;
}

/** The "Use my location" button. A saved record's `pin` has no accuracy. */
export default function LocateRow({pin, isLocating, onPress}) {
  const {colors} = useTheme();
  const hasNewPin = pin?.accuracyMeters !== undefined;
  const subtitle = isLocating ? 'Finding your location…' : describePin(pin);
  useAnnouncement((isLocating || hasNewPin) && subtitle);

  function renderStatusIcon() {
    if (isLocating) {
      return <ActivityIndicator aria-hidden color={colors.accent} />;
    }
    if (!hasNewPin) {
      return null;
    }
    return isApproximate(pin) ? (
      <Icon name="warning" color="warning" />
    ) : (
      <Icon name="checkmark-circle" size="lg" color="success" />
    );
  }

  return (
    <ListRow
      title="Use my location"
      subtitle={subtitle}
      left={<Icon name="locate" size="lg" color="accent" />}
      right={renderStatusIcon()}
      chevron={false}
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={onPress}
    />
  );
}
