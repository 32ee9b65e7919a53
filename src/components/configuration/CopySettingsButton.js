import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectAllSites} from '../../store/sites/siteSelectors';
import showToast from '../../utils/showToast';
import {toConfigurationValues} from '../../validation/configurationValues';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import CopySettingsPicker from './CopySettingsPicker';

/** Fills `form` from another site. Renders nothing if there is none. */
export default function CopySettingsButton({form, excludedSiteId}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOtherSite = useSelector(state =>
    selectAllSites(state).some(site => site.id !== excludedSiteId),
  );

  function copySettings(settings) {
    for (const [name, text] of Object.entries(
      toConfigurationValues(settings),
    )) {
      form.setValue(name, text, {shouldDirty: true});
    }
    form.clearErrors();
    setIsSheetOpen(false);
    showToast('Settings copied');
  }

  if (!hasOtherSite) {
    return null;
  }
  return (
    <>
      <Button
        compact
        variant="text"
        icon="copy-outline"
        label="Copy settings from another site"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title="Copy settings"
        scrollable={false}
        onDismiss={() => setIsSheetOpen(false)}>
        <CopySettingsPicker
          excludedSiteId={excludedSiteId}
          onSelect={copySettings}
        />
      </BottomSheet>
    </>
  );
}
