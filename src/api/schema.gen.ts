// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sends a six-digit code by e-mail. The reply does not tell whether an account exists. */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a code for a session, creating the account on first use. */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the configured OpenID Connect providers. */
        get: operations["getAuthProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oauth/{provider}/start": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                provider: components["parameters"]["Provider"];
            };
            cookie?: never;
        };
        /** Redirects the system browser to the provider. */
        get: operations["startOAuth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oauth/{provider}/callback": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                provider: components["parameters"]["Provider"];
            };
            cookie?: never;
        };
        /** Redirects to `redirectUri` with `?code=` (single-use, 60 seconds) or `?error=` (`oauth_cancelled` or `oauth_failed`). */
        get: operations["completeOAuth"];
        put?: never;
        /** The callback for providers that use `form_post`, such as Apple. */
        post: operations["completeOAuthFormPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oauth/exchange": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges the callback code and the PKCE verifier for a session. */
        post: operations["exchangeOAuthCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Signs out and closes the sockets of the session. */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller's account. */
        get: operations["getMe"];
        put?: never;
        post?: never;
        /** Deletes the account, its lists, items and images, and anonymises its reservations. */
        delete: operations["deleteMe"];
        options?: never;
        head?: never;
        /** Edits the caller's account. */
        patch: operations["updateMe"];
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Sets or clears the push token of this device. */
        put: operations["setPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the due reminders that are not out of date, then the soonest 50 scheduled ones. */
        get: operations["getReminders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reservations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller's reservations on accessible lists. */
        get: operations["getMyReservations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the undismissed changes to items that the caller reserved. */
        get: operations["getNotices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Dismisses a notice. */
        delete: operations["dismissNotice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller's data. */
        get: operations["exportMe"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller's lists. */
        get: operations["getLists"];
        put?: never;
        /** Creates a list owned by the caller. */
        post: operations["createList"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Returns a list and its items as the caller's role sees them. */
        get: operations["getList"];
        put?: never;
        post?: never;
        /** Deletes a list and everything linked to it. Owner only. */
        delete: operations["deleteList"];
        options?: never;
        head?: never;
        /** Edits a list. Hosts only. */
        patch: operations["updateList"];
        trace?: never;
    };
    "/lists/{id}/reveal": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets `revealAt` to now, unless the list is already revealed. Hosts only. */
        post: operations["revealList"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/share-token": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces the share token, which ends the access of current guests. Hosts only. */
        post: operations["resetShareToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/thanks": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /** Marks reservations as thanked or not. Hosts only, after the reveal. */
        put: operations["setThanked"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Returns the owner, then the co-hosts. Hosts only. */
        get: operations["getHosts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                userId: components["parameters"]["UserId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Removes a co-host, or leaves the list when `userId` is the caller's. */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** Returns the unused, unexpired co-host invites. Hosts only. */
        get: operations["getInvites"];
        put?: never;
        /** Creates a single-use co-host invite that is valid for 7 days. Hosts only. */
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Appends an item to a list. */
        post: operations["createItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/join/{shareToken}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shareToken: components["parameters"]["ShareToken"];
            };
            cookie?: never;
        };
        /** Makes the caller a guest of the list. Idempotent; a host stays a host. */
        get: operations["joinList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        /** Describes an invite without using it up. */
        get: operations["getInvitePreview"];
        put?: never;
        post?: never;
        /** Revokes an unused invite. Hosts only. */
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{token}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes the caller a co-host and deletes their reservations on the list. An existing host does not use the invite up. */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Deletes an item and its reservations. A guest can delete only an unreserved item that they added. */
        delete: operations["deleteItem"];
        options?: never;
        head?: never;
        /** Edits an item. Hosts only. */
        patch: operations["updateItem"];
        trace?: never;
    };
    "/items/{id}/position": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /** Moves an item within its list. Hosts only. */
        put: operations["moveItem"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/copies": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copies a visible item to a list that the caller hosts. */
        post: operations["copyItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/reservations": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reserves `qty` of an item. Guests only. Answers 409 `item_taken` when less remains. */
        post: operations["createReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Releases the caller's reservation. */
        delete: operations["deleteReservation"];
        options?: never;
        head?: never;
        /** Sets the private bought flag on the caller's reservation. */
        patch: operations["updateReservation"];
        trace?: never;
    };
    "/unfurl": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reads the title, image and price of a product page. */
        post: operations["unfurlLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a photo for use as the `imageUrl` of an item. */
        post: operations["uploadImage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Opens a WebSocket. A client that cannot set headers offers the subprotocols `wishbow` and the session token. */
        get: operations["openLiveSocket"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Uuid: string;
        DisplayName: string;
        ListName: string;
        /** @description The empty string means no mood. */
        Mood: string;
        Message: string;
        ItemTitle: string;
        Note: string;
        Quantity: number;
        /** @description A link, a bare `shop.example/x`, or text around a link. The server extracts the link and removes tracking parameters. */
        LinkText: string;
        /** @description An IANA time zone name. */
        TimeZone: string;
        /** @enum {string} */
        Language: "en" | "de";
        /** @enum {string} */
        Role: "owner" | "cohost" | "guest";
        /** @enum {string} */
        Occasion: "birthday" | "child_birthday" | "wedding" | "engagement" | "baby_shower" | "christmas" | "housewarming" | "school_start" | "confirmation" | "communion" | "youth_ceremony" | "anniversary" | "myself";
        /** @enum {string} */
        ReminderKind: "d14" | "d3" | "reveal";
        /** @enum {string} */
        NoticeKind: "item_deleted" | "item_archived" | "title_changed" | "link_changed" | "note_changed" | "quantity_reduced";
        /**
         * @description - `list_changed`: the list, its items, its hosts or the receiver's role changed.
         *     - `reservations_changed`: sent to guests, and to hosts only after the reveal.
         *     - `access_lost`: the receiver can no longer read the list.
         *     - `reminder_due`: carries `reminder`.
         * @enum {string}
         */
        LiveEventType: "list_changed" | "reservations_changed" | "access_lost" | "reminder_due";
        /** @enum {string} */
        ErrorCode: "invalid_request" | "unauthorized" | "forbidden" | "not_found" | "id_conflict" | "body_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "invalid_email" | "code_requested_too_soon" | "too_many_codes" | "code_incorrect" | "code_expired" | "too_many_attempts" | "mail_unavailable" | "oauth_cancelled" | "oauth_failed" | "link_invalid" | "invite_expired" | "invite_used" | "item_taken" | "item_reserved" | "not_revealed" | "list_limit_reached" | "item_limit_reached" | "guest_item_limit_reached" | "member_limit_reached" | "not_web_link" | "image_not_found" | "image_unsupported" | "image_too_large" | "storage_full";
        Error: {
            code: components["schemas"]["ErrorCode"];
            message: string;
        };
        SignInCodeRequest: {
            email: string;
            language?: components["schemas"]["Language"];
        };
        SignInChallenge: {
            challengeId: components["schemas"]["Uuid"];
        };
        SignInCodeVerification: {
            challengeId: components["schemas"]["Uuid"];
            /** @description Six digits. Spaces are ignored. */
            code: string;
        };
        AuthProvider: {
            id: string;
            name: string;
        };
        OAuthFormPost: {
            state: string;
            code?: string;
            error?: string;
            /** @description The JSON with the name that Apple sends on the first sign-in. */
            user?: string;
        };
        OAuthExchange: {
            code: string;
            codeVerifier: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
            isNewUser: boolean;
        };
        User: {
            id: components["schemas"]["Uuid"];
            displayName: components["schemas"]["DisplayName"];
            email?: string;
            language: components["schemas"]["Language"];
            remindersEnabled: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        UserUpdate: {
            displayName?: components["schemas"]["DisplayName"];
            language?: components["schemas"]["Language"];
            remindersEnabled?: boolean;
        };
        PushTokenUpdate: {
            pushToken: string | null;
        };
        Reminder: {
            id: components["schemas"]["Uuid"];
            listId: components["schemas"]["Uuid"];
            kind: components["schemas"]["ReminderKind"];
            /** Format: date-time */
            sendAt: string;
            /** @description Whether `sendAt` has passed. */
            isDue: boolean;
            /** @description In the user's language. */
            title: string;
            body: string;
        };
        ListSummary: {
            id: components["schemas"]["Uuid"];
            name: components["schemas"]["ListName"];
            occasion: components["schemas"]["Occasion"];
            mood: components["schemas"]["Mood"];
            /** Format: date */
            eventDate?: string;
            timeZone: components["schemas"]["TimeZone"];
            /** Format: date-time */
            revealAt?: string;
            isRevealed: boolean;
            role: components["schemas"]["Role"];
            ownerName: components["schemas"]["DisplayName"];
            /** Format: date-time */
            createdAt: string;
            /** @description Items that are not archived. */
            itemCount: number;
            /** @description Of the first four items that have an image. */
            thumbnailUrls: string[];
            /** @description Items that the caller reserved. */
            myReservationCount: number;
            cohostCount: number;
        };
        ListDetail: {
            id: components["schemas"]["Uuid"];
            name: components["schemas"]["ListName"];
            occasion: components["schemas"]["Occasion"];
            mood: components["schemas"]["Mood"];
            /** Format: date */
            eventDate?: string;
            timeZone: components["schemas"]["TimeZone"];
            /** Format: date-time */
            revealAt?: string;
            isRevealed: boolean;
            role: components["schemas"]["Role"];
            ownerName: components["schemas"]["DisplayName"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            message: components["schemas"]["Message"];
            /** @description Hosts only. */
            ownerId?: string;
            /** @description Hosts only. */
            shareToken?: string;
            /** @description Hosts only. */
            shareUrl?: string;
            /** @description By `position`. A guest gets an archived item only if they reserved it. */
            items: components["schemas"]["Item"][];
        };
        ListCreation: {
            id?: components["schemas"]["Uuid"];
            name: components["schemas"]["ListName"];
            occasion: components["schemas"]["Occasion"];
            mood?: components["schemas"]["Mood"];
            /** Format: date */
            eventDate?: string;
            /** @description Defaults to Europe/Berlin. */
            timeZone?: components["schemas"]["TimeZone"];
            message?: components["schemas"]["Message"];
            /** @description A revealed list that the caller hosts. Its unreserved quantities are copied, archived items excepted. */
            sourceListId?: components["schemas"]["Uuid"];
        };
        ListUpdate: {
            name?: components["schemas"]["ListName"];
            occasion?: components["schemas"]["Occasion"];
            mood?: components["schemas"]["Mood"];
            /** Format: date */
            eventDate?: string | null;
            /** @description Applied only together with a changed `eventDate`. */
            timeZone?: components["schemas"]["TimeZone"];
            message?: components["schemas"]["Message"];
        };
        ThanksUpdate: {
            reservationIds: components["schemas"]["Uuid"][];
            isThanked: boolean;
        };
        Host: {
            userId: components["schemas"]["Uuid"];
            displayName: components["schemas"]["DisplayName"];
            role: components["schemas"]["Role"];
            /** Format: date-time */
            joinedAt: string;
        };
        Invite: {
            id: components["schemas"]["Uuid"];
            token: string;
            url: string;
            /** Format: date-time */
            expiresAt: string;
        };
        InviteCreation: {
            id?: components["schemas"]["Uuid"];
        };
        InvitePreview: {
            listId: components["schemas"]["Uuid"];
            listName: components["schemas"]["ListName"];
            occasion: components["schemas"]["Occasion"];
            /** Format: date */
            eventDate?: string;
            ownerName: components["schemas"]["DisplayName"];
            /** Format: date-time */
            expiresAt: string;
            /** @description Whether the caller already hosts the list. */
            isHost: boolean;
            /** @description The caller's reservations that accepting deletes. */
            myReservationCount: number;
        };
        Item: {
            id: components["schemas"]["Uuid"];
            listId: components["schemas"]["Uuid"];
            title: components["schemas"]["ItemTitle"];
            imageUrl?: string;
            /** @description The image at grid size. */
            thumbnailUrl?: string;
            /** @description A decimal with two fraction digits. */
            priceAmount?: string;
            currency?: string;
            sourceUrl?: string;
            note: components["schemas"]["Note"];
            quantity: components["schemas"]["Quantity"];
            position: number;
            isTopWish: boolean;
            isArchived: boolean;
            /** Format: date-time */
            createdAt: string;
            /** @description Hosts only. */
            addedBy?: string;
            /** @description Hosts only, on an item that a guest added. */
            addedByGuestName?: string;
            isAddedByMe: boolean;
            /** @description Always 0 for hosts before the reveal. */
            reservedQty: number;
            /** @description Whether `reservedQty` is at least `quantity`. */
            isTaken: boolean;
            /** @description A guest's own. For hosts, none before the reveal and all after it. */
            reservations: components["schemas"]["ItemReservation"][];
        };
        ItemReservation: {
            id: components["schemas"]["Uuid"];
            qty: components["schemas"]["Quantity"];
            /** @description Hosts only. Absent when the account was deleted. */
            guestId?: string;
            /** @description Hosts only. Absent when the account was deleted. */
            guestName?: string;
            /** @description Hosts only. */
            isThanked?: boolean;
        };
        ItemCreation: {
            id?: components["schemas"]["Uuid"];
            title: components["schemas"]["ItemTitle"];
            /** @description An image of this server. */
            imageUrl?: string;
            priceAmount?: string;
            currency?: string;
            sourceUrl?: components["schemas"]["LinkText"];
            note?: components["schemas"]["Note"];
            quantity?: components["schemas"]["Quantity"];
            /** @description Hosts only. */
            isTopWish?: boolean;
            /** @description Guests only. Reserves the whole quantity in the same transaction. */
            isReservedByMe?: boolean;
        };
        ItemUpdate: {
            title?: components["schemas"]["ItemTitle"];
            imageUrl?: string | null;
            priceAmount?: string | null;
            currency?: string | null;
            /** @description Read as `LinkText`. */
            sourceUrl?: string | null;
            note?: components["schemas"]["Note"];
            quantity?: components["schemas"]["Quantity"];
            isTopWish?: boolean;
            isArchived?: boolean;
        };
        ItemMove: {
            /** @description The item that will precede it. Without one, the item moves to the start. */
            afterItemId?: components["schemas"]["Uuid"];
        };
        ItemCopy: {
            id?: components["schemas"]["Uuid"];
            listId: components["schemas"]["Uuid"];
        };
        Reservation: {
            id: components["schemas"]["Uuid"];
            itemId: components["schemas"]["Uuid"];
            qty: components["schemas"]["Quantity"];
            isBought: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        ReservationCreation: {
            id?: components["schemas"]["Uuid"];
            qty: components["schemas"]["Quantity"];
        };
        ReservationUpdate: {
            isBought: boolean;
        };
        MyReservation: {
            id: components["schemas"]["Uuid"];
            qty: components["schemas"]["Quantity"];
            isBought: boolean;
            /** Format: date-time */
            createdAt: string;
            item: components["schemas"]["ReservedItem"];
            list: components["schemas"]["ReservedItemList"];
        };
        ReservedItem: {
            id: components["schemas"]["Uuid"];
            title: components["schemas"]["ItemTitle"];
            thumbnailUrl?: string;
            priceAmount?: string;
            currency?: string;
            sourceUrl?: string;
            isArchived: boolean;
        };
        ReservedItemList: {
            id: components["schemas"]["Uuid"];
            name: components["schemas"]["ListName"];
            occasion: components["schemas"]["Occasion"];
            /** Format: date */
            eventDate?: string;
            timeZone: components["schemas"]["TimeZone"];
            ownerName: components["schemas"]["DisplayName"];
        };
        Notice: {
            id: components["schemas"]["Uuid"];
            kind: components["schemas"]["NoticeKind"];
            listId: components["schemas"]["Uuid"];
            listName: components["schemas"]["ListName"];
            /** @description Absent once the item is deleted. */
            itemId?: string;
            /** @description The title after the change. */
            itemTitle: string;
            /** @description Only for `title_changed`. */
            previousTitle?: string;
            /** Format: date-time */
            createdAt: string;
        };
        AccountExport: {
            /** Format: date-time */
            exportedAt: string;
            user: components["schemas"]["User"];
            hostedLists: components["schemas"]["ListDetail"][];
            joinedLists: components["schemas"]["ListSummary"][];
            /** @description Items that the caller added to joined lists. */
            addedItems: components["schemas"]["Item"][];
            reservations: components["schemas"]["MyReservation"][];
            notices: components["schemas"]["Notice"][];
            reminders: components["schemas"]["Reminder"][];
        };
        LinkRequest: {
            url: components["schemas"]["LinkText"];
        };
        /** @description A field that could not be read is the empty string. */
        LinkDetails: {
            /** @description The link that an item would store. */
            sourceUrl: string;
            title: string;
            /** @description The server's copy of the product image. */
            imageUrl: string;
            priceAmount: string;
            currency: string;
        };
        Image: {
            imageUrl: string;
            thumbnailUrl: string;
        };
        LiveEvent: {
            type: components["schemas"]["LiveEventType"];
            listId: components["schemas"]["Uuid"];
            reminder?: components["schemas"]["Reminder"];
        };
    };
    responses: {
        /** @description A refusal or failure. A 429 carries `Retry-After` in seconds. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description A redirect for the system browser. */
        Redirect: {
            headers: {
                Location: string;
                [name: string]: unknown;
            };
            content?: never;
        };
    };
    parameters: {
        Id: components["schemas"]["Uuid"];
        UserId: components["schemas"]["Uuid"];
        ShareToken: string;
        InviteToken: string;
        Provider: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description The challenge that the code is bound to. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInChallenge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeVerification"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAuthProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The providers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthProvider"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startOAuth: {
        parameters: {
            query: {
                /** @description The base64url SHA-256 digest of the app's PKCE verifier. */
                codeChallenge: string;
                /** @description Where the callback sends the browser. It must be on the server's allowlist. */
                redirectUri: string;
            };
            header?: never;
            path: {
                provider: components["parameters"]["Provider"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            302: components["responses"]["Redirect"];
            default: components["responses"]["Error"];
        };
    };
    completeOAuth: {
        parameters: {
            query: {
                state: string;
                code?: string;
                error?: string;
            };
            header?: never;
            path: {
                provider: components["parameters"]["Provider"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            302: components["responses"]["Redirect"];
            default: components["responses"]["Error"];
        };
    };
    completeOAuthFormPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                provider: components["parameters"]["Provider"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["OAuthFormPost"];
            };
        };
        responses: {
            302: components["responses"]["Redirect"];
            default: components["responses"]["Error"];
        };
    };
    exchangeOAuthCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OAuthExchange"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Signed out. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description The account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenUpdate"];
            };
        };
        responses: {
            /** @description Stored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getReminders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Reminders by `sendAt`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMyReservations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Reservations in the order of their lists. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MyReservation"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getNotices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Notices, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dismissNotice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Dismissed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    exportMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The export. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getLists: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Today and upcoming, soonest first; then past, latest first; then undated, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListSummary"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListCreation"];
            };
        };
        responses: {
            /** @description The list. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ListUpdate"];
            };
        };
        responses: {
            /** @description The list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revealList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resetShareToken: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setThanked: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThanksUpdate"];
            };
        };
        responses: {
            /** @description Stored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getHosts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The hosts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Host"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                userId: components["parameters"]["UserId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getInvites: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Invites, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InviteCreation"];
            };
        };
        responses: {
            /** @description The invite. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemCreation"];
            };
        };
        responses: {
            /** @description The item. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    joinList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shareToken: components["parameters"]["ShareToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getInvitePreview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invite. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemUpdate"];
            };
        };
        responses: {
            /** @description The item. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    moveItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemMove"];
            };
        };
        responses: {
            /** @description Moved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    copyItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemCopy"];
            };
        };
        responses: {
            /** @description The copy. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Item"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReservationCreation"];
            };
        };
        responses: {
            /** @description The reservation. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Released. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReservationUpdate"];
            };
        };
        responses: {
            /** @description The reservation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    unfurlLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkRequest"];
            };
        };
        responses: {
            /** @description What could be read within 8 seconds. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadImage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The stored image. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Image"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openLiveSocket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Each text message from the server is one event. Close code 4401 means that the session ended. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
