import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {
  selectConfigurationBase,
  selectSiteConflict,
} from '../../store/drafts/draftSelectors';
import {selectDraftSettings} from '../../store/drafts/draftSettings';
import {createPendingChange} from '../../store/pmu/configurationChanges';
import {selectIsSiteEditable} from '../../store/sites/siteDetailSelectors';
import {
  selectIsPendingDevice,
  selectSiteFailedChange,
} from '../../store/sites/syncStateSelectors';
import Button from '../Button';
import {findFixRoute} from '../pendingChanges/changeRecovery';

const selectHasDraftToReview = (state, siteId) =>
  selectSiteConflict(state, siteId) !== null &&
  selectDraftSettings(state, siteId) !== null;

/** The site's next step as the primary action; by default, Edit configuration. */
export default function SiteFooter({siteId, onApply}) {
  const navigation = useNavigation();
  const base = useSelector(state => selectConfigurationBase(state, siteId));
  const isEditable = useSelector(state => selectIsSiteEditable(state, siteId));
  const hasDraftToReview = useSelector(state =>
    selectHasDraftToReview(state, siteId),
  );
  const isPendingDevice = useSelector(state =>
    selectIsPendingDevice(state, siteId),
  );
  const failedChange = useSelector(state =>
    selectSiteFailedChange(state, siteId),
  );
  const fixRoute = failedChange && findFixRoute(failedChange);
  const canApply = isPendingDevice && !hasDraftToReview && !fixRoute;
  const isEditPrimary = !fixRoute && !canApply;

  return (
    <>
      {fixRoute && (
        <Button
          label="Fix"
          icon="build"
          onPress={() => navigation.navigate(fixRoute.name, fixRoute.params)}
        />
      )}
      {canApply && (
        <Button
          label="Apply to PMU"
          icon="radio"
          onPress={() => onApply(createPendingChange(base))}
        />
      )}
      {isEditable && (
        <Button
          label={hasDraftToReview ? 'Review draft' : 'Edit configuration'}
          icon={isEditPrimary && 'options'}
          variant={isEditPrimary ? 'primary' : 'text'}
          compact={!isEditPrimary}
          onPress={() => navigation.navigate('EditConfiguration', {siteId})}
        />
      )}
    </>
  );
}
