import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import IconList from '../../components/IconList';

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
      <IconList
        entries={[
          { icon: 'eye-off-outline', text: t('listEditor.noSpoilersYou') },
          { icon: 'people-outline', text: t('listEditor.noSpoilersGuests') },
          { icon: 'link-outline', text: t('listEditor.noSpoilersLink') },
        ]}
      />
    </BottomSheet>
  );
}
