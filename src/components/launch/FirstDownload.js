import {ActivityIndicator} from 'react-native';
import {useTheme} from 'react-native-paper';

import useFirstDownloadStatus from '../../hooks/useFirstDownloadStatus';
import SignOutButton from '../account/SignOutButton';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import LaunchError from './LaunchError';
import LaunchLayout from './LaunchLayout';

export default function FirstDownload({onContinue}) {
  const {colors} = useTheme();
  const {title, body, retryAction} = useFirstDownloadStatus();

  if (retryAction) {
    return (
      <LaunchError
        icon="cloud-offline-outline"
        title={title}
        body={body}
        action={{...retryAction, icon: 'refresh'}}>
        <SignOutButton />
      </LaunchError>
    );
  }
  return (
    <LaunchLayout
      footer={
        <Button
          variant="text"
          label="Continue while it downloads"
          onPress={onContinue}
        />
      }>
      <EmptyState
        icon="cloud-download-outline"
        title={title}
        body="This happens once. Afterwards Amptap works without a signal.">
        <ActivityIndicator aria-label={title} color={colors.accent} />
        <AppText centered variant="captionStrong" color="textSecondary">
          {body}
        </AppText>
      </EmptyState>
    </LaunchLayout>
  );
}
