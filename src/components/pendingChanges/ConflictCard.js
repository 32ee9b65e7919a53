import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectSiteById} from '../../store/records/recordSelectors';
import Button from '../Button';
import StatusCard from '../StatusCard';
import ActionRow from './ActionRow';
import DiscardDraftButton from './DiscardDraftButton';
import DraftDetails from './DraftDetails';

export default function ConflictCard({siteId}) {
  const navigation = useNavigation();
  const site = useSelector(state => selectSiteById(state, siteId));
  return (
    <StatusCard
      icon="git-compare"
      tone="error"
      title={site.name}
      subtitle="Settings not accepted"
      onPress={() => navigation.navigate('SiteDetail', {siteId})}>
      <DraftDetails siteId={siteId} />
      <ActionRow>
        {site.status === 'active' && (
          <Button
            compact
            variant="outlined"
            label="Review draft"
            onPress={() => navigation.navigate('EditConfiguration', {siteId})}
          />
        )}
        <DiscardDraftButton siteId={siteId} />
      </ActionRow>
    </StatusCard>
  );
}
