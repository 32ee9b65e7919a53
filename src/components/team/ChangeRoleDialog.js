import {ROLES} from '../../constants/roles';
import {useChangeMemberRoleMutation} from '../../store/team/teamApi';
import AccountErrorNotice from '../account/AccountErrorNotice';
import ConfirmDialog from '../ConfirmDialog';
import getMemberName from './getMemberName';

export default function ChangeRoleDialog({
  member,
  newRole,
  isCurrentUser,
  onDone,
  onDismiss,
}) {
  const [changeMemberRole, {isLoading, error}] = useChangeMemberRoleMutation();
  const subject = isCurrentUser ? 'You' : getMemberName(member);
  const consequence =
    newRole === 'lead'
      ? 'will be able to invite and remove people, and change their roles.'
      : 'will no longer be able to manage the team.';

  async function changeRole() {
    const result = await changeMemberRole({id: member.id, role: newRole});
    if (!result.error) {
      onDone('Role changed');
    }
  }

  return (
    <ConfirmDialog
      visible
      title={`Change role to ${ROLES[newRole].label}?`}
      body={`${subject} ${consequence}`}
      confirmLabel="Change role"
      loading={isLoading}
      onConfirm={changeRole}
      onDismiss={onDismiss}>
      <AccountErrorNotice code={error?.code} />
    </ConfirmDialog>
  );
}
