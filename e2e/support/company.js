import {loadDemoData} from '../../dev/demo/loadDemoData.mjs';
import {createFakePmu} from '../../dev/fakes/fakePmu';
import {createTextTag} from '../../dev/fakes/fakeTags';
import {createCompany} from '../../dev/server/accounts.mjs';
import {derivePmuState} from '../../dev/server/pmuStates.mjs';
import * as records from '../../dev/server/records.mjs';
import {DEMO_COMPANY} from '../../dev/testLogins.mjs';

function attachPmu(site, pmus) {
  return {...site, pmu: createFakePmu(derivePmuState(site, pmus))};
}

function writeSettings(pmu, version, settings) {
  const command = JSON.stringify({cmd: 'setConfig', version, ...settings});
  pmu.writeMessage(createTextTag(command).readMessage());
}

/**
 * A company with a lead, an installer and no records. Its methods seed records
 * through the API, as the `user` option or else as the lead.
 */
export async function createTestCompany(server) {
  const [lead, installer] = await createCompany(server, DEMO_COMPANY);
  let defaultCustomer;

  async function getDefaultCustomerId() {
    defaultCustomer ??= await records.createCustomer(lead);
    return defaultCustomer.id;
  }

  return {
    lead,
    installer,
    fetchRecords: lead.fetchRecords,

    postOutboxItem: (kind, payload, {user = lead, createdAt} = {}) =>
      user.postOutboxItem(kind, payload, createdAt),

    createCustomer: ({user = lead, ...fields} = {}) =>
      records.createCustomer(user, fields),

    /** Resolves with the Site record and `pmu`, its simulated PMU. */
    async createSite({user = lead, ...fields} = {}) {
      const customerId = fields.customerId ?? (await getDefaultCustomerId());
      const site = await records.createSite(user, {...fields, customerId});
      const {pmus} = await user.fetchRecords();
      return attachPmu(site, pmus);
    },

    async saveConfiguration(site, {user = lead, ...options}) {
      const {settings, confirmedDeviceVersion} =
        await records.saveConfiguration(user, site.id, options);
      if (confirmedDeviceVersion) {
        writeSettings(site.pmu, confirmedDeviceVersion, settings);
      }
    },

    recordReading: (site, {user = lead, ...options} = {}) =>
      records.recordReading(user, site.id, options),

    /** Resolves with the demo sites by name, each with its `pmu`. */
    async loadDemoData() {
      await loadDemoData(server, [lead, installer]);
      const {sites, pmus} = await lead.fetchRecords();
      return Object.fromEntries(
        sites.map(site => [site.name, attachPmu(site, pmus)]),
      );
    },
  };
}
