import fc from 'fast-check';
import { normalizeBankAccount, normalizeKennitala } from './bank.utils';

test.each([
  ['010190-1239', '0101901239'],
  [' 010190 1230 ', '0101901230'],
  ['010190–1239', '0101901239'],
  ['010190-123', null],
  ['010190-123x', null],
])('normalizeKennitala(%j) is %j', (text, expectedDigits) => {
  expect(normalizeKennitala(text)).toBe(expectedDigits);
});

test.each(['536-26-6634', '0536 26 006634', '536 - 26 - 6634', '053626006634'])(
  'pads the bank account %j',
  text => {
    expect(normalizeBankAccount(text)).toBe('0536-26-006634');
  },
);

test.each(['536266634', '536-266634', '00536-26-6634', '536-26-66a4', ''])(
  'rejects the bank account %j',
  text => {
    expect(normalizeBankAccount(text)).toBeNull();
  },
);

test('padding keeps the value of each group', () => {
  fc.assert(
    fc.property(fc.tuple(fc.nat(9999), fc.nat(99), fc.nat(999_999)), groups => {
      const account = normalizeBankAccount(groups.join('-'));
      expect(account).toMatch(/^\d{4}-\d{2}-\d{6}$/);
      expect(account?.split('-').map(Number)).toEqual(groups);
    }),
    { seed: 1 },
  );
});
