import { createId } from '../../libs/utils/id.utils';
import type {
  ErrorBody,
  GiftList,
  GiftListDetail,
  Idea,
  Invite,
  Item,
  LinkPreview,
  Product,
  User,
} from '../../types/generated';

export const FAKE_API_URL = 'https://oskastund.test';

export type ItemRow = Item & { isDeleted: boolean; reservedUnits: number };

export interface ListRow {
  fields: Omit<GiftList, 'role' | 'progress' | 'shareUrl'>;
  items: ItemRow[];
  /** The owner first. */
  memberIds: string[];
}

export type InviteRow = Invite & { token: string; inviterId: string };

export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: string, details: Partial<ErrorBody> = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}

/** The state of the in-memory API. */
export class Database {
  users = new Map<string, User>();
  userIdsByToken = new Map<string, string>();
  codesByEmail = new Map<string, { code: string; locale: User['locale'] }>();
  lists = new Map<string, ListRow>();
  invites: InviteRow[] = [];
  imageKeys = new Set<string>();
  ideas: Idea[] = [];
  products: Product[] = [];
  linkPreviews = new Map<string, LinkPreview>();
  private lastTime = 0;

  /** Strictly increasing, as `updatedAt` is. */
  createTimestamp(): string {
    this.lastTime = Math.max(Date.now(), this.lastTime + 1);
    return new Date(this.lastTime).toISOString();
  }

  createUser(fields: Partial<User> = {}): User {
    const user: User = {
      id: createId(),
      email: `user${this.users.size + 1}@example.com`,
      displayName: '',
      locale: 'en',
      createdAt: this.createTimestamp(),
      ...fields,
    };
    this.users.set(user.id, user);
    return user;
  }

  createToken(userId: string): string {
    const token = createId();
    this.userIdsByToken.set(token, userId);
    return token;
  }

  createList(ownerId: string, fields: Partial<ListRow['fields']>): ListRow {
    const createdAt = this.createTimestamp();
    const list: ListRow = {
      fields: {
        id: createId(),
        title: 'Wish list',
        greeting: null,
        occasion: 'wedding',
        eventDate: null,
        theme: 'elegant',
        guestLocale: 'en',
        slug: createSlug(),
        hasPassword: false,
        bankAccount: null,
        bankKennitala: null,
        bankNote: null,
        status: 'active',
        createdAt,
        updatedAt: createdAt,
        ...fields,
        ownerId,
      },
      items: [],
      memberIds: [ownerId],
    };
    this.lists.set(list.fields.id, list);
    return list;
  }

  appendItem(list: ListRow, fields: Partial<Item>): ItemRow {
    const item: ItemRow = {
      id: createId(),
      name: `Gift ${list.items.length + 1}`,
      url: null,
      shop: null,
      priceIsk: null,
      isPriceEstimated: false,
      imageKey: null,
      barcode: null,
      quantity: 1,
      favourite: false,
      note: null,
      source: 'manual',
      ideaId: null,
      createdAt: this.createTimestamp(),
      ...fields,
      listId: list.fields.id,
      sortIndex: list.items.length,
      isDeleted: false,
      reservedUnits: 0,
    };
    list.items.push(item);
    return item;
  }

  createInvite(
    list: ListRow,
    email: string,
    fields: Partial<InviteRow> = {},
  ): InviteRow {
    const invite: InviteRow = {
      id: createId(),
      listId: list.fields.id,
      email,
      status: 'pending',
      expiresAt: new Date(Date.now() + 14 * 86_400_000).toISOString(),
      token: createId(),
      inviterId: list.fields.ownerId,
      ...fields,
    };
    this.invites.push(invite);
    return invite;
  }

  findMemberLists(user: User): ListRow[] {
    return [...this.lists.values()].filter(list =>
      list.memberIds.includes(user.id),
    );
  }

  findMemberList(user: User, listId: string): ListRow {
    const list = this.lists.get(listId);
    if (!list?.memberIds.includes(user.id)) {
      throw new HttpError(404, 'list_not_found');
    }
    return list;
  }

  markUpdated(list: ListRow): void {
    list.fields.updatedAt = this.createTimestamp();
  }
}

export function createSlug(): string {
  return createId().slice(-10);
}

export function getActiveItems(list: ListRow): ItemRow[] {
  return list.items.filter(item => !item.isDeleted);
}

export function toItem(row: ItemRow): Item {
  const item: Item & Partial<ItemRow> = { ...row };
  delete item.isDeleted;
  delete item.reservedUnits;
  return item;
}

export function toSummary(list: ListRow, userId: string): GiftList {
  const items = getActiveItems(list);
  const totalUnits = items.reduce((sum, item) => sum + item.quantity, 0);
  const reservedUnits = items.reduce((sum, row) => sum + row.reservedUnits, 0);
  const reservedPercent = Math.round((100 * reservedUnits) / (totalUnits || 1));
  return {
    ...list.fields,
    shareUrl: `${FAKE_API_URL}/l/${list.fields.slug}`,
    role: list.fields.ownerId === userId ? 'owner' : 'comanager',
    progress: { reservedUnits, totalUnits, reservedPercent },
  };
}

export function toDetail(list: ListRow, userId: string): GiftListDetail {
  const items = getActiveItems(list).map(toItem);
  return { ...toSummary(list, userId), items };
}
