export const STREET_ZOOM_LEVEL = 15;

// The top padding leaves room for a pin, which extends above its coordinate.
const BOUNDS_PADDING = {
  paddingTop: 56,
  paddingRight: 40,
  paddingBottom: 36,
  paddingLeft: 40,
};

/** GeoJSON positions are `[longitude, latitude]`. */
export function createPinFeatures(pins) {
  return {
    type: 'FeatureCollection',
    features: pins.map(({id, kind, lat, lng}) => ({
      type: 'Feature',
      id,
      properties: {kind},
      geometry: {type: 'Point', coordinates: [lng, lat]},
    })),
  };
}

export function fitCameraToPins(pins) {
  const longitudes = pins.map(pin => pin.lng);
  const latitudes = pins.map(pin => pin.lat);
  const ne = [Math.max(...longitudes), Math.max(...latitudes)];
  const sw = [Math.min(...longitudes), Math.min(...latitudes)];

  // Bounds with no extent have no zoom level that fits them.
  if (ne[0] === sw[0] && ne[1] === sw[1]) {
    return {centerCoordinate: ne, zoomLevel: STREET_ZOOM_LEVEL};
  }
  return {bounds: {ne, sw}, padding: BOUNDS_PADDING};
}
