import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '../components/AppText';
import Card from '../components/Card';
import SettingsSummary from '../components/configuration/SettingsSummary';
import DiscardDialog from '../components/form/DiscardDialog';
import Notice from '../components/Notice';
import PmuWriteSheet from '../components/pmu/PmuWriteSheet';
import NewPmuActions from '../components/replacement/NewPmuActions';
import NewPmuNotice from '../components/replacement/NewPmuNotice';
import ReplacementCard from '../components/replacement/ReplacementCard';
import SaveErrorNotice from '../components/SaveErrorNotice';
import Screen from '../components/Screen';
import SaveButtons from '../components/setup/SaveButtons';
import MissingSite from '../components/siteDetail/MissingSite';
import {getFailureMessage} from '../constants/pmuMessages';
import {spacing} from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import usePmuReplacement from '../hooks/usePmuReplacement';
import {
  selectSiteById,
  selectSiteConfiguration,
} from '../store/records/recordSelectors';

const REPLACEMENT_TEXT = {
  title: 'Replace PMU',
  description:
    'The site keeps its settings and history. The old PMU does not need to work.',
  previousLabel: 'Old PMU',
  writeLabel: 'Replace and apply',
};

const CORRECTION_TEXT = {
  title: 'Correct serial',
  description:
    'This serial was not accepted. Your details and settings are kept.',
  previousLabel: 'Not accepted',
  writeLabel: 'Save and apply',
};

export default function ReplacePmuScreen({route}) {
  const {siteId, outboxItemId} = route.params;
  const text = outboxItemId ? CORRECTION_TEXT : REPLACEMENT_TEXT;
  const site = useSelector(state => selectSiteById(state, siteId));
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, siteId),
  );
  const replacement = usePmuReplacement({siteId, outboxItemId});
  const {device, chooseDevice, failure} = replacement;
  useAnnouncement(device && `New PMU ${device.serial}`);

  if (!site) {
    return <MissingSite />;
  }

  const footer = device ? (
    <>
      {failure && <Notice tone="error" {...getFailureMessage(failure)} />}
      <SaveErrorNotice error={replacement.saveError} />
      <SaveButtons
        writeLabel={text.writeLabel}
        onWrite={replacement.saveAndApply}
        onSaveWithoutDevice={replacement.saveWithoutDevice}
      />
    </>
  ) : (
    <NewPmuActions onChosen={chooseDevice} />
  );

  return (
    <Screen title={text.title} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {site.name}
        </AppText>
        <AppText color="textSecondary">{text.description}</AppText>
      </View>
      {device && <NewPmuNotice device={device} />}
      <ReplacementCard
        previousLabel={text.previousLabel}
        previousSerial={replacement.previousSerial}
        device={device}
        onClearDevice={() => chooseDevice(null)}
      />
      <Card>
        <AppText role="heading" variant="heading">
          Settings for the new PMU
        </AppText>
        <SettingsSummary settings={configuration} />
      </Card>
      <PmuWriteSheet {...replacement.sheetProps} />
      <DiscardDialog {...replacement.discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs},
});
