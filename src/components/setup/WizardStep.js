import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Button from '../Button';
import SetupLayout from './SetupLayout';

const STEP_NUMBERS = [1, 2, 3];

/** SetupLayout with the wizard's progress bar, step heading and Close. */
export default function WizardStep({
  setup,
  stepNumber,
  heading,
  children,
  ...layoutProps
}) {
  const styles = useThemedStyles(createStyles);
  const progressText = `Step ${stepNumber} of ${STEP_NUMBERS.length}`;
  useAnnouncement(useIsFocused() && `${progressText}. ${heading}`);

  return (
    <SetupLayout
      setup={setup}
      title="New setup"
      headerAction={
        <Button
          compact
          variant="text"
          label="Close"
          onPress={setup.closeSetup}
        />
      }
      toolbar={
        <View aria-hidden style={styles.progressBar}>
          {STEP_NUMBERS.map(number => (
            <View
              key={number}
              style={[styles.segment, number <= stepNumber && styles.reached]}
            />
          ))}
        </View>
      }
      {...layoutProps}>
      <View>
        <AppText variant="caption" color="textSecondary">
          {progressText}
        </AppText>
        <AppText role="heading" variant="title">
          {heading}
        </AppText>
      </View>
      {children}
    </SetupLayout>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    progressBar: {flexDirection: 'row', gap: spacing.xs},
    segment: {
      flex: 1,
      height: sizes.progressBar,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    reached: {backgroundColor: colors.brand},
  });
