import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createApiClient} from './src/api/apiClient';
import {createRealtimeClient} from './src/api/realtimeClient';
import ShimmerSkeleton from './src/services/ShimmerSkeleton';
import {readBuildSettings} from './src/services/buildSettings';
import {createLocationService} from './src/services/locationService';
import {createMapService} from './src/services/map/mapService';
import {createNetworkService} from './src/services/networkService';
import {createNfcService} from './src/services/nfc/nfcService';
import {
  appState,
  clipboard,
  haptics,
  links,
  sharing,
} from './src/services/systemServices';

const {appConfig, mapboxAccessToken} = readBuildSettings();

const services = {
  api: createApiClient({baseUrl: appConfig.apiUrl, fetch}),
  appConfig,
  appState,
  clipboard,
  haptics,
  links,
  location: createLocationService(),
  map: createMapService(mapboxAccessToken),
  network: createNetworkService(),
  nfc: createNfcService(),
  realtime: createRealtimeClient({baseUrl: appConfig.apiUrl, WebSocket}),
  sharing,
  Skeleton: ShimmerSkeleton,
  // `setMany` is atomic on both platforms only in a named storage.
  storage: createAsyncStorage('amptap'),
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
