import {randomUUID} from 'node:crypto';

import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {connectPhone, syncPhones} from '../realServer';
import {buildCustomerItem, buildSettings} from '../recordBuilders';

const PMU_COUNT = 3;

// Edits use lower values, so that every edit is a change.
export const SETUP_SETTINGS = buildSettings({
  maxLoadAmps: 100,
  backupReservePct: 100,
});

/**
 * A phone for each of `users`, two customers, three PMUs and one Pending device
 * site. Ids and serials are unique, so simulations can share a company.
 */
export async function createSimulation(server, users) {
  const prefix = randomUUID().toUpperCase();
  /** The items that the server has accepted, in order, by id. */
  const acceptedItems = new Map();

  async function fetchAndRecord(request) {
    const item = request.method === 'POST' && (await request.clone().json());
    const response = await fetch(request);
    if (item && response.ok) {
      acceptedItems.set(item.id, item);
    }
    return response;
  }

  const customerIds = [`${prefix}-customer-1`, `${prefix}-customer-2`];
  for (const customerId of customerIds) {
    const {kind, payload} = buildCustomerItem({customerId});
    await users[0].postOutboxItem(kind, payload);
  }
  const pmus = Array.from({length: PMU_COUNT}, (_, index) =>
    createFakePmu({serial: `${prefix}-${index}`}),
  );
  const phones = await Promise.all(
    users.map(user => connectPhone(server, user, {fetch: fetchAndRecord})),
  );
  const {siteId} = await phones[0].setUpPmu(pmus[0], {
    customerId: customerIds[0],
    settings: SETUP_SETTINGS,
  });
  await phones[0].saveWithoutDevice(siteId, {gridLimitKw: 50});
  await syncPhones(...phones);

  return {
    phones,
    pmus,
    customerIds,
    acceptedItems,
    /** Each value shown as saved: `{phone, siteId, name, value}`. */
    savedValues: [],
    /** Every item that was seen in an outbox, by id. */
    queuedItems: new Map(),
    findPmu: serial => pmus.find(pmu => pmu.serial === serial),
    fetchRecords: users[0].fetchRecords,
  };
}
