import {normalizeText} from './searchText';

// In "Flat 7, Block 2" and "Flat 7, 12 Mill Road" it is the flat that changes.
const UNIT_NUMBER =
  /^(.*?\b(?:flat|apartment|apt|unit|plot|room|bay)\D{0,5})(\d{1,9})(.*)$/i;
const LAST_NUMBER = /^(.*?)(\d{1,9})(\D*)$/;

/** Increments the number in `name` until the result is not in `usedNames`. */
export default function suggestNextName(name, usedNames) {
  const normalizedNames = new Set(usedNames.map(normalizeText));
  let nextName = name;
  do {
    nextName = incrementName(nextName);
  } while (normalizedNames.has(normalizeText(nextName)));
  return nextName;
}

function incrementName(name) {
  const match = UNIT_NUMBER.exec(name) ?? LAST_NUMBER.exec(name);
  if (!match) {
    return `${name} 2`;
  }
  const [, prefix, digits, suffix] = match;
  const nextDigits = String(Number(digits) + 1).padStart(digits.length, '0');
  return `${prefix}${nextDigits}${suffix}`;
}
