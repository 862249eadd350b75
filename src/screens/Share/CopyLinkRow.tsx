import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { useDevice } from '../../libs/hooks/useDevice';
import { useToast } from '../../libs/hooks/useToast';
import { CONTROL_HEIGHT, GUTTER, RADIUS } from '../../libs/layout';

export default function CopyLinkRow({
  shareUrl,
}: {
  shareUrl: string;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { clipboard } = useDevice();
  const showToast = useToast();
  const displayUrl = shareUrl.replace(/^https?:\/\//, '');

  function copyLink(): void {
    clipboard.writeText(shareUrl);
    showToast({ message: t('share.copied') });
  }

  return (
    <Touchable
      aria-label={`${t('share.copy')}, ${displayUrl}`}
      onPress={copyLink}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <AppText
        variant="detail"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.url}
      >
        {displayUrl}
      </AppText>
      <AppText variant="detailStrong" color="accentText">
        {t('share.copy')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
  },
  // The system font: Inter's contextual alternates would draw the "2x9" of a slug as "2×9".
  url: { flex: 1, fontFamily: undefined },
});
