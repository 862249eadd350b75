import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';

const MIN_WIDTH = 130;

interface MethodTileProps {
  icon: IconName;
  title: string;
  description: string;
  onPress(): void;
}

/** Takes half of a wrapping row, or all of it with large text. */
export default function MethodTile({
  icon,
  title,
  description,
  onPress,
}: MethodTileProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[
        styles.tile,
        { minWidth: MIN_WIDTH * fontScale, backgroundColor: colors.surface },
      ]}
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
