import {screen, waitFor} from '@testing-library/react-native';

import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {createBlankTag, createNonNdefTag} from '../../../dev/fakes/fakeTags';
import {
  applyLive,
  renderChangedEditor,
} from '../../support/configurationActions';
import {buildCustomerItem, buildSiteItem} from '../../support/recordBuilders';
import {findTabBar} from '../../support/renderApp';
import {acceptTeammateItem} from '../../support/serverActions';
import {fillWizardForCustomer, startSetup} from '../../support/setupActions';
import {createSitePmu} from '../../support/siteScenarios';
import {findHeading, presentTag, pressButton} from '../../support/userActions';

describe('Try again', () => {
  test.each([
    ['busy', 'NFC is busy'],
    ['timeout', 'No PMU found'],
    ['tagLost', 'Lost contact with the PMU'],
  ])('writes after the NFC error %s', async (code, expectedTitle) => {
    const {services} = await renderChangedEditor();
    services.nfc.failNextSession(code);
    await pressButton('Apply live');
    await findHeading(expectedTitle);

    await pressButton('Try again');
    await presentTag(services, createSitePmu());

    expect(await findHeading('Settings applied')).toBeOnTheScreen();
  });

  test.each([
    ['a blank tag', createBlankTag(), 'Not a supported PMU'],
    ['a non-NDEF tag', createNonNdefTag(), 'Not a supported PMU'],
    ['another PMU', createFakePmu({serial: 'PMU-31C0D4'}), 'Wrong PMU'],
  ])('writes after %s', async (_description, tag, expectedTitle) => {
    const {services} = await renderChangedEditor();
    await applyLive(services, tag);
    await findHeading(expectedTitle);

    await pressButton('Try again');
    await presentTag(services, createSitePmu());

    expect(await findHeading('Settings applied')).toBeOnTheScreen();
  });

  test('repeats a save without device that storage refused', async () => {
    const {services} = await renderChangedEditor();
    services.storage.setWritesFailing(true);
    await pressButton('Save without device');
    await findHeading("Couldn't save on this phone");
    services.storage.setWritesFailing(false);

    await pressButton('Try again');

    expect(
      await findHeading('Saved. The PMU has not been changed.'),
    ).toBeOnTheScreen();
  });
});

test('names both serials when another PMU is presented', async () => {
  const {services} = await renderChangedEditor();

  await applyLive(services, createFakePmu({serial: 'PMU-31C0D4'}));

  expect(
    await screen.findByText(/This is PMU-31C0D4, not PMU-7F21A9/),
  ).toBeOnTheScreen();
});

test('shows the failure again after a visit to Help', async () => {
  const {services} = await renderChangedEditor();
  await applyLive(services, createBlankTag());
  await pressButton('Get help');
  await findHeading('Help');

  await pressButton('Back');

  expect(await findHeading('Not a supported PMU')).toBeOnTheScreen();
});

test.each([
  [{isWritable: false}, 'This PMU is locked'],
  [{capacityBytes: 100}, "The settings don't fit on this PMU"],
])(
  'offers Save without device for a tag with %j',
  async (options, expectedTitle) => {
    const {services} = await renderChangedEditor();
    await applyLive(services, createSitePmu(options));
    await findHeading(expectedTitle);

    await pressButton('Save without device');

    expect(
      await findHeading('Saved. The PMU has not been changed.'),
    ).toBeOnTheScreen();
  },
);

test('offers Save without device on a phone without NFC', async () => {
  const {server, services} = await renderChangedEditor();
  services.nfc.setAvailability('unsupported');
  await pressButton('Apply live');
  await findHeading("This phone can't read PMUs");

  await pressButton('Save without device');

  await waitFor(() =>
    expect(server.records.configurations['site-1'].maxLoadAmps).toBe(40),
  );
});

test('leaves the form of a site that was decommissioned', async () => {
  const {server} = await renderChangedEditor();
  await acceptTeammateItem(server, {
    kind: 'decommissionSite',
    payload: {siteId: 'site-1'},
  });
  await pressButton('Apply live');
  await findHeading('The site was decommissioned');

  await pressButton('Back to the site');

  expect(await findTabBar()).toBeOnTheScreen();
});

describe('in a new setup', () => {
  /** Taps the PMU after a teammate's `item` arrived during the wait for it. */
  async function writeSetupAfter(item) {
    const {server, services, pmu} = await startSetup({
      items: [buildCustomerItem()],
    });
    await fillWizardForCustomer('Priya Raman');
    await pressButton('Save');
    await acceptTeammateItem(server, item);
    await presentTag(services, pmu);
  }

  test('returns to the customer step if the customer was deleted', async () => {
    await writeSetupAfter({
      kind: 'deleteCustomer',
      payload: {customerId: 'customer-1'},
    });
    await findHeading('The customer was deleted');

    await pressButton('Choose a customer');

    expect(await findHeading('Customer and site')).toBeOnTheScreen();
  });

  test('opens the site that has taken the serial', async () => {
    await writeSetupAfter(buildSiteItem());
    await findHeading('This PMU is already on a site');

    await pressButton('Open that site');
    await pressButton('Discard setup');

    expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
  });
});
