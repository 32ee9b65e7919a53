import {useNavigation} from '@react-navigation/native';

import Button from '../Button';
import CustomerChooser from '../customer/CustomerChooser';
import LocationField from '../map/LocationField';
import SiteFields from '../site/SiteFields';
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
      <CustomerChooser form={siteForm} />
      <SiteFields form={siteForm} />
      <LocationField form={siteForm} />
    </WizardStep>
  );
}
