import {randomUUID} from 'node:crypto';

import {createFakeServices} from '../../dev/fakes/fakeServices';
import {createFakeTransport} from '../../dev/fakes/fakeTransport';
import {createCompany} from '../../dev/server/accounts.mjs';
import {buildServer} from '../../dev/server/serverBinary.mjs';
import {startTestServer} from '../../dev/server/testServer.mjs';
import {createApiClient} from '../../src/api/apiClient';
import {selectIsOffline} from '../../src/store/connectivity/connectivitySelectors';
import {planOutbox} from '../../src/store/outbox/outboxOrder';
import {selectOutboxItems} from '../../src/store/outbox/outboxSelectors';
import {SESSION_KEY} from '../../src/store/persistence/storageKeys';
import {
  selectHasCompletedFirstDownload,
  selectIsSyncing,
} from '../../src/store/sync/syncSelectors';
import {syncRequested} from '../../src/store/sync/syncSlice';
import {pullChanges} from '../../src/store/sync/syncThunks';
import {createTestPhone} from './createTestPhone';

const BUILD_TIMEOUT_MS = 600000;

// Without announcements, a phone pulls only when the test makes it.
const SILENT_REALTIME = {openSocket: () => () => {}};

/** Runs the Go server, on a database of its own, around the file's tests. */
export function setUpRealServer() {
  const server = {};
  beforeAll(async () => {
    await buildServer();
    Object.assign(server, await startTestServer());
  }, BUILD_TIMEOUT_MS);
  afterAll(() => server.destroy?.());
  return server;
}

/** Resolves with the signed-in members of a new company. */
export function createTeam(server, memberCount) {
  const members = Array.from({length: memberCount}, (_, index) => ({
    name: `Member ${index + 1}`,
    email: `${randomUUID()}@firm.example`,
    password: randomUUID(),
    role: 'lead',
  }));
  return createCompany(server, {name: 'Firm', members});
}

/** Resolves with a phone that is signed in as `user` and has its records. */
export async function connectPhone(server, {token, ...user}, options = {}) {
  const {fetch = globalThis.fetch, realtime = SILENT_REALTIME} = options;
  const services = createFakeServices();
  const transport = createFakeTransport({network: services.network, fetch});
  const api = createApiClient({baseUrl: server.url, fetch: transport.fetch});
  await services.storage.setMany({
    [SESSION_KEY]: JSON.stringify({token, user}),
  });
  const phone = createTestPhone({...services, transport, api, realtime});
  await phone.waitUntil(selectHasCompletedFirstDownload);
  return phone;
}

/** Resolves once the phone has nothing that it can send now. */
export function waitUntilIdle(phone) {
  return phone.waitUntil(
    state =>
      !selectIsSyncing(state) &&
      (selectIsOffline(state) ||
        !planOutbox(selectOutboxItems(state), Date.now()).nextItem),
  );
}

/** Brings the phones online in order, and then makes each one pull. */
export async function syncPhones(...phones) {
  for (const phone of phones) {
    phone.transport.setMode('normal');
    phone.network.setConnected(true);
    phone.dispatch(syncRequested());
    await phone.dispatch(pullChanges());
    await waitUntilIdle(phone);
  }
  await Promise.all(phones.map(phone => phone.dispatch(pullChanges())));
}
