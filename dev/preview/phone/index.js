// The preview's counterpart of the root index.js: it injects the fakes.
import {AppRegistry} from 'react-native';

import App from '../../../App';
import {name as appName} from '../../../app.json';
import {createApiClient} from '../../../src/api/apiClient';
import {createRealtimeClient} from '../../../src/api/realtimeClient';
import {createFakePmu} from '../../fakes/fakePmu';
import {createFakeServices} from '../../fakes/fakeServices';
import {createFakeTransport} from '../../fakes/fakeTransport';
import {createFakeViews} from '../../fakes/fakeViews';
import {applyConditions, loadConditions} from './conditions';
import {createPersistentStorage} from './persistentStorage';
import {addShareSheet} from './shareSheet';
import SystemBars from './SystemBars';

const PRIVACY_POLICY_URL = 'https://northside.example/privacy';

async function startApp() {
  const apiUrl = new URLSearchParams(window.location.search).get('apiUrl');
  const fakeServices = {
    ...createFakeServices(),
    ...createFakeViews(),
    storage: await createPersistentStorage(),
  };
  const transport = createFakeTransport({
    network: fakeServices.network,
    fetch,
    WebSocket,
  });
  const services = {
    ...fakeServices,
    appConfig: {
      ...fakeServices.appConfig,
      apiUrl,
      privacyPolicyUrl: PRIVACY_POLICY_URL,
    },
    sharing: addShareSheet(fakeServices.sharing),
    api: createApiClient({baseUrl: apiUrl, fetch: transport.fetch}),
    realtime: createRealtimeClient({
      baseUrl: apiUrl,
      WebSocket: transport.WebSocket,
    }),
  };
  const fakes = {...services, transport};
  applyConditions(fakes, loadConditions());

  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));

  // The control panel and Playwright operate the phone through this object.
  window.simulator = {
    fakes,
    createFakePmu,
    setConditions: changes => applyConditions(fakes, changes),
  };

  AppRegistry.setWrapperComponentProvider(() => SystemBars);
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: {services},
    rootTag: document.getElementById('root'),
  });
}

startApp();
