// @ts-nocheck
// Generated from server/openapi.yaml by `npm run generate:api`.

import * as z from 'zod';

export const zErrorBody = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    reservedUnits: z.int().optional()
});

export const zLocale = z.enum([
    'is',
    'en',
    'pl'
]);

export const zOccasion = z.enum([
    'wedding',
    'confirmation',
    'christmas',
    'birthday',
    'other'
]);

export const zTheme = z.enum([
    'elegant',
    'classic',
    'festive',
    'playful'
]);

export const zListStatus = z.enum(['active', 'archived']);

export const zRole = z.enum(['owner', 'comanager']);

export const zItemSource = z.enum([
    'link',
    'share',
    'scan',
    'photo',
    'idea',
    'manual'
]);

export const zAgeBand = z.enum([
    '0-2',
    '3-5',
    '6-9',
    '10-12',
    '13-17',
    '18-'
]);

export const zPriceBand = z.enum([
    '0-5000',
    '5001-10000',
    '10001-25000',
    '25001-'
]);

export const zSignInCodeRequest = z.object({
    email: z.string().max(254),
    locale: zLocale.optional()
});

export const zSignInVerification = z.object({
    email: z.string().max(254),
    code: z.string()
});

export const zUser = z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    locale: zLocale,
    createdAt: z.iso.datetime()
});

export const zSession = z.object({
    token: z.string(),
    user: zUser
});

export const zUserPatch = z.object({
    displayName: z.string().max(60).optional(),
    locale: zLocale.optional()
});

/**
 * Totals over the items that are not deleted.
 */
export const zProgress = z.object({
    reservedUnits: z.int(),
    totalUnits: z.int(),
    reservedPercent: z.int()
});

export const zGiftList = z.object({
    id: z.string(),
    ownerId: z.string(),
    title: z.string(),
    greeting: z.string().nullable(),
    occasion: zOccasion,
    eventDate: z.string().nullable(),
    theme: zTheme,
    guestLocale: zLocale,
    slug: z.string(),
    shareUrl: z.string(),
    role: zRole,
    hasPassword: z.boolean(),
    bankAccount: z.string().nullable(),
    bankKennitala: z.string().nullable(),
    bankNote: z.string().nullable(),
    status: zListStatus,
    progress: zProgress,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime()
});

export const zGiftListCollection = z.object({
    lists: z.array(zGiftList)
});

export const zNewGiftList = z.object({
    id: z.string().optional(),
    title: z.string().min(1).max(80),
    greeting: z.string().max(500).nullish(),
    occasion: zOccasion,
    eventDate: z.string().nullish(),
    theme: zTheme,
    guestLocale: zLocale,
    password: z.string().min(4).max(64).nullish(),
    bankAccount: z.string().nullish(),
    bankKennitala: z.string().nullish(),
    bankNote: z.string().max(300).nullish()
});

export const zGiftListPatch = z.object({
    title: z.string().min(1).max(80).optional(),
    greeting: z.string().max(500).nullish(),
    occasion: zOccasion.optional(),
    eventDate: z.string().nullish(),
    theme: zTheme.optional(),
    guestLocale: zLocale.optional(),
    password: z.string().min(4).max(64).nullish(),
    bankAccount: z.string().nullish(),
    bankKennitala: z.string().nullish(),
    bankNote: z.string().max(300).nullish(),
    status: zListStatus.optional()
});

export const zMemberViewUrl = z.object({
    url: z.string()
});

export const zItem = z.object({
    id: z.string(),
    listId: z.string(),
    name: z.string(),
    url: z.string().nullable(),
    shop: z.string().nullable(),
    priceIsk: z.int().nullable(),
    isPriceEstimated: z.boolean(),
    imageKey: z.string().nullable(),
    barcode: z.string().nullable(),
    quantity: z.int(),
    favourite: z.boolean(),
    note: z.string().nullable(),
    sortIndex: z.int(),
    source: zItemSource,
    ideaId: z.string().nullable(),
    createdAt: z.iso.datetime()
});

export const zGiftListDetail = zGiftList.and(z.object({
    items: z.array(zItem)
}));

export const zAccountExport = z.object({
    user: zUser,
    lists: z.array(zGiftListDetail)
});

export const zNewItem = z.object({
    id: z.string(),
    name: z.string().min(1).max(120),
    url: z.string().max(2048).nullish(),
    shop: z.string().max(80).nullish(),
    priceIsk: z.int().gte(0).lte(99999999).nullish(),
    isPriceEstimated: z.boolean().optional(),
    imageKey: z.string().nullish(),
    barcode: z.string().nullish(),
    quantity: z.int().gte(1).lte(99),
    favourite: z.boolean().optional(),
    note: z.string().max(300).nullish(),
    source: zItemSource,
    ideaId: z.string().nullish()
});

export const zItemPatch = z.object({
    name: z.string().min(1).max(120).optional(),
    url: z.string().max(2048).nullish(),
    shop: z.string().max(80).nullish(),
    priceIsk: z.int().gte(0).lte(99999999).nullish(),
    imageKey: z.string().nullish(),
    barcode: z.string().nullish(),
    quantity: z.int().gte(1).lte(99).optional(),
    favourite: z.boolean().optional(),
    note: z.string().max(300).nullish()
});

export const zItemMove = z.object({
    afterItemId: z.string().nullable()
});

export const zMember = z.object({
    userId: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: zRole,
    addedAt: z.iso.datetime()
});

export const zNewInvite = z.object({
    email: z.string().max(254)
});

export const zInvite = z.object({
    id: z.string(),
    listId: z.string(),
    email: z.string(),
    status: z.enum([
        'pending',
        'accepted',
        'revoked',
        'expired'
    ]),
    expiresAt: z.iso.datetime()
});

export const zMemberCollection = z.object({
    members: z.array(zMember),
    invites: z.array(zInvite)
});

export const zReceivedInvite = z.object({
    token: z.string(),
    listTitle: z.string(),
    occasion: zOccasion,
    theme: zTheme,
    eventDate: z.string().nullable(),
    inviterName: z.string(),
    expiresAt: z.iso.datetime()
});

export const zReceivedInviteCollection = z.object({
    invites: z.array(zReceivedInvite)
});

export const zUploadedImage = z.object({
    imageKey: z.string()
});

export const zLinkPreviewRequest = z.object({
    url: z.string().max(2048)
});

export const zLinkPreview = z.object({
    url: z.string(),
    name: z.string().nullable(),
    shop: z.string().nullable(),
    priceIsk: z.int().nullable(),
    imageKey: z.string().nullable()
});

export const zProduct = z.object({
    barcode: z.string(),
    name: z.string(),
    brand: z.string().nullable()
});

export const zIdea = z.object({
    id: z.string(),
    name: z.string(),
    shop: z.string(),
    url: z.string(),
    priceIsk: z.int(),
    imageKey: z.string(),
    imageUrl: z.string(),
    category: z.enum([
        'kitchen',
        'design',
        'outdoors',
        'books',
        'games',
        'toys',
        'technology',
        'jewellery',
        'clothing',
        'wellness',
        'experiences'
    ]),
    occasions: z.array(zOccasion),
    ageMin: z.int(),
    ageMax: z.int()
});

export const zIdeaCollection = z.object({
    ideas: z.array(zIdea)
});

export const zListId = z.string();

export const zItemId = z.string();

export const zRequestSignInCodeBody = zSignInCodeRequest;

/**
 * The SMTP server accepted the mail.
 */
export const zRequestSignInCodeResponse = z.void();

export const zVerifySignInCodeBody = zSignInVerification;

/**
 * The new session.
 */
export const zVerifySignInCodeResponse = zSession;

/**
 * The session has ended.
 */
export const zSignOutResponse = z.void();

/**
 * The account is deleted.
 */
export const zDeleteAccountResponse = z.void();

/**
 * The account.
 */
export const zGetAccountResponse = zUser;

export const zUpdateAccountBody = zUserPatch;

/**
 * The account.
 */
export const zUpdateAccountResponse = zUser;

/**
 * The account and every list of which it is a member.
 */
export const zExportAccountResponse = zAccountExport;

/**
 * The pending invites to the account's email address.
 */
export const zGetReceivedInvitesResponse = zReceivedInviteCollection;

/**
 * Every list of which the caller is a member, without items.
 */
export const zGetListsResponse = zGiftListCollection;

export const zCreateListBody = zNewGiftList;

/**
 * The list with its items.
 */
export const zCreateListResponse = zGiftListDetail;

export const zDeleteListPath = z.object({
    listId: z.string()
});

/**
 * The list is deleted.
 */
export const zDeleteListResponse = z.void();

export const zGetListPath = z.object({
    listId: z.string()
});

/**
 * The list with its items.
 */
export const zGetListResponse = zGiftListDetail;

export const zUpdateListBody = zGiftListPatch;

export const zUpdateListPath = z.object({
    listId: z.string()
});

/**
 * The list with its items.
 */
export const zUpdateListResponse = zGiftListDetail;

export const zReplaceListSlugPath = z.object({
    listId: z.string()
});

/**
 * The list with its items.
 */
export const zReplaceListSlugResponse = zGiftListDetail;

export const zDuplicateListPath = z.object({
    listId: z.string()
});

/**
 * The list with its items.
 */
export const zDuplicateListResponse = zGiftListDetail;

export const zCreateMemberViewUrlPath = z.object({
    listId: z.string()
});

/**
 * A short-lived URL of the guest page without reservation state.
 */
export const zCreateMemberViewUrlResponse = zMemberViewUrl;

export const zGetListCardsPath = z.object({
    listId: z.string()
});

/**
 * An A4 sheet of QR cards in the list's theme and guest language.
 */
export const zGetListCardsResponse = z.string();

export const zCreateItemBody = zNewItem;

export const zCreateItemPath = z.object({
    listId: z.string()
});

/**
 * The stored item.
 */
export const zCreateItemResponse = zItem;

export const zDeleteItemPath = z.object({
    listId: z.string(),
    itemId: z.string()
});

/**
 * The item is deleted, was already deleted or never existed.
 */
export const zDeleteItemResponse = z.void();

export const zUpdateItemBody = zItemPatch;

export const zUpdateItemPath = z.object({
    listId: z.string(),
    itemId: z.string()
});

/**
 * The stored item.
 */
export const zUpdateItemResponse = zItem;

export const zMoveItemBody = zItemMove;

export const zMoveItemPath = z.object({
    listId: z.string(),
    itemId: z.string()
});

/**
 * The item is moved.
 */
export const zMoveItemResponse = z.void();

export const zGetMembersPath = z.object({
    listId: z.string()
});

/**
 * The members, owner first, and the pending invites.
 */
export const zGetMembersResponse = zMemberCollection;

export const zRemoveMemberPath = z.object({
    listId: z.string(),
    userId: z.string()
});

/**
 * The user is no member.
 */
export const zRemoveMemberResponse = z.void();

export const zCreateInviteBody = zNewInvite;

export const zCreateInvitePath = z.object({
    listId: z.string()
});

/**
 * The pending invite.
 */
export const zCreateInviteResponse = zInvite;

export const zRevokeInvitePath = z.object({
    listId: z.string(),
    inviteId: z.string()
});

/**
 * The invite is not pending.
 */
export const zRevokeInviteResponse = z.void();

export const zAcceptInvitePath = z.object({
    token: z.string()
});

/**
 * The list with its items.
 */
export const zAcceptInviteResponse = zGiftListDetail;

export const zUploadImageBody = z.object({
    file: z.string()
});

/**
 * The key of the stored image.
 */
export const zUploadImageResponse = zUploadedImage;

export const zGetImagePath = z.object({
    imageKey: z.string()
});

export const zGetImageQuery = z.object({
    variant: z.enum(['thumbnail']).optional()
});

/**
 * The image, cacheable for ever.
 */
export const zGetImageResponse = z.string();

export const zPreviewLinkBody = zLinkPreviewRequest;

/**
 * What the page says about its product.
 */
export const zPreviewLinkResponse = zLinkPreview;

export const zGetProductByBarcodePath = z.object({
    code: z.string()
});

/**
 * The product.
 */
export const zGetProductByBarcodeResponse = zProduct;

export const zGetIdeasQuery = z.object({
    occasion: zOccasion.optional(),
    age: zAgeBand.optional(),
    price: zPriceBand.optional()
});

/**
 * The matching ideas, named in the account's language. Occasion `other` matches all.
 */
export const zGetIdeasResponse = zIdeaCollection;
