import {act, screen} from '@testing-library/react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {
  createBlankTag,
  createNonNdefTag,
  createTextTag,
} from '../../dev/fakes/fakeTags';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {openTab, renderApp, restartApp} from '../support/renderApp';
import {scanTag} from '../support/setupActions';
import {createSitePmu} from '../support/siteScenarios';
import {
  fillField,
  findHeading,
  mockBackButton,
  presentTag,
  pressButton,
} from '../support/userActions';

const SITE_ITEMS = [buildCustomerItem(), buildSiteItem()];

async function renderScan(options) {
  const {services} = await renderApp(options);
  await openTab('Scan');
  return services;
}

describe('the NFC request', () => {
  test('starts when Scan gets the focus', async () => {
    const {nfc} = await renderScan();

    expect(await findHeading('Hold phone near the PMU')).toBeOnTheScreen();
    expect(nfc.isWaitingForTag()).toBe(true);
  });

  test('ends on the system back action', async () => {
    const pressBackButton = mockBackButton();
    const {nfc} = await renderScan();

    await pressBackButton();

    expect(nfc.isSessionOpen()).toBe(false);
  });

  test('reads a PMU after the system back action ended the previous one', async () => {
    const pressBackButton = mockBackButton();
    const services = await renderScan();
    await pressBackButton();

    await scanTag(services, createFakePmu());

    expect(await findHeading('Device')).toBeOnTheScreen();
  });

  test('ends in the background', async () => {
    const {appState, nfc} = await renderScan();

    await act(async () => appState.setForeground(false));

    expect(nfc.isSessionOpen()).toBe(false);
  });

  test('resumes in the foreground', async () => {
    const {appState, nfc} = await renderScan();
    await act(async () => appState.setForeground(false));

    await act(async () => appState.setForeground(true));

    expect(nfc.isWaitingForTag()).toBe(true);
  });

  test('ends on Cancel', async () => {
    const {nfc} = await renderScan();

    await pressButton('Cancel');

    expect(await findHeading('Scan cancelled')).toBeOnTheScreen();
    expect(nfc.isSessionOpen()).toBe(false);
  });

  test('does not reopen after the system sheet was cancelled', async () => {
    const {appState, nfc} = await renderScan();

    await act(async () => nfc.failNextSession('cancelled'));
    await act(async () => appState.setForeground(false));
    await act(async () => appState.setForeground(true));

    expect(nfc.getPrompts()).toEqual(['Hold phone near the PMU']);
  });

  test('resumes when NFC is switched off and on again', async () => {
    const {nfc} = await renderScan();

    await act(async () => nfc.setAvailability('disabled'));
    await findHeading('Turn on NFC');
    await act(async () => nfc.setAvailability('enabled'));

    expect(await findHeading('Hold phone near the PMU')).toBeOnTheScreen();
    expect(nfc.isWaitingForTag()).toBe(true);
  });
});

describe('a failed scan', () => {
  test.each([
    ['a blank tag', createBlankTag()],
    ['a non-NDEF tag', createNonNdefTag()],
    ['truncated JSON', createTextTag('{"serial":')],
  ])('reports %s as unsupported', async (_description, tag) => {
    const services = await renderScan();

    await presentTag(services, tag);

    expect(await findHeading('Not a supported PMU')).toBeOnTheScreen();
  });

  test.each([
    ['tagLost', 'Lost contact with the PMU'],
    ['timeout', 'No PMU found'],
    ['busy', 'NFC is busy'],
  ])('can be repeated after the error %s', async (code, expectedHeading) => {
    const services = await renderScan();
    await act(async () => services.nfc.failNextSession(code));
    await findHeading(expectedHeading);

    await pressButton('Scan again');
    await presentTag(services, createFakePmu());

    expect(await findHeading('Device')).toBeOnTheScreen();
  });

  test('links to the settings while NFC is off', async () => {
    const {nfc} = await renderScan();
    await act(async () => nfc.setAvailability('disabled'));

    await pressButton('Open NFC settings');

    expect(nfc.getSettingsOpenCount()).toBe(1);
  });

  test('links to Help', async () => {
    const services = await renderScan();
    await presentTag(services, createBlankTag());

    await pressButton('Get help');

    expect(await findHeading('Help')).toBeOnTheScreen();
  });
});

describe("a site's PMU", () => {
  async function scanAndApply(services, pmu, tapOptions) {
    await presentTag(services, pmu);
    await pressButton('Edit configuration');
    await fillField('Max load', '40');
    await pressButton('Apply live');
    await presentTag(services, pmu, tapOptions);
  }

  test('opens that site', async () => {
    const services = await renderScan({items: SITE_ITEMS});

    await presentTag(services, createSitePmu());

    expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
    expect(services.nfc.isSessionOpen()).toBe(false);
  });

  test('can be written straight after the scan', async () => {
    const services = await renderScan({items: SITE_ITEMS});
    const pmu = createSitePmu();

    await scanAndApply(services, pmu);

    expect(await findHeading('Settings applied')).toBeOnTheScreen();
    expect(pmu.getDeviceVersion()).toBe(4);
  });

  test('offers the configuration draft after a write erased its tag', async () => {
    const services = await renderScan({items: SITE_ITEMS});
    const pmu = createSitePmu();
    await scanAndApply(services, pmu, {leavesAt: 'duringWrite'});
    await restartApp(services);

    await scanTag(services, pmu);
    await pressButton('Open draft');

    expect(await screen.findByLabelText('Max load')).toHaveDisplayValue('40');
  });
});
