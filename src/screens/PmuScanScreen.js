import {useSelector, useStore} from 'react-redux';

import Button from '../components/Button';
import EnterSerialButton from '../components/pmu/EnterSerialButton';
import PmuFailure from '../components/pmu/PmuFailure';
import PmuMessage from '../components/pmu/PmuMessage';
import ScanRetryButton from '../components/pmu/ScanRetryButton';
import ScanLayout from '../components/setup/ScanLayout';
import ScanPrompt from '../components/setup/ScanPrompt';
import usePmuScan from '../hooks/usePmuScan';
import getDeviceRoute from '../navigation/getDeviceRoute';
import {selectConfigurationDraft} from '../store/drafts/draftSelectors';
import {selectSiteById} from '../store/records/recordSelectors';

/** The site with a configuration draft whose write erased the scanned tag. */
function selectInterruptedSite(state, {device, siteId}) {
  return siteId && !device.reading && selectConfigurationDraft(state, siteId)
    ? selectSiteById(state, siteId)
    : null;
}

export default function PmuScanScreen({navigation}) {
  const store = useStore();
  const {result, cancelScan, restartScan} = usePmuScan({onScanned: openDevice});
  const interruptedSite = useSelector(
    state => result && selectInterruptedSite(state, result),
  );

  function openDevice(scanResult) {
    const state = store.getState();
    if (!selectInterruptedSite(state, scanResult)) {
      const {name, params} = getDeviceRoute(state, scanResult.device);
      navigation.navigate(name, params);
    }
  }

  function openConfigurationDraft() {
    const params = {siteId: interruptedSite.id};
    navigation.navigate('SiteDetail', params);
    navigation.navigate('EditConfiguration', params);
  }

  if (interruptedSite) {
    return (
      <ScanLayout
        actions={
          <>
            <Button label="Open draft" onPress={openConfigurationDraft} />
            <Button variant="text" label="Scan again" onPress={restartScan} />
          </>
        }>
        <PmuMessage
          icon="warning-outline"
          tone="warning"
          title="The last write was interrupted"
          body={`Your settings for ${interruptedSite.name} are kept. Open the draft and apply it again.`}
        />
      </ScanLayout>
    );
  }

  const failure = result?.failure;
  return (
    <ScanLayout
      actions={
        <>
          {failure ? (
            <ScanRetryButton failure={failure} onRetry={restartScan} />
          ) : (
            <Button variant="outlined" label="Cancel" onPress={cancelScan} />
          )}
          <EnterSerialButton
            onPress={() => navigation.navigate('ManualSerial')}
          />
        </>
      }>
      {failure ? <PmuFailure failure={failure} /> : <ScanPrompt />}
    </ScanLayout>
  );
}
