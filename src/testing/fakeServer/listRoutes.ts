import { createId } from '../../libs/utils/id.utils';
import type { GiftListPatch } from '../../types/generated';
import {
  createSlug,
  FAKE_API_URL,
  getActiveItems,
  HttpError,
  toDetail,
  toSummary,
  type ListRow,
} from './database';
import type { Routes } from './route';

function toListFields({
  password,
  ...fields
}: GiftListPatch): Partial<ListRow['fields']> {
  return password === undefined
    ? fields
    : { ...fields, hasPassword: password !== null };
}

export const listRoutes = {
  getLists: {
    pattern: 'GET /lists',
    handle: ({ db, user }) => ({
      lists: db.findMemberLists(user).map(list => toSummary(list, user.id)),
    }),
  },
  createList: {
    pattern: 'POST /lists',
    status: 201,
    handle({ db, user, body }) {
      const list =
        db.lists.get(body.id ?? '') ??
        db.createList(user.id, toListFields(body));
      return toDetail(list, user.id);
    },
  },
  getList: {
    pattern: 'GET /lists/{listId}',
    handle: ({ db, user, path }) =>
      toDetail(db.findMemberList(user, path.listId), user.id),
  },
  updateList: {
    pattern: 'PATCH /lists/{listId}',
    handle({ db, user, path, body }) {
      const list = db.findMemberList(user, path.listId);
      Object.assign(list.fields, toListFields(body));
      db.markUpdated(list);
      return toDetail(list, user.id);
    },
  },
  deleteList: {
    pattern: 'DELETE /lists/{listId}',
    handle({ db, user, path }) {
      if (db.findMemberList(user, path.listId).fields.ownerId !== user.id) {
        throw new HttpError(403, 'forbidden');
      }
      db.lists.delete(path.listId);
    },
  },
  replaceListSlug: {
    pattern: 'POST /lists/{listId}/slug',
    handle({ db, user, path }) {
      const list = db.findMemberList(user, path.listId);
      list.fields.slug = createSlug();
      db.markUpdated(list);
      return toDetail(list, user.id);
    },
  },
  duplicateList: {
    pattern: 'POST /lists/{listId}/duplicate',
    status: 201,
    handle({ db, user, path }) {
      const original = db.findMemberList(user, path.listId);
      const createdAt = db.createTimestamp();
      const copy = db.createList(user.id, {
        ...original.fields,
        id: createId(),
        slug: createSlug(),
        eventDate: null,
        status: 'active',
        createdAt,
        updatedAt: createdAt,
      });
      for (const item of getActiveItems(original)) {
        db.appendItem(copy, { ...item, id: createId() });
      }
      return toDetail(copy, user.id);
    },
  },
  createMemberViewUrl: {
    pattern: 'POST /lists/{listId}/member-view-url',
    handle({ db, user, path }) {
      const { slug } = db.findMemberList(user, path.listId).fields;
      return { url: `${FAKE_API_URL}/member-view/${slug}` };
    },
  },
  getListCards: {
    pattern: 'GET /lists/{listId}/cards.pdf',
    handle({ db, user, path }) {
      db.findMemberList(user, path.listId);
      return new Blob(['%PDF-1.4']);
    },
  },
} satisfies Partial<Routes>;
