import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {FAILURE_CODES} from '../../constants/failureCodes';
import {getFailureMessage} from '../../constants/pmuMessages';
import Button from '../Button';
import PmuMessage from './PmuMessage';

const DEFAULT_APPEARANCE = {icon: 'alert-circle-outline', tone: 'error'};

const APPEARANCES = {
  [FAILURE_CODES.alreadyApplied]: {icon: 'checkmark-done', tone: 'success'},
  [FAILURE_CODES.busy]: {icon: 'hourglass-outline', tone: 'warning'},
  [FAILURE_CODES.cancelled]: {icon: 'radio-outline', tone: 'neutral'},
  [FAILURE_CODES.conflict]: {icon: 'git-compare-outline', tone: 'warning'},
  [FAILURE_CODES.customerDeleted]: {
    icon: 'person-remove-outline',
    tone: 'warning',
  },
  [FAILURE_CODES.disabled]: {icon: 'radio-outline', tone: 'warning'},
  [FAILURE_CODES.downloadIncomplete]: {
    icon: 'cloud-download-outline',
    tone: 'info',
  },
  [FAILURE_CODES.serialInUse]: {icon: 'home-outline', tone: 'warning'},
  [FAILURE_CODES.siteDecommissioned]: {
    icon: 'archive-outline',
    tone: 'warning',
  },
  [FAILURE_CODES.siteRefreshed]: {icon: 'sync-outline', tone: 'info'},
  [FAILURE_CODES.syncRequired]: {icon: 'sync-outline', tone: 'warning'},
  [FAILURE_CODES.tagLost]: {icon: 'unlink-outline', tone: 'warning'},
  [FAILURE_CODES.tagReadOnly]: {icon: 'lock-closed-outline', tone: 'error'},
  [FAILURE_CODES.timeout]: {icon: 'time-outline', tone: 'warning'},
  [FAILURE_CODES.unconfirmed]: {icon: 'warning-outline', tone: 'warning'},
  [FAILURE_CODES.unexpectedVersion]: {icon: 'swap-horizontal', tone: 'warning'},
  [FAILURE_CODES.unsupported]: {
    icon: 'phone-portrait-outline',
    tone: 'neutral',
  },
  [FAILURE_CODES.wrongPmu]: {icon: 'hardware-chip-outline', tone: 'error'},
};

/** Explains `failure` and links to Help. The parent supplies the actions. */
export default function PmuFailure({failure}) {
  const navigation = useNavigation();
  return (
    <View>
      <PmuMessage
        {...(APPEARANCES[failure.code] ?? DEFAULT_APPEARANCE)}
        {...getFailureMessage(failure)}
      />
      <Button
        compact
        variant="text"
        icon="help-circle-outline"
        label="Get help"
        onPress={() => navigation.navigate('Help')}
        style={styles.helpLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  helpLink: {alignSelf: 'center'},
});
