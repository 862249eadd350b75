import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import ListPicker from '../../components/ListPicker';
import OptionSheet, { type Option } from '../../components/OptionSheet';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useItemActions } from '../../libs/hooks/useItemActions';
import { useLists } from '../../libs/hooks/useLists';
import { useToast } from '../../libs/hooks/useToast';
import type { ListItem, ListView } from '../../types/list';
import type { ItemCommand, RunItemCommand } from './useItemCommands';

type MenuCommand = ItemCommand | 'copy';

interface ItemMenuProps {
  item: ListItem;
  items: ListItem[];
  isVisible: boolean;
  onCommand: RunItemCommand;
  onClose(): void;
}

/** Everything that can be done to an item without a gesture. */
export default function ItemMenu({
  item,
  items,
  isVisible,
  onCommand,
  onClose,
}: ItemMenuProps): ReactElement {
  const { t } = useTranslation();
  const { copyItem } = useItemActions();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isListPickerVisible, setIsListPickerVisible] = useState(false);
  const otherLists = useLists().lists.filter(
    list => list.status === 'active' && list.id !== item.listId,
  );
  const index = items.findIndex(({ id }) => id === item.id);

  const options: (Option<MenuCommand> | false)[] = [
    { value: 'edit', icon: 'create-outline', label: t('listEditor.edit') },
    item.url !== null && {
      value: 'openLink',
      icon: 'open-outline',
      label: t('listEditor.openLink'),
    },
    index > 1 && {
      value: 'moveToTop',
      icon: 'push-outline',
      label: t('listEditor.moveToTop'),
    },
    index > 0 && {
      value: 'moveUp',
      icon: 'arrow-up',
      label: t('listEditor.moveUp'),
    },
    index < items.length - 1 && {
      value: 'moveDown',
      icon: 'arrow-down',
      label: t('listEditor.moveDown'),
    },
    otherLists.length > 0 && {
      value: 'copy',
      icon: 'copy-outline',
      label: t('listEditor.copy'),
    },
    {
      value: 'delete',
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
    },
  ];

  async function copyToList({ id, title }: ListView): Promise<void> {
    setIsListPickerVisible(false);
    await copyItem(item, id);
    showToast({ message: t('listEditor.copied', { title }) });
  }

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title={item.name}
        options={options.filter(option => option !== false)}
        onClose={onClose}
        onSelect={command =>
          command === 'copy'
            ? setIsListPickerVisible(true)
            : onCommand(command, item)
        }
      />
      <BottomSheet
        isVisible={isListPickerVisible}
        title={t('listEditor.copyTitle')}
        onClose={() => setIsListPickerVisible(false)}
      >
        <ListPicker
          lists={otherLists}
          onSelect={list => copyToList(list).catch(showErrorToast)}
        />
      </BottomSheet>
    </>
  );
}
