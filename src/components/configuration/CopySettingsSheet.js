import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectMatchingSites} from '../../store/sites/siteSearch';
import {selectAllSites} from '../../store/sites/siteSelectors';
import BottomSheet from '../BottomSheet';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import CopySettingsRow from './CopySettingsRow';

/** Calls `onSelect` with the settings of the chosen site. */
export default function CopySettingsSheet({
  excludedSiteId,
  onSelect,
  onDismiss,
}) {
  const [query, setQuery] = useState('');
  const matchingSites = useSelector(state =>
    selectMatchingSites(state, selectAllSites(state), query),
  );
  const sites = useMemo(
    () => matchingSites.filter(site => site.id !== excludedSiteId),
    [matchingSites, excludedSiteId],
  );

  return (
    <BottomSheet
      visible
      title="Copy settings"
      scrollable={false}
      onDismiss={onDismiss}>
      <SearchField
        label="Search sites"
        placeholder="Site, serial or customer"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={sites}
        renderItem={({item}) => (
          <CopySettingsRow site={item} onSelect={onSelect} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matching sites"
            body="Check the spelling, or try part of the serial."
          />
        }
        style={styles.list}
      />
    </BottomSheet>
  );
}

function RowDivider() {
  return <Divider bold />;
}

const styles = StyleSheet.create({
  // The rows have their own padding, and extend to the edges of the sheet.
  list: {marginHorizontal: -spacing.lg, marginBottom: -spacing.lg},
});
