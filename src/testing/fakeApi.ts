import { createId } from '../libs/utils/id.utils';
import type {
  GiftListDetail,
  Idea,
  Item,
  LinkPreview,
  Product,
  Session,
  User,
} from '../types/generated';
import { createEmptyPreview } from './fakeServer/catalogRoutes';
import {
  Database,
  FAKE_API_URL,
  toDetail,
  type InviteRow,
  type ListRow,
} from './fakeServer/database';
import { createFakeNetwork, type FakeNetwork } from './fakeServer/network';

export { FAKE_API_URL };

export type ListSeed = Partial<ListRow['fields']> & { items?: Partial<Item>[] };

/** An in-memory server for every route of server/openapi.yaml, reached through an axios adapter. */
export interface FakeApi extends FakeNetwork {
  seedUser(fields?: Partial<User>): User;
  seedSession(user: User): Session;
  seedList(owner: User, fields?: ListSeed): GiftListDetail;
  seedMember(listId: string, user: User): void;
  seedInvite(
    listId: string,
    email: string,
    fields?: Partial<InviteRow>,
  ): InviteRow;
  seedIdeas(ideas: Partial<Idea>[]): Idea[];
  seedProduct(product: Omit<Product, 'brand'> & Partial<Product>): void;
  seedLinkPreview(preview: Partial<LinkPreview> & { url: string }): void;
  /** Reserves as a guest does: at most the remaining units, and without changing `updatedAt`. */
  reserve(itemId: string, units: number): void;
  /** The list as its owner gets it. */
  getList(listId: string): GiftListDetail | undefined;
  getLists(): GiftListDetail[];
  /** The code of the last mail to `email`. */
  getSignInCode(email: string): string;
  expireSessions(): void;
}

function requireValue<T>(value: T | undefined, description: string): T {
  if (value === undefined) {
    throw new Error(`the fake API has no ${description}`);
  }
  return value;
}

function createIdea(fields: Partial<Idea>, index: number): Idea {
  const imageKey = fields.imageKey ?? createId();
  return {
    id: createId(),
    name: `Idea ${index + 1}`,
    shop: 'Shop',
    url: `https://shop.example/ideas/${index + 1}`,
    priceIsk: 4990,
    imageKey,
    imageUrl: `${FAKE_API_URL}/media/${imageKey}`,
    category: 'design',
    occasions: ['wedding', 'confirmation', 'christmas', 'birthday'],
    ageMin: 0,
    ageMax: 120,
    ...fields,
  };
}

function toOwnerDetail(list: ListRow): GiftListDetail {
  return toDetail(list, list.fields.ownerId);
}

export function createFakeApi(): FakeApi {
  const db = new Database();

  function findList(listId: string): ListRow {
    return requireValue(db.lists.get(listId), `list ${listId}`);
  }

  function registerImage({ imageKey }: { imageKey?: string | null }): void {
    if (imageKey) {
      db.imageKeys.add(imageKey);
    }
  }

  return {
    ...createFakeNetwork(db),
    seedUser: fields => db.createUser(fields),
    seedSession: user => ({ token: db.createToken(user.id), user }),
    seedList(owner, { items = [], ...fields } = {}) {
      const list = db.createList(owner.id, fields);
      items.forEach(item => registerImage(db.appendItem(list, item)));
      return toOwnerDetail(list);
    },
    seedMember(listId, user) {
      findList(listId).memberIds.push(user.id);
    },
    seedInvite: (listId, email, fields) =>
      db.createInvite(findList(listId), email, fields),
    seedIdeas(ideas) {
      db.ideas = ideas.map(createIdea);
      db.ideas.forEach(registerImage);
      return db.ideas;
    },
    seedProduct(product) {
      const barcode = product.barcode.padStart(14, '0');
      db.products.push({ brand: null, ...product, barcode });
    },
    seedLinkPreview(preview) {
      const { url } = preview;
      db.linkPreviews.set(url, { ...createEmptyPreview(url), ...preview });
      registerImage(preview);
    },
    reserve(itemId, units) {
      const items = [...db.lists.values()].flatMap(list => list.items);
      const item = requireValue(
        items.find(({ id }) => id === itemId),
        `item ${itemId}`,
      );
      item.reservedUnits = Math.min(item.quantity, item.reservedUnits + units);
    },
    getList(listId) {
      const list = db.lists.get(listId);
      return list && toOwnerDetail(list);
    },
    getLists: () => [...db.lists.values()].map(toOwnerDetail),
    getSignInCode: email =>
      requireValue(db.codesByEmail.get(email), `code for ${email}`).code,
    expireSessions: () => db.userIdsByToken.clear(),
  };
}
