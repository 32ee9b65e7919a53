import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {
  selectConfigurationDraft,
  selectConfigurationForm,
  selectSiteConflict,
} from '../../../src/store/drafts/draftSelectors';
import {
  discardConfigurationDraft,
  storeConfigurationDraft,
} from '../../../src/store/drafts/draftThunks';
import {saveWithoutDevice} from '../../../src/store/pmu/writeThunks';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

const openForm = phone => phone.select(selectConfigurationForm, SITE_ID);

function typeValues(phone, {base, values}, typedValues) {
  return phone.dispatch(
    storeConfigurationDraft({base, values: {...values, ...typedValues}}),
  );
}

/** Runs `workOffline`; a teammate's grid limit of 5 kW reaches the server first. */
async function causeConflict(workOffline) {
  const {phone, server} = await startStore();
  phone.network.setConnected(false);
  await workOffline(phone);
  server.changeConfiguration(SITE_ID, {gridLimitKw: 5});
  phone.network.setConnected(true);
  await advanceTime();
  return phone;
}

const saveMaxLoad = phone =>
  phone.saveWithoutDevice(SITE_ID, {maxLoadAmps: 40});

test("puts the installer's changed fields on top of the teammate's", async () => {
  const phone = await causeConflict(saveMaxLoad);

  expect(openForm(phone).values).toMatchObject({
    maxLoadAmps: '40',
    gridLimitKw: '5',
  });
});

test('still shows Failed after a restart', async () => {
  const phone = await causeConflict(saveMaxLoad);

  await phone.restartApp();

  expect(phone.getSyncState(SITE_ID)).toBe('failed');
});

test('says that the PMU holds a refused change that was applied live', async () => {
  const pmu = createFakePmu({deviceVersion: 3});

  const phone = await causeConflict(offlinePhone =>
    offlinePhone.applyLive(SITE_ID, {maxLoadAmps: 40}, pmu),
  );

  expect(phone.select(selectSiteConflict, SITE_ID).isOnPmu).toBe(true);
});

test('saving again resolves the conflict', async () => {
  const phone = await causeConflict(saveMaxLoad);

  await saveMaxLoad(phone);

  expect(phone.select(selectSiteConflict, SITE_ID)).toBeNull();
});

test('discarding the draft resolves the conflict', async () => {
  const phone = await causeConflict(saveMaxLoad);

  await phone.dispatch(discardConfigurationDraft(SITE_ID));

  expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');
});

test('keeps a refused change when a form that was already open autosaves', async () => {
  let form;
  const phone = await causeConflict(async offlinePhone => {
    await saveMaxLoad(offlinePhone);
    form = openForm(offlinePhone);
  });

  await typeValues(phone, form, {backupReservePct: '35'});

  expect(openForm(phone).values).toMatchObject({
    maxLoadAmps: '40',
    backupReservePct: '35',
  });
});

test('lets the installer take a refused value back', async () => {
  const phone = await causeConflict(saveMaxLoad);

  await typeValues(phone, openForm(phone), {maxLoadAmps: '32'});

  expect(openForm(phone).values.maxLoadAmps).toBe('32');
});

test('treats a pull under an open form as a conflict, not a rebase', async () => {
  const {phone, server} = await startStore();
  const change = phone.buildEdit(SITE_ID, {maxLoadAmps: 40});
  server.changeConfiguration(SITE_ID, {gridLimitKw: 5});
  await advanceTime();

  const {failure} = await phone.dispatch(saveWithoutDevice(change));

  expect(failure.code).toBe('conflict');
  expect(openForm(phone).values.maxLoadAmps).toBe('40');
});

test('explains a stored draft whose site has changed since', async () => {
  const {phone, server} = await startStore();
  await typeValues(phone, openForm(phone), {maxLoadAmps: '40'});

  server.changeConfiguration(SITE_ID, {gridLimitKw: 5});
  await advanceTime();

  expect(openForm(phone).conflict.previousSettings.gridLimitKw).toBe(7.2);
});

test('keeps invalid text as typed over a restart', async () => {
  const {phone} = await startStore();
  await typeValues(phone, openForm(phone), {gridLimitKw: '7,'});

  await phone.restartApp();

  expect(openForm(phone).values.gridLimitKw).toBe('7,');
});

test('stores no draft for an unchanged form', async () => {
  const {phone} = await startStore();

  await typeValues(phone, openForm(phone), {});

  expect(phone.select(selectConfigurationDraft, SITE_ID)).toBeUndefined();
});

describe("when a change that awaits a retry hides a teammate's", () => {
  async function applyHiddenChange() {
    const {phone, server} = await startStore();
    const restoreServer = server.failRequests('sendOutboxItem');
    await saveMaxLoad(phone);
    server.changeConfiguration(SITE_ID, {maxLoadAmps: 16}, 4);
    await advanceTime();
    restoreServer();
    const pmu = createFakePmu({deviceVersion: 4});
    const {failure} = await phone.applyPending(SITE_ID, pmu);
    await advanceTime();
    return {phone, pmu, failure};
  }

  test('applying it writes nothing', async () => {
    const {pmu, failure} = await applyHiddenChange();

    expect(failure.code).toBe('syncRequired');
    expect(pmu.getWriteCount()).toBe(0);
  });

  test('applying it brings the conflict forward', async () => {
    const {phone} = await applyHiddenChange();

    expect(phone.getSyncState(SITE_ID)).toBe('failed');
  });
});
