import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import useFirstDownloadStatus from '../../hooks/useFirstDownloadStatus';
import Notice from '../Notice';

export default function FirstDownloadBanner() {
  const {title, body, retryAction} = useFirstDownloadStatus();
  return (
    <Notice
      tone={retryAction ? 'error' : 'info'}
      icon="cloud-download"
      title={title}
      body={body}
      action={retryAction}
      announced={Boolean(retryAction)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
