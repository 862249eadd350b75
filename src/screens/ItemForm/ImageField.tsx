import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ErrorNotice from '../../components/ErrorNotice';
import IconBadge from '../../components/IconBadge';
import ItemImage from '../../components/ItemImage';
import Notice from '../../components/Notice';
import PhotoSheet from '../../components/PhotoSheet';
import Touchable from '../../components/Touchable';
import { useColors } from '../../libs/hooks/useColors';
import { useDevice } from '../../libs/hooks/useDevice';
import { RADIUS } from '../../libs/layout';
import UploadProgress from './UploadProgress';
import type { ItemPhoto } from './useItemPhoto';

export const IMAGE_HEIGHT = 176;
const IMAGE_INSET = 12;
/** A retry with the same photo would fail in the same way. */
const UNUSABLE_PHOTO_CODES = ['photo_failed', 'invalid_image', 'too_large'];

interface ImageFieldProps {
  imageKey: string | null;
  photo: ItemPhoto;
}

export default function ImageField({
  imageKey,
  photo,
}: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { CachedImage } = useDevice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasImage = imageKey !== null || photo.previewUri !== null;
  const isUnusable = UNUSABLE_PHOTO_CODES.includes(photo.error?.code ?? '');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      {hasImage ? (
        <View style={[styles.tile, { backgroundColor: colors.surface }]}>
          {photo.previewUri ? (
            <CachedImage uri={photo.previewUri} style={styles.image} />
          ) : (
            <ItemImage
              imageKey={imageKey}
              inset={0}
              placeholderSize={48}
              style={styles.image}
            />
          )}
          <View style={styles.controls}>
            {photo.isUploading && <UploadProgress progress={photo.progress} />}
            <Chip
              icon="camera-outline"
              label={t('photo.change')}
              aria-label={t('photo.changeLabel')}
              onPress={openSheet}
            />
          </View>
        </View>
      ) : (
        <Touchable
          aria-label={t('photo.add')}
          onPress={openSheet}
          style={[styles.placeholder, { borderColor: colors.track }]}
        >
          <IconBadge icon="camera-outline" />
          <AppText variant="detailStrong" style={styles.placeholderLabel}>
            {t('photo.add')}
          </AppText>
        </Touchable>
      )}
      {isUnusable && <ErrorNotice error={photo.error} />}
      {photo.error && !isUnusable && (
        <Notice
          tone="danger"
          message={t('photo.uploadFailed')}
          action={{ label: t('common.retry'), onPress: photo.retry }}
        />
      )}
      <PhotoSheet
        isVisible={isSheetVisible}
        onPick={photo.pickPhoto}
        onRemove={hasImage ? photo.removePhoto : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { height: IMAGE_HEIGHT, padding: IMAGE_INSET, borderRadius: RADIUS },
  image: { width: '100%', height: '100%' },
  controls: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  placeholder: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: IMAGE_INSET,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  placeholderLabel: { flexShrink: 1 },
});
