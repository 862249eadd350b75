import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { PILL_RADIUS } from '../libs/layout';
import Icon, { type IconName } from './Icon';

/** An icon in a tinted circle. */
export default function IconBadge({ icon }: { icon: IconName }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
      <Icon name={icon} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
