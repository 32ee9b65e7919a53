import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

export default function ScreenHeader({title, backButton, onBack, action}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backButton && (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {Boolean(title) && (
        <AppText centered role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  // Equal sides centre the title; a wider action moves it rather than wrapping.
  side: {minWidth: sizes.touchTarget + spacing.xl},
  action: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
});
