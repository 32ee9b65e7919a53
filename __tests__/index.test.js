import {act, renderAsync, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import Config from 'react-native-config';

import {createFakePmu} from '../dev/fakes/fakePmu';
import {createFakeApi} from './support/createFakeApi';
import {installNativeLocation} from './support/native/nativeLocation';
import {installNativeNetworking} from './support/native/nativeNetworking';
import {installNativeNfc} from './support/native/nativeNfc';
import {installNativeStorage} from './support/native/nativeStorage';
import {INSTALLER} from './support/recordBuilders';
import {getSentPayloads} from './support/serverActions';
import {fillLimits, fillSiteStep} from './support/setupActions';
import {fillField, findHeading, pressButton} from './support/userActions';

const API_URL = 'https://api.firm.example';

let PhoneApp;

function routeRequest(api, {method, url, headers, body}) {
  const [endpoint, query] = url.split('?');
  const token = headers.get('Authorization')?.replace('Bearer ', '');
  switch (`${method} ${endpoint}`) {
    case `POST ${API_URL}/auth/login`:
      return api.logIn(body);
    case `GET ${API_URL}/me`:
      return api.fetchCurrentUser({token});
    case `GET ${API_URL}/sync`:
      return api.fetchChanges(Object.fromEntries(new URLSearchParams(query)));
    case `POST ${API_URL}/outbox`:
      return api.sendOutboxItem({token, item: body});
    default:
      throw new Error(`Unexpected request ${method} ${url}`);
  }
}

async function launchAndSignIn() {
  const server = createFakeApi();
  const nativeNfc = installNativeNfc();
  installNativeNetworking(request => routeRequest(server.api, request));
  installNativeStorage();

  await renderAsync(<PhoneApp />);
  await fillField('Email', INSTALLER.email);
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
  await screen.findByRole('button', {name: 'Scan a PMU'});
  return {server, nativeNfc};
}

async function tapTag(nativeNfc, tag) {
  await waitFor(() => expect(nativeNfc.isWaitingForTag()).toBe(true));
  await act(async () => nativeNfc.presentTag(tag));
}

// index.js reads the settings and creates the services when it is loaded.
beforeAll(() => {
  jest.useFakeTimers();
  Config.API_URL = API_URL;
  installNativeLocation({
    gpsFix: {latitude: 51.4545, longitude: -2.5879, accuracy: 6},
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');

  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Amptap',
  );
  PhoneApp = getComponent();
});

test('sets up a PMU, from signing in to a synced site', async () => {
  const pmu = createFakePmu({deviceVersion: 3, processingMs: 600});
  const {server, nativeNfc} = await launchAndSignIn();

  await pressButton('Scan a PMU');
  await tapTag(nativeNfc, pmu);
  await pressButton('Next');
  await fillSiteStep();
  await pressButton(/^Use my location/);
  await screen.findByText('Pinned to within 6 m');
  await pressButton('Next');
  await fillLimits();
  await pressButton('Save');
  await tapTag(nativeNfc, pmu);
  await findHeading('PMU is set up');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', {name: /^Alder Lane garage.*Synced$/}),
  ).toBeOnTheScreen();
  expect(pmu.getSettings()).toEqual({
    maxLoadAmps: 40,
    gridLimitKw: 7.2,
    tariffMode: 'flat',
    backupReservePct: 20,
  });
  expect(getSentPayloads(server, 'createSite')).toMatchObject([
    {
      pmuSerial: 'PMU-7F21A9',
      confirmedDeviceVersion: 4,
      lat: 51.4545,
      lng: -2.5879,
    },
  ]);
});

test('stays signed in after a restart', async () => {
  await launchAndSignIn();

  await screen.unmountAsync();
  await renderAsync(<PhoneApp />);

  expect(await findHeading('Installations')).toBeOnTheScreen();
});

test("connects to the server's realtime socket", async () => {
  await launchAndSignIn();

  const [socketUrl] = NativeModules.WebSocketModule.connect.mock.lastCall;

  expect(socketUrl).toBe('wss://api.firm.example/realtime');
});
