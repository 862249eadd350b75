import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useColors } from '../../libs/hooks/useColors';
import { useDevice } from '../../libs/hooks/useDevice';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useSettingsPrompt } from '../../libs/hooks/useSettingsPrompt';
import { useToast } from '../../libs/hooks/useToast';
import { GUTTER, RADIUS } from '../../libs/layout';
import QrCode, { type QrCodeHandle } from './QrCode';

interface QrPanelProps {
  listId: string;
  shareUrl: string;
}

export default function QrPanel({
  listId,
  shareUrl,
}: QrPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const api = useApi();
  const { photos, sharing } = useDevice();
  const offerSettings = useSettingsPrompt();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const qrCode = useRef<QrCodeHandle>(null);

  async function saveImage(): Promise<void> {
    const pngBase64 = await qrCode.current!.exportImage();
    if ((await photos.saveToLibrary(pngBase64)) === 'saved') {
      showToast({ message: t('share.imageSaved') });
    } else {
      await offerSettings(
        t('share.photosDeniedTitle'),
        t('share.photosDeniedMessage'),
      );
    }
  }

  async function shareCards(): Promise<void> {
    const uri = await api.downloadCards(listId);
    await sharing.shareFile({ uri, mimeType: 'application/pdf' });
  }

  const saving = useAction(() => saveImage().catch(showErrorToast));
  const printing = useAction(() => shareCards().catch(showErrorToast));

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <QrCode ref={qrCode} url={shareUrl} />
      <View style={styles.actions}>
        <Chip
          icon="download-outline"
          label={t('share.saveImage')}
          aria-busy={saving.isRunning}
          disabled={saving.isRunning}
          onPress={() => saving.run()}
        />
        <Chip
          icon={printing.isRunning ? 'hourglass-outline' : 'print-outline'}
          label={t('share.printCards')}
          aria-busy={printing.isRunning}
          disabled={printing.isRunning}
          onPress={() => printing.run()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 10,
    paddingTop: GUTTER,
    paddingBottom: 12,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
  },
});
