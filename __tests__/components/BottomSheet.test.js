import {NavigationContainer} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import AppText from '../../src/components/AppText';
import AppThemeProvider from '../../src/components/AppThemeProvider';
import BottomSheet from '../../src/components/BottomSheet';
import OverlayHost from '../../src/components/OverlayHost';

async function renderSheet({dismissable}) {
  const onDismiss = jest.fn();
  render(
    <AppThemeProvider>
      <NavigationContainer>
        <OverlayHost>
          <AppText>Screen content</AppText>
          <BottomSheet
            visible
            title="Sheet title"
            dismissable={dismissable}
            onDismiss={onDismiss}
          />
        </OverlayHost>
      </NavigationContainer>
    </AppThemeProvider>,
  );
  await screen.findByText('Sheet title');
  return onDismiss;
}

/** Android calls the most recently added listener first. */
function pressHardwareBack() {
  const [, listener] = BackHandler.addEventListener.mock.lastCall;
  return act(async () => listener());
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => jest.restoreAllMocks());

test('closes on the hardware back button', async () => {
  const onDismiss = await renderSheet({dismissable: true});

  await pressHardwareBack();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('consumes the hardware back button while not dismissable', async () => {
  const onDismiss = await renderSheet({dismissable: false});

  const isConsumed = await pressHardwareBack();

  expect(isConsumed).toBe(true);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('has no Close button while not dismissable', async () => {
  await renderSheet({dismissable: false});

  expect(screen.queryByRole('button', {name: 'Close'})).not.toBeOnTheScreen();
});

test('hides the screen behind it from screen readers', async () => {
  await renderSheet({dismissable: true});

  expect(
    screen.getByText('Screen content', {includeHiddenElements: true}),
  ).not.toBeVisible();
});
