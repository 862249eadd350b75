import { View } from 'react-native';
import LogoSvg from '../../assets/imgs/logo.svg';

type Props = { size?: number };

export default function Logo({ size = 28 }: Props): React.JSX.Element {
  return (
    <View aria-hidden>
      <LogoSvg width={size} height={size} />
    </View>
  );
}
