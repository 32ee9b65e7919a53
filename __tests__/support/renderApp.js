import {act, renderAsync, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import App from '../../App';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {createFakeViews} from '../../dev/fakes/fakeViews';
import TabNavigator from '../../src/navigation/TabNavigator';
import {createDatabase} from '../../src/store/persistence/createDatabase';
import {createFakeApi} from './createFakeApi';
import {LEAD} from './recordBuilders';
import {findHeading, pressButton} from './userActions';

/**
 * Creates an in-memory server that has accepted `items`, and the services of a
 * phone on which `user` is signed in. A null `user` leaves it signed out.
 */
export async function createTestEnvironment({
  user = LEAD,
  items,
  services: serviceOverrides,
} = {}) {
  const server = createFakeApi({items});
  const services = {
    ...createFakeServices(),
    ...createFakeViews(),
    api: server.api,
    realtime: server.realtime,
    ...serviceOverrides,
  };
  if (user) {
    await createDatabase(services.storage).writeSession({token: user.id, user});
  }
  return {server, services};
}

/** Opens a route of the root stack, as a screen would. */
export async function navigateTo(routeName, params) {
  const {navigation} = screen.UNSAFE_getByType(TabNavigator).props;
  await act(async () => navigation.navigate(routeName, params, {pop: true}));
}

export function openTab(tabName) {
  return navigateTo('Tabs', {screen: tabName});
}

export function getStore() {
  return screen.UNSAFE_getByType(Provider).props.store;
}

/** Dispatches an action or a thunk, and waits for its renders. */
export async function dispatchAction(action) {
  await act(async () => getStore().dispatch(action));
}

export function findTabBar() {
  return screen.findByLabelText(/^Installations, tab/);
}

/**
 * Renders the app with createTestEnvironment's options, and waits for the tabs or,
 * for a null `user`, for Sign in.
 */
export async function renderApp(options = {}) {
  const {server, services} = await createTestEnvironment(options);
  await renderAsync(<App services={services} />);
  await (options.user === null ? findHeading('Sign in') : findTabBar());
  return {server, services};
}

/** Renders the tabs while the first download is still in flight. */
export async function renderAppDuringDownload() {
  const {server, services} = await createTestEnvironment();
  server.holdRequests('fetchChanges');
  await renderAsync(<App services={services} />);
  await pressButton('Continue while it downloads');
}

/** Stops a signed-in app and starts it again on the same `services`. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await renderAsync(<App services={services} />);
  await findTabBar();
}
