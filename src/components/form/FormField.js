import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import FieldError from './FieldError';

/** Puts `label` above a control, and `error` or else `hint` below it. */
export default function FormField({
  label,
  hint,
  error,
  children,
  style,
  ...viewProps
}) {
  return (
    <View collapsable={false} style={[styles.field, style]} {...viewProps}>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
});
