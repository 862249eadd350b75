openapi: 3.0.3
info:
  title: Óskastund member API
  version: 1.0.0
  description: |
    The JSON API of the phone app. Timestamps are UTC with `Z`. String lengths
    count Unicode code points. A list of which the caller is no member is 404.
    No response holds per-item reservation data, guest names or messages.
security:
  - bearerAuth: []
paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Mails a single-use 6-digit code that expires after 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The SMTP server accepted the mail. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, and creates the account if it is new.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the caller's session.
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Deletes the account with its owned lists, memberships and sessions.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccount
      responses:
        '200':
          description: The account and every list of which it is a member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }
  /me/invites:
    get:
      operationId: getReceivedInvites
      responses:
        '200':
          description: The pending invites to the account's email address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedInviteCollection' }
        default: { $ref: '#/components/responses/Error' }
  /lists:
    get:
      operationId: getLists
      responses:
        '200':
          description: Every list of which the caller is a member, without items.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GiftListCollection' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createList
      summary: Creates a list. Repeating an `id` returns the existing list.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewGiftList' }
      responses:
        '201': { $ref: '#/components/responses/GiftListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    get:
      operationId: getList
      responses:
        '200': { $ref: '#/components/responses/GiftListDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateList
      summary: Changes the given fields. `null` clears a field.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GiftListPatch' }
      responses:
        '200': { $ref: '#/components/responses/GiftListDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteList
      summary: Deletes the list. A co-manager gets 403 `forbidden`.
      responses:
        '204': { description: The list is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/slug:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    post:
      operationId: replaceListSlug
      summary: Gives the list a new link and invalidates the old one.
      responses:
        '200': { $ref: '#/components/responses/GiftListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/duplicate:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    post:
      operationId: duplicateList
      summary: Copies the list and its items, without date, reservations or co-managers.
      responses:
        '201': { $ref: '#/components/responses/GiftListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/member-view-url:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    post:
      operationId: createMemberViewUrl
      responses:
        '200':
          description: A short-lived URL of the guest page without reservation state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberViewUrl' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/cards.pdf:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    get:
      operationId: getListCards
      responses:
        '200':
          description: An A4 sheet of QR cards in the list's theme and guest language.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/items:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    post:
      operationId: createItem
      summary: Appends an item.
      description: |
        Repeating an `id` changes nothing and returns the stored item; it never
        restores a deleted one. An unknown `imageKey` is stored as `null`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewItem' }
      responses:
        '201': { $ref: '#/components/responses/Item' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/items/{itemId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { $ref: '#/components/parameters/ItemId' }
    patch:
      operationId: updateItem
      summary: Changes the given fields; the last write to a field wins.
      description: |
        A deleted or unknown item is 404 `item_not_found`. A `quantity` below the
        reserved units is 409 `already_reserved`. A new `priceIsk` clears
        `isPriceEstimated`. An unknown `imageKey` is stored as `null`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemPatch' }
      responses:
        '200': { $ref: '#/components/responses/Item' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteItem
      responses:
        '204':
          {
            description: 'The item is deleted, was already deleted or never existed.',
          }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/items/{itemId}/move:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { $ref: '#/components/parameters/ItemId' }
    post:
      operationId: moveItem
      description: |
        Moves the item after `afterItemId`: to the start when that is `null`, to the
        end when that item is gone. A deleted or unknown `itemId` is 404 `item_not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemMove' }
      responses:
        '204': { description: The item is moved. }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/members:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    get:
      operationId: getMembers
      responses:
        '200':
          description: The members, owner first, and the pending invites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberCollection' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/members/{userId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { name: userId, in: path, required: true, schema: { type: string } }
    delete:
      operationId: removeMember
      summary: Removes a co-manager, who may be the caller. Removing the owner is 403 `forbidden`.
      responses:
        '204': { description: The user is no member. }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/invites:
    parameters: [{ $ref: '#/components/parameters/ListId' }]
    post:
      operationId: createInvite
      summary: Mails an invite that expires after 14 days. Inviting an address again resends it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvite' }
      responses:
        '201':
          description: The pending invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/invites/{inviteId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { name: inviteId, in: path, required: true, schema: { type: string } }
    delete:
      operationId: revokeInvite
      responses:
        '204': { description: The invite is not pending. }
        default: { $ref: '#/components/responses/Error' }
  /invites/{token}/accept:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string } }
    post:
      operationId: acceptInvite
      description: |
        Fails with `invite_not_found`, `invite_expired`, `invite_revoked`,
        `invite_already_accepted`, `invite_wrong_account` or `member_limit`.
      responses:
        '200': { $ref: '#/components/responses/GiftListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadImage
      summary: Stores a JPEG of at most 500 KB and 25 megapixels, without its metadata.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The key of the stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedImage' }
        default: { $ref: '#/components/responses/Error' }
  /media/{imageKey}:
    get:
      operationId: getImage
      security: []
      parameters:
        - { name: imageKey, in: path, required: true, schema: { type: string } }
        - {
            name: variant,
            in: query,
            schema: { type: string, enum: [thumbnail] },
          }
      responses:
        '200':
          description: The image, cacheable for ever.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /links/preview:
    post:
      operationId: previewLink
      summary: Reads a product page within 8 seconds.
      description: When the page cannot be read, the response is 200 with only the normalised `url` set.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkPreviewRequest' }
      responses:
        '200':
          description: What the page says about its product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkPreview' }
        default: { $ref: '#/components/responses/Error' }
  /barcode/{code}:
    get:
      operationId: getProductByBarcode
      summary: Looks up a GTIN of 8 to 14 digits. A miss is 404 `not_found`.
      parameters:
        - { name: code, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
  /ideas:
    get:
      operationId: getIdeas
      parameters:
        - {
            name: occasion,
            in: query,
            schema: { $ref: '#/components/schemas/Occasion' },
          }
        - {
            name: age,
            in: query,
            schema: { $ref: '#/components/schemas/AgeBand' },
          }
        - {
            name: price,
            in: query,
            schema: { $ref: '#/components/schemas/PriceBand' },
          }
      responses:
        '200':
          description: The matching ideas, named in the account's language. Occasion `other` matches all.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IdeaCollection' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ListId: { name: listId, in: path, required: true, schema: { type: string } }
    ItemId: { name: itemId, in: path, required: true, schema: { type: string } }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    User:
      description: The account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    GiftListDetail:
      description: The list with its items.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/GiftListDetail' }
    Item:
      description: The stored item.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Item' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            Clients translate the code, and treat an unknown one as a general failure.
            400 `invalid_request`, `validation_failed`, `invalid_image`;
            401 `unauthorized`, `invalid_code`; 403 `forbidden`, `invite_wrong_account`;
            404 `not_found`, `list_not_found`, `item_not_found`, `invite_not_found`; 408 `request_timeout`;
            409 `already_reserved`, `already_member`, `invite_already_accepted`, `item_limit`, `list_limit`, `member_limit`;
            410 `invite_expired`, `invite_revoked`; 413 `too_large`; 429 `rate_limited`;
            500 `internal`; 502 `mail_failed`; 503 `unavailable`.
        message:
          { type: string, description: Technical English for developers. }
        fields:
          type: object
          description: Maps a field name to `required`, `too_short`, `too_long`, `out_of_range` or `invalid`.
          additionalProperties: { type: string }
        reservedUnits:
          type: integer
          description: With `already_reserved`, the lowest quantity that the item accepts.
    Locale: { type: string, enum: [is, en, pl] }
    Occasion:
      {
        type: string,
        enum: [wedding, confirmation, christmas, birthday, other],
      }
    Theme: { type: string, enum: [elegant, classic, festive, playful] }
    ListStatus: { type: string, enum: [active, archived] }
    Role: { type: string, enum: [owner, comanager] }
    ItemSource: { type: string, enum: [link, share, scan, photo, idea, manual] }
    AgeBand:
      { type: string, enum: ['0-2', '3-5', '6-9', '10-12', '13-17', '18-'] }
    PriceBand:
      { type: string, enum: ['0-5000', '5001-10000', '10001-25000', '25001-'] }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, displayName, locale, createdAt]
      properties:
        id: { type: string }
        email: { type: string }
        displayName:
          { type: string, description: Empty until the user gives a name. }
        locale: { $ref: '#/components/schemas/Locale' }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      properties:
        displayName: { type: string, maxLength: 60 }
        locale: { $ref: '#/components/schemas/Locale' }
    AccountExport:
      type: object
      required: [user, lists]
      properties:
        user: { $ref: '#/components/schemas/User' }
        lists:
          {
            type: array,
            items: { $ref: '#/components/schemas/GiftListDetail' },
          }
    Progress:
      type: object
      description: Totals over the items that are not deleted.
      required: [reservedUnits, totalUnits, reservedPercent]
      properties:
        reservedUnits: { type: integer }
        totalUnits: { type: integer }
        reservedPercent: { type: integer }
    GiftList:
      type: object
      required:
        [
          id,
          ownerId,
          title,
          greeting,
          occasion,
          eventDate,
          theme,
          guestLocale,
          slug,
          shareUrl,
          role,
          hasPassword,
          bankAccount,
          bankKennitala,
          bankNote,
          status,
          progress,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string }
        ownerId: { type: string }
        title: { type: string }
        greeting: { type: string, nullable: true }
        occasion: { $ref: '#/components/schemas/Occasion' }
        eventDate:
          {
            type: string,
            nullable: true,
            description: 'A calendar date, `YYYY-MM-DD`.',
          }
        theme: { $ref: '#/components/schemas/Theme' }
        guestLocale: { $ref: '#/components/schemas/Locale' }
        slug: { type: string }
        shareUrl: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        hasPassword: { type: boolean }
        bankAccount: { type: string, nullable: true, example: 0536-26-006634 }
        bankKennitala:
          {
            type: string,
            nullable: true,
            description: 10 digits without a hyphen.,
          }
        bankNote: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/ListStatus' }
        progress: { $ref: '#/components/schemas/Progress' }
        createdAt: { type: string, format: date-time }
        updatedAt:
          type: string
          format: date-time
          description: Increases with every member's write to the list or its items, never with a reservation.
    GiftListDetail:
      allOf:
        - { $ref: '#/components/schemas/GiftList' }
        - type: object
          required: [items]
          properties:
            items:
              type: array
              description: In the members' order.
              items: { $ref: '#/components/schemas/Item' }
    GiftListCollection:
      type: object
      required: [lists]
      properties:
        lists: { type: array, items: { $ref: '#/components/schemas/GiftList' } }
    NewGiftList:
      type: object
      required: [title, occasion, theme, guestLocale]
      properties:
        id: { type: string, description: A UUID. }
        title: { type: string, minLength: 1, maxLength: 80 }
        greeting: { type: string, nullable: true, maxLength: 500 }
        occasion: { $ref: '#/components/schemas/Occasion' }
        eventDate: { type: string, nullable: true }
        theme: { $ref: '#/components/schemas/Theme' }
        guestLocale: { $ref: '#/components/schemas/Locale' }
        password: { type: string, nullable: true, minLength: 4, maxLength: 64 }
        bankAccount: { type: string, nullable: true }
        bankKennitala: { type: string, nullable: true }
        bankNote: { type: string, nullable: true, maxLength: 300 }
    GiftListPatch:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        greeting: { type: string, nullable: true, maxLength: 500 }
        occasion: { $ref: '#/components/schemas/Occasion' }
        eventDate: { type: string, nullable: true }
        theme: { $ref: '#/components/schemas/Theme' }
        guestLocale: { $ref: '#/components/schemas/Locale' }
        password: { type: string, nullable: true, minLength: 4, maxLength: 64 }
        bankAccount: { type: string, nullable: true }
        bankKennitala: { type: string, nullable: true }
        bankNote: { type: string, nullable: true, maxLength: 300 }
        status: { $ref: '#/components/schemas/ListStatus' }
    MemberViewUrl:
      type: object
      required: [url]
      properties:
        url: { type: string }
    Item:
      type: object
      required:
        [
          id,
          listId,
          name,
          url,
          shop,
          priceIsk,
          isPriceEstimated,
          imageKey,
          barcode,
          quantity,
          favourite,
          note,
          sortIndex,
          source,
          ideaId,
          createdAt,
        ]
      properties:
        id: { type: string }
        listId: { type: string }
        name: { type: string }
        url: { type: string, nullable: true }
        shop: { type: string, nullable: true }
        priceIsk: { type: integer, nullable: true }
        isPriceEstimated: { type: boolean }
        imageKey: { type: string, nullable: true }
        barcode: { type: string, nullable: true }
        quantity: { type: integer }
        favourite: { type: boolean }
        note: { type: string, nullable: true }
        sortIndex: { type: integer }
        source: { $ref: '#/components/schemas/ItemSource' }
        ideaId: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    NewItem:
      type: object
      required: [id, name, quantity, source]
      properties:
        id: { type: string, description: A UUID that the client chooses. }
        name: { type: string, minLength: 1, maxLength: 120 }
        url: { type: string, nullable: true, maxLength: 2048 }
        shop: { type: string, nullable: true, maxLength: 80 }
        priceIsk:
          { type: integer, nullable: true, minimum: 0, maximum: 99999999 }
        isPriceEstimated: { type: boolean }
        imageKey: { type: string, nullable: true }
        barcode: { type: string, nullable: true }
        quantity: { type: integer, minimum: 1, maximum: 99 }
        favourite: { type: boolean }
        note: { type: string, nullable: true, maxLength: 300 }
        source: { $ref: '#/components/schemas/ItemSource' }
        ideaId: { type: string, nullable: true }
    ItemPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        url: { type: string, nullable: true, maxLength: 2048 }
        shop: { type: string, nullable: true, maxLength: 80 }
        priceIsk:
          { type: integer, nullable: true, minimum: 0, maximum: 99999999 }
        imageKey: { type: string, nullable: true }
        barcode: { type: string, nullable: true }
        quantity: { type: integer, minimum: 1, maximum: 99 }
        favourite: { type: boolean }
        note: { type: string, nullable: true, maxLength: 300 }
    ItemMove:
      type: object
      required: [afterItemId]
      properties:
        afterItemId: { type: string, nullable: true }
    Member:
      type: object
      required: [userId, email, displayName, role, addedAt]
      properties:
        userId: { type: string }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        addedAt: { type: string, format: date-time }
    MemberCollection:
      type: object
      required: [members, invites]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        invites: { type: array, items: { $ref: '#/components/schemas/Invite' } }
    NewInvite:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    Invite:
      type: object
      required: [id, listId, email, status, expiresAt]
      properties:
        id: { type: string }
        listId: { type: string }
        email: { type: string }
        status: { type: string, enum: [pending, accepted, revoked, expired] }
        expiresAt: { type: string, format: date-time }
    ReceivedInvite:
      type: object
      required:
        [token, listTitle, occasion, theme, eventDate, inviterName, expiresAt]
      properties:
        token: { type: string }
        listTitle: { type: string }
        occasion: { $ref: '#/components/schemas/Occasion' }
        theme: { $ref: '#/components/schemas/Theme' }
        eventDate: { type: string, nullable: true }
        inviterName:
          {
            type: string,
            description: "The inviter's display name, or else their email address.",
          }
        expiresAt: { type: string, format: date-time }
    ReceivedInviteCollection:
      type: object
      required: [invites]
      properties:
        invites:
          {
            type: array,
            items: { $ref: '#/components/schemas/ReceivedInvite' },
          }
    UploadedImage:
      type: object
      required: [imageKey]
      properties:
        imageKey: { type: string }
    LinkPreviewRequest:
      type: object
      required: [url]
      properties:
        url: { type: string, maxLength: 2048 }
    LinkPreview:
      type: object
      required: [url, name, shop, priceIsk, imageKey]
      properties:
        url:
          {
            type: string,
            description: The submitted URL without its tracking parameters.,
          }
        name: { type: string, nullable: true }
        shop: { type: string, nullable: true }
        priceIsk: { type: integer, nullable: true }
        imageKey: { type: string, nullable: true }
    Product:
      type: object
      required: [barcode, name, brand]
      properties:
        barcode: { type: string, description: The GTIN-14. }
        name: { type: string }
        brand: { type: string, nullable: true }
    Idea:
      type: object
      required:
        [
          id,
          name,
          shop,
          url,
          priceIsk,
          imageKey,
          imageUrl,
          category,
          occasions,
          ageMin,
          ageMax,
        ]
      properties:
        id: { type: string }
        name: { type: string }
        shop: { type: string }
        url: { type: string }
        priceIsk: { type: integer, description: An estimate. }
        imageKey: { type: string }
        imageUrl: { type: string }
        category:
          type: string
          enum:
            [
              kitchen,
              design,
              outdoors,
              books,
              games,
              toys,
              technology,
              jewellery,
              clothing,
              wellness,
              experiences,
            ]
        occasions:
          { type: array, items: { $ref: '#/components/schemas/Occasion' } }
        ageMin: { type: integer }
        ageMax: { type: integer }
    IdeaCollection:
      type: object
      required: [ideas]
      properties:
        ideas: { type: array, items: { $ref: '#/components/schemas/Idea' } }
