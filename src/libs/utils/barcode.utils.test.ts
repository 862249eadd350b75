import fc from 'fast-check';
import { isSameBarcode, normalizeBarcode } from './barcode.utils';

test.each([
  ['4006381333931', '4006381333931'],
  ['4 006381 333931', '4006381333931'],
  ['96385074', '96385074'],
  ['036000291452', '0036000291452'],
  ['0036000291452', '0036000291452'],
  ['4006381333932', null],
  ['0000000', null],
  ['', null],
])('normalizeBarcode(%j) is %j', (text, expectedBarcode) => {
  expect(normalizeBarcode(text)).toBe(expectedBarcode);
});

test('a UPC-A is the same product as its GTIN-14', () => {
  expect(isSameBarcode('036000291452', '00036000291452')).toBe(true);
});

test('exactly one check digit completes any code', () => {
  const digits = [...'0123456789'];
  const unit = fc.constantFrom(...digits);
  fc.assert(
    fc.property(fc.string({ unit, minLength: 7, maxLength: 13 }), prefix => {
      const validDigits = digits.filter(last =>
        normalizeBarcode(prefix + last),
      );
      expect(validDigits).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
