import {isUserChange, ITEM_STATUSES} from './outboxItems';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
  30 * MINUTE_MS,
];

/**
 * Returns `item` after one more failed attempt at `now`. Only the installer's
 * own changes run out of retries: no screen offers Retry for the other kinds.
 */
export function addFailedAttempt(item, now) {
  const attempts = item.attempts + 1;
  const hasRetry = attempts <= RETRY_DELAYS_MS.length || !isUserChange(item);
  return {
    ...item,
    attempts,
    status: hasRetry ? ITEM_STATUSES.queued : ITEM_STATUSES.failed,
    nextAttemptAt: hasRetry ? now + getRetryDelayMs(attempts) : null,
  };
}

/** The time until `item` is due for its retry; 0 if it awaits none. */
export function getRemainingDelayMs(item, now) {
  if (item.nextAttemptAt === null) {
    return 0;
  }
  const remainingMs = item.nextAttemptAt - now;
  const wasClockSetBack = remainingMs > getRetryDelayMs(item.attempts);
  return wasClockSetBack ? 0 : Math.max(0, remainingMs);
}

function getRetryDelayMs(attempts) {
  return RETRY_DELAYS_MS[Math.min(attempts, RETRY_DELAYS_MS.length) - 1];
}
