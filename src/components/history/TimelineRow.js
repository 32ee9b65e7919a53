import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radii, spacing} from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import {selectUserName} from '../../store/users/userSelectors';
import {describeHistoryEntry} from '../../utils/historyText';
import {formatTime} from '../../utils/time';
import AppText from '../AppText';
import IconTile from '../IconTile';
import EntrySyncChip from './EntrySyncChip';
import SerialChangeCard from './SerialChangeCard';
import SettingsChangeCard from './SettingsChangeCard';

function TimelineRow({siteId, entry, dayHeading, isLastOfDay}) {
  const styles = useThemedStyles(createStyles);
  const userName = useSelector(state => selectUserName(state, entry.userId));
  const {icon, tone, title, detail} = describeHistoryEntry(entry);

  return (
    <View>
      {dayHeading && (
        <AppText
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          style={styles.dayHeading}>
          {dayHeading}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.gutter}>
          <IconTile icon={icon} tone={tone} size="sm" />
          {!isLastOfDay && <View style={styles.connector} />}
        </View>
        <View style={styles.content}>
          <View accessible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatTime(entry.at)} · {userName}
            </AppText>
          </View>
          {Boolean(detail) && <AppText>{detail}</AppText>}
          <EntrySyncChip outboxStatus={entry.outboxStatus} />
          {entry.settings && (
            <SettingsChangeCard siteId={siteId} entry={entry} />
          )}
          {entry.type === 'pmuReplaced' && <SerialChangeCard entry={entry} />}
        </View>
      </View>
    </View>
  );
}

export default memo(TimelineRow);

const createStyles = colors =>
  StyleSheet.create({
    dayHeading: {marginTop: spacing.xs, marginBottom: spacing.md},
    row: {flexDirection: 'row', gap: spacing.md},
    gutter: {alignItems: 'center'},
    connector: {
      flex: 1,
      width: spacing.xxs,
      marginVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    content: {flex: 1, gap: spacing.sm, paddingBottom: spacing.xl},
  });
