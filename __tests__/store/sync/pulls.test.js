import {selectSiteById} from '../../../src/store/records/recordSelectors';
import {updateSite} from '../../../src/store/sites/siteThunks';
import {selectHasCompletedFirstDownload} from '../../../src/store/sync/syncSelectors';
import {syncRequested} from '../../../src/store/sync/syncSlice';
import {pullChanges} from '../../../src/store/sync/syncThunks';
import {createFakeApi} from '../../support/createFakeApi';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

function updateOnServer(server, fields) {
  const payload = {siteId: SITE_ID, ...fields};
  server.acceptItem({kind: 'updateSite', payload});
}

test.each([
  ['at start', phone => phone.restartApp()],
  ['on foreground', phone => phone.appState.setForeground(true)],
  ['on Sync now', phone => phone.dispatch(syncRequested())],
  ['on reconnect', phone => [false, true].forEach(phone.network.setConnected)],
])('pulls %s', async (description, triggerPull) => {
  const {phone, server} = await startStore();
  server.sockets.clear();
  updateOnServer(server, {name: 'Garage'});

  await triggerPull(phone);
  await advanceTime();

  expect(phone.select(selectSiteById, SITE_ID).name).toBe('Garage');
});

test('keeps a local edit on top of a pulled record', async () => {
  const {phone, server} = await startStore();
  server.holdRequests('sendOutboxItem');
  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));

  updateOnServer(server, {address: '15 Alder Lane'});
  await advanceTime();

  expect(phone.select(selectSiteById, SITE_ID)).toMatchObject({
    name: 'Garage',
    address: '15 Alder Lane',
  });
});

test('never replaces a record with an older one', async () => {
  const {phone, server} = await startStore();
  const olderPage = await server.api.fetchChanges({});
  updateOnServer(server, {name: 'Garage'});
  await advanceTime();

  server.api.fetchChanges.mockResolvedValueOnce(olderPage);
  await phone.dispatch(pullChanges());

  expect(phone.select(selectSiteById, SITE_ID).name).toBe('Garage');
});

describe('a first download that fails after one page', () => {
  async function failSecondPage() {
    const server = createFakeApi();
    const page = await server.api.fetchChanges({});
    server.api.fetchChanges
      .mockResolvedValueOnce({...page, cursor: 'page-1', hasMore: true})
      .mockClear();
    const restoreServer = server.failRequests('fetchChanges');
    const {phone} = await startStore({server});
    restoreServer();
    return {phone, server};
  }

  test('is not complete', async () => {
    const {phone} = await failSecondPage();

    expect(phone.select(selectHasCompletedFirstDownload)).toBe(false);
  });

  test('continues from its cursor after 30 s', async () => {
    const {server} = await failSecondPage();

    await advanceTime(30000);

    const cursors = server.api.fetchChanges.mock.calls.map(
      ([{since}]) => since,
    );
    expect(cursors).toEqual([undefined, 'page-1', 'page-1']);
  });
});

test('answers many announcements during a pull with one more pull', async () => {
  const {server} = await startStore();
  server.api.fetchChanges.mockClear();

  ['One', 'Two', 'Three', 'Four'].forEach(name =>
    updateOnServer(server, {name}),
  );
  await advanceTime();

  expect(server.api.fetchChanges).toHaveBeenCalledTimes(2);
});
