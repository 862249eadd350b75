// @ts-nocheck
// Generated from server/openapi.yaml by `npm run generate:api`.

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptInviteData, AcceptInviteErrors, AcceptInviteResponses, CreateInviteData, CreateInviteErrors, CreateInviteResponses, CreateItemData, CreateItemErrors, CreateItemResponses, CreateListData, CreateListErrors, CreateListResponses, CreateMemberViewUrlData, CreateMemberViewUrlErrors, CreateMemberViewUrlResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteItemData, DeleteItemErrors, DeleteItemResponses, DeleteListData, DeleteListErrors, DeleteListResponses, DuplicateListData, DuplicateListErrors, DuplicateListResponses, ExportAccountData, ExportAccountErrors, ExportAccountResponses, GetAccountData, GetAccountErrors, GetAccountResponses, GetIdeasData, GetIdeasErrors, GetIdeasResponses, GetImageData, GetImageErrors, GetImageResponses, GetListCardsData, GetListCardsErrors, GetListCardsResponses, GetListData, GetListErrors, GetListResponses, GetListsData, GetListsErrors, GetListsResponses, GetMembersData, GetMembersErrors, GetMembersResponses, GetProductByBarcodeData, GetProductByBarcodeErrors, GetProductByBarcodeResponses, GetReceivedInvitesData, GetReceivedInvitesErrors, GetReceivedInvitesResponses, MoveItemData, MoveItemErrors, MoveItemResponses, PreviewLinkData, PreviewLinkErrors, PreviewLinkResponses, RemoveMemberData, RemoveMemberErrors, RemoveMemberResponses, ReplaceListSlugData, ReplaceListSlugErrors, ReplaceListSlugResponses, RequestSignInCodeData, RequestSignInCodeErrors, RequestSignInCodeResponses, RevokeInviteData, RevokeInviteErrors, RevokeInviteResponses, SignOutData, SignOutErrors, SignOutResponses, UpdateAccountData, UpdateAccountErrors, UpdateAccountResponses, UpdateItemData, UpdateItemErrors, UpdateItemResponses, UpdateListData, UpdateListErrors, UpdateListResponses, UploadImageData, UploadImageErrors, UploadImageResponses, VerifySignInCodeData, VerifySignInCodeErrors, VerifySignInCodeResponses } from './types.gen';
import { zAcceptInviteResponse, zCreateInviteResponse, zCreateItemResponse, zCreateListResponse, zCreateMemberViewUrlResponse, zDeleteAccountResponse, zDeleteItemResponse, zDeleteListResponse, zDuplicateListResponse, zExportAccountResponse, zGetAccountResponse, zGetIdeasResponse, zGetImageResponse, zGetListCardsResponse, zGetListResponse, zGetListsResponse, zGetMembersResponse, zGetProductByBarcodeResponse, zGetReceivedInvitesResponse, zMoveItemResponse, zPreviewLinkResponse, zRemoveMemberResponse, zReplaceListSlugResponse, zRequestSignInCodeResponse, zRevokeInviteResponse, zSignOutResponse, zUpdateAccountResponse, zUpdateItemResponse, zUpdateListResponse, zUploadImageResponse, zVerifySignInCodeResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Mails a single-use 6-digit code that expires after 10 minutes.
 */
export const requestSignInCode = <ThrowOnError extends boolean = false>(options: Options<RequestSignInCodeData, ThrowOnError>) => (options.client ?? client).post<RequestSignInCodeResponses, RequestSignInCodeErrors, ThrowOnError>({
    responseValidator: async (data) => await zRequestSignInCodeResponse.parseAsync(data),
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Exchanges a code for a session, and creates the account if it is new.
 */
export const verifySignInCode = <ThrowOnError extends boolean = false>(options: Options<VerifySignInCodeData, ThrowOnError>) => (options.client ?? client).post<VerifySignInCodeResponses, VerifySignInCodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zVerifySignInCodeResponse.parseAsync(data),
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Ends the caller's session.
 */
export const signOut = <ThrowOnError extends boolean = false>(options?: Options<SignOutData, ThrowOnError>) => (options?.client ?? client).post<SignOutResponses, SignOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zSignOutResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/sign-out',
    ...options
});

/**
 * Deletes the account with its owned lists, memberships and sessions.
 */
export const deleteAccount = <ThrowOnError extends boolean = false>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

export const getAccount = <ThrowOnError extends boolean = false>(options?: Options<GetAccountData, ThrowOnError>) => (options?.client ?? client).get<GetAccountResponses, GetAccountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

export const updateAccount = <ThrowOnError extends boolean = false>(options: Options<UpdateAccountData, ThrowOnError>) => (options.client ?? client).patch<UpdateAccountResponses, UpdateAccountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const exportAccount = <ThrowOnError extends boolean = false>(options?: Options<ExportAccountData, ThrowOnError>) => (options?.client ?? client).get<ExportAccountResponses, ExportAccountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zExportAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export',
    ...options
});

export const getReceivedInvites = <ThrowOnError extends boolean = false>(options?: Options<GetReceivedInvitesData, ThrowOnError>) => (options?.client ?? client).get<GetReceivedInvitesResponses, GetReceivedInvitesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetReceivedInvitesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/invites',
    ...options
});

export const getLists = <ThrowOnError extends boolean = false>(options?: Options<GetListsData, ThrowOnError>) => (options?.client ?? client).get<GetListsResponses, GetListsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetListsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists',
    ...options
});

/**
 * Creates a list. Repeating an `id` returns the existing list.
 */
export const createList = <ThrowOnError extends boolean = false>(options: Options<CreateListData, ThrowOnError>) => (options.client ?? client).post<CreateListResponses, CreateListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Deletes the list. A co-manager gets 403 `forbidden`.
 */
export const deleteList = <ThrowOnError extends boolean = false>(options: Options<DeleteListData, ThrowOnError>) => (options.client ?? client).delete<DeleteListResponses, DeleteListErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}',
    ...options
});

export const getList = <ThrowOnError extends boolean = false>(options: Options<GetListData, ThrowOnError>) => (options.client ?? client).get<GetListResponses, GetListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}',
    ...options
});

/**
 * Changes the given fields. `null` clears a field.
 */
export const updateList = <ThrowOnError extends boolean = false>(options: Options<UpdateListData, ThrowOnError>) => (options.client ?? client).patch<UpdateListResponses, UpdateListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Gives the list a new link and invalidates the old one.
 */
export const replaceListSlug = <ThrowOnError extends boolean = false>(options: Options<ReplaceListSlugData, ThrowOnError>) => (options.client ?? client).post<ReplaceListSlugResponses, ReplaceListSlugErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReplaceListSlugResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/slug',
    ...options
});

/**
 * Copies the list and its items, without date, reservations or co-managers.
 */
export const duplicateList = <ThrowOnError extends boolean = false>(options: Options<DuplicateListData, ThrowOnError>) => (options.client ?? client).post<DuplicateListResponses, DuplicateListErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDuplicateListResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/duplicate',
    ...options
});

export const createMemberViewUrl = <ThrowOnError extends boolean = false>(options: Options<CreateMemberViewUrlData, ThrowOnError>) => (options.client ?? client).post<CreateMemberViewUrlResponses, CreateMemberViewUrlErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateMemberViewUrlResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/member-view-url',
    ...options
});

export const getListCards = <ThrowOnError extends boolean = false>(options: Options<GetListCardsData, ThrowOnError>) => (options.client ?? client).get<GetListCardsResponses, GetListCardsErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetListCardsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/cards.pdf',
    ...options
});

/**
 * Appends an item.
 *
 * Repeating an `id` changes nothing and returns the stored item; it never
 * restores a deleted one. An unknown `imageKey` is stored as `null`.
 *
 */
export const createItem = <ThrowOnError extends boolean = false>(options: Options<CreateItemData, ThrowOnError>) => (options.client ?? client).post<CreateItemResponses, CreateItemErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/items',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteItem = <ThrowOnError extends boolean = false>(options: Options<DeleteItemData, ThrowOnError>) => (options.client ?? client).delete<DeleteItemResponses, DeleteItemErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/items/{itemId}',
    ...options
});

/**
 * Changes the given fields; the last write to a field wins.
 *
 * A deleted or unknown item is 404 `item_not_found`. A `quantity` below the
 * reserved units is 409 `already_reserved`. A new `priceIsk` clears
 * `isPriceEstimated`. An unknown `imageKey` is stored as `null`.
 *
 */
export const updateItem = <ThrowOnError extends boolean = false>(options: Options<UpdateItemData, ThrowOnError>) => (options.client ?? client).patch<UpdateItemResponses, UpdateItemErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdateItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/items/{itemId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Moves the item after `afterItemId`: to the start when that is `null`, to the
 * end when that item is gone. A deleted or unknown `itemId` is 404 `item_not_found`.
 *
 */
export const moveItem = <ThrowOnError extends boolean = false>(options: Options<MoveItemData, ThrowOnError>) => (options.client ?? client).post<MoveItemResponses, MoveItemErrors, ThrowOnError>({
    responseValidator: async (data) => await zMoveItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/items/{itemId}/move',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getMembers = <ThrowOnError extends boolean = false>(options: Options<GetMembersData, ThrowOnError>) => (options.client ?? client).get<GetMembersResponses, GetMembersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetMembersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/members',
    ...options
});

/**
 * Removes a co-manager, who may be the caller. Removing the owner is 403 `forbidden`.
 */
export const removeMember = <ThrowOnError extends boolean = false>(options: Options<RemoveMemberData, ThrowOnError>) => (options.client ?? client).delete<RemoveMemberResponses, RemoveMemberErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/members/{userId}',
    ...options
});

/**
 * Mails an invite that expires after 14 days. Inviting an address again resends it.
 */
export const createInvite = <ThrowOnError extends boolean = false>(options: Options<CreateInviteData, ThrowOnError>) => (options.client ?? client).post<CreateInviteResponses, CreateInviteErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateInviteResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/invites',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const revokeInvite = <ThrowOnError extends boolean = false>(options: Options<RevokeInviteData, ThrowOnError>) => (options.client ?? client).delete<RevokeInviteResponses, RevokeInviteErrors, ThrowOnError>({
    responseValidator: async (data) => await zRevokeInviteResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/lists/{listId}/invites/{inviteId}',
    ...options
});

/**
 * Fails with `invite_not_found`, `invite_expired`, `invite_revoked`,
 * `invite_already_accepted`, `invite_wrong_account` or `member_limit`.
 *
 */
export const acceptInvite = <ThrowOnError extends boolean = false>(options: Options<AcceptInviteData, ThrowOnError>) => (options.client ?? client).post<AcceptInviteResponses, AcceptInviteErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAcceptInviteResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invites/{token}/accept',
    ...options
});

/**
 * Stores a JPEG of at most 500 KB and 25 megapixels, without its metadata.
 */
export const uploadImage = <ThrowOnError extends boolean = false>(options: Options<UploadImageData, ThrowOnError>) => (options.client ?? client).post<UploadImageResponses, UploadImageErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zUploadImageResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

export const getImage = <ThrowOnError extends boolean = false>(options: Options<GetImageData, ThrowOnError>) => (options.client ?? client).get<GetImageResponses, GetImageErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetImageResponse.parseAsync(data),
    url: '/media/{imageKey}',
    ...options
});

/**
 * Reads a product page within 8 seconds.
 *
 * When the page cannot be read, the response is 200 with only the normalised `url` set.
 */
export const previewLink = <ThrowOnError extends boolean = false>(options: Options<PreviewLinkData, ThrowOnError>) => (options.client ?? client).post<PreviewLinkResponses, PreviewLinkErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPreviewLinkResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/links/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Looks up a GTIN of 8 to 14 digits. A miss is 404 `not_found`.
 */
export const getProductByBarcode = <ThrowOnError extends boolean = false>(options: Options<GetProductByBarcodeData, ThrowOnError>) => (options.client ?? client).get<GetProductByBarcodeResponses, GetProductByBarcodeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProductByBarcodeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/barcode/{code}',
    ...options
});

export const getIdeas = <ThrowOnError extends boolean = false>(options?: Options<GetIdeasData, ThrowOnError>) => (options?.client ?? client).get<GetIdeasResponses, GetIdeasErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetIdeasResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/ideas',
    ...options
});
