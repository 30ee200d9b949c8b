import {checkSerial, serialFromBarcode} from './serial';

test.each(['OC5-20931', 'oc520931', ' OC5 20931 ', 'OC5–20931'])(
  '"%s" is the same unit as OC5-20931',
  actual => {
    expect(checkSerial('OC5-20931', actual)).toBe('matched');
  },
);

test.each(['0C5-20931', 'OC5-020931', 'OC5-2093'])(
  '"%s" is another unit',
  actual => {
    expect(checkSerial('OC5-20931', actual)).toBe('mismatch');
  },
);

test.each([
  ['a plain serial', ' AB-123\n'],
  ['a printed device identifier', '(01)00812345678901(11)260301(21)AB-123'],
  [
    'a printed identifier with a later field',
    '(01)00812345678901(21)AB-123(10)L7',
  ],
  ['an encoded identifier', '01008123456789011126030121AB-123'],
  [
    'an encoded identifier with a lot',
    ']d2010081234567890110LOT21\u001d21AB-123',
  ],
])('the serial is read from %s', (_, barcode) => {
  expect(serialFromBarcode(barcode, 'ZZ-999')).toBe('AB-123');
});

test('an ordered serial that only looks like a device identifier stays whole', () => {
  const serial = '01008123456789012177';
  expect(serialFromBarcode(serial, serial)).toBe(serial);
});
