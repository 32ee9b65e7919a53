import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../constants/theme';
import useDelayedFlag from '../hooks/useDelayedFlag';
import {selectIsSyncing} from '../store/sync/syncSelectors';
import AppText from './AppText';
import Icon from './Icon';

// Every change by a teammate starts a short sync, which would flicker.
const SYNC_INDICATOR_DELAY_MS = 400;

/** Shows `text`, or an indicator in its place during a sync. */
export default function HeaderSubtitle({text}) {
  const isSyncing = useSelector(selectIsSyncing);
  const isIndicatorVisible = useDelayedFlag(isSyncing, SYNC_INDICATOR_DELAY_MS);

  if (isIndicatorVisible) {
    return (
      <View style={styles.indicator}>
        <Icon name="sync" size="sm" color="accent" />
        <AppText variant="captionStrong" color="accent">
          Syncing…
        </AppText>
      </View>
    );
  }
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
