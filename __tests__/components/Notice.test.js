import {renderAsync} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import AppThemeProvider from '../../src/components/AppThemeProvider';
import Notice from '../../src/components/Notice';

test('announces its title and body', async () => {
  await renderAsync(<Notice title="Wrong PMU" body="Check the serial." />, {
    wrapper: AppThemeProvider,
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Wrong PMU. Check the serial.',
  );
});

test('announces nothing when announced is false', async () => {
  await renderAsync(<Notice title="Past site" announced={false} />, {
    wrapper: AppThemeProvider,
  });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
