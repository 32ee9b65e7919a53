import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {SYNC_BADGES} from '../../constants/statusBadges';
import {selectConfigurationDraft} from '../../store/drafts/draftSelectors';
import Button from '../Button';
import ActionRow from '../pendingChanges/ActionRow';
import DiscardDraftButton from '../pendingChanges/DiscardDraftButton';
import DraftDetails from '../pendingChanges/DraftDetails';
import StatusCard from '../StatusCard';

const CONFLICT_HEADER = {
  icon: SYNC_BADGES.failed.icon,
  tone: SYNC_BADGES.failed.tone,
  title: SYNC_BADGES.failed.label,
  titleColor: SYNC_BADGES.failed.tone,
  subtitle: 'Settings not accepted',
};

const DRAFT_HEADER = {
  icon: 'create-outline',
  tone: 'accent',
  title: 'Unsaved draft',
  subtitle: 'Kept on this phone',
};

export default function DraftCard({site}) {
  const siteId = site.id;
  const navigation = useNavigation();
  const draft = useSelector(state => selectConfigurationDraft(state, siteId));
  // On a past site a draft matters only while its conflict shows as Failed.
  const isShown = site.status === 'active' ? draft : draft?.conflict;
  if (!isShown) {
    return null;
  }
  return (
    <StatusCard {...(draft.conflict ? CONFLICT_HEADER : DRAFT_HEADER)}>
      <DraftDetails siteId={siteId} />
      <ActionRow>
        {!draft.conflict && (
          <Button
            compact
            variant="outlined"
            label="Resume"
            onPress={() => navigation.navigate('EditConfiguration', {siteId})}
          />
        )}
        <DiscardDraftButton siteId={siteId} />
      </ActionRow>
    </StatusCard>
  );
}
