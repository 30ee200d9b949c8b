import type {SerialCheck} from '../completion';

/** Labels and people differ in case, spaces and dashes; none of them makes another unit. */
function essence(serial: string): string {
  return serial.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

export function checkSerial(
  expected: string,
  actual: string | null,
): SerialCheck {
  if (actual === null) {
    return 'unchecked';
  }
  return essence(expected) === essence(actual) ? 'matched' : 'mismatch';
}

const GROUP_SEPARATOR = '\u001d';

/** GS1 fields: the product (01), then any dates (11 to 17), lot (10) or model (240), then the serial (21). */
const ENCODED_UDI =
  /^(?:\]\w\d)?\|?01\d{14}\|?(?:1[1-7]\d{6}\|?|(?:10|240)[^|]+\|)*21([^|]+)/;
const PRINTED_UDI = /^\(01\)\d{14}.*\(21\)([^(]+)/;

/** A medical device's barcode is often a whole device identifier, of which the serial is one field. */
export function serialFromBarcode(barcode: string, expected: string): string {
  const fields = barcode.trim().split(GROUP_SEPARATOR).join('|');
  if (checkSerial(expected, fields) === 'matched') {
    return fields;
  }
  return (ENCODED_UDI.exec(fields) ?? PRINTED_UDI.exec(fields))?.[1] ?? fields;
}
