import {useDispatch, useSelector} from 'react-redux';

import {UNREACHABLE} from '../api/ApiError';
import {getSyncErrorMessage} from '../constants/syncErrorMessages';
import {selectIsOffline} from '../store/connectivity/connectivitySelectors';
import {
  selectPulledRecordCount,
  selectSyncErrorCode,
} from '../store/sync/syncSelectors';
import {syncRequested} from '../store/sync/syncSlice';
import formatCount from '../utils/formatCount';

/** Returns `{title, body}`, with a `retryAction` if the download has failed. */
export default function useFirstDownloadStatus() {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const syncErrorCode = useSelector(selectSyncErrorCode);
  const recordCount = useSelector(selectPulledRecordCount);
  const errorCode = isOffline ? UNREACHABLE : syncErrorCode;

  if (errorCode) {
    const reason = getSyncErrorMessage(errorCode);
    return {
      title: "Couldn't download your sites",
      body: `${reason.title}. ${reason.body}`,
      retryAction: {
        label: 'Try again',
        onPress: () => dispatch(syncRequested()),
      },
    };
  }
  return {
    title: 'Downloading your sites',
    body:
      recordCount === 0
        ? 'Connecting…'
        : `${formatCount(recordCount, 'record')} so far`,
  };
}
