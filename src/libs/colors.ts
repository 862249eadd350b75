const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  border: '#EAEAEA',
  /** Progress tracks and switches, which lie on `surface`. */
  track: '#DCDCDF',
  text: '#2A2A2A',
  mutedText: '#66666B',
  primary: '#2A2A2A',
  onPrimary: '#FFFFFF',
  /** Too light to carry text; use `accentText` on `accentTint` for that. */
  accent: '#E4760F',
  accentTint: '#FFE9D4',
  accentText: '#A34E00',
  danger: '#C0271D',
  dangerTint: '#FDECEA',
  onDanger: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#1C1C1E',
  surface: '#2A2A2A',
  border: '#38383A',
  track: '#48484B',
  text: '#F5F5F5',
  mutedText: '#A8A8AE',
  primary: '#FFFFFF',
  onPrimary: '#1C1C1E',
  accent: '#E4760F',
  accentTint: '#40280F',
  accentText: '#FFAD5C',
  danger: '#FF8F85',
  dangerTint: '#45201D',
  onDanger: '#1C1C1E',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light: lightColors, dark: darkColors };
