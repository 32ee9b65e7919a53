import {useSelector} from 'react-redux';

import {SYNC_BADGES} from '../../constants/statusBadges';
import {selectConfigurationDraft} from '../../store/drafts/draftSelectors';
import DiscardDraftButton from '../pendingChanges/DiscardDraftButton';
import DraftDetails from '../pendingChanges/DraftDetails';
import StatusCard from '../StatusCard';

const CONFLICT_HEADER = {
  icon: SYNC_BADGES.failed.icon,
  tone: SYNC_BADGES.failed.tone,
  title: SYNC_BADGES.failed.label,
  subtitle: 'Your change is kept as a draft',
};

const DRAFT_HEADER = {
  icon: 'create-outline',
  tone: 'accent',
  title: 'Unsaved draft',
  subtitle: 'Finish it in Edit configuration',
};

export default function DraftCard({site}) {
  const draft = useSelector(state => selectConfigurationDraft(state, site.id));
  // On a past site a draft matters only while its conflict shows as Failed.
  const isShown = site.status === 'active' ? draft : draft?.conflict;
  if (!isShown) {
    return null;
  }
  return (
    <StatusCard {...(draft.conflict ? CONFLICT_HEADER : DRAFT_HEADER)}>
      <DraftDetails siteId={site.id} />
      <DiscardDraftButton siteId={site.id} />
    </StatusCard>
  );
}
