import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';

interface MethodTileProps {
  icon: IconName;
  title: string;
  description: string;
  onPress(): void;
}

/** Takes half of a wrapping row. */
export default function MethodTile({
  icon,
  title,
  description,
  onPress,
}: MethodTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconBadge icon={icon} />
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: 2,
    padding: 14,
    borderRadius: RADIUS,
  },
  title: { marginTop: 10 },
});
