import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import Illustration from '../../components/Illustration';
import { useColors } from '../../libs/hooks/useColors';

/** The height that the form below the hero takes at the default text size. */
const FORM_HEIGHT = 440;
const MIN_ARTWORK_HEIGHT = 110;
const MAX_ARTWORK_HEIGHT = 260;

/** A gift among the four occasions, on a gradient that takes the height the form leaves. */
export default function SignInHero(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - FORM_HEIGHT - insets.top;
  const height = Math.max(
    MIN_ARTWORK_HEIGHT,
    Math.min(freeHeight, MAX_ARTWORK_HEIGHT),
  );
  const occasionSize = Math.max(height * 0.25, 40);

  return (
    <View aria-hidden style={[styles.hero, { paddingTop: insets.top + 16 }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="signInGradient" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accentTint} />
              <Stop offset="1" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#signInGradient)" />
        </Svg>
      </View>
      <View style={[styles.artwork, { height }]}>
        <View style={styles.column}>
          <Illustration name="ring" size={occasionSize} style={styles.left} />
          <Illustration name="christmasTree" size={occasionSize} />
        </View>
        <Illustration
          name="gift"
          size={Math.max(height * 0.6, 84)}
          style={styles.left}
        />
        <View style={styles.column}>
          <Illustration name="cake" size={occasionSize} style={styles.right} />
          <Illustration name="teddyBear" size={occasionSize} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingBottom: 16 },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  column: { alignSelf: 'stretch', justifyContent: 'space-between' },
  left: { transform: [{ rotate: '-7deg' }] },
  right: { transform: [{ rotate: '9deg' }] },
});
