import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import Button from '../components/Button';
import PmuReadSheet from '../components/pmu/PmuReadSheet';
import Screen from '../components/Screen';
import SetupResultMessage from '../components/setup/SetupResultMessage';
import SetupSummaryCard from '../components/setup/SetupSummaryCard';
import MissingSite from '../components/siteDetail/MissingSite';
import getDeviceRoute from '../navigation/getDeviceRoute';
import {selectSiteById} from '../store/records/recordSelectors';

/** `deviceVersion` is absent if the site was saved without the device. */
export default function SetupResultScreen({navigation, route}) {
  const {siteId, deviceVersion} = route.params;
  const store = useStore();
  const site = useSelector(state => selectSiteById(state, siteId));
  const [isScanning, setIsScanning] = useState(false);

  function openInstallations() {
    navigation.popTo('Tabs', {screen: 'Installations'});
  }

  // Back from the site then leads to the list, and does not start a scan.
  function openSite() {
    openInstallations();
    navigation.navigate('SiteDetail', {siteId});
  }

  function openNextSetup({device}) {
    const {name, params} = getDeviceRoute(store.getState(), device, siteId);
    setIsScanning(false);
    navigation.navigate(name, params);
  }

  function openManualSerial() {
    setIsScanning(false);
    navigation.navigate('ManualSerial', {sourceSiteId: siteId});
  }

  if (!site) {
    return <MissingSite />;
  }

  return (
    <Screen
      backButton={false}
      headerAction={
        <Button
          compact
          variant="text"
          label="Done"
          onPress={openInstallations}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <Button label="View site" onPress={openSite} />
          <Button
            variant="text"
            label="Next PMU, same settings"
            onPress={() => setIsScanning(true)}
          />
        </>
      }>
      <SetupResultMessage
        key={siteId}
        site={site}
        deviceVersion={deviceVersion}
      />
      <SetupSummaryCard site={site} />
      <PmuReadSheet
        requiresUnassigned
        visible={isScanning}
        onScanned={openNextSetup}
        onEnterSerial={openManualSerial}
        onDismiss={() => setIsScanning(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
