import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { RADIUS } from '../libs/layout';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconBadge from './IconBadge';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
  maxMessageLines?: number;
}

/** Outlined, which tells it from the filled rows that can be pressed. */
export default function InfoCard({
  icon,
  title,
  message,
  maxMessageLines,
}: InfoCardProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      {!isLargeText && <IconBadge icon={icon} />}
      <View style={styles.text}>
        {title ? (
          <AppText variant="detailStrong" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={maxMessageLines}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 13,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2 },
});
