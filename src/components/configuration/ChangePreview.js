import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {shallowEqual} from 'react-redux';

import {spacing} from '../../constants/theme';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import SettingsDiff from './SettingsDiff';

const MAX_WINDOW_HEIGHT_RATIO = 0.24;
const MAX_WINDOW_HEIGHT_RATIO_WITH_KEYBOARD = 0.06;

/** A SettingsDiff for a fixed footer: it scrolls rather than cover the form. */
export default function ChangePreview({fromSettings, toSettings}) {
  const {height: windowHeight} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const heightRatio = isKeyboardVisible
    ? MAX_WINDOW_HEIGHT_RATIO_WITH_KEYBOARD
    : MAX_WINDOW_HEIGHT_RATIO;

  if (shallowEqual(fromSettings, toSettings)) {
    return null;
  }
  return (
    <ScrollView
      role="group"
      aria-label="Your changes"
      tabIndex={0}
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[styles.list, {maxHeight: windowHeight * heightRatio}]}
      contentContainerStyle={styles.content}>
      <SettingsDiff fromSettings={fromSettings} toSettings={toSettings} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Puts the scroll bar in the footer's padding, clear of the values.
  list: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});
