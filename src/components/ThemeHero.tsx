import { StyleSheet, Text, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  getFooterHeight,
  hasSideLayers,
  SIDE_WIDTH_RATIO,
} from '../libs/ornaments';
import { THEMES } from '../libs/themes';
import type { Theme } from '../types/generated';
import ThemeOrnaments from './ThemeOrnaments';

const VARIANTS = {
  tile: { minHeight: 76, ornamentScale: 0.45, titleSize: 18, padding: 10 },
  header: { minHeight: 104, ornamentScale: 0.66, titleSize: 26, padding: 14 },
  card: { minHeight: 116, ornamentScale: 0.72, titleSize: 27, padding: 16 },
  linkCard: { minHeight: 0, ornamentScale: 0.75, titleSize: 30, padding: 10 },
};

/** Titles are large already, so they follow the system text size only this far. */
const MAX_TITLE_FONT_MULTIPLIER = 1.5;

type Props = {
  theme: Theme;
  title: string;
  subtitle?: string;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
};

/** A list's title on its theme's artwork. The height grows with the text. */
export default function ThemeHero({
  theme,
  title,
  subtitle,
  variant = 'card',
  style,
}: Props): React.JSX.Element {
  const { heroColor, heroTextColor, headingFont } = THEMES[theme];
  const { minHeight, ornamentScale, titleSize, padding } = VARIANTS[variant];
  // The link card previews an image: its proportions and text size are fixed.
  const isLinkCard = variant === 'linkCard';
  const fontSize = Math.round(titleSize * getTitleScale(title, isLinkCard));
  const footerHeight = getFooterHeight(theme) * ornamentScale;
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
          maxFontSizeMultiplier={MAX_TITLE_FONT_MULTIPLIER}
          numberOfLines={isLinkCard ? 4 : undefined}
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
            style={[styles.subtitle, { color: heroTextColor }]}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function getTitleScale(title: string, isLinkCard: boolean): number {
  const characterCount = [...title].length;
  if (characterCount > 40) {
    return isLinkCard ? 0.5 : 0.68;
  }
  if (characterCount > 18) {
    return isLinkCard ? 0.68 : 0.82;
  }
  return 1;
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'center', overflow: 'hidden' },
  linkCard: { width: '100%', aspectRatio: 1200 / 630 },
  title: { textAlign: 'center', includeFontPadding: false },
  subtitle: {
    marginTop: 2,
    fontFamily: 'Inter-Regular',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.2,
    textAlign: 'center',
  },
});
