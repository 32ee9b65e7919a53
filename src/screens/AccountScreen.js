import {useSelector} from 'react-redux';

import AppVersion from '../components/account/AppVersion';
import ProfileCard from '../components/account/ProfileCard';
import SignOutButton from '../components/account/SignOutButton';
import SyncCard from '../components/account/SyncCard';
import Card from '../components/Card';
import Icon from '../components/Icon';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import {selectIsLead} from '../store/auth/authSelectors';
import {selectTeamMemberCount} from '../store/records/recordSelectors';
import formatCount from '../utils/formatCount';

export default function AccountScreen({navigation}) {
  const isLead = useSelector(selectIsLead);
  const memberCount = useSelector(selectTeamMemberCount);

  return (
    <Screen largeTitle="Account">
      <ProfileCard />
      <SyncCard
        onOpenPendingChanges={() => navigation.navigate('PendingChanges')}
      />
      <ListCard>
        {isLead && (
          <ListRow
            left={
              <Icon name="people-outline" size="lg" color="textSecondary" />
            }
            title="Team"
            subtitle={formatCount(memberCount, 'member')}
            onPress={() => navigation.navigate('Team')}
          />
        )}
        <ListRow
          left={
            <Icon name="help-circle-outline" size="lg" color="textSecondary" />
          }
          title="Help"
          subtitle="Scanning tips and PMU messages"
          onPress={() => navigation.navigate('Help')}
        />
      </ListCard>
      <Card padded={false}>
        <SignOutButton />
      </Card>
      <AppVersion />
    </Screen>
  );
}
