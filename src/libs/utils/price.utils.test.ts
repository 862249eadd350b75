import fc from 'fast-check';
import { formatPrice, MAX_PRICE_ISK, parsePrice } from './price.utils';

test.each([
  '12990',
  '12.990',
  '12 990',
  '12\u00a0990',
  '12,990',
  '12990 kr.',
  '12.990kr',
  'kr. 12.990',
  'ISK 12,990',
  '12.990,-',
  '12.990.- kr.',
  '12.990,00',
  '12,990.00',
  '12989,50',
  ' 12.990 krónur ',
])('parses %j as 12990', text => {
  expect(parsePrice(text)).toBe(12990);
});

test.each([
  '',
  'kr.',
  'free',
  '-5',
  '1e3',
  '€20',
  '349 dkk',
  '12 99',
  '1.2.3',
  '1234.567',
  '5000-7000',
  '100.000.000',
])('rejects %j', text => {
  expect(parsePrice(text)).toBeNull();
});

test.each([
  [0, '0 kr.'],
  [990, '990 kr.'],
  [1_234_567, '1.234.567 kr.'],
])('formats %i as %s', (price, expectedText) => {
  expect(formatPrice(price)).toBe(expectedText);
});

test('parses every formatted price back', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_ISK), price => {
      expect(parsePrice(formatPrice(price))).toBe(price);
    }),
    { seed: 1 },
  );
});

test('gives null or a storable price for any input', () => {
  const unit = fc.constantFrom(...'0123456789.,- kr');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const price = parsePrice(text) ?? 0;
      expect(Number.isInteger(price)).toBe(true);
      expect(price).toBeGreaterThanOrEqual(0);
      expect(price).toBeLessThanOrEqual(MAX_PRICE_ISK);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
