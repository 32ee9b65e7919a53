import {useState} from 'react';
import {useStore} from 'react-redux';

import Card from '../components/Card';
import ConfigurationFields from '../components/configuration/ConfigurationFields';
import SettingsSummary from '../components/configuration/SettingsSummary';
import ListCard from '../components/ListCard';
import DeviceRow from '../components/pmu/DeviceRow';
import PmuWriteSheet from '../components/pmu/PmuWriteSheet';
import DeviceNotice from '../components/setup/DeviceNotice';
import LeaveSetupSheet from '../components/setup/LeaveSetupSheet';
import ReviewHeader from '../components/setup/ReviewHeader';
import SaveButtons from '../components/setup/SaveButtons';
import SetupLayout from '../components/setup/SetupLayout';
import SiteReviewCard from '../components/setup/SiteReviewCard';
import SiteForm from '../components/site/SiteForm';
import useSetup from '../hooks/useSetup';
import useSetupSave from '../hooks/useSetupSave';
import {buildRepeatDraft} from '../store/drafts/setupDrafts';
import {configurationSchema} from '../validation/configurationSchema';

/** Reviews a copy of the site `sourceSiteId`. Edit turns a card into its form. */
export default function RepeatSetupScreen({route}) {
  const {device, sourceSiteId} = route.params;
  const store = useStore();
  const [initialDraft] = useState(() =>
    buildRepeatDraft(store.getState(), device, sourceSiteId),
  );
  const [isEditingSite, setIsEditingSite] = useState(false);
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const setup = useSetup(initialDraft);
  const {isSaving, buttonProps, sheetProps} = useSetupSave(setup, {
    onSiteInvalid: () => setIsEditingSite(true),
  });

  return (
    <>
      <SetupLayout
        setup={setup}
        title="Review setup"
        isSaving={isSaving}
        footer={<SaveButtons {...buttonProps} />}>
        <DeviceNotice device={device} />
        <ListCard>
          <DeviceRow label="Next PMU" device={device} />
        </ListCard>
        {isEditingSite ? (
          <SiteForm form={setup.siteForm} />
        ) : (
          <SiteReviewCard
            siteValues={initialDraft.siteValues}
            onEdit={() => setIsEditingSite(true)}
          />
        )}
        {isEditingSettings ? (
          <ConfigurationFields form={setup.configurationForm} />
        ) : (
          <Card>
            <ReviewHeader
              title="Same settings"
              editLabel="Edit settings"
              onEdit={() => setIsEditingSettings(true)}
            />
            <SettingsSummary
              settings={configurationSchema.parse(
                initialDraft.configurationValues,
              )}
            />
          </Card>
        )}
      </SetupLayout>
      <PmuWriteSheet {...sheetProps} canSaveWithoutDevice />
      <LeaveSetupSheet setup={setup} />
    </>
  );
}
