import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces each new non-empty `message` to the screen reader. */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
