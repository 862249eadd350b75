import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useItemActions } from '../../libs/hooks/useItemActions';
import { useToast } from '../../libs/hooks/useToast';
import type { Idea } from '../../types/generated';
import type { ItemDraft, ListView } from '../../types/list';

function toItemDraft(idea: Idea): ItemDraft {
  return {
    name: idea.name,
    shop: idea.shop,
    url: idea.url,
    priceIsk: idea.priceIsk,
    isPriceEstimated: true,
    imageKey: idea.imageKey,
    quantity: 1,
    source: 'idea',
    ideaId: idea.id,
  };
}

/** Returns `addIdea`, which shows its result in a toast and ignores the second tap of a double tap. */
export function useAddIdea({
  id: listId,
  title,
}: ListView): (idea: Idea) => Promise<void> {
  const { t } = useTranslation();
  const { addItem } = useItemActions();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const pendingIdeaIds = useRef(new Set<string>());

  return useCallback(
    async idea => {
      if (pendingIdeaIds.current.has(idea.id)) {
        return;
      }
      pendingIdeaIds.current.add(idea.id);
      try {
        await addItem(listId, toItemDraft(idea));
        showToast({ message: t('itemForm.added', { title }) });
      } catch (error) {
        showErrorToast(error);
      } finally {
        pendingIdeaIds.current.delete(idea.id);
      }
    },
    [listId, title, addItem, showToast, showErrorToast, t],
  );
}
