import {NavigationContainer} from '@react-navigation/native';
import {renderAsync, screen} from '@testing-library/react-native';

import AppText from '../../src/components/AppText';
import AppThemeProvider from '../../src/components/AppThemeProvider';
import BottomSheet from '../../src/components/BottomSheet';
import OverlayHost from '../../src/components/OverlayHost';
import {mockBackButton, queryButton} from '../support/userActions';

async function renderSheet({dismissable}) {
  const onDismiss = jest.fn();
  const pressBackButton = mockBackButton();
  await renderAsync(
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
  return {onDismiss, pressBackButton};
}

test('closes on the hardware back button', async () => {
  const {onDismiss, pressBackButton} = await renderSheet({dismissable: true});

  await pressBackButton();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('consumes the hardware back button while not dismissable', async () => {
  const {onDismiss, pressBackButton} = await renderSheet({dismissable: false});

  const isConsumed = await pressBackButton();

  expect(isConsumed).toBe(true);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('has no Close button while not dismissable', async () => {
  await renderSheet({dismissable: false});

  expect(queryButton('Close')).not.toBeOnTheScreen();
});

test('hides the screen behind it from screen readers', async () => {
  await renderSheet({dismissable: true});

  expect(
    screen.getByText('Screen content', {includeHiddenElements: true}),
  ).not.toBeVisible();
});
