import {Keyboard, StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import {selectIsPendingDevice} from '../../store/sites/syncStateSelectors';
import {mergeValidValues} from '../../validation/configurationSchema';
import AppText from '../AppText';
import Button from '../Button';
import ChangePreview from './ChangePreview';

// In a shorter window, the keyboard and the whole footer would cover the form.
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 780;

/** The changes in the form's `values`, above the two ways to save them. */
export default function ConfigurationActions({
  base,
  values,
  isUnchanged,
  onApplyLive,
  onSaveWithoutDevice,
}) {
  const isPendingDevice = useSelector(state =>
    selectIsPendingDevice(state, base.siteId),
  );
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (
    isKeyboardVisible &&
    windowHeight < MIN_WINDOW_HEIGHT_WITH_KEYBOARD * fontScale
  ) {
    return <Button label="Show changes" onPress={() => Keyboard.dismiss()} />;
  }
  return (
    <>
      {isUnchanged && (
        <AppText centered color="textSecondary">
          {isPendingDevice
            ? 'These settings are waiting for the PMU'
            : 'No changes yet'}
        </AppText>
      )}
      <ChangePreview
        isKeyboardVisible={isKeyboardVisible}
        fromSettings={base.settings}
        toSettings={mergeValidValues(base.settings, values)}
      />
      <Button
        icon="radio"
        label="Apply live"
        disabled={isUnchanged && !isPendingDevice}
        onPress={onApplyLive}
        style={styles.applyButton}
      />
      <Button
        compact
        variant="text"
        label="Save without device"
        disabled={isUnchanged}
        onPress={onSaveWithoutDevice}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Separates the two touch targets, which are pressed with gloves.
  applyButton: {marginVertical: spacing.xs},
});
