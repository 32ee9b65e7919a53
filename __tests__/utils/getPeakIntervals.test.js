import getPeakIntervals from '../../src/utils/getPeakIntervals';

test('returns one interval for a peak within a day', () => {
  expect(getPeakIntervals('17:30', '21:00')).toEqual([
    {startHour: 17.5, endHour: 21},
  ]);
});

test('splits a peak across midnight', () => {
  expect(getPeakIntervals('22:00', '06:00')).toEqual([
    {startHour: 0, endHour: 6},
    {startHour: 22, endHour: 24},
  ]);
});

test('does not split a peak that ends at midnight', () => {
  expect(getPeakIntervals('22:00', '00:00')).toEqual([
    {startHour: 22, endHour: 24},
  ]);
});

test.each([
  ['17:00', ''],
  ['17:00', '17:00'],
])('returns no interval for %p to %p', (peakStart, peakEnd) => {
  expect(getPeakIntervals(peakStart, peakEnd)).toEqual([]);
});
