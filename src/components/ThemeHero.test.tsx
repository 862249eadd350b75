import {
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import ThemeHero from './ThemeHero';
import ThemeOrnaments from './ThemeOrnaments';

function getTitleSize(title: string) {
  render(<ThemeHero theme="classic" title={title} />);
  return StyleSheet.flatten(screen.getByText(title).props.style).fontSize;
}

test("sets the title in the theme's heading font", () => {
  render(<ThemeHero theme="playful" title="Zosia ma 6 lat!" />);
  expect(screen.getByText('Zosia ma 6 lat!')).toHaveStyle({
    fontFamily: 'Baloo2-ExtraBold',
  });
});

test('shows the subtitle', () => {
  render(<ThemeHero theme="elegant" title="Jón" subtitle="17. júlí 2027" />);
  expect(screen.getByText('17. júlí 2027')).toBeVisible();
});

test("makes the editor's title a header", () => {
  render(<ThemeHero theme="elegant" title="Anna & Jón" variant="header" />);
  expect(screen.getByRole('header', { name: 'Anna & Jón' })).toBeVisible();
});

test('sets a long title smaller than a short one', () => {
  expect(getTitleSize('Þ'.repeat(80))).toBeLessThan(getTitleSize('Jól'));
});

test('hides the ornaments from screen readers', () => {
  render(<ThemeOrnaments theme="elegant" scale={1} />);
  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});
