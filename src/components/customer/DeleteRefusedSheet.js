import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import {spacing} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import formatCount from '../../utils/formatCount';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import CustomerSiteRow from './CustomerSiteRow';

const TITLE = getSyncErrorMessage('customer_has_active_sites').title;
const MAX_LISTED_SITE_COUNT = 3;

/** Leads to the `activeSites` that keep a customer from being deleted. */
export default function DeleteRefusedSheet({visible, activeSites, onDismiss}) {
  const navigation = useNavigation();
  const unlistedCount = activeSites.length - MAX_LISTED_SITE_COUNT;
  useAnnouncement(visible && TITLE);

  function openSite(siteId) {
    onDismiss();
    navigation.navigate('SiteDetail', {siteId});
  }

  return (
    <BottomSheet
      visible={visible}
      label={TITLE}
      onDismiss={onDismiss}
      footer={<Button variant="outlined" label="Close" onPress={onDismiss} />}>
      <View style={styles.message}>
        <IconTile icon="home-outline" tone="warning" size="lg" />
        <AppText centered role="heading" variant="heading">
          {TITLE}
        </AppText>
        <AppText centered color="textSecondary">
          This customer has {formatCount(activeSites.length, 'active site')}.
          Open a site, then choose Edit or Mark decommissioned.
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs},
});
