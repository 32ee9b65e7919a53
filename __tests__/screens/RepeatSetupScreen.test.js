import {screen, waitFor} from '@testing-library/react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {navigateTo, renderApp} from '../support/renderApp';
import {getSentPayloads} from '../support/serverActions';
import {createSitePmu} from '../support/siteScenarios';
import {
  fillField,
  findHeading,
  presentTag,
  pressButton,
} from '../support/userActions';

/** Renders the result of a site's setup, waiting for the next PMU. */
async function renderNextScan({name = 'Flat 7', otherItems = []} = {}) {
  const siteItem = buildSiteItem({name, lat: 51.45, lng: -2.58});
  const app = await renderApp({
    items: [buildCustomerItem(), siteItem, ...otherItems],
  });
  await navigateTo('SetupResult', {siteId: 'site-1', deviceVersion: 3});
  await pressButton('Next PMU, same settings');
  return app;
}

async function renderReview({deviceVersion, ...options} = {}) {
  const {server, services} = await renderNextScan(options);
  const pmu = createFakePmu({serial: 'PMU-C40E12', deviceVersion});
  await presentTag(services, pmu);
  await findHeading('Review setup');
  return {server, services, pmu};
}

test('carries over the customer, address, location and settings', async () => {
  const {pmu, server, services} = await renderReview();

  await pressButton('Save');
  await presentTag(services, pmu);

  await findHeading('PMU is set up');
  await waitFor(() =>
    expect(getSentPayloads(server, 'createSite')).toMatchObject([
      {
        name: 'Flat 8',
        pmuSerial: 'PMU-C40E12',
        customerId: 'customer-1',
        address: '14 Alder Lane, Bristol',
        lat: 51.45,
        lng: -2.58,
        settings: {maxLoadAmps: 32, gridLimitKw: 7.2, backupReservePct: 20},
      },
    ]),
  );
});

test("skips a name that one of the customer's sites has", async () => {
  const otherItems = [
    buildSiteItem({siteId: 'site-2', name: 'Flat 8', pmuSerial: 'PMU-000008'}),
  ];

  await renderReview({otherItems});

  expect(await findHeading('Flat 9')).toBeOnTheScreen();
});

test('says when the next PMU already has settings', async () => {
  await renderReview({deviceVersion: 2});

  expect(screen.getByText('This PMU already has settings')).toBeOnTheScreen();
});

test('refuses the PMU that was just set up', async () => {
  const {services} = await renderNextScan();

  await presentTag(services, createSitePmu());

  expect(
    await screen.findByText(/^PMU-7F21A9 is installed at Flat 7\./),
  ).toBeOnTheScreen();
});

test('saves a name and a limit that were edited on the review', async () => {
  const {server} = await renderReview();

  await pressButton('Edit customer and site');
  await fillField('Site name', 'Penthouse');
  await pressButton('Edit settings');
  await fillField('Max load', '63');
  await pressButton('Save without device');

  await waitFor(() =>
    expect(getSentPayloads(server, 'createSite')).toMatchObject([
      {name: 'Penthouse', settings: {maxLoadAmps: 63}},
    ]),
  );
});

test('shows one confirmation of a save without the device', async () => {
  await renderReview();

  await pressButton('Save without device');

  await screen.findByRole('button', {name: 'View site'});
  expect(
    screen.getAllByText('Saved. The PMU has not been changed.', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});

test('opens the site form if the suggested name is too long', async () => {
  await renderReview({name: 'A'.repeat(60)});

  await pressButton('Save');

  expect(await screen.findByText(/60 characters/)).toBeOnTheScreen();
});

test('takes the next serial by typing', async () => {
  await renderNextScan();

  await pressButton('Enter serial instead');
  await fillField('PMU serial', 'PMU-C40E12');
  await pressButton('Continue');

  expect(await findHeading('Flat 8')).toBeOnTheScreen();
});

test("offers the next PMU's own draft rather than overwriting it", async () => {
  const {pmu, services} = await renderReview();
  await pressButton('Edit customer and site');
  await fillField('Site name', 'Penthouse');
  await pressButton('Back');
  await pressButton('Finish later');

  await pressButton('Next PMU, same settings');
  await presentTag(services, pmu);

  await screen.findByRole('button', {name: 'Resume setup'});
  expect(screen.getByText('Penthouse')).toBeOnTheScreen();
});
