/** The numeric settings. An absent `maxDecimalCount` allows any precision. */
export const LIMITS = Object.freeze({
  maxLoadAmps: {label: 'Max load', unit: 'A', min: 1, max: 100},
  gridLimitKw: {
    label: 'Grid limit',
    unit: 'kW',
    min: 0,
    max: 50,
    maxDecimalCount: 1,
  },
  backupReservePct: {
    label: 'Backup reserve',
    unit: '%',
    min: 0,
    max: 100,
    maxDecimalCount: 0,
  },
});

export const TARIFF_LABELS = Object.freeze({
  flat: 'Flat',
  timeOfUse: 'Time of use',
});
