import moment from 'moment';

const TIME_FORMAT = 'HH:mm';
const DATE_FORMAT = 'D MMMM YYYY';

function formatByDay(timestamp, {today, yesterday, otherDay}) {
  return moment(timestamp).calendar({
    sameDay: today,
    lastDay: yesterday,
    lastWeek: otherDay,
    nextDay: otherDay,
    nextWeek: otherDay,
    sameElse: otherDay,
  });
}

/** Returns "09:41". */
export function formatTime(timestamp) {
  return moment(timestamp).format(TIME_FORMAT);
}

/** Returns "12 November 2026". */
export function formatDate(timestamp) {
  return moment(timestamp).format(DATE_FORMAT);
}

/** Returns "Today", "Yesterday" or "12 November 2026". */
export function formatDayHeading(timestamp) {
  return formatByDay(timestamp, {
    today: '[Today]',
    yesterday: '[Yesterday]',
    otherDay: DATE_FORMAT,
  });
}

/** Returns "today at 09:41", "yesterday at 09:41" or "12 Nov 2026 at 09:41". */
export function formatDayAndTime(timestamp) {
  const day = formatByDay(timestamp, {
    today: '[today]',
    yesterday: '[yesterday]',
    otherDay: 'D MMM YYYY',
  });
  return `${day} at ${formatTime(timestamp)}`;
}

/**
 * Returns "just now" or "3 hours ago". A future `timestamp` comes from clock
 * skew between phones, and also gives "just now".
 */
export function formatRelativeTime(timestamp) {
  const elapsedMinutes = moment().diff(timestamp, 'minutes');
  return elapsedMinutes < 1 ? 'just now' : moment(timestamp).fromNow();
}
