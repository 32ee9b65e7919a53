import {LIMITS, TARIFF_LABELS} from '../constants/settings';
import {LIMIT_NAMES} from '../pmu/settings';

const ABSENT_TEXT = 'None';

// The two peak times are one row. `formatValue` returns null for an absent value.
const SETTING_ROWS = [
  ...LIMIT_NAMES.map(limitName => ({
    limitName,
    label: LIMITS[limitName].label,
    formatValue: settings => formatLimit(limitName, settings[limitName]),
  })),
  {
    label: 'Tariff',
    formatValue: settings => TARIFF_LABELS[settings.tariffMode],
  },
  {label: 'Peak hours', formatValue: formatPeakHours},
];

/** Returns "40 A". */
function formatLimit(limitName, value) {
  return `${value} ${LIMITS[limitName].unit}`;
}

/** Returns "1–100 A". */
export function formatLimitRange(limitName) {
  const {min, max} = LIMITS[limitName];
  return formatLimit(limitName, `${min}–${max}`);
}

/** Returns "17:00–21:00", or null for a flat tariff. */
export function formatPeakHours({tariffMode, peakStart, peakEnd}) {
  return tariffMode === 'timeOfUse' ? `${peakStart}–${peakEnd}` : null;
}

/** Returns "40 A · 7.2 kW · 20 % · 17:00–21:00". */
export function formatSettingsLine(settings) {
  return [
    ...LIMIT_NAMES.map(name => formatLimit(name, settings[name])),
    formatPeakHours(settings) ?? TARIFF_LABELS.flat,
  ].join(' · ');
}

/** Returns `{label, text}` for each setting that has a value. */
export function describeSettings(settings) {
  return SETTING_ROWS.map(({label, formatValue}) => ({
    label,
    text: formatValue(settings),
  })).filter(({text}) => text !== null);
}

/**
 * Returns `{label, fromText, toText, isIncrease}` for each setting that
 * differs. A null `fromSettings` gives every setting, with a null `fromText`.
 */
export function describeSettingChanges(fromSettings, toSettings) {
  if (!fromSettings) {
    return describeSettings(toSettings).map(({label, text}) => ({
      label,
      fromText: null,
      toText: text,
      isIncrease: false,
    }));
  }
  return SETTING_ROWS.map(({label, limitName, formatValue}) => ({
    label,
    fromText: formatValue(fromSettings) ?? ABSENT_TEXT,
    toText: formatValue(toSettings) ?? ABSENT_TEXT,
    isIncrease:
      Boolean(limitName) && toSettings[limitName] > fromSettings[limitName],
  })).filter(({fromText, toText}) => fromText !== toText);
}
