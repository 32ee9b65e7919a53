import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import SettingsDiff from '../configuration/SettingsDiff';
import SplitRow from '../SplitRow';
import StatusChip from '../StatusChip';
import EntryCard from './EntryCard';
import RestoreButton from './RestoreButton';
import SerialRow from './SerialRow';

const APPLIED_CHIP = {
  label: 'Applied to PMU',
  tone: 'success',
  icon: 'checkmark-circle',
};
const SAVED_CHIP = {label: 'Saved without device', tone: 'info', icon: 'radio'};

/** The diff and result of a 'created' or 'configChanged' entry. */
export default function SettingsChangeCard({siteId, entry}) {
  const isFirstVersion = entry.type === 'created';
  return (
    <EntryCard>
      {isFirstVersion && <SerialRow label="PMU" serial={entry.pmuSerial} />}
      <SettingsDiff
        fromSettings={isFirstVersion ? null : getPreviousSettings(entry)}
        toSettings={entry.settings}
        marksIncreases={false}
      />
      <SplitRow style={styles.result}>
        <StatusChip {...(entry.appliedToDevice ? APPLIED_CHIP : SAVED_CHIP)} />
        <RestoreButton siteId={siteId} entry={entry} />
      </SplitRow>
    </EntryCard>
  );
}

function getPreviousSettings({settings, diff}) {
  const previousValues = Object.entries(diff).map(([name, {from}]) => [
    name,
    from,
  ]);
  return {...settings, ...Object.fromEntries(previousValues)};
}

const styles = StyleSheet.create({
  result: {columnGap: spacing.md, rowGap: spacing.md, marginTop: spacing.xs},
});
