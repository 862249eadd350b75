import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Linking } from 'react-native';
import { useDeleteWithUndo } from '../../libs/hooks/useDeleteWithUndo';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useItemActions } from '../../libs/hooks/useItemActions';
import { useLatestRef } from '../../libs/hooks/useLatestRef';
import type { ListItem } from '../../types/list';

export type ItemCommand =
  | 'edit'
  | 'toggleFavourite'
  | 'openLink'
  | 'moveToTop'
  | 'moveUp'
  | 'moveDown'
  | 'delete';

/** Resolves to false after it has shown the command's error. */
export type RunItemCommand = (
  command: ItemCommand,
  item: ListItem,
) => Promise<boolean>;

/** Returns one function of stable identity, so that an edit re-renders only its own row. */
export function useItemCommands(
  items: ListItem[],
  moveItem: (fromIndex: number, toIndex: number) => Promise<void>,
): RunItemCommand {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemActions = useItemActions();
  const deleteWithUndo = useDeleteWithUndo();
  const showErrorToast = useErrorToast();

  async function moveBy(item: ListItem, offset: number): Promise<void> {
    const fromIndex = items.findIndex(({ id }) => id === item.id);
    const toIndex = Math.max(fromIndex + offset, 0);
    if (fromIndex === -1 || toIndex >= items.length) {
      return;
    }
    await moveItem(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('listEditor.moved', { position: toIndex + 1, total: items.length }),
    );
  }

  const handlers: Record<ItemCommand, (item: ListItem) => unknown> = {
    edit: ({ listId, id }) =>
      navigation.navigate('ItemForm', { listId, itemId: id }),
    toggleFavourite: itemActions.toggleFavourite,
    openLink: ({ url }) => url && Linking.openURL(url),
    moveToTop: item => moveBy(item, -items.length),
    moveUp: item => moveBy(item, -1),
    moveDown: item => moveBy(item, 1),
    delete: deleteWithUndo,
  };
  const latestHandlers = useLatestRef(handlers);

  return useCallback(
    async (command, item) => {
      try {
        await latestHandlers.current[command](item);
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [latestHandlers, showErrorToast],
  );
}
