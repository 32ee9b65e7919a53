import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows and announces `message`. `tone` is success, info, warning or error. */
export default function showToast(message, tone = 'success') {
  Toast.show({type: 'message', text1: message, props: {tone}});
  AccessibilityInfo.announceForAccessibility(message);
}
