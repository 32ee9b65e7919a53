import {useSelector} from 'react-redux';

import Button from '../components/Button';
import PmuWriteSheet from '../components/pmu/PmuWriteSheet';
import Screen from '../components/Screen';
import DraftCard from '../components/siteDetail/DraftCard';
import FailedChangeCard from '../components/siteDetail/FailedChangeCard';
import LiveInfoCard from '../components/siteDetail/LiveInfoCard';
import MissingSite from '../components/siteDetail/MissingSite';
import PastSiteCard from '../components/siteDetail/PastSiteCard';
import PendingDeviceCard from '../components/siteDetail/PendingDeviceCard';
import SiteActions from '../components/siteDetail/SiteActions';
import SiteFooter from '../components/siteDetail/SiteFooter';
import SiteHeading from '../components/siteDetail/SiteHeading';
import SiteLinks from '../components/siteDetail/SiteLinks';
import SiteMapCard from '../components/siteDetail/SiteMapCard';
import usePmuWrite from '../hooks/usePmuWrite';
import usePullToRefresh from '../hooks/usePullToRefresh';
import {
  selectSiteById,
  selectSiteConfiguration,
} from '../store/records/recordSelectors';
import {selectIsSiteEditable} from '../store/sites/siteDetailSelectors';
import {
  selectIsPendingDevice,
  selectSiteFailedChange,
} from '../store/sites/syncStateSelectors';

export default function SiteDetailScreen({navigation, route}) {
  const {siteId} = route.params;
  const site = useSelector(state => selectSiteById(state, siteId));
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, siteId),
  );
  const failedChange = useSelector(state =>
    selectSiteFailedChange(state, siteId),
  );
  const isPendingDevice = useSelector(state =>
    selectIsPendingDevice(state, siteId),
  );
  const isEditable = useSelector(state => selectIsSiteEditable(state, siteId));
  const {startWrite, sheetProps} = usePmuWrite();
  const refreshProps = usePullToRefresh();

  if (!site || !configuration) {
    return <MissingSite />;
  }

  const isActive = site.status === 'active';
  const editButton = (
    <Button
      compact
      variant="text"
      label="Edit"
      aria-label="Edit site"
      onPress={() => navigation.navigate('EditSite', {siteId})}
    />
  );

  return (
    <>
      <Screen
        // Decommissioning starts at the bottom, and its result is at the top.
        key={site.status}
        headerAction={isEditable && editButton}
        footer={isActive && <SiteFooter siteId={siteId} onApply={startWrite} />}
        {...refreshProps}>
        <SiteHeading site={site} />
        {failedChange && (
          <FailedChangeCard key={failedChange.id} item={failedChange} />
        )}
        <DraftCard site={site} />
        {isPendingDevice && (
          <PendingDeviceCard site={site} configuration={configuration} />
        )}
        {isActive ? (
          <LiveInfoCard site={site} canRead={isEditable} />
        ) : (
          <PastSiteCard site={site} configuration={configuration} />
        )}
        <SiteLinks site={site} configuration={configuration} />
        <SiteMapCard site={site} />
        {isEditable && <SiteActions site={site} />}
      </Screen>
      <PmuWriteSheet {...sheetProps} />
    </>
  );
}
