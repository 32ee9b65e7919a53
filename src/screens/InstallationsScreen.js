import {useSelector} from 'react-redux';

import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import InstallationList from '../components/installations/InstallationList';
import PmuIllustration from '../components/PmuIllustration';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SkeletonList from '../components/SkeletonList';
import usePullToRefresh from '../hooks/usePullToRefresh';
import useSiteFilters from '../hooks/useSiteFilters';
import {selectCompany} from '../store/auth/authSelectors';
import {selectAllSites} from '../store/sites/siteSelectors';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';

export default function InstallationsScreen({navigation}) {
  const companyName = useSelector(state => selectCompany(state)?.name);
  const hasSites = useSelector(state => selectAllSites(state).length > 0);
  const isDownloaded = useSelector(selectHasCompletedFirstDownload);
  const filters = useSiteFilters();
  const refreshProps = usePullToRefresh();

  const titleProps = {largeTitle: 'Installations', subtitle: companyName};
  const scanAction = {
    label: 'Scan a PMU',
    icon: 'radio',
    onPress: () => navigation.navigate('Scan'),
  };

  if (!isDownloaded) {
    return (
      <Screen {...titleProps}>
        <SkeletonList label="Loading installations" />
      </Screen>
    );
  }
  if (!hasSites) {
    return (
      <Screen {...titleProps} {...refreshProps}>
        <EmptyState
          illustration={<PmuIllustration />}
          title={'No installations yet —\nscan a PMU to start'}
          action={scanAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...titleProps}
      scrollable={false}
      headerAction={<IconButton filled {...scanAction} />}
      toolbar={
        <SearchField
          label="Search installations"
          placeholder="Site, serial or customer"
          value={filters.query}
          onChangeText={filters.setQuery}
        />
      }>
      <InstallationList filters={filters} />
    </Screen>
  );
}
