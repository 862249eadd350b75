import type { Idea } from '../../types/generated';

interface Tint {
  light: string;
  dark: string;
}

/** The background of an idea's picture. */
export const CATEGORY_TINTS: Record<Idea['category'], Tint> = {
  kitchen: { light: '#F7F0E0', dark: '#3A3426' },
  design: { light: '#FFEFE0', dark: '#403026' },
  outdoors: { light: '#E4F3E8', dark: '#26382D' },
  books: { light: '#FCE9EF', dark: '#402A33' },
  games: { light: '#EFE9FB', dark: '#332C47' },
  toys: { light: '#FFF5D1', dark: '#3F3820' },
  technology: { light: '#E4F0FB', dark: '#253545' },
  jewellery: { light: '#F8E8F7', dark: '#3C2A3E' },
  clothing: { light: '#E9EDFB', dark: '#2B3048' },
  wellness: { light: '#E0F4F2', dark: '#22393A' },
  experiences: { light: '#FFE8E2', dark: '#432B28' },
};
