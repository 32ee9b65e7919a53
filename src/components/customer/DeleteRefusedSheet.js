import {useNavigation} from '@react-navigation/native';

import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import formatCount from '../../utils/formatCount';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ListCard from '../ListCard';
import CustomerSiteRow from './CustomerSiteRow';

const MAX_LISTED_SITE_COUNT = 4;

/** Leads to the `activeSites` that keep `customer` from being deleted. */
export default function DeleteRefusedSheet({
  visible,
  customer,
  activeSites,
  onDismiss,
}) {
  const navigation = useNavigation();
  const unlistedCount = activeSites.length - MAX_LISTED_SITE_COUNT;

  function openSite(siteId) {
    onDismiss();
    navigation.navigate('SiteDetail', {siteId});
  }

  return (
    <BottomSheet
      visible={visible}
      title={getSyncErrorMessage('customer_has_active_sites').title}
      onDismiss={onDismiss}>
      <AppText color="textSecondary">
        {customer.name} still has{' '}
        {formatCount(activeSites.length, 'active site')}. Open a site to change
        its customer under Edit, or to mark it decommissioned.
      </AppText>
      <ListCard>
        {activeSites.slice(0, MAX_LISTED_SITE_COUNT).map(site => (
          <CustomerSiteRow key={site.id} site={site} onPress={openSite} />
        ))}
      </ListCard>
      {unlistedCount > 0 && (
        <AppText centered variant="caption" color="textSecondary">
          and {unlistedCount} more, listed under Sites
        </AppText>
      )}
    </BottomSheet>
  );
}
