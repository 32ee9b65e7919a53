import {act, screen, waitFor} from '@testing-library/react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {selectPendingChanges} from '../../src/store/outbox/outboxSelectors';
import {buildApiError} from '../support/createFakeApi';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {getStore, navigateTo, renderApp} from '../support/renderApp';
import {acceptTeammateItem, getSentPayloads} from '../support/serverActions';
import {fillWizard, startSetup} from '../support/setupActions';
import {
  fillField,
  findHeading,
  presentTag,
  pressButton,
} from '../support/userActions';

const ITEMS = [
  buildCustomerItem(),
  buildSiteItem(),
  buildSiteItem({
    siteId: 'site-2',
    name: 'Harbour Bakery',
    pmuSerial: 'PMU-31C0D4',
  }),
];

async function renderReplacement() {
  const app = await renderApp({items: ITEMS});
  await navigateTo('SiteDetail', {siteId: 'site-1'});
  await navigateTo('ReplacePmu', {siteId: 'site-1'});
  return app;
}

async function scanNewPmu(services, pmuFields) {
  const pmu = createFakePmu({serial: 'PMU-C40E12', ...pmuFields});
  await pressButton('Scan new PMU');
  await presentTag(services, pmu);
  return pmu;
}

async function typeNewSerial(text) {
  await pressButton('Enter serial instead');
  await fillField('PMU serial', text);
  await pressButton('Continue');
}

test("applies the site's settings to the scanned PMU", async () => {
  const {services} = await renderReplacement();
  const pmu = await scanNewPmu(services);

  await pressButton('Replace and apply');
  await presentTag(services, pmu);
  await pressButton('Done');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(pmu.getSettings()).toMatchObject({maxLoadAmps: 32, gridLimitKw: 7.2});
});

test('leaves the site Pending device if the write is cancelled', async () => {
  const {services} = await renderReplacement();
  await scanNewPmu(services);

  await pressButton('Replace and apply');
  await pressButton('Cancel');

  expect(await screen.findByText('Pending device')).toBeOnTheScreen();
});

test("asks before overwriting a used PMU's settings", async () => {
  const {services} = await renderReplacement();
  const pmu = await scanNewPmu(services, {deviceVersion: 7});

  await pressButton('Replace and apply');
  await presentTag(services, pmu);

  expect(await findHeading('The PMU has other settings')).toBeOnTheScreen();
  expect(pmu.getWriteCount()).toBe(0);
});

test('closes the scan sheet when the system sheet is cancelled', async () => {
  const {services} = await renderReplacement();
  await pressButton('Scan new PMU');
  const prompt = await findHeading('Hold phone near the PMU');

  await act(async () => services.nfc.failNextSession('cancelled'));

  expect(prompt).not.toBeOnTheScreen();
});

test('saves a typed serial without the device', async () => {
  const {server} = await renderReplacement();

  await typeNewSerial(' pmu-c40e12');
  await pressButton('Save without device');

  await waitFor(() =>
    expect(getSentPayloads(server, 'replacePmu')).toEqual([
      {
        siteId: 'site-1',
        previousPmuSerial: 'PMU-7F21A9',
        pmuSerial: 'PMU-C40E12',
      },
    ]),
  );
});

test("refuses another site's PMU when it is scanned", async () => {
  const {services} = await renderReplacement();

  await scanNewPmu(services, {serial: 'PMU-31C0D4', deviceVersion: 3});

  expect(
    await screen.findByText(/^PMU-31C0D4 is installed at Harbour Bakery/),
  ).toBeOnTheScreen();
});

test("refuses another site's serial when it is typed", async () => {
  await renderReplacement();

  await typeNewSerial('pmu-31c0d4');

  expect(
    screen.getByText('This PMU is already installed at Harbour Bakery'),
  ).toBeOnTheScreen();
});

test('asks before leaving with an unsaved serial', async () => {
  await renderReplacement();
  await typeNewSerial('PMU-C40E12');

  await pressButton('Back');

  expect(await findHeading('Discard changes?')).toBeOnTheScreen();
});

test('warns of a typed serial that resembles one in use', async () => {
  await renderReplacement();

  await typeNewSerial('pmu 31c0d4');

  expect(screen.getByText(/^It resembles PMU-31C0D4/)).toBeOnTheScreen();
});

test('saves nothing if a teammate has replaced the PMU meanwhile', async () => {
  const {server} = await renderReplacement();
  await typeNewSerial('PMU-C40E12');
  await acceptTeammateItem(server, {
    kind: 'replacePmu',
    payload: {
      siteId: 'site-1',
      previousPmuSerial: 'PMU-7F21A9',
      pmuSerial: 'PMU-AAAAAA',
    },
  });

  await pressButton('Save without device');

  expect(
    screen.getByText('Site changed by another installer'),
  ).toBeOnTheScreen();
  expect(server.api.sendOutboxItem).not.toHaveBeenCalled();
});

test('keeps the new serial on screen if storage fails', async () => {
  const {services} = await renderReplacement();
  await typeNewSerial('PMU-C40E12');
  services.storage.setWritesFailing(true);

  await pressButton('Save without device');

  expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
  expect(screen.getByText('PMU-C40E12')).toBeOnTheScreen();
});

test('corrects the serial of a setup that the server refused', async () => {
  const {server} = await startSetup();
  // The server accepts the new customer, and then refuses the site.
  server.api.sendOutboxItem
    .mockImplementationOnce(server.api.sendOutboxItem.getMockImplementation())
    .mockRejectedValueOnce(buildApiError('serial_in_use', 409));
  await fillWizard();
  await pressButton('Save without device');
  await screen.findByText('Failed');
  const [item] = selectPendingChanges(getStore().getState());

  await navigateTo('ReplacePmu', {
    siteId: item.payload.siteId,
    outboxItemId: item.id,
  });
  await typeNewSerial('PMU-C40E12');
  await pressButton('Save without device');

  await waitFor(() =>
    expect(getSentPayloads(server, 'createSite')).toMatchObject([
      {name: 'Alder Lane garage', pmuSerial: 'PMU-C40E12'},
    ]),
  );
});
