import {AppState, Linking, NativeModules, Share, Vibration} from 'react-native';

import {
  appState,
  clipboard,
  haptics,
  links,
  sharing,
} from '../../src/services/systemServices';

function recordForegroundChanges(nativeStates) {
  const changes = [];
  appState.subscribe(isForeground => changes.push(isForeground));
  const [, onNativeChange] = AppState.addEventListener.mock.lastCall;
  nativeStates.forEach(state => onNativeChange(state));
  return changes;
}

test('reports leaving and returning to the foreground once each', () => {
  expect(
    recordForegroundChanges(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

test('stays in the foreground behind the iOS NFC sheet', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('copies text to the clipboard', () => {
  clipboard.copyText('PMU-7F21A9');

  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    'PMU-7F21A9',
  );
});

test('vibrates the phone', () => {
  haptics.vibrate();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('rejects a URL that no app can open', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(links.openUrl('tel:123')).rejects.toThrow('No activity found');
});

test('shares text with its title as the subject', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({action: 'sharedAction'});

  await sharing.shareText({title: 'Alder Lane', message: 'Max load 40 A'});

  expect(Share.share).toHaveBeenCalledWith(
    {title: 'Alder Lane', message: 'Max load 40 A'},
    {subject: 'Alder Lane'},
  );
});
