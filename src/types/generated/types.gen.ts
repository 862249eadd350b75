// @ts-nocheck
// Generated from server/openapi.yaml by `npm run generate:api`.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type ErrorBody = {
    /**
     * Clients translate the code, and treat an unknown one as a general failure.
     * 400 `invalid_request`, `validation_failed`, `invalid_image`;
     * 401 `unauthorized`, `invalid_code`; 403 `forbidden`, `invite_wrong_account`;
     * 404 `not_found`, `list_not_found`, `item_not_found`, `invite_not_found`; 408 `request_timeout`;
     * 409 `already_reserved`, `already_member`, `invite_already_accepted`, `item_limit`, `list_limit`, `member_limit`;
     * 410 `invite_expired`, `invite_revoked`; 413 `too_large`; 429 `rate_limited`;
     * 500 `internal`; 502 `mail_failed`; 503 `unavailable`.
     *
     */
    code: string;
    /**
     * Technical English for developers.
     */
    message: string;
    /**
     * Maps a field name to `required`, `too_short`, `too_long`, `out_of_range` or `invalid`.
     */
    fields?: {
        [key: string]: string;
    };
    /**
     * With `already_reserved`, the lowest quantity that the item accepts.
     */
    reservedUnits?: number;
};

export type Locale = 'is' | 'en' | 'pl';

export type Occasion = 'wedding' | 'confirmation' | 'christmas' | 'birthday' | 'other';

export type Theme = 'elegant' | 'classic' | 'festive' | 'playful';

export type ListStatus = 'active' | 'archived';

export type Role = 'owner' | 'comanager';

export type ItemSource = 'link' | 'share' | 'scan' | 'photo' | 'idea' | 'manual';

export type AgeBand = '0-2' | '3-5' | '6-9' | '10-12' | '13-17' | '18-';

export type PriceBand = '0-5000' | '5001-10000' | '10001-25000' | '25001-';

export type SignInCodeRequest = {
    email: string;
    locale?: Locale;
};

export type SignInVerification = {
    email: string;
    code: string;
};

export type Session = {
    token: string;
    user: User;
};

export type User = {
    id: string;
    email: string;
    /**
     * Empty until the user gives a name.
     */
    displayName: string;
    locale: Locale;
    createdAt: string;
};

export type UserPatch = {
    displayName?: string;
    locale?: Locale;
};

export type AccountExport = {
    user: User;
    lists: Array<GiftListDetail>;
};

/**
 * Totals over the items that are not deleted.
 */
export type Progress = {
    reservedUnits: number;
    totalUnits: number;
    reservedPercent: number;
};

export type GiftList = {
    id: string;
    ownerId: string;
    title: string;
    greeting: string | null;
    occasion: Occasion;
    /**
     * A calendar date, `YYYY-MM-DD`.
     */
    eventDate: string | null;
    theme: Theme;
    guestLocale: Locale;
    slug: string;
    shareUrl: string;
    role: Role;
    hasPassword: boolean;
    bankAccount: string | null;
    /**
     * 10 digits without a hyphen.
     */
    bankKennitala: string | null;
    bankNote: string | null;
    status: ListStatus;
    progress: Progress;
    createdAt: string;
    /**
     * Increases with every member's write to the list or its items, never with a reservation.
     */
    updatedAt: string;
};

export type GiftListDetail = GiftList & {
    /**
     * In the members' order.
     */
    items: Array<Item>;
};

export type GiftListCollection = {
    lists: Array<GiftList>;
};

export type NewGiftList = {
    /**
     * A UUID.
     */
    id?: string;
    title: string;
    greeting?: string | null;
    occasion: Occasion;
    eventDate?: string | null;
    theme: Theme;
    guestLocale: Locale;
    password?: string | null;
    bankAccount?: string | null;
    bankKennitala?: string | null;
    bankNote?: string | null;
};

export type GiftListPatch = {
    title?: string;
    greeting?: string | null;
    occasion?: Occasion;
    eventDate?: string | null;
    theme?: Theme;
    guestLocale?: Locale;
    password?: string | null;
    bankAccount?: string | null;
    bankKennitala?: string | null;
    bankNote?: string | null;
    status?: ListStatus;
};

export type MemberViewUrl = {
    url: string;
};

export type Item = {
    id: string;
    listId: string;
    name: string;
    url: string | null;
    shop: string | null;
    priceIsk: number | null;
    isPriceEstimated: boolean;
    imageKey: string | null;
    barcode: string | null;
    quantity: number;
    favourite: boolean;
    note: string | null;
    sortIndex: number;
    source: ItemSource;
    ideaId: string | null;
    createdAt: string;
};

export type NewItem = {
    /**
     * A UUID that the client chooses.
     */
    id: string;
    name: string;
    url?: string | null;
    shop?: string | null;
    priceIsk?: number | null;
    isPriceEstimated?: boolean;
    imageKey?: string | null;
    barcode?: string | null;
    quantity: number;
    favourite?: boolean;
    note?: string | null;
    source: ItemSource;
    ideaId?: string | null;
};

export type ItemPatch = {
    name?: string;
    url?: string | null;
    shop?: string | null;
    priceIsk?: number | null;
    imageKey?: string | null;
    barcode?: string | null;
    quantity?: number;
    favourite?: boolean;
    note?: string | null;
};

export type ItemMove = {
    afterItemId: string | null;
};

export type Member = {
    userId: string;
    email: string;
    displayName: string;
    role: Role;
    addedAt: string;
};

export type MemberCollection = {
    members: Array<Member>;
    invites: Array<Invite>;
};

export type NewInvite = {
    email: string;
};

export type Invite = {
    id: string;
    listId: string;
    email: string;
    status: 'pending' | 'accepted' | 'revoked' | 'expired';
    expiresAt: string;
};

export type ReceivedInvite = {
    token: string;
    listTitle: string;
    occasion: Occasion;
    theme: Theme;
    eventDate: string | null;
    /**
     * The inviter's display name, or else their email address.
     */
    inviterName: string;
    expiresAt: string;
};

export type ReceivedInviteCollection = {
    invites: Array<ReceivedInvite>;
};

export type UploadedImage = {
    imageKey: string;
};

export type LinkPreviewRequest = {
    url: string;
};

export type LinkPreview = {
    /**
     * The submitted URL without its tracking parameters.
     */
    url: string;
    name: string | null;
    shop: string | null;
    priceIsk: number | null;
    imageKey: string | null;
};

export type Product = {
    /**
     * The GTIN-14.
     */
    barcode: string;
    name: string;
    brand: string | null;
};

export type Idea = {
    id: string;
    name: string;
    shop: string;
    url: string;
    /**
     * An estimate.
     */
    priceIsk: number;
    imageKey: string;
    imageUrl: string;
    category: 'kitchen' | 'design' | 'outdoors' | 'books' | 'games' | 'toys' | 'technology' | 'jewellery' | 'clothing' | 'wellness' | 'experiences';
    occasions: Array<Occasion>;
    ageMin: number;
    ageMax: number;
};

export type IdeaCollection = {
    ideas: Array<Idea>;
};

export type ListId = string;

export type ItemId = string;

export type RequestSignInCodeData = {
    body: SignInCodeRequest;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestSignInCodeErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type RequestSignInCodeError = RequestSignInCodeErrors[keyof RequestSignInCodeErrors];

export type RequestSignInCodeResponses = {
    /**
     * The SMTP server accepted the mail.
     */
    204: void;
};

export type RequestSignInCodeResponse = RequestSignInCodeResponses[keyof RequestSignInCodeResponses];

export type VerifySignInCodeData = {
    body: SignInVerification;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifySignInCodeErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type VerifySignInCodeError = VerifySignInCodeErrors[keyof VerifySignInCodeErrors];

export type VerifySignInCodeResponses = {
    /**
     * The new session.
     */
    200: Session;
};

export type VerifySignInCodeResponse = VerifySignInCodeResponses[keyof VerifySignInCodeResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type SignOutErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * The session has ended.
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteAccountErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * The account is deleted.
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetAccountErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetAccountError = GetAccountErrors[keyof GetAccountErrors];

export type GetAccountResponses = {
    /**
     * The account.
     */
    200: User;
};

export type GetAccountResponse = GetAccountResponses[keyof GetAccountResponses];

export type UpdateAccountData = {
    body: UserPatch;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateAccountErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type UpdateAccountError = UpdateAccountErrors[keyof UpdateAccountErrors];

export type UpdateAccountResponses = {
    /**
     * The account.
     */
    200: User;
};

export type UpdateAccountResponse = UpdateAccountResponses[keyof UpdateAccountResponses];

export type ExportAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export';
};

export type ExportAccountErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type ExportAccountError = ExportAccountErrors[keyof ExportAccountErrors];

export type ExportAccountResponses = {
    /**
     * The account and every list of which it is a member.
     */
    200: AccountExport;
};

export type ExportAccountResponse = ExportAccountResponses[keyof ExportAccountResponses];

export type GetReceivedInvitesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/invites';
};

export type GetReceivedInvitesErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetReceivedInvitesError = GetReceivedInvitesErrors[keyof GetReceivedInvitesErrors];

export type GetReceivedInvitesResponses = {
    /**
     * The pending invites to the account's email address.
     */
    200: ReceivedInviteCollection;
};

export type GetReceivedInvitesResponse = GetReceivedInvitesResponses[keyof GetReceivedInvitesResponses];

export type GetListsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/lists';
};

export type GetListsErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetListsError = GetListsErrors[keyof GetListsErrors];

export type GetListsResponses = {
    /**
     * Every list of which the caller is a member, without items.
     */
    200: GiftListCollection;
};

export type GetListsResponse = GetListsResponses[keyof GetListsResponses];

export type CreateListData = {
    body: NewGiftList;
    path?: never;
    query?: never;
    url: '/lists';
};

export type CreateListErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type CreateListError = CreateListErrors[keyof CreateListErrors];

export type CreateListResponses = {
    /**
     * The list with its items.
     */
    201: GiftListDetail;
};

export type CreateListResponse = CreateListResponses[keyof CreateListResponses];

export type DeleteListData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}';
};

export type DeleteListErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type DeleteListError = DeleteListErrors[keyof DeleteListErrors];

export type DeleteListResponses = {
    /**
     * The list is deleted.
     */
    204: void;
};

export type DeleteListResponse = DeleteListResponses[keyof DeleteListResponses];

export type GetListData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}';
};

export type GetListErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetListError = GetListErrors[keyof GetListErrors];

export type GetListResponses = {
    /**
     * The list with its items.
     */
    200: GiftListDetail;
};

export type GetListResponse = GetListResponses[keyof GetListResponses];

export type UpdateListData = {
    body: GiftListPatch;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}';
};

export type UpdateListErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type UpdateListError = UpdateListErrors[keyof UpdateListErrors];

export type UpdateListResponses = {
    /**
     * The list with its items.
     */
    200: GiftListDetail;
};

export type UpdateListResponse = UpdateListResponses[keyof UpdateListResponses];

export type ReplaceListSlugData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/slug';
};

export type ReplaceListSlugErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type ReplaceListSlugError = ReplaceListSlugErrors[keyof ReplaceListSlugErrors];

export type ReplaceListSlugResponses = {
    /**
     * The list with its items.
     */
    200: GiftListDetail;
};

export type ReplaceListSlugResponse = ReplaceListSlugResponses[keyof ReplaceListSlugResponses];

export type DuplicateListData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/duplicate';
};

export type DuplicateListErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type DuplicateListError = DuplicateListErrors[keyof DuplicateListErrors];

export type DuplicateListResponses = {
    /**
     * The list with its items.
     */
    201: GiftListDetail;
};

export type DuplicateListResponse = DuplicateListResponses[keyof DuplicateListResponses];

export type CreateMemberViewUrlData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/member-view-url';
};

export type CreateMemberViewUrlErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type CreateMemberViewUrlError = CreateMemberViewUrlErrors[keyof CreateMemberViewUrlErrors];

export type CreateMemberViewUrlResponses = {
    /**
     * A short-lived URL of the guest page without reservation state.
     */
    200: MemberViewUrl;
};

export type CreateMemberViewUrlResponse = CreateMemberViewUrlResponses[keyof CreateMemberViewUrlResponses];

export type GetListCardsData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/cards.pdf';
};

export type GetListCardsErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetListCardsError = GetListCardsErrors[keyof GetListCardsErrors];

export type GetListCardsResponses = {
    /**
     * An A4 sheet of QR cards in the list's theme and guest language.
     */
    200: Blob | File;
};

export type GetListCardsResponse = GetListCardsResponses[keyof GetListCardsResponses];

export type CreateItemData = {
    body: NewItem;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/items';
};

export type CreateItemErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type CreateItemError = CreateItemErrors[keyof CreateItemErrors];

export type CreateItemResponses = {
    /**
     * The stored item.
     */
    201: Item;
};

export type CreateItemResponse = CreateItemResponses[keyof CreateItemResponses];

export type DeleteItemData = {
    body?: never;
    path: {
        listId: string;
        itemId: string;
    };
    query?: never;
    url: '/lists/{listId}/items/{itemId}';
};

export type DeleteItemErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type DeleteItemError = DeleteItemErrors[keyof DeleteItemErrors];

export type DeleteItemResponses = {
    /**
     * The item is deleted, was already deleted or never existed.
     */
    204: void;
};

export type DeleteItemResponse = DeleteItemResponses[keyof DeleteItemResponses];

export type UpdateItemData = {
    body: ItemPatch;
    path: {
        listId: string;
        itemId: string;
    };
    query?: never;
    url: '/lists/{listId}/items/{itemId}';
};

export type UpdateItemErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type UpdateItemError = UpdateItemErrors[keyof UpdateItemErrors];

export type UpdateItemResponses = {
    /**
     * The stored item.
     */
    200: Item;
};

export type UpdateItemResponse = UpdateItemResponses[keyof UpdateItemResponses];

export type MoveItemData = {
    body: ItemMove;
    path: {
        listId: string;
        itemId: string;
    };
    query?: never;
    url: '/lists/{listId}/items/{itemId}/move';
};

export type MoveItemErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type MoveItemError = MoveItemErrors[keyof MoveItemErrors];

export type MoveItemResponses = {
    /**
     * The item is moved.
     */
    204: void;
};

export type MoveItemResponse = MoveItemResponses[keyof MoveItemResponses];

export type GetMembersData = {
    body?: never;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/members';
};

export type GetMembersErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetMembersError = GetMembersErrors[keyof GetMembersErrors];

export type GetMembersResponses = {
    /**
     * The members, owner first, and the pending invites.
     */
    200: MemberCollection;
};

export type GetMembersResponse = GetMembersResponses[keyof GetMembersResponses];

export type RemoveMemberData = {
    body?: never;
    path: {
        listId: string;
        userId: string;
    };
    query?: never;
    url: '/lists/{listId}/members/{userId}';
};

export type RemoveMemberErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type RemoveMemberError = RemoveMemberErrors[keyof RemoveMemberErrors];

export type RemoveMemberResponses = {
    /**
     * The user is no member.
     */
    204: void;
};

export type RemoveMemberResponse = RemoveMemberResponses[keyof RemoveMemberResponses];

export type CreateInviteData = {
    body: NewInvite;
    path: {
        listId: string;
    };
    query?: never;
    url: '/lists/{listId}/invites';
};

export type CreateInviteErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type CreateInviteError = CreateInviteErrors[keyof CreateInviteErrors];

export type CreateInviteResponses = {
    /**
     * The pending invite.
     */
    201: Invite;
};

export type CreateInviteResponse = CreateInviteResponses[keyof CreateInviteResponses];

export type RevokeInviteData = {
    body?: never;
    path: {
        listId: string;
        inviteId: string;
    };
    query?: never;
    url: '/lists/{listId}/invites/{inviteId}';
};

export type RevokeInviteErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type RevokeInviteError = RevokeInviteErrors[keyof RevokeInviteErrors];

export type RevokeInviteResponses = {
    /**
     * The invite is not pending.
     */
    204: void;
};

export type RevokeInviteResponse = RevokeInviteResponses[keyof RevokeInviteResponses];

export type AcceptInviteData = {
    body?: never;
    path: {
        token: string;
    };
    query?: never;
    url: '/invites/{token}/accept';
};

export type AcceptInviteErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type AcceptInviteError = AcceptInviteErrors[keyof AcceptInviteErrors];

export type AcceptInviteResponses = {
    /**
     * The list with its items.
     */
    200: GiftListDetail;
};

export type AcceptInviteResponse = AcceptInviteResponses[keyof AcceptInviteResponses];

export type UploadImageData = {
    body: {
        file: Blob | File;
    };
    path?: never;
    query?: never;
    url: '/media';
};

export type UploadImageErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type UploadImageError = UploadImageErrors[keyof UploadImageErrors];

export type UploadImageResponses = {
    /**
     * The key of the stored image.
     */
    201: UploadedImage;
};

export type UploadImageResponse = UploadImageResponses[keyof UploadImageResponses];

export type GetImageData = {
    body?: never;
    path: {
        imageKey: string;
    };
    query?: {
        variant?: 'thumbnail';
    };
    url: '/media/{imageKey}';
};

export type GetImageErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetImageError = GetImageErrors[keyof GetImageErrors];

export type GetImageResponses = {
    /**
     * The image, cacheable for ever.
     */
    200: Blob | File;
};

export type GetImageResponse = GetImageResponses[keyof GetImageResponses];

export type PreviewLinkData = {
    body: LinkPreviewRequest;
    path?: never;
    query?: never;
    url: '/links/preview';
};

export type PreviewLinkErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type PreviewLinkError = PreviewLinkErrors[keyof PreviewLinkErrors];

export type PreviewLinkResponses = {
    /**
     * What the page says about its product.
     */
    200: LinkPreview;
};

export type PreviewLinkResponse = PreviewLinkResponses[keyof PreviewLinkResponses];

export type GetProductByBarcodeData = {
    body?: never;
    path: {
        code: string;
    };
    query?: never;
    url: '/barcode/{code}';
};

export type GetProductByBarcodeErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetProductByBarcodeError = GetProductByBarcodeErrors[keyof GetProductByBarcodeErrors];

export type GetProductByBarcodeResponses = {
    /**
     * The product.
     */
    200: Product;
};

export type GetProductByBarcodeResponse = GetProductByBarcodeResponses[keyof GetProductByBarcodeResponses];

export type GetIdeasData = {
    body?: never;
    path?: never;
    query?: {
        occasion?: Occasion;
        age?: AgeBand;
        price?: PriceBand;
    };
    url: '/ideas';
};

export type GetIdeasErrors = {
    /**
     * The request failed.
     */
    default: ErrorBody;
};

export type GetIdeasError = GetIdeasErrors[keyof GetIdeasErrors];

export type GetIdeasResponses = {
    /**
     * The matching ideas, named in the account's language. Occasion `other` matches all.
     */
    200: IdeaCollection;
};

export type GetIdeasResponse = GetIdeasResponses[keyof GetIdeasResponses];
