export const EVENING_PEAK = {
  tariffMode: 'timeOfUse',
  peakStart: '17:00',
  peakEnd: '21:00',
};

export const OVERNIGHT_PEAK = {
  tariffMode: 'timeOfUse',
  peakStart: '22:00',
  peakEnd: '06:00',
};
