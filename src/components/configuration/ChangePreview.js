import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {spacing} from '../../constants/theme';
import formatCount from '../../utils/formatCount';
import {describeSettingChanges} from '../../utils/settingsText';
import AppText from '../AppText';
import SettingsDiff from './SettingsDiff';

const MAX_WINDOW_HEIGHT_RATIO = 0.24;
const MAX_WINDOW_HEIGHT_RATIO_WITH_KEYBOARD = 0.07;

/** A SettingsDiff for a fixed footer: it scrolls rather than cover the form. */
export default function ChangePreview({
  fromSettings,
  toSettings,
  isKeyboardVisible,
}) {
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(0);
  const heightRatio = isKeyboardVisible
    ? MAX_WINDOW_HEIGHT_RATIO_WITH_KEYBOARD
    : MAX_WINDOW_HEIGHT_RATIO;
  // Enlarged text makes the header and the buttons take more of the window.
  const maxHeight = (windowHeight * heightRatio) / fontScale;
  const changeCount = describeSettingChanges(fromSettings, toSettings).length;

  if (changeCount === 0) {
    return null;
  }
  return (
    <>
      {contentHeight > maxHeight && (
        <AppText variant="captionStrong">
          {formatCount(changeCount, 'change')} in all
        </AppText>
      )}
      <ScrollView
        role="group"
        aria-label="Your changes"
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={[styles.list, {maxHeight}]}
        contentContainerStyle={styles.content}>
        <SettingsDiff fromSettings={fromSettings} toSettings={toSettings} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // Puts the scroll bar in the footer's padding, clear of the values.
  list: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});
