import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectHistoryEntries} from '../store/history/historySelectors';
import {loadHistory} from '../store/history/historyThunks';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';

/** Loads a site's history. `entries` is null until it has been read. */
export default function useHistoryEntries(siteId) {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const entries = useSelector(state => selectHistoryEntries(state, siteId));
  const hasDownloaded = useSelector(selectHasCompletedFirstDownload);

  const loadEntries = useCallback(() => {
    setHasFailed(false);
    dispatch(loadHistory(siteId)).catch(() => setHasFailed(true));
  }, [dispatch, siteId]);

  useEffect(loadEntries, [loadEntries]);

  const isLoading =
    entries === null || (entries.length === 0 && !hasDownloaded);
  return {entries, isLoading, hasFailed, loadEntries};
}
