const MAX_MERCATOR_LATITUDE = 85;
const PADDING = 44;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

function projectLatitude(lat) {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, lat),
  );
  return -Math.atanh(Math.sin(convertToRadians(clampedLat)));
}

function measureAxis(values, length) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    maxScale: Math.max(length - 2 * PADDING, 1) / (max - min),
  };
}

/** Adds `x` and `y` to each pin: its Web Mercator position, fitted to the view. */
export function projectPins(pins, {width, height}) {
  const xValues = pins.map(pin => convertToRadians(pin.lng));
  const yValues = pins.map(pin => projectLatitude(pin.lat));
  const xAxis = measureAxis(xValues, width);
  const yAxis = measureAxis(yValues, height);
  const maxScale = Math.min(xAxis.maxScale, yAxis.maxScale);
  // The scale is infinite when all pins coincide.
  const scale = Number.isFinite(maxScale) ? maxScale : 0;

  return pins.map((pin, index) => ({
    ...pin,
    x: width / 2 + (xValues[index] - xAxis.center) * scale,
    y: height / 2 + (yValues[index] - yAxis.center) * scale,
  }));
}
