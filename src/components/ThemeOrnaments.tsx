import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ClassicBand from '../../assets/themes/classic-band.svg';
import ElegantLeft from '../../assets/themes/elegant-left.svg';
import ElegantRight from '../../assets/themes/elegant-right.svg';
import FestiveAurora from '../../assets/themes/festive-aurora.svg';
import FestiveLeft from '../../assets/themes/festive-left.svg';
import FestiveRight from '../../assets/themes/festive-right.svg';
import FestiveSnow from '../../assets/themes/festive-snow.svg';
import PlayfulLeft from '../../assets/themes/playful-left.svg';
import PlayfulRight from '../../assets/themes/playful-right.svg';
import { layOutOrnaments, SIDE_WIDTH_RATIO } from '../libs/ornaments';
import type { Theme } from '../types/generated';

const LAYER_COMPONENTS = {
  'classic-band': ClassicBand,
  'elegant-left': ElegantLeft,
  'elegant-right': ElegantRight,
  'festive-aurora': FestiveAurora,
  'festive-left': FestiveLeft,
  'festive-right': FestiveRight,
  'festive-snow': FestiveSnow,
  'playful-left': PlayfulLeft,
  'playful-right': PlayfulRight,
};

interface ThemeOrnamentsProps {
  theme: Theme;
  /** Points per ornament unit. */
  scale: number;
}

/** Fills its parent with the theme's ornaments. */
function ThemeOrnaments({ theme, scale }: ThemeOrnamentsProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const sideWidth = size.width * SIDE_WIDTH_RATIO;
  const tiles =
    size.width > 0 ? layOutOrnaments(theme, { ...size, scale, sideWidth }) : [];

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {tiles.map(({ name, ...frame }, index) => {
        const Layer = LAYER_COMPONENTS[name];
        return (
          <View key={`${name}-${index}`} style={[styles.tile, frame]}>
            <Layer width="100%" height="100%" />
          </View>
        );
      })}
    </View>
  );
}

export default memo(ThemeOrnaments);

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  tile: { position: 'absolute' },
});
