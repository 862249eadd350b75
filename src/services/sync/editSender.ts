import { isEmptyObject } from '../../libs/utils/object.utils';
import type { QueuedEdit } from '../../types/edit';
import {
  createItem,
  deleteItem,
  moveItem,
  updateItem,
  type Item,
} from '../../types/generated';
import type { ApiOptions } from '../api.service';
import { toAppError, type AppError } from '../error.service';
import { isLocalImageKey, type ImageService } from '../images.service';
import { applyEdits, toListItem } from './listView';
import type { Replica } from './replica';

export function getEditImageKey(edit: QueuedEdit): string | null | undefined {
  if (edit.type === 'create') {
    return edit.draft.imageKey;
  }
  return edit.type === 'update' ? edit.patch.imageKey : undefined;
}

/** An undefined `imageKey` removes the field, so that an update keeps the stored image. */
function replaceImageKey(edit: QueuedEdit, imageKey?: string): QueuedEdit {
  if (edit.type === 'create') {
    return { ...edit, draft: { ...edit.draft, imageKey } };
  }
  if (edit.type === 'update') {
    const patch = { ...edit.patch, imageKey };
    if (imageKey === undefined) {
      delete patch.imageKey;
    }
    return { ...edit, patch };
  }
  return edit;
}

/** Returns the rest of an update whose quantity was refused, or null when nothing is left. */
function removeQuantity(edit: QueuedEdit): QueuedEdit | null {
  if (edit.type !== 'update' || edit.patch.quantity === undefined) {
    return null;
  }
  const patch = { ...edit.patch };
  delete patch.quantity;
  return isEmptyObject(patch) ? null : { ...edit, patch };
}

/** Resolves to the stored item when the route returns one. */
async function requestEdit(
  api: ApiOptions,
  edit: QueuedEdit,
): Promise<Item | null> {
  const { listId, itemId } = edit;
  const options = { ...api, path: { listId, itemId } };
  switch (edit.type) {
    case 'create': {
      const body = { ...edit.draft, id: itemId };
      return (await createItem({ ...options, body })).data;
    }
    case 'update':
      return (await updateItem({ ...options, body: edit.patch })).data;
    case 'move':
      await moveItem({ ...options, body: { afterItemId: edit.afterItemId } });
      return null;
    case 'delete':
      await deleteItem(options);
      return null;
  }
}

/**
 * Returns a function that sends one edit and removes it from the queue once
 * the server has accepted or rejected it. The function rejects, and the edit
 * stays queued, when the failure is temporary.
 */
export function createEditSender(
  api: ApiOptions,
  replica: Replica,
  images: ImageService,
): (edit: QueuedEdit) => Promise<void> {
  const { queue } = replica;

  function reportRejection(
    edit: QueuedEdit,
    { code, reservedUnits }: Pick<AppError, 'code' | 'reservedUnits'>,
  ): Promise<void> {
    const { listId, itemName } = edit;
    const id = `${edit.id}-${code === 'photo_failed' ? 'photo' : 'item'}`;
    return queue.addRejectedEdit({ id, listId, itemName, code, reservedUnits });
  }

  async function uploadEditPhoto(edit: QueuedEdit): Promise<QueuedEdit> {
    const localKey = getEditImageKey(edit);
    if (!localKey || !isLocalImageKey(localKey)) {
      return edit;
    }
    try {
      return replaceImageKey(edit, await images.uploadLocalPhoto(localKey));
    } catch (cause) {
      const error = toAppError(cause);
      if (!error.isPermanent && error.code !== 'photo_failed') {
        throw error;
      }
      await reportRejection(edit, {
        code: 'photo_failed',
        reservedUnits: null,
      });
      return replaceImageKey(edit);
    }
  }

  async function saveAcceptedEdit(
    edit: QueuedEdit,
    storedItem: Item | null,
  ): Promise<void> {
    const list = replica.getSnapshot(edit.listId)?.list;
    if (list) {
      const items = applyEdits(list.items, [edit]).map(item =>
        item.id === storedItem?.id ? toListItem(storedItem) : item,
      );
      await replica.saveSnapshot({ list: { ...list, items }, isStale: true });
    }
  }

  async function submitEdit(edit: QueuedEdit): Promise<void> {
    try {
      await saveAcceptedEdit(edit, await requestEdit(api, edit));
    } catch (cause) {
      const error = toAppError(cause);
      if (!error.isPermanent) {
        throw error;
      }
      const remainingEdit =
        error.code === 'already_reserved' && removeQuantity(edit);
      if (remainingEdit) {
        await submitEdit(remainingEdit);
      }
      await reportRejection(edit, error);
    }
  }

  return async edit => {
    // The upload can take a minute, so it runs outside the lock.
    const uploadedEdit = await uploadEditPhoto(edit);
    await replica.runExclusive(async () => {
      // Deleting or leaving a list discards its edits.
      if (queue.getNextEdit() === edit) {
        await submitEdit(uploadedEdit);
        await queue.removeEdit(edit);
      }
    });
  };
}
