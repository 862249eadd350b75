import { palettes, type ColorName } from './colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  test.each<[ColorName, ColorName]>([
    ['text', 'background'],
    ['text', 'surface'],
    ['text', 'accentTint'],
    ['text', 'dangerTint'],
    ['mutedText', 'background'],
    ['mutedText', 'surface'],
    ['onPrimary', 'primary'],
    ['accentText', 'accentTint'],
    ['accentText', 'surface'],
    ['danger', 'surface'],
    ['danger', 'dangerTint'],
    ['onDanger', 'danger'],
  ])('%s on %s meets WCAG AA', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
