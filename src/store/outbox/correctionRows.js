import {
  deleteOutboxItem,
  getSequenceBefore,
  ITEM_STATUSES,
  putOutboxItem,
  requeueOutboxItem,
} from './outboxItems';
import {
  findLaterItemsOfRecord,
  findLaterUpdates,
  isTapResult,
} from './outboxDependencies';

/**
 * Returns the rows that merge `payloadChanges` into the rejected `item`, and
 * bring the later `items` of its record into line.
 */
export function buildCorrectionRows(items, item, payloadChanges) {
  const payload = mergePayload(item.payload, payloadChanges);
  return [
    requeueOutboxItem({...item, payload, lastError: null}),
    ...moveCustomerCreationFirst(items, payloadChanges.customerId),
    ...findLaterUpdates(items, item).map(update =>
      correctUpdate(update, payloadChanges),
    ),
    ...findLaterItemsOfRecord(items, item).flatMap(laterItem =>
      correctSerial(laterItem, item.payload.pmuSerial, payload.pmuSerial),
    ),
  ];
}

function mergePayload(payload, payloadChanges) {
  const {pmuSerial = payload.pmuSerial} = payloadChanges;
  const mergedPayload = {...payload};
  if (pmuSerial !== payload.pmuSerial) {
    // What was read from or written to one PMU says nothing about another.
    delete mergedPayload.reading;
    delete mergedPayload.confirmedDeviceVersion;
  }
  return {...mergedPayload, ...payloadChanges};
}

function putMergedItem(item, payloadChanges) {
  return putOutboxItem({
    ...item,
    payload: mergePayload(item.payload, payloadChanges),
  });
}

/** The corrected item may now name a customer that was queued after it. */
function moveCustomerCreationFirst(items, customerId) {
  return items
    .filter(
      ({kind, status, payload}) =>
        kind === 'createCustomer' &&
        status !== ITEM_STATUSES.rejected &&
        payload.customerId === customerId,
    )
    .map(item => putOutboxItem({...item, sequence: getSequenceBefore(items)}));
}

/** The correction is newer than `update`, although it is sent first. */
function correctUpdate(update, payloadChanges) {
  const sharedFields = Object.entries(payloadChanges).filter(
    ([name]) => name in update.payload,
  );
  return putMergedItem(update, Object.fromEntries(sharedFields));
}

function correctSerial(item, refusedSerial, serial) {
  const {pmuSerial, previousPmuSerial} = item.payload;
  if (serial === refusedSerial) {
    return [];
  }
  if (previousPmuSerial === refusedSerial) {
    const isRedundant = pmuSerial === serial;
    return [
      isRedundant
        ? deleteOutboxItem(item)
        : putMergedItem(item, {previousPmuSerial: serial}),
    ];
  }
  if (pmuSerial === refusedSerial) {
    return [
      isTapResult(item)
        ? deleteOutboxItem(item)
        : putMergedItem(item, {pmuSerial: serial}),
    ];
  }
  return [];
}
