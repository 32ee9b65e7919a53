import {useWatch} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';

import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Notice from '../components/Notice';
import SerialField from '../components/pmu/SerialField';
import Screen from '../components/Screen';
import SiteSuggestions from '../components/setup/SiteSuggestions';
import {PMU_MESSAGES} from '../constants/pmuMessages';
import useSerialForm from '../hooks/useSerialForm';
import getDeviceRoute from '../navigation/getDeviceRoute';
import {parseSerial} from '../pmu/serial';
import {selectSitesWithSimilarSerial} from '../store/sites/siteSearch';
import {selectActiveSiteBySerial} from '../store/sites/siteSelectors';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';

export default function ManualSerialScreen({navigation, route}) {
  const store = useStore();
  const form = useSerialForm();
  const text = useWatch({control: form.control, name: 'serial'});
  const similarSites = useSelector(state =>
    selectSitesWithSimilarSerial(state, text),
  );
  const isKnown = useSelector(state =>
    Boolean(selectActiveSiteBySerial(state, parseSerial(text))),
  );
  const hasAllSites = useSelector(selectHasCompletedFirstDownload);
  const canContinue = isKnown || hasAllSites;
  // A near match needs a deliberate choice, which the return key is not.
  const isNearMatch = !isKnown && similarSites.length > 0;

  function openDevice(serial) {
    const {name, params} = getDeviceRoute(
      store.getState(),
      {serial, reading: null},
      route.params?.sourceSiteId,
    );
    navigation.replace(name, params);
  }

  const submitSerial = form.handleSubmit(({serial}) => openDevice(serial));

  return (
    <Screen
      title="Enter serial"
      footer={
        <Button
          variant={isNearMatch ? 'outlined' : 'primary'}
          label={isNearMatch ? 'Set up as a new PMU' : 'Continue'}
          disabled={!canContinue}
          onPress={submitSerial}
        />
      }>
      <Card>
        <SerialField
          autoFocus
          form={form}
          onSubmitEditing={
            canContinue && !isNearMatch ? submitSerial : undefined
          }
        />
      </Card>
      {text === '' && (
        <AppText variant="caption" color="textSecondary">
          A known serial opens its site. A new one starts a setup.
        </AppText>
      )}
      <SiteSuggestions
        sites={similarSites}
        onSelect={site => openDevice(site.pmuSerial)}
      />
      {!canContinue && <Notice {...PMU_MESSAGES.downloadIncomplete} />}
    </Screen>
  );
}
