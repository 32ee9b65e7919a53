import {StyleSheet} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {spacing} from '../constants/theme';
import {selectIsOffline} from '../store/connectivity/connectivitySelectors';
import Notice from './Notice';

export default function OfflineBanner() {
  const isOffline = useSelector(selectIsOffline);
  const isFocused = useIsFocused();

  if (!isOffline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="Offline — changes will sync"
      announced={isFocused}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
