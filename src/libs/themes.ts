import type { Occasion, Theme } from '../types/generated';

export type ThemeTokens = {
  heroColor: string;
  heroTextColor: string;
  pageColor: string;
  accentColor: string;
  /** PostScript name of a font in assets/fonts. */
  headingFont: string;
  radius: number;
};

/** `npm run generate:artwork` copies these tokens to the server. */
export const THEMES: Record<Theme, ThemeTokens> = {
  elegant: {
    heroColor: '#F3ECE0',
    heroTextColor: '#26231F',
    pageColor: '#FAF7F2',
    accentColor: '#7A5C25',
    headingFont: 'EBGaramond-Medium',
    radius: 4,
  },
  classic: {
    heroColor: '#16294D',
    heroTextColor: '#FFFFFF',
    pageColor: '#F4F6FA',
    accentColor: '#16294D',
    headingFont: 'Lora-SemiBold',
    radius: 10,
  },
  festive: {
    heroColor: '#0B2F2A',
    heroTextColor: '#FFF6E0',
    pageColor: '#FBF6EE',
    accentColor: '#A8231B',
    headingFont: 'Fraunces-SemiBold',
    radius: 14,
  },
  playful: {
    heroColor: '#FFD84D',
    heroTextColor: '#2B1A66',
    pageColor: '#FFF9E8',
    accentColor: '#5B34D6',
    headingFont: 'Baloo2-ExtraBold',
    radius: 22,
  },
};

export const THEME_NAMES = Object.keys(THEMES) as Theme[];

const DEFAULT_THEMES: Record<Occasion, Theme> = {
  wedding: 'elegant',
  confirmation: 'classic',
  christmas: 'festive',
  birthday: 'playful',
  other: 'classic',
};

export function getDefaultTheme(occasion: Occasion): Theme {
  return DEFAULT_THEMES[occasion];
}
