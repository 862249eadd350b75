import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import IconBadge from '../../components/IconBadge';

const EXPLANATIONS = [
  { icon: 'eye-off-outline', key: 'listEditor.noSpoilersYou' },
  { icon: 'people-outline', key: 'listEditor.noSpoilersGuests' },
  { icon: 'link-outline', key: 'listEditor.noSpoilersLink' },
] as const;

interface NoSpoilersSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export default function NoSpoilersSheet({
  isVisible,
  onClose,
}: NoSpoilersSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('listEditor.noSpoilersTitle')}
      onClose={onClose}
      footer={<Button label={t('listEditor.gotIt')} onPress={onClose} />}
    >
      {EXPLANATIONS.map(({ icon, key }) => (
        <View key={key} style={styles.row}>
          <IconBadge icon={icon} />
          <AppText variant="detail" style={styles.text}>
            {t(key)}
          </AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  text: { flex: 1 },
});
