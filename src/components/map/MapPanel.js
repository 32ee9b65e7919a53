import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectIsOffline} from '../../store/connectivity/connectivitySelectors';
import {formatCoordinates, hasCoordinates} from '../../utils/coordinates';
import formatCount from '../../utils/formatCount';
import MapPlaceholder from './MapPlaceholder';

const MAP_HEIGHT = 152;

function createPins(records, kind) {
  return records
    .filter(hasCoordinates)
    .map(({id, lat, lng}) => ({id, lat, lng, kind}));
}

/** Returns MapPlaceholder's props, or null when the map can be shown. */
function getPlaceholder({pins, isConfigured, isOffline}) {
  if (pins.length === 0) {
    return {
      icon: 'location-outline',
      title: 'No location',
      body: 'No pin has been saved',
    };
  }
  const body =
    pins.length === 1
      ? `Pinned at ${formatCoordinates(pins[0])}`
      : `${pins.length} pins are saved`;
  if (!isConfigured) {
    return {icon: 'map-outline', title: 'Map not set up', body};
  }
  if (isOffline) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Map unavailable offline',
      body,
    };
  }
  return null;
}

/** Pins `sites` and the address of `customer`, or shows a placeholder. */
export default function MapPanel({sites, customer}) {
  const {isConfigured, MapView} = useServices().map;
  const {dark} = useTheme();
  const isOffline = useSelector(selectIsOffline);
  const pins = useMemo(
    () => [
      ...createPins(customer ? [customer] : [], 'customer'),
      ...createPins(sites ?? [], 'site'),
    ],
    [customer, sites],
  );

  const placeholder = getPlaceholder({pins, isConfigured, isOffline});
  if (placeholder) {
    return (
      <View style={styles.placeholder}>
        <MapPlaceholder {...placeholder} />
      </View>
    );
  }
  // The label is a sibling: an accessible parent would hide the map's
  // attribution button from screen readers.
  return (
    <View style={styles.map}>
      <View
        accessible
        role="img"
        aria-label={`Map with ${formatCount(pins.length, 'pin')}`}
        style={StyleSheet.absoluteFill}
      />
      <MapView pins={pins} isDark={dark} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {height: MAP_HEIGHT},
  placeholder: {minHeight: MAP_HEIGHT},
});
