import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectCustomerById} from '../../store/records/recordSelectors';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ReviewHeader from './ReviewHeader';

export default function SiteReviewCard({siteValues, onEdit}) {
  const {name, customerId, address, location} = siteValues;
  const customer = useSelector(state => selectCustomerById(state, customerId));

  return (
    <Card>
      <ReviewHeader
        title={name}
        editLabel="Edit customer and site"
        onEdit={onEdit}
      />
      <DetailLine icon="person-outline" text={customer?.name} />
      <DetailLine icon="home-outline" text={address} />
      <DetailLine
        icon="location-outline"
        text={location ? 'Same map pin' : 'No location'}
      />
    </Card>
  );
}

function DetailLine({icon, text}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="textSecondary" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
