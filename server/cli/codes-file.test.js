import { expect, test } from 'vitest';
import { readCodes } from './codes-file.js';

test.each([
  ['a bare list', 'TEA-01\nTEA-02'],
  ['a list from Windows', '\ufeffTEA-01 \r\n\r\n\u00a0TEA-02\r\n'],
  ['an old Mac', 'Code\rTEA-01\rTEA-02\r'],
  [
    'a title and empty rows',
    'Vouchers,,\nSpring 2027,,\n,,\nNo,Voucher Code,Value\n1,TEA-01,5\n,,\n2,TEA-02,5\n',
  ],
  ['semicolons and decimal commas', 'sep=;\nValue;CODE\n2,50;TEA-01\n3;"TEA-02"\nTotal;2\n'],
  ['Unicode text', Buffer.from('\ufeffالقيمة\tالرمز\r\n٥\tTEA-٠١\r\n٥\tTEA-02\r\n', 'utf16le')],
  ['a legacy code page', Buffer.from('Café,code\nthé,TEA-01\nthé,TEA-02', 'latin1')],
  ['cells marked as text', 'promo_code\n\'TEA-01\n="TEA-02"\n'],
  ['a heading on every page', 'Code\nTEA-01\nCode\nTEA-02\n'],
])('%s gives the same codes', (kind, file) => {
  expect(readCodes(Buffer.from(file))).toEqual(['TEA-01', 'TEA-02']);
});

test('leading zeros stay, and a column can be named', () => {
  expect(readCodes(Buffer.from('Nr;Gutschein\n1;00123\n2;45678'), 'gutschein')).toEqual(['00123', '45678']);
});

test.each([
  ['', 'holds no codes'],
  ['Code\n', 'holds no codes'],
  ['PK\x03\x04', 'Save it as CSV'],
  ['TEA-01,5\nTEA-02,5', 'Line 1 has several columns'],
  ['Code,Voucher\nA-1,B-1', 'second column of codes'],
  ['Gutschein\nTEA-01\nTEA-02', 'Line 1: "Gutschein" does not look like the other codes'],
  ['Code\nTEA-01\nTEA-02\nValid until June', 'Line 4: "Valid until June" does not look'],
  ['Code\nTEA-01\n\nTEA-01', 'Line 4: "TEA-01" is also on line 2'],
  ['Code\n1.23457E+11\n', 'turned into a number'],
  ['Code\n45678\n123\n', 'drops leading zeros'],
  ['Code\n1234567890123450\n2234567890123450\n', 'rounds long numbers'],
  ['Code\nTEA-01\n=1+1', 'Line 3: "=1+1" is not a code'],
  ['Code\n"TEA-01\nTEA-02', 'Quote Not Closed'],
])('the file %j is refused: %s', (file, cause) => {
  expect(() => readCodes(Buffer.from(file))).toThrow(cause);
});
