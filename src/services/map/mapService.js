import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useEffect, useState} from 'react';

import MapboxMapView from './MapboxMapView';

// On Android `setTelemetryEnabled` creates a map, which crashes without a token.
async function initializeMapbox(accessToken) {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Mapbox starts when the first map mounts, and never without `accessToken`. */
export function createMapService(accessToken) {
  const isConfigured = Boolean(accessToken);
  let initialization;

  function MapView(props) {
    const [isInitialized, setIsInitialized] = useState(false);

    useEffect(() => {
      if (isConfigured) {
        initialization ??= initializeMapbox(accessToken);
        initialization.then(() => setIsInitialized(true));
      }
    }, []);

    return isInitialized ? <MapboxMapView {...props} /> : null;
  }

  return {isConfigured, MapView};
}
