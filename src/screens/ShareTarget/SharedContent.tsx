import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconBadge from '../../components/IconBadge';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';
import { getHostname } from '../../libs/utils/url.utils';
import type { RootStackParamList } from '../../types/navigation';

/** Shows what was shared, which tells the pickers of several shares apart. */
export default function SharedContent({
  text,
  url,
}: RootStackParamList['ShareTarget']): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const title = url ? getHostname(url) : text.trim();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <IconBadge icon={url ? 'link' : 'document-text-outline'} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={url ? 2 : undefined}
        >
          {url ?? t('shareTarget.noLink')}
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
