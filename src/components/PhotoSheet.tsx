import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../libs/hooks/useDevice';
import { useErrorToast } from '../libs/hooks/useErrorToast';
import { useSettingsPrompt } from '../libs/hooks/useSettingsPrompt';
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
  const { photos } = useDevice();
  const offerSettings = useSettingsPrompt();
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

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await withErrorCode(
      'photo_failed',
      photos.pickPhoto(source),
    );
    if (result.status === 'picked') {
      onPick(result.uri);
    } else if (result.status === 'denied') {
      await offerSettings(
        t(`photo.${source}.deniedTitle`),
        t(`photo.${source}.deniedMessage`),
      );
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
