import {renderAsync, screen} from '@testing-library/react-native';

import AppText from '../../src/components/AppText';
import AppThemeProvider from '../../src/components/AppThemeProvider';
import FixedBar from '../../src/components/FixedBar';

const RENDER_OPTIONS = {wrapper: AppThemeProvider};

test('scales body text up to 200%', async () => {
  await renderAsync(<AppText>Max load</AppText>, RENDER_OPTIONS);

  expect(screen.getByText('Max load')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('scales a title up to 145%', async () => {
  await renderAsync(<AppText variant="title">Device</AppText>, RENDER_OPTIONS);

  expect(screen.getByText('Device')).toHaveProp('maxFontSizeMultiplier', 1.45);
});

test('scales text in a fixed bar up to 150%', async () => {
  await renderAsync(
    <FixedBar>
      <AppText>Save</AppText>
    </FixedBar>,
    RENDER_OPTIONS,
  );

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.5);
});
