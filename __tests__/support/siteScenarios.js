import {act} from '@testing-library/react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {selectConfigurationBase} from '../../src/store/drafts/draftSelectors';
import {commitOutboxItem} from '../../src/store/outbox/outboxThunks';
import {createEditChange} from '../../src/store/pmu/configurationChanges';
import {saveWithoutDevice, writeToPmu} from '../../src/store/pmu/writeThunks';
import {buildCustomerItem, buildSiteItem} from './recordBuilders';
import {dispatchAction, getStore, navigateTo, renderApp} from './renderApp';
import {setConnected} from './userActions';

// Steps that arrange the state of site-1 in a rendered app.

export const SITE_ID = 'site-1';

export const CUSTOMER_ITEMS = [
  buildCustomerItem(),
  buildCustomerItem({
    customerId: 'customer-2',
    name: 'Mei Lin',
    address: 'Orchard House',
  }),
];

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

/** Opens Edit site on site-1, which has `siteFields`. */
export async function renderEditSite(siteFields) {
  const app = await renderApp({
    items: [...CUSTOMER_ITEMS, buildSiteItem(siteFields)],
  });
  await navigateTo('EditSite', {siteId: SITE_ID});
  return app;
}

/** The PMU of site-1, at the version that the site has confirmed. */
export function createSitePmu(pmuState) {
  return createFakePmu({deviceVersion: 3, ...pmuState});
}

/** Without `confirmedDeviceVersion`, the teammate saves without the device. */
export async function saveTeammateSettings(
  server,
  settings,
  confirmedDeviceVersion,
) {
  await act(async () => {
    server.changeConfiguration(SITE_ID, settings, confirmedDeviceVersion);
  });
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

export function writeSettings(services, settings, tapOptions) {
  services.nfc.presentTag(createSitePmu(), tapOptions);
  return dispatchAction(
    writeToPmu(createChange(settings), {
      signal: new AbortController().signal,
      onPhaseChange: () => {},
    }),
  );
}

/** A teammate's grid limit of 5 kW reaches the server before this phone's 40 A. */
export async function causeConflict({server, services}) {
  await setConnected(services, false);
  await saveSettings({maxLoadAmps: 40});
  await saveTeammateSettings(server, {gridLimitKw: 5}, 4);
  await setConnected(services, true);
}
