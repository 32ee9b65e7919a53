import {useWindowDimensions} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

const MIN_FULL_SCREEN_PHONE_HEIGHT = 700;
const FULL_SCREEN_PHONE_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_PHONE_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

/** Draws a status bar and a home indicator, and provides their insets. */
export default function SystemBars({children}) {
  const {height} = useWindowDimensions();
  const insets =
    height >= MIN_FULL_SCREEN_PHONE_HEIGHT
      ? FULL_SCREEN_PHONE_INSETS
      : HOME_BUTTON_PHONE_INSETS;

  return (
    <SafeAreaInsetsContext value={insets}>
      {children}
      <div aria-hidden className="status-bar" style={{height: insets.top}} />
      {insets.bottom > 0 && <div className="home-indicator" />}
    </SafeAreaInsetsContext>
  );
}
