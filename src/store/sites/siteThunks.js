import {enqueueOutboxItems} from '../outbox/outboxItems';
import {commitOutboxItem} from '../outbox/outboxThunks';
import {commitRows} from '../persistence/commitRows';
import {selectSiteById} from '../records/recordSelectors';

/**
 * `changedFields` are those of name, address, lat, lng and customerId. The new
 * `precedingItems` are queued first, in the same commit.
 */
export function updateSite(siteId, changedFields, precedingItems = []) {
  return commitRows(state =>
    enqueueOutboxItems(state, [
      ...precedingItems,
      {
        kind: 'updateSite',
        payload: {siteId, ...changedFields},
        releasedIds: changedFields.customerId
          ? [selectSiteById(state, siteId).customerId]
          : [],
      },
    ]),
  );
}

export function decommissionSite(siteId, note) {
  return commitOutboxItem(state => {
    const {customerId, pmuSerial} = selectSiteById(state, siteId);
    return {
      kind: 'decommissionSite',
      payload: {siteId, ...(note && {note})},
      releasedIds: [customerId, pmuSerial],
    };
  });
}

/** `device.reading` is null for a typed serial. */
export function replacePmu({siteId, previousPmuSerial, device}) {
  const {serial: pmuSerial, reading} = device;
  return commitOutboxItem(() => ({
    kind: 'replacePmu',
    payload: {siteId, previousPmuSerial, pmuSerial, ...(reading && {reading})},
  }));
}
