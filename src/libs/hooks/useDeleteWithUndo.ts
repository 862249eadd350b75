import { useTranslation } from 'react-i18next';
import { UNDO_WINDOW_MS } from '../../services/items.service';
import type { ListItem } from '../../types/list';
import { useErrorToast } from './useErrorToast';
import { useItemActions } from './useItemActions';
import { useToast } from './useToast';

/** Returns `deleteWithUndo`, which deletes an item and shows the undo toast. It rejects as `deleteItem` does. */
export function useDeleteWithUndo(): (item: ListItem) => Promise<void> {
  const { t } = useTranslation();
  const { deleteItem } = useItemActions();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async item => {
    const deletion = await deleteItem(item);
    async function undoDeletion(): Promise<void> {
      if (!(await deletion.undo())) {
        showToast({ message: t('listEditor.undoExpired') });
      }
    }
    showToast({
      message: t('listEditor.removed', { name: item.name }),
      durationMs: UNDO_WINDOW_MS,
      action: {
        label: t('common.undo'),
        onPress: () => undoDeletion().catch(showErrorToast),
      },
    });
  };
}
