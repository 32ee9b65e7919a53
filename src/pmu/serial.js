export const MAX_SERIAL_LENGTH = 64;

const PRINTABLE_ASCII = /^[ -~]+$/;

/** Returns the canonical form of a typed or read serial, or null if invalid. */
export function parseSerial(text) {
  const serial = text.trim();
  const isValid =
    PRINTABLE_ASCII.test(serial) && serial.length <= MAX_SERIAL_LENGTH;
  return isValid ? serial.toUpperCase() : null;
}
