// Numeric keypads have no colon, so the separator is optional.
const CLOCK_TIME_PATTERN = /^(\d{1,2}?)(?:[:., ]?([0-5]\d))?$/;

export const HOURS_PER_DAY = 24;

/**
 * Returns `{hours, minutes}` for "17:00", "1700", "730", "7.30" or "7", and
 * null for text that is not a 24-hour time. "24:00" is midnight.
 */
export function parseClockTime(text) {
  const match = CLOCK_TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const hours = Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  return toDecimalHours({hours, minutes}) <= HOURS_PER_DAY
    ? {hours: hours % HOURS_PER_DAY, minutes}
    : null;
}

/** Returns "07:30". */
export function formatClockTime({hours, minutes}) {
  return [hours, minutes].map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns `text` as HH:mm if it is a time, and unchanged otherwise. */
export function normalizeClockTime(text) {
  const time = parseClockTime(text);
  return time ? formatClockTime(time) : text;
}

export function toDecimalHours({hours, minutes}) {
  return hours + minutes / 60;
}
