import {
  selectAuthStatus,
  selectIsLead,
  selectWasSignedOutByServer,
} from '../../../src/store/auth/authSelectors';
import {signOutRequested} from '../../../src/store/auth/authSlice';
import {selectAllSites} from '../../../src/store/sites/siteSelectors';
import {updateSite} from '../../../src/store/sites/siteThunks';
import {buildApiError, createFakeApi} from '../../support/createFakeApi';
import {
  buildCustomerItem,
  buildSiteItem,
  INSTALLER,
  LEAD,
} from '../../support/recordBuilders';
import {
  advanceTime,
  signInAs,
  SITE_ID,
  startStore,
} from '../../support/startStore';

async function signOut(phone) {
  phone.dispatch(signOutRequested());
  await advanceTime();
}

async function saveWithRefusedToken() {
  const {phone, server} = await startStore();
  server.api.sendOutboxItem.mockRejectedValueOnce(
    buildApiError('unauthorized', 401),
  );
  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  await advanceTime();
  return {phone, server};
}

async function startWithPullInFlight() {
  const server = createFakeApi({items: [buildCustomerItem(), buildSiteItem()]});
  const releasePull = server.holdRequests('fetchChanges');
  const {phone} = await startStore({server});
  return {phone, server, releasePull};
}

test('starts from its cache with no connection', async () => {
  const {phone} = await startStore();
  phone.network.setConnected(false);

  await phone.restartApp();

  expect(phone.select(selectAllSites)).toMatchObject([{id: SITE_ID}]);
});

test('follows a change of role', async () => {
  const {phone, server} = await startStore();

  server.putUser({...LEAD, role: 'installer'});
  await advanceTime();

  expect(phone.select(selectIsLead)).toBe(false);
});

test('sign-out revokes the token', async () => {
  const {phone, server} = await startStore();

  await signOut(phone);

  expect(server.api.logOut).toHaveBeenCalledWith({token: LEAD.id});
});

test('sign-out empties storage, even if the server is unreachable', async () => {
  const {phone, server} = await startStore();
  server.failRequests('logOut');

  await signOut(phone);

  expect(phone.storage.getEntries()).toEqual({});
});

test('stores nothing of a pull that ends after sign-out', async () => {
  const {phone, releasePull} = await startWithPullInFlight();
  await signOut(phone);

  releasePull();
  await advanceTime();

  expect(phone.storage.getEntries()).toEqual({});
});

test("shows nothing of one user's pull to the next user", async () => {
  const {phone, server, releasePull} = await startWithPullInFlight();
  await signOut(phone);
  server.holdRequests('fetchChanges');
  await signInAs(phone, INSTALLER);

  releasePull();
  await advanceTime();

  expect(phone.select(selectAllSites)).toEqual([]);
});

test('a 401 returns to Sign in', async () => {
  const {phone} = await saveWithRefusedToken();

  expect(phone.select(selectAuthStatus)).toBe('signedOut');
  expect(phone.select(selectWasSignedOutByServer)).toBe(true);
});

test('a 401 leaves only the outbox in storage', async () => {
  const {phone} = await saveWithRefusedToken();

  expect(Object.keys(phone.storage.getEntries())).toEqual([
    expect.stringMatching(/^v1\/user-lead\/outbox\//),
  ]);
});

test('sends the kept outbox when its user signs in again', async () => {
  const {phone, server} = await saveWithRefusedToken();

  await signInAs(phone, LEAD);

  expect(server.records.sites[SITE_ID].name).toBe('Garage');
});

test('does not send the kept outbox as another user', async () => {
  const {phone, server} = await saveWithRefusedToken();

  await signInAs(phone, INSTALLER);

  expect(server.acceptedItems).toEqual([]);
});

test('rejects a save that is made while the session ends', async () => {
  const {phone} = await startStore();

  phone.dispatch(signOutRequested());
  const saving = phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));

  await expect(saving).rejects.toMatchObject({code: 'storageFailed'});
});
