import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../libs/colors';
import { useColors } from '../libs/hooks/useColors';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../libs/typography';

/** Headings are large already. At the full scale their words would break on a narrow phone. */
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  section: 1.6,
  header: 1.3,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
