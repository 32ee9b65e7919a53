import {memoizeByRecord} from './memoizeByRecord';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

/** Removes case, accents and apostrophes: "Tomás O’Neil" → "tomas oneil". */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase();
}

export function splitSearchTerms(query) {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** Keeps letters and digits only: "pmu 7F21-A9" → "pmu7f21a9". */
export function compactSerial(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export const getNormalizedName = memoizeByRecord(record =>
  normalizeText(record.name),
);
