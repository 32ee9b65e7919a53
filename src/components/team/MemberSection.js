import {useSelector} from 'react-redux';

import {ROLES} from '../../constants/roles';
import {selectUserId} from '../../store/auth/authSelectors';
import allowEmailWrap from '../../utils/allowEmailWrap';
import RoleChip from '../account/RoleChip';
import Avatar from '../Avatar';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Section from '../Section';
import getMemberName from './getMemberName';

export default function MemberSection({title, members, onSelect}) {
  const userId = useSelector(selectUserId);

  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={`${title} · ${members.length}`}>
      <ListCard>
        {members.map(member => {
          const name =
            getMemberName(member) + (member.id === userId ? ' (you)' : '');
          return (
            <ListRow
              key={member.id}
              aria-label={`${name}, ${ROLES[member.role].label}`}
              left={
                member.invitePending ? (
                  <IconTile icon="mail-outline" />
                ) : (
                  <Avatar name={member.name} />
                )
              }
              title={allowEmailWrap(name)}
              subtitle={
                member.invitePending
                  ? 'Has not set a password yet'
                  : allowEmailWrap(member.email)
              }
              badge={<RoleChip user={member} />}
              onPress={() => onSelect(member)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
