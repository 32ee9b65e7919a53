import {fireEventAsync, screen} from '@testing-library/react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- The native commands have no public export.
import {Commands} from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import {renderEditor} from '../../support/configurationActions';
import {buildSiteItem} from '../../support/recordBuilders';
import {pressButton} from '../../support/userActions';

// The preset's mock lacks the logic that reconciles `value` with the native text.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

test('does not overwrite the native text while the query is typed', async () => {
  await renderEditor({
    laterItems: [buildSiteItem({siteId: 'site-2', pmuSerial: 'PMU-31C0D4'})],
  });
  await pressButton('Copy settings from another site');
  const setNativeText = jest
    .spyOn(Commands, 'setTextAndSelection')
    .mockImplementation(() => {});

  await fireEventAsync(screen.getByLabelText('Search sites'), 'change', {
    nativeEvent: {text: 'a', eventCount: 1},
  });

  expect(screen.getByLabelText('Clear search')).toBeOnTheScreen();
  expect(setNativeText.mock.calls.map(([, , text]) => text)).toEqual([]);
});
