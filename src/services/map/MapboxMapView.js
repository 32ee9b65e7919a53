import {
  Camera,
  Images,
  MapView,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import {StyleSheet} from 'react-native';

import {
  STREET_ZOOM_LEVEL,
  createPinFeatures,
  fitCameraToPins,
} from './mapGeometry';

const PIN_IMAGES_BY_KIND = {
  customer: require('../../assets/images/customerPin.png'),
  site: require('../../assets/images/sitePin.png'),
};

const PIN_LAYER_STYLE = {
  iconImage: ['get', 'kind'],
  iconAnchor: 'bottom',
  iconAllowOverlap: true,
};

// The map sits in a ScrollView: its gestures would capture the scroll, and an
// Android SurfaceView would ignore the card's clipping.
export default function MapboxMapView({pins, isDark}) {
  const cameraStop = fitCameraToPins(pins);

  return (
    <MapView
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Light}
      surfaceView={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}>
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        maxZoomLevel={STREET_ZOOM_LEVEL}
        animationMode="none"
        animationDuration={0}
      />
      <Images images={PIN_IMAGES_BY_KIND} />
      <ShapeSource id="pins" shape={createPinFeatures(pins)}>
        <SymbolLayer id="pinIcons" style={PIN_LAYER_STYLE} />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
