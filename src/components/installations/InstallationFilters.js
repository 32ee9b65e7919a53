import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import SegmentedControl from '../SegmentedControl';
import AttentionFilter from './AttentionFilter';

/** `filters` is the result of useSiteFilters. */
export default function InstallationFilters({filters}) {
  const {active, decommissioned} = filters.sitesByStatus;
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="Installation status"
        options={[
          {value: 'active', label: `Active · ${active.length}`},
          {value: 'decommissioned', label: `Past · ${decommissioned.length}`},
        ]}
        value={filters.status}
        onChange={filters.setStatus}
      />
      {filters.attentionCount > 0 && (
        <AttentionFilter
          count={filters.attentionCount}
          checked={filters.isAttentionOnly}
          onChange={filters.setIsAttentionOnly}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {gap: spacing.md, paddingBottom: spacing.md},
});
