import {HOURS_PER_DAY, parseClockTime, toDecimalHours} from './clockTime';

/**
 * Returns the peak as `{startHour, endHour}` intervals within one day: two if
 * it crosses midnight, and none unless the texts are two different times.
 */
export default function getPeakIntervals(peakStart, peakEnd) {
  const times = [peakStart, peakEnd].map(parseClockTime);
  if (times.includes(null)) {
    return [];
  }
  const [startHour, endHour] = times.map(toDecimalHours);
  const intervals =
    startHour <= endHour
      ? [{startHour, endHour}]
      : [
          {startHour: 0, endHour},
          {startHour, endHour: HOURS_PER_DAY},
        ];
  return intervals.filter(interval => interval.startHour < interval.endHour);
}
