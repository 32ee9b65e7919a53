import {Divider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useLatestHistoryEntry from '../../hooks/useLatestHistoryEntry';
import {selectUserName} from '../../store/users/userSelectors';
import {formatDate} from '../../utils/time';
import AppText from '../AppText';
import SettingsSummary from '../configuration/SettingsSummary';
import StatusCard from '../StatusCard';

// The PMU may be on another site by now, so nothing that it reports is shown.
export default function PastSiteCard({site, configuration}) {
  const entry = useLatestHistoryEntry(
    site.id,
    ({type}) => type === 'decommissioned',
  );
  const userName = useSelector(
    state => entry && selectUserName(state, entry.userId),
  );
  const wasApplied = site.confirmedConfiguration?.id === configuration.id;
  const date = formatDate(site.decommissionedAt);

  return (
    <StatusCard
      icon="archive"
      tone="neutral"
      title="Past installation"
      subtitle={userName ? `Ended ${date} by ${userName}` : `Ended ${date}`}>
      {Boolean(entry?.note) && <AppText>{entry.note}</AppText>}
      <Divider bold />
      <AppText variant="caption" color="textSecondary">
        {wasApplied
          ? 'Last settings'
          : 'Last settings, not confirmed on the PMU'}
      </AppText>
      <SettingsSummary settings={configuration} />
    </StatusCard>
  );
}
