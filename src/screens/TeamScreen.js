import {useState} from 'react';
import {useSelector} from 'react-redux';

import AccountErrorNotice from '../components/account/AccountErrorNotice';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import SkeletonList from '../components/SkeletonList';
import InviteSheet from '../components/team/InviteSheet';
import MemberSection from '../components/team/MemberSection';
import MemberSheet from '../components/team/MemberSheet';
import {getAccountErrorMessage} from '../constants/accountErrorMessages';
import {selectIsOffline} from '../store/connectivity/connectivitySelectors';
import {useFetchTeamQuery} from '../store/team/teamApi';

export default function TeamScreen() {
  const isOffline = useSelector(selectIsOffline);
  const {
    data: members,
    error,
    isFetching,
    refetch,
  } = useFetchTeamQuery(undefined, {skip: isOffline});
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState(null);
  const isManageable = !isOffline && members !== undefined;

  async function refreshTeam() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function renderContent() {
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title="Team needs a connection"
          body="It loads as soon as you are back online."
        />
      );
    }
    if (members) {
      return (
        <>
          <AccountErrorNotice code={error?.code} />
          <MemberSection
            title="Members"
            members={members.filter(member => !member.invitePending)}
            onSelect={setSelectedMember}
          />
          <MemberSection
            title="Invited"
            members={members.filter(member => member.invitePending)}
            onSelect={setSelectedMember}
          />
        </>
      );
    }
    if (error && !isFetching) {
      const reason = getAccountErrorMessage(error.code);
      return (
        <EmptyState
          icon="people-outline"
          tone="error"
          title="Couldn't load the team"
          body={`${reason.title}. ${reason.body}`}
          action={{label: 'Try again', icon: 'refresh', onPress: refetch}}
        />
      );
    }
    return <SkeletonList withAvatars label="Loading the team" />;
  }

  return (
    <>
      <Screen
        title="Team"
        refreshing={isRefreshing}
        onRefresh={isManageable ? refreshTeam : undefined}
        footer={
          isManageable && (
            <Button
              icon="person-add-outline"
              label="Invite a teammate"
              onPress={() => setIsInviting(true)}
            />
          )
        }>
        {renderContent()}
      </Screen>
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
