import {Buffer} from 'buffer';
import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

/** Returns the text of each text record, without a BOM or padding. */
export function decodeTextRecords(records) {
  return records
    .filter(record => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
    .map(record => decodePayload(record.payload).replaceAll('\0', '').trim());
}

export function encodeTextMessage(text) {
  return Ndef.encodeMessage([Ndef.textRecord(text)]);
}

// The library's own decoder ignores the UTF-16 flag.
function decodePayload(payload) {
  /* eslint-disable no-bitwise -- the status byte is a bit field */
  const isUtf16 = (payload[0] & UTF16_FLAG) !== 0;
  const languageLength = payload[0] & LANGUAGE_LENGTH_MASK;
  /* eslint-enable no-bitwise */
  const textBytes = payload.slice(1 + languageLength);
  return isUtf16 ? decodeUtf16(textBytes) : Buffer.from(textBytes).toString();
}

function decodeUtf16(bytes) {
  const buffer = Buffer.from(bytes.slice(0, bytes.length - (bytes.length % 2)));
  // NDEF text is big-endian unless it starts with a little-endian BOM.
  const isLittleEndian = buffer[0] === 0xff && buffer[1] === 0xfe;
  return (isLittleEndian ? buffer : buffer.swap16()).toString('utf16le');
}
