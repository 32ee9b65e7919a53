import {ITEM_STATUSES} from '../store/outbox/outboxItems';
import useHistoryEntries from './useHistoryEntries';

/**
 * The site's newest history entry that satisfies `predicate` and was not
 * rejected. Undefined if there is none, or until the history is loaded.
 */
export default function useLatestHistoryEntry(siteId, predicate) {
  const {entries} = useHistoryEntries(siteId);
  return entries?.find(
    entry => entry.outboxStatus !== ITEM_STATUSES.rejected && predicate(entry),
  );
}
