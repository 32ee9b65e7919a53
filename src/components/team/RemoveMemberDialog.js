import {useRemoveMemberMutation} from '../../store/team/teamApi';
import AccountErrorNotice from '../account/AccountErrorNotice';
import ConfirmDialog from '../ConfirmDialog';

function describeRemoval(member, isCurrentUser) {
  if (member.invitePending) {
    return `The invite link sent to ${member.email} will stop working.`;
  }
  const subject = isCurrentUser ? 'You' : member.name;
  return `${subject} will be signed out at once, and changes still waiting on the phone will not sync. Past work stays in History.`;
}

export default function RemoveMemberDialog({
  member,
  isCurrentUser,
  onDone,
  onDismiss,
}) {
  const [removeMember, {isLoading, error}] = useRemoveMemberMutation();

  async function confirmRemoval() {
    const result = await removeMember({id: member.id});
    if (!result.error) {
      onDone('Removed from team');
    }
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title="Remove from team?"
      body={describeRemoval(member, isCurrentUser)}
      confirmLabel="Remove"
      loading={isLoading}
      onConfirm={confirmRemoval}
      onDismiss={onDismiss}>
      <AccountErrorNotice code={error?.code} />
    </ConfirmDialog>
  );
}
