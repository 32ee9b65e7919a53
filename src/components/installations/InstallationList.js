import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import SearchResultList from '../SearchResultList';
import InstallationFilters from './InstallationFilters';
import InstallationRow from './InstallationRow';
import NoMatchingSites from './NoMatchingSites';

/** `filters` is the result of useSiteFilters. */
export default function InstallationList({filters}) {
  const navigation = useNavigation();

  const openSite = useCallback(
    siteId => navigation.navigate('SiteDetail', {siteId}),
    [navigation],
  );
  const renderRow = useCallback(
    ({item}) => <InstallationRow siteId={item.id} onPress={openSite} />,
    [openSite],
  );

  return (
    <SearchResultList
      query={filters.query}
      data={filters.sites}
      renderItem={renderRow}
      ListHeaderComponent={<InstallationFilters filters={filters} />}
      ListEmptyComponent={<NoMatchingSites filters={filters} />}
    />
  );
}
