import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import MapPanel from '../map/MapPanel';
import ScreenList from '../ScreenList';
import CustomerSiteRow from './CustomerSiteRow';

// Limits the scroll distance to `footer` for a customer with hundreds of sites.
const COLLAPSED_SITE_COUNT = 8;

/** A screen's scrolling body: `header`, the map, a row per site, and `footer`. */
export default function CustomerSiteList({customer, sites, header, footer}) {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSites = isExpanded ? sites : sites.slice(0, COLLAPSED_SITE_COUNT);

  const openSite = useCallback(
    siteId => navigation.navigate('SiteDetail', {siteId}),
    [navigation],
  );

  return (
    <ScreenList
      data={shownSites}
      renderItem={({item, index}) => (
        <CardSegment isLast={index === sites.length - 1}>
          <CustomerSiteRow site={item} onPress={openSite} />
        </CardSegment>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <AppText role="heading" variant="heading" style={styles.heading}>
            Sites
          </AppText>
          <CardSegment isFirst>
            <MapPanel sites={sites} customer={customer} />
          </CardSegment>
        </View>
      }
      ListEmptyComponent={
        <CardSegment isLast>
          <ListRow
            title="No sites yet"
            subtitle="Scan a PMU to set one up"
            left={<IconTile icon="radio" tone="accent" />}
            onPress={() => navigation.popTo('Tabs', {screen: 'Scan'})}
          />
        </CardSegment>
      }
      ListFooterComponent={
        <>
          {shownSites.length < sites.length && (
            <CardSegment isLast>
              <ListRow
                title={`Show all ${sites.length} sites`}
                titleColor="accent"
                right={<Icon name="chevron-down" color="accent" />}
                chevron={false}
                onPress={() => setIsExpanded(true)}
              />
            </CardSegment>
          )}
          <View style={styles.footer}>{footer}</View>
        </>
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  heading: {marginTop: spacing.xs},
  footer: {marginTop: spacing.md},
});
