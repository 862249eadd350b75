import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';

interface AddItemProps {
  listId: string;
  isVisible: boolean;
  onClose(): void;
}

export default function AddItem({
  isVisible,
  onClose,
}: AddItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('listEditor.addGift')}
      onClose={onClose}
    />
  );
}
