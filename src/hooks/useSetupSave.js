import {useNavigation} from '@react-navigation/native';

import {FAILURE_CODES} from '../constants/failureCodes';
import {createSetupChange} from '../store/pmu/setupChange';
import usePmuWrite from './usePmuWrite';

/**
 * Validates and saves `setup`, the result of useSetup, and opens the result.
 * Spread `buttonProps` onto SaveButtons and `sheetProps` onto PmuWriteSheet.
 * `onSiteInvalid` must bring the site form into view.
 */
export default function useSetupSave(setup, {onSiteInvalid}) {
  const {draft, siteForm, configurationForm} = setup;
  const navigation = useNavigation();
  const {startWrite, startSave, isActive, sheetProps} = usePmuWrite({
    onSaved: openResult,
    onClose: handleSheetClose,
  });

  function openResult({siteId, deviceVersion}) {
    setup.disableGuard();
    // Reuses the previous result's route, so repeat setups do not grow the stack.
    navigation.popTo('SetupResult', {siteId, deviceVersion});
  }

  function handleSheetClose({failure}) {
    if (failure?.code === FAILURE_CODES.serialInUse) {
      navigation.replace('SiteDetail', {siteId: failure.siteId});
    } else if (failure?.code === FAILURE_CODES.customerDeleted) {
      onSiteInvalid();
    }
  }

  function submitSetup(saveChange) {
    const submitConfiguration = siteFields =>
      configurationForm.handleSubmit(settings =>
        saveChange(createSetupChange({draft, ...siteFields, settings})),
      )();
    siteForm.handleSubmit(submitConfiguration, onSiteInvalid)();
  }

  return {
    isSaving: isActive,
    buttonProps: {
      onWrite: () => submitSetup(startWrite),
      onSaveWithoutDevice: () => submitSetup(startSave),
    },
    sheetProps,
  };
}
