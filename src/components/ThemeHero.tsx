import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  getFooterHeight,
  hasSideLayers,
  SIDE_WIDTH_RATIO,
} from '../libs/ornaments';
import { THEMES } from '../libs/themes';
import { fonts } from '../libs/typography';
import type { Theme } from '../types/generated';
import ThemeOrnaments from './ThemeOrnaments';

const VARIANTS = {
  tile: { minHeight: 76, ornamentScale: 0.48, titleSize: 20, padding: 10 },
  header: { minHeight: 104, ornamentScale: 0.68, titleSize: 26, padding: 14 },
  card: { minHeight: 116, ornamentScale: 0.7, titleSize: 27, padding: 16 },
  linkCard: { minHeight: 0, ornamentScale: 0.75, titleSize: 30, padding: 10 },
};

type Variant = keyof typeof VARIANTS;

const MAX_TITLE_LINES: Partial<Record<Variant, number>> = {
  tile: 1,
  linkCard: 4,
};

/** The text has to fit between the ornaments, so it follows the system text size only this far. */
const MAX_FONT_MULTIPLIER = 1.5;

interface ThemeHeroProps {
  theme: Theme;
  title: string;
  subtitle?: string;
  variant?: Variant;
  style?: StyleProp<ViewStyle>;
}

/** A list's title on its theme's artwork. The height grows with the text. */
export default function ThemeHero({
  theme,
  title,
  subtitle,
  variant = 'card',
  style,
}: ThemeHeroProps): ReactElement {
  const { heroColor, heroTextColor, headingFont } = THEMES[theme];
  const { minHeight, ornamentScale, titleSize, padding } = VARIANTS[variant];
  // The link card previews an image: its proportions and text size are fixed.
  const isLinkCard = variant === 'linkCard';
  const fontSize = Math.round(titleSize * getTitleScale(title, variant));
  const footerHeight = Math.round(getFooterHeight(theme) * ornamentScale);
  const sidePercent = hasSideLayers(theme) ? SIDE_WIDTH_RATIO * 100 : 6;

  return (
    <View
      style={[
        styles.hero,
        isLinkCard && styles.linkCard,
        { minHeight, backgroundColor: heroColor },
        style,
      ]}
    >
      <ThemeOrnaments theme={theme} scale={ornamentScale} />
      <View
        style={{
          paddingHorizontal: `${sidePercent}%`,
          paddingTop: padding,
          paddingBottom: Math.max(padding, footerHeight + padding / 2),
        }}
      >
        <Text
          accessibilityRole={variant === 'header' ? 'header' : undefined}
          allowFontScaling={!isLinkCard}
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          numberOfLines={MAX_TITLE_LINES[variant]}
          adjustsFontSizeToFit={variant in MAX_TITLE_LINES}
          style={[
            styles.title,
            {
              color: heroTextColor,
              fontFamily: headingFont,
              fontSize,
              lineHeight: Math.round(fontSize * 1.3),
            },
          ]}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            allowFontScaling={!isLinkCard}
            maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
            style={[styles.subtitle, { color: heroTextColor }]}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** Long titles shrink to take fewer lines, and long words to stay unbroken. */
function getTitleScale(title: string, variant: Variant): number {
  if (variant === 'tile') {
    return title.length > 8 ? 0.8 : 1;
  }
  const maxWordLength = Math.max(...title.split(' ').map(word => word.length));
  if (title.length > 40 || maxWordLength > 15) {
    return variant === 'linkCard' ? 0.5 : 0.68;
  }
  if (title.length > 18 || maxWordLength > 11) {
    return variant === 'linkCard' ? 0.68 : 0.82;
  }
  return 1;
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'center', overflow: 'hidden' },
  linkCard: { width: '100%', aspectRatio: 1200 / 630 },
  title: {
    // iOS clips accents above a first line that is lower than the font's own.
    paddingTop: 6,
    marginTop: -6,
    textAlign: 'center',
    includeFontPadding: false,
  },
  subtitle: {
    marginTop: 2,
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.2,
    textAlign: 'center',
  },
});
