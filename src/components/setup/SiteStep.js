import {useNavigation} from '@react-navigation/native';

import Button from '../Button';
import SiteForm from '../site/SiteForm';
import WizardStep from './WizardStep';

export default function SiteStep({setup}) {
  const navigation = useNavigation();
  const {siteForm} = setup;
  const submitStep = siteForm.handleSubmit(() =>
    navigation.navigate('ConfigurationStep'),
  );

  return (
    <WizardStep
      setup={setup}
      stepNumber={2}
      heading="Customer and site"
      footer={<Button label="Next" onPress={submitStep} />}>
      <SiteForm form={siteForm} />
    </WizardStep>
  );
}
