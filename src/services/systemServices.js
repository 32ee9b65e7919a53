import Clipboard from '@react-native-clipboard/clipboard';
import {AppState, Linking, Share, Vibration} from 'react-native';

export const appState = {
  subscribe(listener) {
    // iOS is "inactive" behind the NFC sheet, which still counts as foreground.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

export const clipboard = {copyText: text => Clipboard.setString(text)};

export const haptics = {vibrate: () => Vibration.vibrate()};

export const links = {openUrl: url => Linking.openURL(url)};

export const sharing = {
  // Android takes an email's subject from `title`, and iOS from `subject`.
  shareText: ({title, message}) =>
    Share.share({title, message}, {subject: title}),
};
