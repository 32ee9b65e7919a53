import {useState} from 'react';
import {useSelector} from 'react-redux';

import {ROLES} from '../../constants/roles';
import {selectUserId} from '../../store/auth/authSelectors';
import {useInviteMemberMutation} from '../../store/team/teamApi';
import allowEmailWrap from '../../utils/allowEmailWrap';
import showToast from '../../utils/showToast';
import AccountErrorNotice from '../account/AccountErrorNotice';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import ChangeRoleDialog from './ChangeRoleDialog';
import RemoveMemberDialog from './RemoveMemberDialog';

/** The actions on one member. A confirmation replaces the sheet while it is open. */
export default function MemberSheet({member, onClose}) {
  const isCurrentUser = useSelector(selectUserId) === member.id;
  const [inviteMember, {isLoading, error}] = useInviteMemberMutation();
  const [openDialog, setOpenDialog] = useState(null);
  const newRole = member.role === 'lead' ? 'installer' : 'lead';

  function finishAction(message) {
    showToast(message);
    onClose();
  }

  async function resendInvite() {
    const result = await inviteMember({email: member.email, role: member.role});
    if (!result.error) {
      finishAction('Invite sent again');
    }
  }

  const dialogProps = {
    member,
    isCurrentUser,
    onDone: finishAction,
    onDismiss: () => setOpenDialog(null),
  };
  if (openDialog === 'changeRole') {
    return <ChangeRoleDialog {...dialogProps} newRole={newRole} />;
  }
  if (openDialog === 'remove') {
    return <RemoveMemberDialog {...dialogProps} />;
  }
  return (
    <BottomSheet
      visible
      title={member.invitePending ? 'Pending invite' : member.name}
      dismissable={!isLoading}
      onDismiss={onClose}>
      <ListCard>
        <ListRow title={allowEmailWrap(member.email)} subtitle="Email" />
        <ListRow
          title={ROLES[member.role].label}
          subtitle={ROLES[member.role].description}
        />
      </ListCard>
      <AccountErrorNotice code={error?.code} />
      {member.invitePending && (
        <Button
          icon="mail-outline"
          label="Send invite again"
          loading={isLoading}
          onPress={resendInvite}
        />
      )}
      <Button
        variant="outlined"
        label={`Make ${newRole}`}
        disabled={isLoading}
        onPress={() => setOpenDialog('changeRole')}
      />
      <Button
        variant="destructive"
        label="Remove from team"
        disabled={isLoading}
        onPress={() => setOpenDialog('remove')}
      />
    </BottomSheet>
  );
}
