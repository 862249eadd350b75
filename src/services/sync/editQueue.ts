import { createId } from '../../libs/utils/id.utils';
import type { Edit, QueuedEdit, RejectedEdit } from '../../types/edit';
import { ignoreError } from '../error.service';
import type { AccountFiles } from './accountFiles';
import { queuedEditSchema, rejectedEditSchema } from './fileFormats';

/**
 * The pending edits and the reports of rejected ones. Each is a file that is
 * written once, so a crash can damage only the one being written. Memory
 * changes after the disk has.
 */
export interface EditQueue {
  load(): Promise<void>;
  getEdits(): QueuedEdit[];
  getRejectedEdits(): RejectedEdit[];
  /** A deferred edit stays in the queue, and blocks later ones, until `releaseEdit`. */
  appendEdit(edit: Edit, isDeferred: boolean): Promise<QueuedEdit>;
  releaseEdit(edit: QueuedEdit): void;
  /** Returns the oldest edit unless it is deferred. */
  getNextEdit(): QueuedEdit | undefined;
  removeEdit(edit: QueuedEdit): Promise<void>;
  addRejectedEdit(rejectedEdit: RejectedEdit): Promise<void>;
  removeRejectedEdit(id: string): Promise<void>;
}

/** `onChange` gets the id of the list whose edits changed, or null when only the reports did. */
export function createEditQueue(
  files: AccountFiles,
  onChange: (listId: string | null) => void,
): EditQueue {
  let edits: QueuedEdit[] = [];
  let rejectedEdits: RejectedEdit[] = [];
  let lastSequence = 0;
  const deferredEditIds = new Set<string>();

  async function addRejectedEdit(rejectedEdit: RejectedEdit): Promise<void> {
    if (rejectedEdits.some(({ id }) => id === rejectedEdit.id)) {
      return;
    }
    // With a full disk, the report is still shown until the app restarts.
    await files
      .writeDocument('rejection', rejectedEdit.id, rejectedEdit)
      .catch(ignoreError);
    rejectedEdits = [...rejectedEdits, rejectedEdit];
    onChange(null);
  }

  async function loadRejectedEdits(): Promise<void> {
    const documents = await files.readDocuments(
      'rejection',
      rejectedEditSchema,
    );
    rejectedEdits = documents.flatMap(({ data }) => data ?? []);
    for (const { key } of documents.filter(({ data }) => data === null)) {
      await files.removeFile('rejection', key).catch(ignoreError);
    }
  }

  async function loadEdits(): Promise<void> {
    const documents = await files.readDocuments('edit', queuedEditSchema);
    // Skipping an intact edit would lose it, or send it later and out of order.
    const readError = documents.find(document => document.readError)?.readError;
    if (readError) {
      throw readError;
    }
    lastSequence = Math.max(0, ...documents.map(({ key }) => Number(key) || 0));
    edits = documents
      .flatMap(({ data }) => data ?? [])
      .sort((a, b) => a.sequence - b.sequence);
    for (const { key } of documents.filter(({ data }) => data === null)) {
      await addRejectedEdit({
        id: createId(),
        listId: null,
        itemName: null,
        code: 'storage_failed',
        reservedUnits: null,
      });
      await files.removeFile('edit', key).catch(ignoreError);
    }
  }

  return {
    addRejectedEdit,
    getEdits: () => edits,
    getRejectedEdits: () => rejectedEdits,

    async load() {
      await loadRejectedEdits();
      await loadEdits();
    },

    async appendEdit(edit, isDeferred) {
      lastSequence += 1;
      const queuedEdit = { ...edit, id: createId(), sequence: lastSequence };
      const key = String(queuedEdit.sequence);
      try {
        await files.writeDocument('edit', key, queuedEdit);
      } catch (error) {
        await files.removeFile('edit', key).catch(ignoreError);
        throw error;
      }
      if (isDeferred) {
        deferredEditIds.add(queuedEdit.id);
      }
      edits = [...edits, queuedEdit];
      onChange(edit.listId);
      return queuedEdit;
    },

    releaseEdit(edit) {
      deferredEditIds.delete(edit.id);
    },

    getNextEdit: () =>
      deferredEditIds.has(edits[0]?.id) ? undefined : edits[0],

    async removeEdit(edit) {
      await files.removeFile('edit', String(edit.sequence));
      edits = edits.filter(({ id }) => id !== edit.id);
      onChange(edit.listId);
    },

    async removeRejectedEdit(id) {
      rejectedEdits = rejectedEdits.filter(rejected => rejected.id !== id);
      onChange(null);
      await files.removeFile('rejection', id).catch(ignoreError);
    },
  };
}
