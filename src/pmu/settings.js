export const LIMIT_NAMES = ['maxLoadAmps', 'gridLimitKw', 'backupReservePct'];
export const TARIFF_NAMES = ['tariffMode', 'peakStart', 'peakEnd'];

/**
 * Returns the settings of any object that has them, in the command's key
 * order. A flat tariff has no peak times.
 */
export function pickSettings(source) {
  const {maxLoadAmps, gridLimitKw, backupReservePct} = source;
  const {tariffMode, peakStart, peakEnd} = source;
  return {
    maxLoadAmps,
    gridLimitKw,
    tariffMode,
    ...(tariffMode === 'timeOfUse' && {peakStart, peakEnd}),
    backupReservePct,
  };
}

/**
 * Returns `{[name]: {from, to}}` for each setting that differs, with null for
 * an absent value. `fromSettings` is null for a first configuration.
 */
export function diffSettings(fromSettings, toSettings) {
  const diff = {};
  for (const name of [...LIMIT_NAMES, ...TARIFF_NAMES]) {
    const from = fromSettings?.[name] ?? null;
    const to = toSettings[name] ?? null;
    if (from !== to) {
      diff[name] = {from, to};
    }
  }
  return diff;
}
