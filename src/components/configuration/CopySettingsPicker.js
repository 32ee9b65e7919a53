import {useMemo, useState} from 'react';
import {Divider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {selectMatchingSites} from '../../store/sites/siteSearch';
import {selectAllSites} from '../../store/sites/siteSelectors';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import SheetList from '../SheetList';
import CopySettingsRow from './CopySettingsRow';

/** Calls `onSelect` with the settings of the chosen site. */
export default function CopySettingsPicker({excludedSiteId, onSelect}) {
  const [query, setQuery] = useState('');
  const matchingSites = useSelector(state =>
    selectMatchingSites(state, selectAllSites(state), query),
  );
  const sites = useMemo(
    () => matchingSites.filter(site => site.id !== excludedSiteId),
    [matchingSites, excludedSiteId],
  );

  return (
    <>
      <SearchField
        label="Search sites"
        placeholder="Site, serial or customer"
        value={query}
        onChangeText={setQuery}
      />
      <SheetList
        data={sites}
        renderItem={({item}) => (
          <CopySettingsRow site={item} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matching sites"
            body="Check the spelling, or try part of the serial."
          />
        }
      />
    </>
  );
}

function RowDivider() {
  return <Divider bold />;
}
