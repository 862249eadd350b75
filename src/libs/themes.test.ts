import serverThemes from '../../server/internal/theme/themes.json';
import { getDefaultTheme, THEMES } from './themes';

test.each([
  ['wedding', 'elegant'],
  ['confirmation', 'classic'],
  ['christmas', 'festive'],
  ['birthday', 'playful'],
  ['other', 'classic'],
] as const)('the default theme for %s is %s', (occasion, expected) => {
  expect(getDefaultTheme(occasion)).toBe(expected);
});

test("the server's generated tokens equal the app's", () => {
  expect(serverThemes).toEqual(THEMES);
});
