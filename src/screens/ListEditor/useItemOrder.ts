import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useItemActions } from '../../libs/hooks/useItemActions';
import type { ListItem } from '../../types/list';

interface PendingMove {
  savedItems: ListItem[];
  movedItems: ListItem[];
}

interface ItemOrder {
  items: ListItem[];
  moveItem(fromIndex: number, toIndex: number): Promise<void>;
}

/** Shows a move while it is written to disk; a dropped row would otherwise jump back meanwhile. */
export function useItemOrder(savedItems: ListItem[]): ItemOrder {
  const itemActions = useItemActions();
  const showErrorToast = useErrorToast();
  const [pendingMove, setPendingMove] = useState<PendingMove | null>(null);
  const items =
    pendingMove?.savedItems === savedItems
      ? pendingMove.movedItems
      : savedItems;

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    const movedItems = reorderItems(items, fromIndex, toIndex);
    setPendingMove({ savedItems, movedItems });
    await itemActions.moveItem(items[fromIndex], toIndex).catch(showErrorToast);
    setPendingMove(null);
  }

  return { items, moveItem };
}
