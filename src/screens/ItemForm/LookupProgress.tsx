import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useColors } from '../../libs/hooks/useColors';
import { CONTROL_HEIGHT, GUTTER, RADIUS } from '../../libs/layout';
import { IMAGE_HEIGHT } from './ImageField';

interface LookupProgressProps {
  /** The host name or barcode that is being looked up. */
  subject: string;
  onSkip(): void;
}

/** The form's skeleton. */
export default function LookupProgress({
  subject,
  onSkip,
}: LookupProgressProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(t('itemForm.lookingUp'));
  return (
    <Screen
      title={t('itemForm.newTitle')}
      footer={
        <Button
          variant="secondary"
          label={t('itemForm.skipLookup')}
          onPress={onSkip}
        />
      }
    >
      <View style={[styles.status, { backgroundColor: colors.surface }]}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText variant="bodyStrong" isCentered style={styles.statusTitle}>
          {t('itemForm.lookingUp')}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {subject}
        </AppText>
      </View>
      <Skeleton style={styles.fields}>
        <FieldSkeleton />
        <View style={styles.row}>
          <FieldSkeleton />
          <FieldSkeleton />
        </View>
        <FieldSkeleton />
      </Skeleton>
    </Screen>
  );
}

function FieldSkeleton(): ReactElement {
  return (
    <View style={styles.field}>
      <SkeletonBlock style={styles.label} />
      <SkeletonBlock style={styles.input} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: IMAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: GUTTER,
    borderRadius: RADIUS,
  },
  statusTitle: { marginTop: 12 },
  fields: { gap: GUTTER },
  row: { flexDirection: 'row', gap: 12 },
  field: { flexGrow: 1, gap: 9 },
  label: { width: 64, height: 12, marginTop: 3 },
  input: { height: CONTROL_HEIGHT },
});
