import {useSelector} from 'react-redux';

import {selectDraftSettings} from '../../store/drafts/draftSettings';
import {
  selectConfigurationBase,
  selectSiteConflict,
} from '../../store/drafts/draftSelectors';
import AppText from '../AppText';
import ConflictNotice from '../configuration/ConflictNotice';
import SettingsDiff from '../configuration/SettingsDiff';

/** A site's conflict, if any, and what its configuration draft would change. */
export default function DraftDetails({siteId}) {
  const base = useSelector(state => selectConfigurationBase(state, siteId));
  const conflict = useSelector(state => selectSiteConflict(state, siteId));
  const settings = useSelector(state => selectDraftSettings(state, siteId));
  return (
    <>
      {conflict && <ConflictNotice siteId={siteId} conflict={conflict} />}
      {conflict && settings && (
        <AppText variant="caption" color="textSecondary">
          Your draft
        </AppText>
      )}
      {settings && (
        <SettingsDiff fromSettings={base.settings} toSettings={settings} />
      )}
    </>
  );
}
