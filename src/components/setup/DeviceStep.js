import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {siteSchema} from '../../validation/siteSchema';
import Button from '../Button';
import DiscardDialog from '../form/DiscardDialog';
import ListCard from '../ListCard';
import PmuIllustration from '../PmuIllustration';
import DeviceCard from './DeviceCard';
import DeviceNotice from './DeviceNotice';
import SetupDraftRow from './SetupDraftRow';
import WizardStep from './WizardStep';

// A draft is resumed from this step, so that it cannot bypass DeviceNotice.
export default function DeviceStep({setup}) {
  const navigation = useNavigation();
  const [offeredDraft, setOfferedDraft] = useState(setup.storedDraft);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function resumeSetup() {
    setOfferedDraft(null);
    navigation.navigate('SiteStep');
    if (siteSchema.safeParse(offeredDraft.siteValues).success) {
      navigation.navigate('ConfigurationStep');
    }
  }

  function resetSetup() {
    setIsConfirmingReset(false);
    setOfferedDraft(null);
    setup.clearForms();
  }

  const footer = offeredDraft ? (
    <>
      <Button label="Resume setup" onPress={resumeSetup} />
      <Button
        variant="text"
        label="Start over"
        onPress={() => setIsConfirmingReset(true)}
      />
    </>
  ) : (
    <Button label="Next" onPress={() => navigation.navigate('SiteStep')} />
  );

  return (
    <WizardStep setup={setup} stepNumber={1} heading="Device" footer={footer}>
      {!offeredDraft && <PmuIllustration size="sm" />}
      <DeviceNotice device={setup.device} />
      {offeredDraft && (
        <ListCard>
          <SetupDraftRow draft={offeredDraft} />
        </ListCard>
      )}
      <DeviceCard device={setup.device} />
      <DiscardDialog
        visible={isConfirmingReset}
        title="Start over?"
        body="What you entered for this PMU will be discarded."
        cancelLabel="Keep it"
        onConfirm={resetSetup}
        onDismiss={() => setIsConfirmingReset(false)}
      />
    </WizardStep>
  );
}
