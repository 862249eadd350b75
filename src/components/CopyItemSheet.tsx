import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyTargets } from '../libs/hooks/useCopyTargets';
import { useErrorToast } from '../libs/hooks/useErrorToast';
import { useItemActions } from '../libs/hooks/useItemActions';
import { useToast } from '../libs/hooks/useToast';
import type { ListItem, ListView } from '../types/list';
import BottomSheet from './BottomSheet';
import ListPicker from './ListPicker';

interface CopyItemSheetProps {
  item: ListItem;
  isVisible: boolean;
  onClose(): void;
}

/** Copies `item` to the list that the user picks. */
export default function CopyItemSheet({
  item,
  isVisible,
  onClose,
}: CopyItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { copyItem } = useItemActions();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const targetLists = useCopyTargets(item);

  async function copyToList({ id, title }: ListView): Promise<void> {
    onClose();
    await copyItem(item, id);
    showToast({ message: t('listEditor.copied', { title }) });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('listEditor.copyTitle')}
      onClose={onClose}
    >
      <ListPicker
        lists={targetLists}
        onSelect={list => copyToList(list).catch(showErrorToast)}
      />
    </BottomSheet>
  );
}
