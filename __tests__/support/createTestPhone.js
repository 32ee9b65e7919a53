import {createFakeNfc} from '../../dev/fakes/fakeNfc';
import {selectAuthStatus} from '../../src/store/auth/authSelectors';
import {AUTH_STATUSES} from '../../src/store/auth/authSlice';
import {appStopped, createAppStore} from '../../src/store/createAppStore';
import {selectConfigurationBase} from '../../src/store/drafts/draftSelectors';
import {selectOutboxItems} from '../../src/store/outbox/outboxSelectors';
import {
  createEditChange,
  createPendingChange,
} from '../../src/store/pmu/configurationChanges';
import {scanPmu} from '../../src/store/pmu/readThunks';
import {createSetupChange} from '../../src/store/pmu/setupChange';
import {saveWithoutDevice, writeToPmu} from '../../src/store/pmu/writeThunks';
import {selectSiteSyncState} from '../../src/store/sites/syncStateSelectors';
import {buildSettings} from './recordBuilders';

/** A real store on `services`, with the operations that the screens use. */
export function createTestPhone(services) {
  let app = startApp(services);

  const dispatch = action => app.store.dispatch(action);
  const select = (selector, ...parameters) =>
    selector(app.store.getState(), ...parameters);

  function waitUntil(selectIsDone) {
    return new Promise(resolve => {
      const unsubscribe = app.store.subscribe(resolveIfDone);
      function resolveIfDone() {
        if (select(selectIsDone)) {
          unsubscribe();
          resolve();
        }
      }
      resolveIfDone();
    });
  }

  /** Kills the app, and starts it again on the same storage. */
  async function restartApp() {
    app.kill();
    app = startApp(services);
    await waitUntil(state => selectAuthStatus(state) !== AUTH_STATUSES.loading);
  }

  /** `options` are those of writeToPmu and of the fake's presentTag. */
  async function writeChange(change, tag, options = {}) {
    const {nfc} = app;
    nfc.presentTag(tag, options);
    const result = await dispatch(
      writeToPmu(change, {
        signal: new AbortController().signal,
        onPhaseChange() {},
        ...options,
      }),
    );
    nfc.clearTaps();
    return result;
  }

  function scanTag(tag, options = {}) {
    app.nfc.presentTag(tag, options);
    return dispatch(scanPmu(options));
  }

  function buildEdit(siteId, changedSettings) {
    const base = select(selectConfigurationBase, siteId);
    const settings = {...base.settings, ...changedSettings};
    return createEditChange({base, settings});
  }

  async function setUpPmu(pmu, setupFields) {
    const {device} = await scanTag(pmu);
    return writeChange(buildSetup(device, setupFields), pmu);
  }

  return {
    ...services,
    get nfc() {
      return app.nfc;
    },
    dispatch,
    select,
    waitUntil,
    restartApp,
    stopApp: () => app.kill(),
    scanTag,
    writeChange,
    buildEdit,
    setUpPmu,
    applyLive: (siteId, changedSettings, tag, options) =>
      writeChange(buildEdit(siteId, changedSettings), tag, options),
    applyPending: (siteId, tag, options) =>
      writeChange(
        createPendingChange(select(selectConfigurationBase, siteId)),
        tag,
        options,
      ),
    saveWithoutDevice: (siteId, changedSettings) =>
      dispatch(saveWithoutDevice(buildEdit(siteId, changedSettings))),
    getSyncState: siteId => select(selectSiteSyncState, siteId),
    getOutboxItems: () => select(selectOutboxItems),
  };
}

/** The change that the wizard builds for `device`. */
export function buildSetup(device, fields) {
  return createSetupChange({
    draft: {device},
    customerId: 'customer-1',
    site: {name: 'Canal Street studio', address: '2 Canal Street, Bristol'},
    settings: buildSettings(),
    ...fields,
  });
}

function startApp(services) {
  const nfc = createFakeNfc();
  let isKilled = false;
  // A killed process writes nothing more, whatever its promises were doing.
  const setMany = entries =>
    isKilled ? new Promise(() => {}) : services.storage.setMany(entries);
  const storage = {...services.storage, setMany};
  const store = createAppStore({...services, nfc, storage});

  function kill() {
    isKilled = true;
    store.dispatch(appStopped());
  }

  return {store, nfc, kill};
}
