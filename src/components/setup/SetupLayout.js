import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectActiveSiteBySerial} from '../../store/sites/siteSelectors';
import Button from '../Button';
import AutosaveFailureNotice from '../configuration/AutosaveFailureNotice';
import SerialInUseMessage from '../pmu/SerialInUseMessage';
import Screen from '../Screen';

/**
 * A screen of `setup`, the result of useSetup. If the PMU turns out to be on an
 * active site, it offers that site in place of its content. While `isSaving`,
 * that site may be the one that this setup has just created.
 */
export default function SetupLayout({
  setup,
  title,
  isSaving = false,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const siteId = useSelector(
    state => selectActiveSiteBySerial(state, setup.device.serial)?.id,
  );

  if (siteId && isFocused && !isSaving) {
    return (
      <Screen
        title={title}
        onBack={setup.closeSetup}
        contentStyle={styles.centered}
        footer={
          <Button
            label="Open that site"
            onPress={() => navigation.replace('SiteDetail', {siteId})}
          />
        }>
        <SerialInUseMessage
          siteId={siteId}
          advice="Open that site to change its settings."
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} {...screenProps}>
      {setup.hasAutosaveFailed && isFocused && <AutosaveFailureNotice />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: {justifyContent: 'center'},
});
