import {randomUUID} from 'node:crypto';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {connectPhone, createTeam, setUpRealServer} from './realServer';
import {
  buildCustomerItem,
  buildSettings,
  buildSiteItem,
} from './recordBuilders';

/**
 * Returns `startScenario`, which creates a company with `customer-1`,
 * `customer-2` and a Synced `site-1` at version 3, and takes the phones of two
 * members offline.
 */
export function setUpSyncScenarios() {
  const server = setUpRealServer();
  let phones = [];

  afterEach(() => phones.forEach(phone => phone.stopApp()));

  async function startScenario(phoneOptions) {
    const users = await createTeam(server, 2);
    // A serial is active in one company at a time.
    const serial = `PMU-${randomUUID().toUpperCase()}`;
    for (const {kind, payload} of [
      buildCustomerItem(),
      buildCustomerItem({customerId: 'customer-2', name: 'Mei Lin'}),
      buildSiteItem({pmuSerial: serial}),
    ]) {
      await users[0].postOutboxItem(kind, payload);
    }
    phones = await Promise.all(
      users.map(user => connectPhone(server, user, phoneOptions)),
    );
    phones.forEach(phone => phone.network.setConnected(false));
    return {
      phoneA: phones[0],
      phoneB: phones[1],
      pmu: createFakePmu({serial, deviceVersion: 3, settings: buildSettings()}),
      sparePmu: createFakePmu({serial: `${serial}-SPARE`}),
      fetchRecords: users[0].fetchRecords,
    };
  }

  return {server, startScenario};
}
