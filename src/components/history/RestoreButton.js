import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {
  selectConfigurationBase,
  selectConfigurationDraft,
} from '../../store/drafts/draftSelectors';
import {selectSiteById} from '../../store/records/recordSelectors';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

/**
 * Opens the settings of `entry` in Edit configuration. Renders nothing for a
 * past site, or if they are the current settings.
 */
export default function RestoreButton({siteId, entry: {version, settings}}) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const canRestore = useSelector(
    state =>
      selectSiteById(state, siteId)?.status === 'active' &&
      !shallowEqual(selectConfigurationBase(state, siteId)?.settings, settings),
  );
  const hasDraft = useSelector(state =>
    Boolean(selectConfigurationDraft(state, siteId)),
  );

  function restoreSettings() {
    setIsConfirming(false);
    navigation.navigate('EditConfiguration', {
      siteId,
      restoredSettings: settings,
      restoredVersion: version,
    });
  }

  if (!canRestore) {
    return null;
  }
  return (
    <>
      <Button
        compact
        variant="text"
        label="Restore"
        aria-label={`Restore version ${version}`}
        onPress={hasDraft ? () => setIsConfirming(true) : restoreSettings}
        style={styles.button}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Replace your draft?"
        body={`You have unsaved changes for this site. The settings from version ${version} will replace them.`}
        confirmLabel="Replace draft"
        onConfirm={restoreSettings}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  button: {margin: -spacing.md},
});
