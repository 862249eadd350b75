import { normalizeEmail } from './account.utils';

test.each([
  [' Anna@Example.COM ', 'anna@example.com'],
  ['\u202aanna@example.com\u202c', 'anna@example.com'],
  ['Jón+jól@dæmi.is', 'jón+jól@dæmi.is'],
  ['anna', null],
  ['anna@example', null],
  ['anna@example..com', null],
  ['anna jons@example.com', null],
  ['a@example.com, b@example.com', null],
  [`${'a'.repeat(250)}@example.com`, null],
])('normalizeEmail(%j) is %j', (text, expectedEmail) => {
  expect(normalizeEmail(text)).toBe(expectedEmail);
});
