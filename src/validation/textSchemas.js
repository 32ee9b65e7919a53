import {z} from 'zod';

const MAX_ADDRESS_LENGTH = 200;

// Pasted text carries soft hyphens, zero-width spaces and direction marks. The
// joiners U+200C and U+200D are kept: they are part of emoji and of some words.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LINE_BREAKS = /\r\n?|[\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

/** Removes invisible and control characters, except tabs and line breaks. */
function sanitizeText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .trim();
}

export function sanitizeLine(text) {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

/** Joins the lines of a pasted postal address with commas. */
function sanitizeAddress(text) {
  return sanitizeText(text)
    .split('\n')
    .map(line => sanitizeLine(line).replace(/ ?,$/, ''))
    .filter(Boolean)
    .join(', ');
}

/** Like the server, zod counts `maxLength` in code points. */
export function createTextSchema(sanitize, maxLength) {
  return z
    .string()
    .overwrite(sanitize)
    .max(maxLength, {
      error: `Use at most ${maxLength} characters`,
      abort: true,
    });
}

/** The server takes null for an empty optional field and refuses ''. */
export function convertEmptyToNull(text) {
  return text === '' ? null : text;
}

export function createLineSchema({maxLength, requiredMessage}) {
  return createTextSchema(sanitizeLine, maxLength).min(1, requiredMessage);
}

export function createAddressSchema(requiredMessage) {
  return createTextSchema(sanitizeAddress, MAX_ADDRESS_LENGTH).min(
    1,
    requiredMessage,
  );
}

export function createOptionalTextSchema(maxLength) {
  return createTextSchema(sanitizeText, maxLength).transform(
    convertEmptyToNull,
  );
}
