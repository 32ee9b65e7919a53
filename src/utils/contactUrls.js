// In "+44 (0)117 496 0123" the zero is not dialled.
const OPTIONAL_TRUNK_PREFIX = /^(\+[\d ]+)\(0\)/;

/** The comma makes the dialler pause before it sends an extension. */
export function createPhoneUrl(phone) {
  const dialString = phone
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(/[x#]/g, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}

/** Encodes `email`, so that a "?" or "&" in it cannot add a header field. */
export function createEmailUrl(email) {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
