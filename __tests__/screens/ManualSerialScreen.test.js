import {fireEventAsync, screen} from '@testing-library/react-native';

import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {
  navigateTo,
  openTab,
  renderApp,
  renderAppDuringDownload,
} from '../support/renderApp';
import {fillWizard} from '../support/setupActions';
import {fillField, findHeading, pressButton} from '../support/userActions';

async function typeSerial(text) {
  await renderApp({items: [buildCustomerItem(), buildSiteItem()]});
  await navigateTo('ManualSerial');
  await fillField('PMU serial', text);
}

function pressReturnKey() {
  return fireEventAsync(screen.getByLabelText('PMU serial'), 'submitEditing');
}

test('opens the site of a known serial, however it is cased', async () => {
  await typeSerial(' pmu-7f21a9 ');

  await pressButton('Continue');

  expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
});

test('starts a setup for an unknown serial on the return key', async () => {
  await typeSerial('pmu-c40e12');

  await pressReturnKey();

  expect(await findHeading('Device')).toBeOnTheScreen();
  expect(screen.getByText('PMU-C40E12')).toBeOnTheScreen();
});

test.each(['7f21a9', 'pmu 7f21a9'])(
  'suggests the site of PMU-7F21A9 for "%s" before a setup starts',
  async text => {
    await typeSerial(text);

    await pressReturnKey();
    await pressButton('Alder Lane garage, PMU-7F21A9');

    expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
  },
);

test('sets a similar serial up as a new PMU on request', async () => {
  await typeSerial('7f21a9');

  await pressButton('Set up as a new PMU');

  expect(await findHeading('Device')).toBeOnTheScreen();
});

test('shows a field error for an empty serial', async () => {
  await typeSerial('  ');

  await pressButton('Continue');

  expect(
    screen.getByText("Enter the serial from the PMU's label"),
  ).toBeOnTheScreen();
});

test('treats no serial as unknown during the first download', async () => {
  await renderAppDuringDownload();
  await navigateTo('ManualSerial');

  await fillField('PMU serial', 'PMU-C40E12');
  await pressReturnKey();

  expect(screen.getByText('Still downloading your sites')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('lets a phone without NFC finish a setup', async () => {
  const {services} = await renderApp();
  services.nfc.setAvailability('unsupported');
  await openTab('Scan');
  await findHeading("This phone can't read PMUs");

  await pressButton('Enter serial');
  await fillField('PMU serial', 'PMU-C40E12');
  await pressButton('Continue');
  await fillWizard();
  await pressButton('Save without device');

  expect(await screen.findByText('Pending device')).toBeOnTheScreen();
});
