import {
  deleteCustomer,
  updateCustomer,
} from '../../../src/store/customers/customerThunks';
import {selectActiveSiteCount} from '../../../src/store/customers/customerSelectors';
import {
  selectConfigurationBase,
  selectConfigurationForm,
} from '../../../src/store/drafts/draftSelectors';
import {correctOutboxItem} from '../../../src/store/outbox/outboxThunks';
import {createPendingChange} from '../../../src/store/pmu/configurationChanges';
import {saveWithoutDevice} from '../../../src/store/pmu/writeThunks';
import {selectSiteById} from '../../../src/store/records/recordSelectors';
import {
  decommissionSite,
  replacePmu,
  updateSite,
} from '../../../src/store/sites/siteThunks';
import {pullChanges} from '../../../src/store/sync/syncThunks';
import {buildSetup} from '../createTestPhone';
import {syncPhones} from '../realServer';
import {SETUP_SETTINGS} from './createSimulation';
import {forgetSavedValue, trackSavedValue} from './savedValues';
import {tapPmu} from './tapPmu';

// An action gets the `simulation`, the generated `step` with its `stepNumber`,
// and the `phone`, `pmu`, `customerId` and active `site` that the step chose.

function tapSitePmu({simulation, step, phone, pmu, site}, change) {
  const getKnownVersion = () =>
    phone.select(selectSiteById, site.id).confirmedConfiguration
      ?.deviceVersion ?? 0;
  const tag = step.tapsAnyPmu ? pmu : simulation.findPmu(site.pmuSerial);
  return tapPmu({phone, change, pmu: tag, getKnownVersion}, step);
}

/** Opens the form on its draft, types one new value, and calls `saveChange`. */
async function editConfiguration(context, saveChange) {
  const {simulation, step, stepNumber, phone, site} = context;
  const edit = {phone, siteId: site.id, name: step.settingName};
  const {values} = phone.select(selectConfigurationForm, site.id);
  const change = phone.buildEdit(site.id, {
    maxLoadAmps: Number(values.maxLoadAmps),
    backupReservePct: Number(values.backupReservePct),
    [edit.name]: stepNumber,
  });
  forgetSavedValue(simulation, edit);
  const {failure} = await saveChange(change);
  if (!failure) {
    trackSavedValue(simulation, {...edit, value: stepNumber});
  }
}

export const SITE_ACTIONS = {
  applyLive: context =>
    editConfiguration(context, change => tapSitePmu(context, change)),

  saveWithoutDevice: context =>
    editConfiguration(context, change =>
      context.phone.dispatch(saveWithoutDevice(change)),
    ),

  applyPending(context) {
    const base = context.phone.select(selectConfigurationBase, context.site.id);
    return tapSitePmu(context, createPendingChange(base));
  },

  renameSite: ({phone, site, stepNumber}) =>
    phone.dispatch(updateSite(site.id, {name: `Site ${stepNumber}`})),

  decommissionSite: ({phone, site}) =>
    phone.dispatch(decommissionSite(site.id)),

  async replacePmu({phone, pmu, site}) {
    const {device, siteId} = await phone.scanTag(pmu);
    if (device && !siteId) {
      const previousPmuSerial = site.pmuSerial;
      await phone.dispatch(
        replacePmu({siteId: site.id, previousPmuSerial, device}),
      );
    }
  },
};

export const GENERAL_ACTIONS = {
  /** Records a reading of a known PMU, and sets up an unknown one. */
  async scanPmu({step, stepNumber, phone, pmu, customerId}) {
    const {device, siteId} = await phone.scanTag(pmu);
    if (device && !siteId) {
      const change = buildSetup(device, {
        customerId,
        site: {name: `Site ${stepNumber}`, address: 'Bristol'},
        settings: {...SETUP_SETTINGS, gridLimitKw: stepNumber / 2},
      });
      const getKnownVersion = () => device.reading?.reportedDeviceVersion ?? 0;
      await tapPmu({phone, change, pmu, getKnownVersion}, step);
    }
  },

  renameCustomer: ({phone, customerId, stepNumber}) =>
    phone.dispatch(
      updateCustomer(customerId, {name: `Customer ${stepNumber}`}),
    ),

  async deleteCustomer({phone, customerId}) {
    if (phone.select(selectActiveSiteCount, customerId) === 0) {
      await phone.dispatch(deleteCustomer(customerId));
    }
  },

  /** Gives a rejected setup another serial or customer. */
  async correctSetup({phone, pmu, customerId}) {
    const items = phone.getOutboxItems();
    const item = items.find(
      ({kind, status}) => kind === 'createSite' && status === 'rejected',
    );
    const isSerialQueued = items.some(
      ({payload}) => payload.pmuSerial === pmu.serial,
    );
    if (item) {
      const correction = isSerialQueued
        ? {customerId}
        : {pmuSerial: pmu.serial};
      await phone.dispatch(correctOutboxItem(item.id, correction));
    }
  },

  /** Pulls while items may still await their retry. */
  pullWithoutReplay({phone}) {
    phone.transport.setMode('normal');
    return phone.dispatch(pullChanges());
  },

  // docs/protocol.md explains why a reset needs every earlier write synced.
  async resetPmu({simulation, pmu}) {
    await syncPhones(...simulation.phones);
    pmu.resetToFactory();
  },

  goOffline: ({phone}) => phone.network.setConnected(false),
  loseResponses: ({phone}) => phone.transport.setMode('responseLost'),
  failRequests: ({phone}) => phone.transport.setMode('failing'),
  syncPhone: ({phone}) => syncPhones(phone),
  restartApp: ({phone}) => phone.restartApp(),
};
