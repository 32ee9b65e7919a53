import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectCompany, selectCurrentUser} from '../../store/auth/authSelectors';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import SplitRow from '../SplitRow';
import RoleChip from './RoleChip';

export default function ProfileCard() {
  const user = useSelector(selectCurrentUser);
  const company = useSelector(selectCompany);

  return (
    <Card contentStyle={styles.content}>
      <Avatar name={user.name} size="lg" />
      <View style={styles.details}>
        <SplitRow style={styles.nameRow}>
          <AppText variant="heading" style={styles.name}>
            {user.name}
          </AppText>
          <RoleChip user={user} />
        </SplitRow>
        <AppText variant="caption" color="textSecondary">
          {user.email}
        </AppText>
        {company && (
          <AppText variant="caption" color="textSecondary">
            {company.name}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {flexDirection: 'row', alignItems: 'center'},
  details: {flex: 1},
  nameRow: {marginBottom: spacing.xxs},
  name: {flexShrink: 1},
});
