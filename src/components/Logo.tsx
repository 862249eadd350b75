import type { ReactElement } from 'react';
import { View } from 'react-native';
import LogoSvg from '../../assets/imgs/logo.svg';

interface LogoProps {
  size?: number;
}

export default function Logo({ size = 28 }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <LogoSvg width={size} height={size} />
    </View>
  );
}
