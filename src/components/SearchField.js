import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({label, placeholder, value, onChangeText}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceVariant,
    },
    input: {paddingHorizontal: spacing.sm},
  });
