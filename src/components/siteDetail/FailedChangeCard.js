import {CHANGE_KINDS} from '../../constants/changeKinds';
import {SYNC_BADGES} from '../../constants/statusBadges';
import {formatDayAndTime} from '../../utils/time';
import ChangeActions from '../pendingChanges/ChangeActions';
import ChangeDetails from '../pendingChanges/ChangeDetails';
import ChangeFailure from '../pendingChanges/ChangeFailure';
import StatusCard from '../StatusCard';

export default function FailedChangeCard({item}) {
  const {label, tone, icon} = SYNC_BADGES.failed;
  return (
    <StatusCard
      icon={icon}
      tone={tone}
      title={label}
      titleColor={tone}
      subtitle={`${CHANGE_KINDS[item.kind].label} · ${formatDayAndTime(item.createdAt)}`}>
      <ChangeFailure item={item} announced />
      <ChangeDetails item={item} />
      <ChangeActions item={item} />
    </StatusCard>
  );
}
