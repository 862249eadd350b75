import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../libs/hooks/useConfirmation';
import { useDevice } from '../libs/hooks/useDevice';
import { useErrorToast } from '../libs/hooks/useErrorToast';
import { useToast } from '../libs/hooks/useToast';
import type { PhotoSource } from '../services/device.service';
import { withErrorCode } from '../services/error.service';
import OptionSheet, { type Option } from './OptionSheet';

interface PhotoSheetProps {
  isVisible: boolean;
  onPick(uri: string): void;
  /** Adds the option to remove the current photo. */
  onRemove?(): void;
  onClose(): void;
}

/** Gets a photo from the camera or the library, or explains why it cannot. */
export default function PhotoSheet({
  isVisible,
  onPick,
  onRemove,
  onClose,
}: PhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photos, permissions } = useDevice();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const options: Option<PhotoSource | 'remove'>[] = [
    { value: 'camera', icon: 'camera-outline', label: t('photo.camera.pick') },
    {
      value: 'library',
      icon: 'images-outline',
      label: t('photo.library.pick'),
    },
  ];
  if (onRemove) {
    options.push({
      value: 'remove',
      icon: 'trash-outline',
      label: t('photo.remove'),
      isDestructive: true,
    });
  }

  async function offerSettings(source: PhotoSource): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`photo.${source}.deniedTitle`),
      message: t(`photo.${source}.deniedMessage`),
      confirmLabel: t('scanner.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await withErrorCode(
      'photo_failed',
      photos.pickPhoto(source),
    );
    if (result.status === 'picked') {
      onPick(result.uri);
    } else if (result.status === 'denied') {
      await offerSettings(source);
    } else if (result.status === 'unavailable') {
      showToast({ message: t(`photo.${source}.unavailable`) });
    }
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('photo.title')}
      options={options}
      onClose={onClose}
      onSelect={value =>
        value === 'remove'
          ? onRemove?.()
          : pickPhoto(value).catch(showErrorToast)
      }
    />
  );
}
