import {Divider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {SYNC_BADGES} from '../../constants/statusBadges';
import {selectConfirmedSettings} from '../../store/sites/syncStateSelectors';
import {selectUserName} from '../../store/users/userSelectors';
import {describeSettingChanges} from '../../utils/settingsText';
import {formatDayAndTime} from '../../utils/time';
import AppText from '../AppText';
import SettingsDiff from '../configuration/SettingsDiff';
import SettingsSummary from '../configuration/SettingsSummary';
import StatusCard from '../StatusCard';
import UnconfirmedReason from './UnconfirmedReason';

export default function PendingDeviceCard({site, configuration}) {
  const confirmedSettings = useSelector(state =>
    selectConfirmedSettings(state, site.id),
  );
  const authorName = useSelector(state =>
    selectUserName(state, configuration.updatedBy),
  );
  const {label, tone, icon} = SYNC_BADGES.pendingDevice;
  const hasDiff =
    confirmedSettings !== null &&
    describeSettingChanges(confirmedSettings, configuration).length > 0;

  return (
    <StatusCard
      icon={icon}
      tone={tone}
      title={label}
      titleColor={tone}
      subtitle={`Saved by ${authorName}, ${formatDayAndTime(configuration.createdAt)}`}>
      {!confirmedSettings && <UnconfirmedReason site={site} />}
      <Divider bold />
      <AppText variant="caption" color="textSecondary">
        Version {configuration.version} is waiting to be applied
      </AppText>
      {hasDiff ? (
        <SettingsDiff
          fromSettings={confirmedSettings}
          toSettings={configuration}
        />
      ) : (
        <SettingsSummary settings={configuration} />
      )}
    </StatusCard>
  );
}
