import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import { useColors } from '../../libs/hooks/useColors';
import { PILL_RADIUS } from '../../libs/layout';

/** `progress` is from 0 to 1. */
export default function UploadProgress({
  progress,
}: {
  progress: number;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.pill,
        { backgroundColor: colors.background, borderColor: colors.track },
      ]}
    >
      <View style={styles.bar}>
        <ProgressBar percent={percent} />
      </View>
      <AppText variant="chip">{percent}%</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
  bar: { flex: 1 },
});
