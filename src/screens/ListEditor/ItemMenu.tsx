import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CopyItemSheet from '../../components/CopyItemSheet';
import OptionSheet, { type Option } from '../../components/OptionSheet';
import { useCopyTargets } from '../../libs/hooks/useCopyTargets';
import type { ListItem } from '../../types/list';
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
  const [isCopySheetVisible, setIsCopySheetVisible] = useState(false);
  const copyTargets = useCopyTargets(item);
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
    copyTargets.length > 0 && {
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

  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        title={item.name}
        options={options.filter(option => option !== false)}
        onClose={onClose}
        onSelect={command =>
          command === 'copy'
            ? setIsCopySheetVisible(true)
            : onCommand(command, item)
        }
      />
      <CopyItemSheet
        item={item}
        isVisible={isCopySheetVisible}
        onClose={() => setIsCopySheetVisible(false)}
      />
    </>
  );
}
