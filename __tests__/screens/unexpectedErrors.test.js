import {act, screen} from '@testing-library/react-native';

import * as siteThunks from '../../src/store/sites/siteThunks';
import {renderChangedEditor} from '../support/configurationActions';
import {allowConsoleErrors} from '../support/consoleErrors';
import {openTab, renderApp} from '../support/renderApp';
import {renderSiteDetail} from '../support/siteScenarios';
import {fillField, pressButton} from '../support/userActions';

const UNEXPECTED_ERROR = new Error('Unexpected failure');

function expectErrorLogged() {
  expect(console.error.mock.calls).toEqual([
    expect.arrayContaining([UNEXPECTED_ERROR]),
  ]);
}

test('offers a restart when a scan rejects', async () => {
  allowConsoleErrors();
  const {services} = await renderApp();
  jest.spyOn(services.nfc, 'runTagSession').mockRejectedValue(UNEXPECTED_ERROR);

  await openTab('Scan');

  expect(
    await screen.findByRole('button', {name: 'Restart'}),
  ).toBeOnTheScreen();
  expectErrorLogged();
});

test('offers a restart when a write rejects', async () => {
  allowConsoleErrors();
  const {services} = await renderChangedEditor();
  jest.spyOn(services.nfc, 'runTagSession').mockRejectedValue(UNEXPECTED_ERROR);

  await pressButton('Apply live');

  expect(
    await screen.findByRole('button', {name: 'Restart'}),
  ).toBeOnTheScreen();
  expectErrorLogged();
});

test('shows the error beside the typed text when a save rejects', async () => {
  allowConsoleErrors();
  await renderSiteDetail();
  jest
    .spyOn(siteThunks, 'decommissionSite')
    .mockReturnValueOnce(() => Promise.reject(UNEXPECTED_ERROR));
  await pressButton('Mark decommissioned');
  await fillField('Note (optional)', 'House sold');

  await pressButton('Decommission');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('House sold')).toBeOnTheScreen();
  expectErrorLogged();
});

test('offers manual entry when the NFC availability check rejects', async () => {
  const {services} = await renderApp();
  jest
    .spyOn(services.nfc, 'getAvailability')
    .mockRejectedValue(UNEXPECTED_ERROR);

  await openTab('Scan');

  expect(await screen.findByText('Enter serial instead')).toBeOnTheScreen();
});

test('reports system settings that cannot be opened', async () => {
  const {services} = await renderApp();
  jest.spyOn(services.nfc, 'openSettings').mockRejectedValue(UNEXPECTED_ERROR);
  await act(async () => services.nfc.setAvailability('disabled'));
  await openTab('Scan');

  await pressButton('Open NFC settings');

  expect(await screen.findByText("Couldn't open Settings")).toBeOnTheScreen();
});
