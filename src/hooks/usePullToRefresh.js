import {useState} from 'react';
import {useStore} from 'react-redux';

import {getSyncErrorMessage} from '../constants/syncErrorMessages';
import {selectSyncErrorCode} from '../store/sync/syncSelectors';
import {pullChanges} from '../store/sync/syncThunks';
import showToast from '../utils/showToast';

/** Returns the `refreshing` and `onRefresh` props of Screen and ScreenList. */
export default function usePullToRefresh() {
  const store = useStore();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshRecords() {
    setRefreshing(true);
    await store.dispatch(pullChanges());
    setRefreshing(false);
    const errorCode = selectSyncErrorCode(store.getState());
    if (errorCode) {
      showToast(getSyncErrorMessage(errorCode).title, 'error');
    }
  }

  return {refreshing, onRefresh: refreshRecords};
}
