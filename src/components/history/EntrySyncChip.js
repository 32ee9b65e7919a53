import {StyleSheet} from 'react-native';

import {ITEM_STATUSES} from '../../store/outbox/outboxItems';
import StatusChip from '../StatusChip';

const CHIPS = {
  [ITEM_STATUSES.queued]: {
    label: 'Not synced yet',
    tone: 'warning',
    icon: 'time',
  },
  [ITEM_STATUSES.failed]: {
    label: "Couldn't sync",
    tone: 'error',
    icon: 'alert-circle',
  },
  [ITEM_STATUSES.rejected]: {
    label: 'Not accepted',
    tone: 'error',
    icon: 'alert-circle',
  },
};

/** Marks an entry that exists on this phone only. */
export default function EntrySyncChip({outboxStatus}) {
  if (!outboxStatus) {
    return null;
  }
  return <StatusChip {...CHIPS[outboxStatus]} style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start'},
});
