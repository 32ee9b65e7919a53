import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import {describeSettingChanges} from '../../utils/settingsText';
import AppText from '../AppText';
import Icon from '../Icon';
import StatusChip from '../StatusChip';

/** Lists the settings that differ, or all of them if `fromSettings` is null. */
export default function SettingsDiff({
  fromSettings,
  toSettings,
  marksIncreases = true,
}) {
  const isCompact = useIsNarrowWindow();
  const changes = describeSettingChanges(fromSettings, toSettings);
  if (changes.length === 0) {
    return null;
  }
  return (
    <View role="list" style={isCompact ? styles.compactList : styles.list}>
      {changes.map(change => (
        <ChangeRow
          key={change.label}
          {...change}
          isCompact={isCompact}
          isIncrease={marksIncreases && change.isIncrease}
        />
      ))}
    </View>
  );
}

function ChangeRow({label, fromText, toText, isIncrease, isCompact}) {
  const variant = isCompact ? 'caption' : 'body';
  const strongVariant = isCompact ? 'captionStrong' : 'bodyStrong';
  const verb = isIncrease ? 'increased' : 'changed';
  const accessibleName = fromText
    ? `${label} ${verb} from ${fromText} to ${toText}`
    : `${label} ${toText}`;

  return (
    <View
      accessible
      role="listitem"
      aria-label={accessibleName}
      style={styles.row}>
      <AppText variant={variant} color="textSecondary">
        {label}
      </AppText>
      {isIncrease && (
        <StatusChip label="Increase" tone="warning" icon="arrow-up" />
      )}
      <View style={styles.values}>
        {fromText && (
          <>
            <AppText variant={variant} color="textSecondary">
              {fromText}
            </AppText>
            <Icon name="arrow-forward" size="sm" color="textSecondary" />
          </>
        )}
        <AppText variant={strongVariant}>{toText}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  compactList: {gap: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
});
