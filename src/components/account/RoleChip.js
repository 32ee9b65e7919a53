import {ROLES} from '../../constants/roles';
import StatusChip from '../StatusChip';

export default function RoleChip({user}) {
  return (
    <StatusChip
      label={ROLES[user.role].label}
      tone={user.role === 'lead' ? 'accent' : 'neutral'}
    />
  );
}
