import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';

import usePullToRefresh from '../../hooks/usePullToRefresh';
import ScreenList from '../ScreenList';
import InstallationFilters from './InstallationFilters';
import InstallationRow from './InstallationRow';
import NoMatchingSites from './NoMatchingSites';

// In screen heights. Each mounted row subscribes to the store; the default is 21.
const WINDOW_SIZE = 9;

const getSiteId = site => site.id;

/** `filters` is the result of useSiteFilters. */
export default function InstallationList({filters}) {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filters.query]);

  const openSite = useCallback(
    siteId => navigation.navigate('SiteDetail', {siteId}),
    [navigation],
  );
  const renderRow = useCallback(
    ({item}) => <InstallationRow siteId={item.id} onPress={openSite} />,
    [openSite],
  );

  return (
    <ScreenList
      ref={listRef}
      data={filters.sites}
      keyExtractor={getSiteId}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={<InstallationFilters filters={filters} />}
      ListEmptyComponent={<NoMatchingSites filters={filters} />}
      {...refreshProps}
    />
  );
}
