import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import useThemedStyles from '../../hooks/useThemedStyles';
import {selectCustomers} from '../../store/customers/customerSelectors';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

// Leaves room for the name beside "Change" at 320 points.
const MAX_ACTION_FONT_SCALE = 1.2;

/** Shows `customer`, or a prompt to choose one when it is undefined. */
export default function ChosenCustomerCard({
  customer,
  invalid,
  onOpenPicker,
  onCreate,
}) {
  const styles = useThemedStyles(createStyles);
  const hasCustomers = useSelector(state => selectCustomers(state).length > 0);

  return (
    <ListCard style={invalid && styles.invalid}>
      {customer && (
        <ListRow
          title={customer.name}
          subtitle={customer.address}
          subtitleLineCount={1}
          aria-label={`Change customer, ${customer.name}`}
          left={<Avatar name={customer.name} />}
          right={
            <AppText
              variant="bodyStrong"
              color="accent"
              maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}>
              Change
            </AppText>
          }
          chevron={false}
          onPress={onOpenPicker}
        />
      )}
      {!customer && hasCustomers && (
        <ListRow
          title="Choose customer"
          left={<IconTile icon="people-outline" />}
          onPress={onOpenPicker}
        />
      )}
      <ListRow
        title="New customer"
        titleColor="accent"
        left={<Icon name="add-circle-outline" size="lg" color="accent" />}
        chevron={false}
        onPress={onCreate}
      />
    </ListCard>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    invalid: {borderColor: colors.error},
  });
