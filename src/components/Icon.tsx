import Ionicons, {
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../libs/colors';
import { useColors } from '../libs/hooks/useColors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control around it carries the label. */
export default function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
