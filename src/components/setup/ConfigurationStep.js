import {useNavigation} from '@react-navigation/native';

import useSetupSave from '../../hooks/useSetupSave';
import ConfigurationFields from '../configuration/ConfigurationFields';
import ConfigurationTarget from '../configuration/ConfigurationTarget';
import PmuWriteSheet from '../pmu/PmuWriteSheet';
import SaveButtons from './SaveButtons';
import WizardStep from './WizardStep';

export default function ConfigurationStep({setup}) {
  const navigation = useNavigation();
  const {isSaving, buttonProps, sheetProps} = useSetupSave(setup, {
    onSiteInvalid: () => navigation.popTo('SiteStep'),
  });

  return (
    <WizardStep
      setup={setup}
      stepNumber={3}
      heading="Configuration"
      isSaving={isSaving}
      footer={<SaveButtons {...buttonProps} />}>
      <ConfigurationTarget
        siteName={setup.draft.siteValues.name}
        serial={setup.device.serial}
      />
      <ConfigurationFields form={setup.configurationForm} />
      <PmuWriteSheet {...sheetProps} canSaveWithoutDevice />
    </WizardStep>
  );
}
