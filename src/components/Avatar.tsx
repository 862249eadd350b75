import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { PILL_RADIUS } from '../libs/layout';
import AppText from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

/** The first letter of `name` in a tinted circle. Decorative. */
export default function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const colors = useColors();
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.accentTint },
      ]}
    >
      <AppText
        variant="header"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
