import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {tokenRefused} from '../../../src/store/auth/authSlice';
import {
  applyLive,
  renderChangedEditor,
} from '../../support/configurationActions';
import {dispatchAction} from '../../support/renderApp';
import {createSitePmu} from '../../support/siteScenarios';
import {findHeading, presentTag, pressButton} from '../../support/userActions';

test.each([
  ['write', 'Writing the settings…'],
  ['confirm', 'Waiting for the PMU to confirm…'],
])(
  'asks to keep holding during the %s step',
  async (pausesAt, expectedStep) => {
    const {services} = await renderChangedEditor();

    await applyLive(services, createSitePmu(), {pausesAt});

    expect(await findHeading('Keep holding')).toBeOnTheScreen();
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  },
);

test('removes Cancel once writing starts', async () => {
  const {services} = await renderChangedEditor();
  await pressButton('Apply live');
  const cancelButton = screen.getByRole('button', {name: 'Cancel'});

  await presentTag(services, createSitePmu(), {pausesAt: 'write'});

  expect(cancelButton).not.toBeOnTheScreen();
});

test('announces the phase to the screen reader', async () => {
  const {services} = await renderChangedEditor();

  await applyLive(services, createSitePmu(), {pausesAt: 'confirm'});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Keep holding. Waiting for the PMU to confirm…',
  );
});

test('vibrates only once the PMU confirms', async () => {
  const {services} = await renderChangedEditor();
  await applyLive(services, createSitePmu(), {pausesAt: 'confirm'});
  expect(services.haptics.getVibrationCount()).toBe(0);

  await act(async () => services.nfc.resumeTap());

  expect(await screen.findByText('Confirmed by the PMU')).toBeOnTheScreen();
  expect(services.haptics.getVibrationCount()).toBe(1);
});

test('writes once when Apply live is pressed twice', async () => {
  const {services} = await renderChangedEditor();
  const pmu = createSitePmu();
  const applyButton = screen.getByRole('button', {name: 'Apply live'});

  await act(async () => {
    fireEvent.press(applyButton);
    fireEvent.press(applyButton);
  });
  await presentTag(services, pmu);

  await findHeading('Settings applied');
  expect(pmu.getWriteCount()).toBe(1);
  expect(services.nfc.isSessionOpen()).toBe(false);
});

test('ends the NFC request on Cancel', async () => {
  const {services} = await renderChangedEditor();
  await pressButton('Apply live');

  await pressButton('Cancel');

  expect(services.nfc.isSessionOpen()).toBe(false);
});

test('keeps the form on Cancel', async () => {
  await renderChangedEditor();
  await pressButton('Apply live');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Max load')).toHaveDisplayValue('40');
});

test('writes on the attempt after a cancelled one', async () => {
  const {services} = await renderChangedEditor();
  await pressButton('Apply live');
  await pressButton('Cancel');

  await applyLive(services, createSitePmu());

  expect(await findHeading('Settings applied')).toBeOnTheScreen();
});

test('closes when the iOS system sheet is cancelled', async () => {
  const {services} = await renderChangedEditor();
  await pressButton('Apply live');
  const prompt = await findHeading('Hold phone near the PMU');

  await act(async () => services.nfc.failNextSession('cancelled'));

  expect(prompt).not.toBeOnTheScreen();
});

test('ends the NFC request when its screen is removed', async () => {
  const {services} = await renderChangedEditor();
  await pressButton('Apply live');
  expect(services.nfc.isSessionOpen()).toBe(true);

  await dispatchAction(tokenRefused());

  await findHeading('Sign in');
  expect(services.nfc.isSessionOpen()).toBe(false);
});

describe('with NFC switched off', () => {
  async function renderDisabledSheet() {
    const {services} = await renderChangedEditor();
    await pressButton('Apply live');
    await act(async () => services.nfc.setAvailability('disabled'));
    await findHeading('Turn on NFC');
    return services.nfc;
  }

  test('opens the NFC settings', async () => {
    const nfc = await renderDisabledSheet();

    await pressButton('Open NFC settings');

    expect(nfc.getSettingsOpenCount()).toBe(1);
  });

  test('waits for the PMU again once NFC is on', async () => {
    const nfc = await renderDisabledSheet();

    await act(async () => nfc.setAvailability('enabled'));

    expect(await findHeading('Hold phone near the PMU')).toBeOnTheScreen();
    expect(nfc.isWaitingForTag()).toBe(true);
  });

  test('starts no NFC request behind Help', async () => {
    const nfc = await renderDisabledSheet();
    await pressButton('Get help');
    await findHeading('Help');

    await act(async () => nfc.setAvailability('enabled'));

    expect(nfc.isSessionOpen()).toBe(false);
  });
});
