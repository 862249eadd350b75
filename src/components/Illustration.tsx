import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { ImageStyle, StyleProp } from 'react-native';

const SOURCES = {
  gift: require('../../assets/imgs/illustrations/gift.png'),
  ring: require('../../assets/imgs/illustrations/ring.png'),
  cake: require('../../assets/imgs/illustrations/cake.png'),
  christmasTree: require('../../assets/imgs/illustrations/christmasTree.png'),
  teddyBear: require('../../assets/imgs/illustrations/teddyBear.png'),
  camera: require('../../assets/imgs/illustrations/camera.png'),
  envelope: require('../../assets/imgs/illustrations/envelope.png'),
  magnifier: require('../../assets/imgs/illustrations/magnifier.png'),
  offline: require('../../assets/imgs/illustrations/offline.png'),
  warning: require('../../assets/imgs/illustrations/warning.png'),
  handshake: require('../../assets/imgs/illustrations/handshake.png'),
  hourglass: require('../../assets/imgs/illustrations/hourglass.png'),
  lightBulb: require('../../assets/imgs/illustrations/lightBulb.png'),
  partyPopper: require('../../assets/imgs/illustrations/partyPopper.png'),
  locked: require('../../assets/imgs/illustrations/locked.png'),
};

export type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
  style?: StyleProp<ImageStyle>;
}

/** A decorative picture, hidden from screen readers. */
export default function Illustration({
  name,
  size = 96,
  style,
}: IllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={SOURCES[name]}
      style={[{ width: size, height: size }, style]}
    />
  );
}
