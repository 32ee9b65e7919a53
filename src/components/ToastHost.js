import {ThemeProvider, useTheme} from 'react-native-paper';
import Toast from 'react-native-toast-message';

import {darkTheme, lightTheme} from '../constants/theme';
import ToastMessage from './ToastMessage';

const TOAST_CONFIG = {
  message: ({isVisible, text1, props}) =>
    isVisible && <ToastMessage message={text1} tone={props.tone} />,
};

/** Toasts take the opposite theme, so that they stand out from the screen. */
export default function ToastHost() {
  const {dark} = useTheme();
  return (
    <ThemeProvider theme={dark ? lightTheme : darkTheme}>
      <Toast
        type="message"
        config={TOAST_CONFIG}
        swipeable={false}
        topOffset={0}
      />
    </ThemeProvider>
  );
}
