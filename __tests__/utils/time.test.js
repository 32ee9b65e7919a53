import {
  formatDayAndTime,
  formatDayHeading,
  formatRelativeTime,
} from '../../src/utils/time';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2026-11-14T09:41:00')});
});

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-11-14T00:00:00', 'Today'],
  ['2026-11-13T23:59:00', 'Yesterday'],
  ['2026-11-12T16:20:00', '12 November 2026'],
  ['2026-11-15T08:00:00', '15 November 2026'],
])('formats the day heading of %s as "%s"', (timestamp, expectedText) => {
  expect(formatDayHeading(timestamp)).toBe(expectedText);
});

test.each([
  ['2026-11-14T09:12:00', 'today at 09:12'],
  ['2026-11-13T17:05:00', 'yesterday at 17:05'],
  ['2026-11-12T16:20:00', '12 Nov 2026 at 16:20'],
])('formats the day and time of %s as "%s"', (timestamp, expectedText) => {
  expect(formatDayAndTime(timestamp)).toBe(expectedText);
});

test.each([
  ['2026-11-14T09:40:10', 'just now'],
  ['2026-11-14T06:41:00', '3 hours ago'],
  ['2026-11-14T09:45:00', 'just now'],
])('formats the age of %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp)).toBe(expectedText);
});
