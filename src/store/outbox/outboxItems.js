import {nanoid} from '@reduxjs/toolkit';

import {deleteRow, putRow} from '../persistence/tables';

export const ITEM_STATUSES = Object.freeze({
  /** To be sent, at `nextAttemptAt` if that is set. */
  queued: 'queued',
  /** Out of retries; a replay queues it again. */
  failed: 'failed',
  /** Refused by the server; the installer must retry, fix or discard it. */
  rejected: 'rejected',
});

const REPORT_KINDS = [
  'recordPmuWriteAttempt',
  'recordReading',
  'recordSyncFailure',
];

/** Whether the installer made this change; the other kinds report a fact. */
export function isUserChange(item) {
  return !REPORT_KINDS.includes(item.kind);
}

/**
 * Returns the rows that append items to the outbox, in order.
 *
 * @param {object[]} newItems Each is `{kind, payload}`, and optionally two
 *   fields that are never sent: `baseSettings`, the settings that a
 *   configuration change started from, and `releasedIds`, the serial or
 *   customer id that the item frees without naming it in its payload.
 */
export function enqueueOutboxItems(state, newItems) {
  const lastSequence = Object.values(state.tables.outbox).reduce(
    (maximum, item) => Math.max(maximum, item.sequence),
    0,
  );
  const createdAt = new Date().toISOString();
  return newItems.map((newItem, index) =>
    putOutboxItem({
      id: nanoid(),
      sequence: lastSequence + 1 + index,
      createdAt,
      status: ITEM_STATUSES.queued,
      attempts: 0,
      nextAttemptAt: null,
      lastError: null,
      ...newItem,
    }),
  );
}

/** The sequence that puts an item before `items`, which are oldest first. */
export function getSequenceBefore(items) {
  return items[0].sequence - 1;
}

export function putOutboxItem(item) {
  return putRow('outbox', item.id, item);
}

export function deleteOutboxItem(item) {
  return deleteRow('outbox', item.id);
}

/** Makes `item` due now. One that was out of retries starts its schedule again. */
export function requeueOutboxItem(item) {
  return putOutboxItem({
    ...item,
    status: ITEM_STATUSES.queued,
    attempts: item.status === ITEM_STATUSES.queued ? item.attempts : 0,
    nextAttemptAt: null,
  });
}
