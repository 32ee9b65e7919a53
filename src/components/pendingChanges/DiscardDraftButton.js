import {useSelector} from 'react-redux';

import {selectSiteConflict} from '../../store/drafts/draftSelectors';
import {discardConfigurationDraft} from '../../store/drafts/draftThunks';
import DiscardButton from './DiscardButton';

export default function DiscardDraftButton({
  siteId,
  label = 'Discard draft',
  onDiscarded,
}) {
  const conflict = useSelector(state => selectSiteConflict(state, siteId));
  return (
    <DiscardButton
      label={label}
      aria-label="Discard draft"
      title="Discard your draft?"
      body="The site keeps its saved settings. This can't be undone."
      isOnPmu={conflict?.isOnPmu}
      discardThunk={discardConfigurationDraft(siteId)}
      onDiscarded={onDiscarded}
    />
  );
}
