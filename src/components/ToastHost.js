import {ThemeProvider, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {darkTheme, lightTheme, spacing} from '../constants/theme';
import ToastMessage from './ToastMessage';

const TOAST_CONFIG = {
  message: ({isVisible, text1, props}) =>
    isVisible && <ToastMessage message={text1} tone={props.tone} />,
};

/** Toasts take the opposite theme, so that they stand out from the screen. */
export default function ToastHost() {
  const {dark} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider theme={dark ? lightTheme : darkTheme}>
      <Toast
        type="message"
        config={TOAST_CONFIG}
        swipeable={false}
        topOffset={insets.top + spacing.xs}
      />
    </ThemeProvider>
  );
}
