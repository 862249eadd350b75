import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconBadge from '../../components/IconBadge';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';

/** Teaches the share target, which nothing else in the app reveals. */
export default function ShareTip(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <IconBadge icon="share-outline" />
      <View style={styles.text}>
        <AppText variant="detailStrong">{t('pasteLink.tipTitle')}</AppText>
        <AppText variant="caption" color="mutedText">
          {t('pasteLink.tipMessage')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 8,
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2 },
});
