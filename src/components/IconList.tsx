import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconBadge from './IconBadge';

interface IconListProps {
  entries: { icon: IconName; text: string }[];
}

/** Short statements, each beside an icon. */
export default function IconList({ entries }: IconListProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {entries.map(({ icon, text }) => (
        <View key={icon} style={styles.entry}>
          {!isLargeText && <IconBadge icon={icon} />}
          <AppText variant="detail" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
