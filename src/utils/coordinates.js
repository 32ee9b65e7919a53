/** Whether `record` has `lat` and `lng`. 0, 0 is a valid position. */
export function hasCoordinates({lat, lng}) {
  return Number.isFinite(lat) && Number.isFinite(lng);
}

/** Five decimal places resolve about one metre. */
export function formatCoordinates({lat, lng}) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
