import {act} from '@testing-library/react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {selectConfigurationBase} from '../../src/store/drafts/draftSelectors';
import {commitOutboxItem} from '../../src/store/outbox/outboxThunks';
import {createEditChange} from '../../src/store/pmu/configurationChanges';
import {saveWithoutDevice, writeToPmu} from '../../src/store/pmu/writeThunks';
import {buildApiError} from './createFakeApi';
import {buildCustomerItem, buildSiteItem} from './recordBuilders';
import {dispatchAction, getStore, navigateTo, renderApp} from './renderApp';

// Steps that arrange the state of site-1 in a rendered app.

export const SITE_ID = 'site-1';

/** Renders the app with one customer, site-1 and any `laterItems`. */
export function renderAppWithSite({site, laterItems = []} = {}) {
  return renderApp({
    items: [buildCustomerItem(), buildSiteItem(site), ...laterItems],
  });
}

export async function renderSiteDetail(options) {
  const app = await renderAppWithSite(options);
  await navigateTo('SiteDetail', {siteId: SITE_ID});
  return app;
}

export function setConnected({services}, isConnected) {
  return act(async () => services.network.setConnected(isConnected));
}

/** Answers every outbox item with 409 `code`, until the result is called. */
export function rejectChanges({server}, code) {
  return server.failRequests('sendOutboxItem', buildApiError(code, 409));
}

export function queueChange({kind, payload}) {
  return dispatchAction(commitOutboxItem(() => ({kind, payload})));
}

export function getConfigurationBase() {
  return selectConfigurationBase(getStore().getState(), SITE_ID);
}

function createChange(settings) {
  const base = getConfigurationBase();
  return createEditChange({base, settings: {...base.settings, ...settings}});
}

export function saveSettings(settings) {
  return dispatchAction(saveWithoutDevice(createChange(settings)));
}

export function writeSettings({services}, settings, tapOptions) {
  services.nfc.presentTag(createFakePmu({deviceVersion: 3}), tapOptions);
  return dispatchAction(
    writeToPmu(createChange(settings), {
      signal: new AbortController().signal,
      onPhaseChange: () => {},
    }),
  );
}

/** A teammate's grid limit of 5 kW reaches the server before this phone's 40 A. */
export async function causeConflict(app) {
  await setConnected(app, false);
  await saveSettings({maxLoadAmps: 40});
  app.server.changeConfiguration(SITE_ID, {gridLimitKw: 5}, 4);
  await setConnected(app, true);
}
