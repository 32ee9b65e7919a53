import {LIMIT_NAMES, TARIFF_NAMES} from '../pmu/settings';

/** The configuration form holds text as typed. Limits have no defaults. */
export const EMPTY_CONFIGURATION_VALUES = Object.freeze({
  maxLoadAmps: '',
  gridLimitKw: '',
  backupReservePct: '',
  tariffMode: 'flat',
  peakStart: '',
  peakEnd: '',
});

export function toConfigurationValues(settings) {
  return Object.fromEntries(
    [...LIMIT_NAMES, ...TARIFF_NAMES].map(name => [
      name,
      String(settings[name] ?? ''),
    ]),
  );
}

/**
 * Returns the form values that differ from `baseSettings`. The tariff fields
 * count as one, since a peak time means nothing on another installer's tariff.
 */
export function pickChangedValues(baseSettings, values) {
  const baseValues = toConfigurationValues(baseSettings);
  const isChanged = name => values[name] !== baseValues[name];
  const isTariffChanged =
    values.tariffMode === 'flat'
      ? isChanged('tariffMode')
      : TARIFF_NAMES.some(isChanged);
  const changedNames = [
    ...LIMIT_NAMES.filter(isChanged),
    ...(isTariffChanged ? TARIFF_NAMES : []),
  ];
  return Object.fromEntries(changedNames.map(name => [name, values[name]]));
}
