import {ITEM_STATUSES} from './outboxItems';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
  30 * MINUTE_MS,
];

/** Returns `item` after one more failed attempt at `now`. */
export function addFailedAttempt(item, now) {
  const delayMs = RETRY_DELAYS_MS[item.attempts];
  const hasRetry = delayMs !== undefined;
  return {
    ...item,
    attempts: item.attempts + 1,
    status: hasRetry ? ITEM_STATUSES.queued : ITEM_STATUSES.failed,
    nextAttemptAt: hasRetry ? now + delayMs : null,
  };
}

/** The time until `item` is due for its retry; 0 if it awaits none. */
export function getRemainingDelayMs(item, now) {
  if (item.nextAttemptAt === null) {
    return 0;
  }
  const remainingMs = item.nextAttemptAt - now;
  const wasClockSetBack = remainingMs > RETRY_DELAYS_MS[item.attempts - 1];
  return wasClockSetBack ? 0 : Math.max(0, remainingMs);
}
