import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radii, sizes, spacing} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import AppText from './AppText';

/** `options` is `[{value, label}]`; `label` names the group for screen readers. */
export default function SegmentedControl({label, options, value, onChange}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.content, isSelected && styles.selected]}>
              <AppText
                centered
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      padding: spacing.xxs,
      borderRadius: radii.input,
    },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.input - spacing.xxs,
    },
    selected: {
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.selectedSegment,
    },
  });
