import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {spacing} from '../constants/theme';
import ToastMessage from './ToastMessage';

const TOAST_CONFIG = {
  message: ({isVisible, text1, props}) =>
    isVisible && <ToastMessage message={text1} tone={props.tone} />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + spacing.xs}
    />
  );
}
