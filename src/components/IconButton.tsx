import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../libs/colors';
import { TOUCH_TARGET } from '../libs/layout';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
}

export default function IconButton({
  icon,
  label,
  size = 24,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
