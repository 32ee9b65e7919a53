import {screen} from '@testing-library/react-native';

import {openTab, renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

test.each([
  ['where to hold the phone', /^Touch the top edge of the phone/],
  ['the sync badges', 'Pending device'],
  ['the PMU statuses', 'Fault'],
  ['a message that two failure codes share, once', 'Not a supported PMU'],
  ['the app version', 'Amptap 1.0.0'],
])('shows %s', async (_topic, expectedText) => {
  await renderApp();
  await openTab('Account');

  await pressButton(/^Help/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
