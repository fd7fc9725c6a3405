openapi: 3.0.3
info:
  title: Wishbow API
  version: 1.0.0
  description: |
    "Host" means the owner or a co-host of a list.

    - A response omits an optional field that has no value. A PATCH body holds only the changed fields; `null` clears one.
    - Strings are trimmed before validation. Lengths count Unicode code points.
    - A create call takes an optional client-generated `id`. Repeating the call returns the existing row to its creator and 409 `id_conflict` to anyone else.
    - A list, item or reservation outside the caller's memberships answers 404 `not_found`. A member without the required role gets 403 `forbidden`.
    - Before `revealAt`, no response to a host depends on whether reservations exist.
security:
  - bearerAuth: []
paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Sends a six-digit code by e-mail. The reply does not tell whether an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '200':
          description: The challenge that the code is bound to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, creating the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/providers:
    get:
      operationId: getAuthProviders
      summary: Lists the configured OpenID Connect providers.
      security: []
      responses:
        '200':
          description: The providers.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/AuthProvider' }
        default: { $ref: '#/components/responses/Error' }
  /auth/oauth/{provider}/start:
    parameters:
      - $ref: '#/components/parameters/Provider'
    get:
      operationId: startOAuth
      summary: Redirects the system browser to the provider.
      security: []
      parameters:
        - name: codeChallenge
          in: query
          required: true
          description: The base64url SHA-256 digest of the app's PKCE verifier.
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
        - name: redirectUri
          in: query
          required: true
          description: Where the callback sends the browser. It must be on the server's allowlist.
          schema: { type: string, maxLength: 200 }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
  /auth/oauth/{provider}/callback:
    parameters:
      - $ref: '#/components/parameters/Provider'
    get:
      operationId: completeOAuth
      summary: Redirects to `redirectUri` with `?code=` (single-use, 60 seconds) or `?error=` (`oauth_cancelled` or `oauth_failed`).
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: completeOAuthFormPost
      summary: The callback for providers that use `form_post`, such as Apple.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/OAuthFormPost' }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
  /auth/oauth/exchange:
    post:
      operationId: exchangeOAuthCode
      summary: Exchanges the callback code and the PKCE verifier for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OAuthExchange' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Signs out and closes the sockets of the session.
      responses:
        '204':
          description: Signed out.
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Returns the caller's account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Edits the caller's account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Deletes the account, its lists, items and images, and anonymises its reservations.
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Sets or clears the push token of this device.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenUpdate' }
      responses:
        '204':
          description: Stored.
        default: { $ref: '#/components/responses/Error' }
  /me/reminders:
    get:
      operationId: getReminders
      summary: Returns the due reminders that are not out of date, then the soonest 50 scheduled ones.
      responses:
        '200':
          description: Reminders by `sendAt`.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: '#/components/responses/Error' }
  /me/reservations:
    get:
      operationId: getMyReservations
      summary: Returns the caller's reservations on accessible lists.
      responses:
        '200':
          description: Reservations in the order of their lists.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/MyReservation' }
        default: { $ref: '#/components/responses/Error' }
  /me/notices:
    get:
      operationId: getNotices
      summary: Returns the undismissed changes to items that the caller reserved.
      responses:
        '200':
          description: Notices, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Error' }
  /me/notices/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: dismissNotice
      summary: Dismisses a notice.
      responses:
        '204':
          description: Dismissed.
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportMe
      summary: Returns the caller's data.
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }
  /lists:
    get:
      operationId: getLists
      summary: Returns the caller's lists.
      responses:
        '200':
          description: Today and upcoming, soonest first; then past, latest first; then undated, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ListSummary' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createList
      summary: Creates a list owned by the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListCreation' }
      responses:
        '201':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getList
      summary: Returns a list and its items as the caller's role sees them.
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateList
      summary: Edits a list. Hosts only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListUpdate' }
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteList
      summary: Deletes a list and everything linked to it. Owner only.
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/reveal:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: revealList
      summary: Sets `revealAt` to now, unless the list is already revealed. Hosts only.
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/share-token:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resetShareToken
      summary: Replaces the share token, which ends the access of current guests. Hosts only.
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/thanks:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setThanked
      summary: Marks reservations as thanked or not. Hosts only, after the reveal.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThanksUpdate' }
      responses:
        '204':
          description: Stored.
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHosts
      summary: Returns the owner, then the co-hosts. Hosts only.
      responses:
        '200':
          description: The hosts.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Host' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeMember
      summary: Removes a co-host, or leaves the list when `userId` is the caller's.
      responses:
        '204':
          description: Removed.
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/invites:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getInvites
      summary: Returns the unused, unexpired co-host invites. Hosts only.
      responses:
        '200':
          description: Invites, oldest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvite
      summary: Creates a single-use co-host invite that is valid for 7 days. Hosts only.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteCreation' }
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}/items:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createItem
      summary: Appends an item to a list.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemCreation' }
      responses:
        '201':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Error' }
  /join/{shareToken}:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
    get:
      operationId: joinList
      summary: Makes the caller a guest of the list. Idempotent; a host stays a host.
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: getInvitePreview
      summary: Describes an invite without using it up.
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeInvite
      summary: Revokes an unused invite. Hosts only.
      responses:
        '204':
          description: Revoked.
        default: { $ref: '#/components/responses/Error' }
  /invites/{token}/accept:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    post:
      operationId: acceptInvite
      summary: Makes the caller a co-host and deletes their reservations on the list. An existing host does not use the invite up.
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListDetail' }
        default: { $ref: '#/components/responses/Error' }
  /items/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateItem
      summary: Edits an item. Hosts only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemUpdate' }
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteItem
      summary: Deletes an item and its reservations. A guest can delete only an unreserved item that they added.
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Error' }
  /items/{id}/position:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: moveItem
      summary: Moves an item within its list. Hosts only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemMove' }
      responses:
        '204':
          description: Moved.
        default: { $ref: '#/components/responses/Error' }
  /items/{id}/copies:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: copyItem
      summary: Copies a visible item to a list that the caller hosts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemCopy' }
      responses:
        '201':
          description: The copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Error' }
  /items/{id}/reservations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createReservation
      summary: Reserves `qty` of an item. Guests only. Answers 409 `item_taken` when less remains.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReservationCreation' }
      responses:
        '201':
          description: The reservation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reservation' }
        default: { $ref: '#/components/responses/Error' }
  /reservations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateReservation
      summary: Sets the private bought flag on the caller's reservation.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReservationUpdate' }
      responses:
        '200':
          description: The reservation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reservation' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReservation
      summary: Releases the caller's reservation.
      responses:
        '204':
          description: Released.
        default: { $ref: '#/components/responses/Error' }
  /unfurl:
    post:
      operationId: unfurlLink
      summary: Reads the title, image and price of a product page.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkRequest' }
      responses:
        '200':
          description: What could be read within 8 seconds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkDetails' }
        default: { $ref: '#/components/responses/Error' }
  /images:
    post:
      operationId: uploadImage
      summary: Stores a photo for use as the `imageUrl` of an item.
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
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Image' }
        default: { $ref: '#/components/responses/Error' }
  /live:
    get:
      operationId: openLiveSocket
      summary: Opens a WebSocket. A client that cannot set headers offers the subprotocols `wishbow` and the session token.
      responses:
        '101':
          description: Each text message from the server is one event. Close code 4401 means that the session ended.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveEvent' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    UserId:
      { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    ShareToken: { name: shareToken, in: path, required: true, schema: { type: string } }
    InviteToken: { name: token, in: path, required: true, schema: { type: string } }
    Provider: { name: provider, in: path, required: true, schema: { type: string } }
  responses:
    Error:
      description: A refusal or failure. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Redirect:
      description: A redirect for the system browser.
      headers:
        Location: { required: true, schema: { type: string } }
  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    DisplayName: { type: string, minLength: 1, maxLength: 40 }
    ListName: { type: string, minLength: 1, maxLength: 80 }
    Mood: { type: string, maxLength: 40, description: The empty string means no mood. }
    Message: { type: string, maxLength: 1000 }
    ItemTitle: { type: string, minLength: 1, maxLength: 200 }
    Note: { type: string, maxLength: 300 }
    Quantity: { type: integer, minimum: 1, maximum: 99 }
    LinkText:
      type: string
      maxLength: 4096
      description: A link, a bare `shop.example/x`, or text around a link. The server extracts the link and removes tracking parameters.
    TimeZone: { type: string, maxLength: 64, description: An IANA time zone name. }
    Language: { type: string, enum: [en, de] }
    Role: { type: string, enum: [owner, cohost, guest] }
    Occasion:
      type: string
      enum:
        [
          birthday,
          child_birthday,
          wedding,
          engagement,
          baby_shower,
          christmas,
          housewarming,
          school_start,
          confirmation,
          communion,
          youth_ceremony,
          anniversary,
          myself,
        ]
    ReminderKind: { type: string, enum: [d14, d3, reveal] }
    NoticeKind:
      type: string
      enum:
        [item_deleted, item_archived, title_changed, link_changed, note_changed, quantity_reduced]
    LiveEventType:
      type: string
      description: |
        - `list_changed`: the list, its items, its hosts or the receiver's role changed.
        - `reservations_changed`: sent to guests, and to hosts only after the reveal.
        - `access_lost`: the receiver can no longer read the list.
        - `reminder_due`: carries `reminder`.
      enum: [list_changed, reservations_changed, access_lost, reminder_due]
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - forbidden
        - not_found
        - id_conflict
        - body_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_email
        - code_requested_too_soon
        - too_many_codes
        - code_incorrect
        - code_expired
        - too_many_attempts
        - mail_unavailable
        - oauth_cancelled
        - oauth_failed
        - link_invalid
        - invite_expired
        - invite_used
        - item_taken
        - item_reserved
        - not_revealed
        - list_limit_reached
        - item_limit_reached
        - guest_item_limit_reached
        - member_limit_reached
        - not_web_link
        - image_not_found
        - image_unsupported
        - image_too_large
        - storage_full
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    SignInChallenge:
      type: object
      required: [challengeId]
      properties:
        challengeId: { $ref: '#/components/schemas/Uuid' }
    SignInCodeVerification:
      type: object
      additionalProperties: false
      required: [challengeId, code]
      properties:
        challengeId: { $ref: '#/components/schemas/Uuid' }
        code: { type: string, maxLength: 32, description: 'Six digits. Spaces are ignored.' }
    AuthProvider:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
    OAuthFormPost:
      type: object
      required: [state]
      properties:
        state: { type: string }
        code: { type: string }
        error: { type: string }
        user:
          {
            type: string,
            description: 'The JSON with the name that Apple sends on the first sign-in.',
          }
    OAuthExchange:
      type: object
      additionalProperties: false
      required: [code, codeVerifier]
      properties:
        code: { type: string, maxLength: 128 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
    Session:
      type: object
      required: [token, user, isNewUser]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        isNewUser: { type: boolean }
    User:
      type: object
      required: [id, displayName, language, remindersEnabled, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        email: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        remindersEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        language: { $ref: '#/components/schemas/Language' }
        remindersEnabled: { type: boolean }
    PushTokenUpdate:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 200, nullable: true }
    Reminder:
      type: object
      required: [id, listId, kind, sendAt, isDue, title, body]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        listId: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/ReminderKind' }
        sendAt: { type: string, format: date-time }
        isDue: { type: boolean, description: 'Whether `sendAt` has passed.' }
        title: { type: string, description: "In the user's language." }
        body: { type: string }
    ListSummary:
      type: object
      required:
        [
          id,
          name,
          occasion,
          mood,
          timeZone,
          isRevealed,
          role,
          ownerName,
          createdAt,
          itemCount,
          thumbnailUrls,
          myReservationCount,
          cohostCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/ListName' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        mood: { $ref: '#/components/schemas/Mood' }
        eventDate: { type: string, format: date }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        revealAt: { type: string, format: date-time }
        isRevealed: { type: boolean }
        role: { $ref: '#/components/schemas/Role' }
        ownerName: { $ref: '#/components/schemas/DisplayName' }
        createdAt: { type: string, format: date-time }
        itemCount: { type: integer, description: 'Items that are not archived.' }
        thumbnailUrls:
          {
            type: array,
            items: { type: string },
            description: 'Of the first four items that have an image.',
          }
        myReservationCount: { type: integer, description: 'Items that the caller reserved.' }
        cohostCount: { type: integer }
    ListDetail:
      type: object
      required:
        [
          id,
          name,
          occasion,
          mood,
          timeZone,
          isRevealed,
          role,
          ownerName,
          createdAt,
          updatedAt,
          message,
          items,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/ListName' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        mood: { $ref: '#/components/schemas/Mood' }
        eventDate: { type: string, format: date }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        revealAt: { type: string, format: date-time }
        isRevealed: { type: boolean }
        role: { $ref: '#/components/schemas/Role' }
        ownerName: { $ref: '#/components/schemas/DisplayName' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        message: { $ref: '#/components/schemas/Message' }
        ownerId: { type: string, description: 'Hosts only.' }
        shareToken: { type: string, description: 'Hosts only.' }
        shareUrl: { type: string, description: 'Hosts only.' }
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/Item' },
            description: 'By `position`. A guest gets an archived item only if they reserved it.',
          }
    ListCreation:
      type: object
      additionalProperties: false
      required: [name, occasion]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/ListName' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        mood: { $ref: '#/components/schemas/Mood' }
        eventDate: { type: string, format: date }
        timeZone:
          {
            allOf: [{ $ref: '#/components/schemas/TimeZone' }],
            description: 'Defaults to Europe/Berlin.',
          }
        message: { $ref: '#/components/schemas/Message' }
        sourceListId:
          {
            allOf: [{ $ref: '#/components/schemas/Uuid' }],
            description: 'A revealed list that the caller hosts. Its unreserved quantities are copied, archived items excepted.',
          }
    ListUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/ListName' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        mood: { $ref: '#/components/schemas/Mood' }
        eventDate: { type: string, format: date, nullable: true }
        timeZone:
          {
            allOf: [{ $ref: '#/components/schemas/TimeZone' }],
            description: 'Applied only together with a changed `eventDate`.',
          }
        message: { $ref: '#/components/schemas/Message' }
    ThanksUpdate:
      type: object
      additionalProperties: false
      required: [reservationIds, isThanked]
      properties:
        reservationIds:
          { type: array, minItems: 1, maxItems: 1500, items: { $ref: '#/components/schemas/Uuid' } }
        isThanked: { type: boolean }
    Host:
      type: object
      required: [userId, displayName, role, joinedAt]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        role: { $ref: '#/components/schemas/Role' }
        joinedAt: { type: string, format: date-time }
    Invite:
      type: object
      required: [id, token, url, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        token: { type: string }
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    InviteCreation:
      type: object
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
    InvitePreview:
      type: object
      required: [listId, listName, occasion, ownerName, expiresAt, isHost, myReservationCount]
      properties:
        listId: { $ref: '#/components/schemas/Uuid' }
        listName: { $ref: '#/components/schemas/ListName' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        eventDate: { type: string, format: date }
        ownerName: { $ref: '#/components/schemas/DisplayName' }
        expiresAt: { type: string, format: date-time }
        isHost: { type: boolean, description: 'Whether the caller already hosts the list.' }
        myReservationCount:
          { type: integer, description: "The caller's reservations that accepting deletes." }
    Item:
      type: object
      required:
        [
          id,
          listId,
          title,
          note,
          quantity,
          position,
          isTopWish,
          isArchived,
          createdAt,
          isAddedByMe,
          reservedQty,
          isTaken,
          reservations,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        listId: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/ItemTitle' }
        imageUrl: { type: string }
        thumbnailUrl: { type: string, description: 'The image at grid size.' }
        priceAmount: { type: string, description: 'A decimal with two fraction digits.' }
        currency: { type: string }
        sourceUrl: { type: string }
        note: { $ref: '#/components/schemas/Note' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        position: { type: integer }
        isTopWish: { type: boolean }
        isArchived: { type: boolean }
        createdAt: { type: string, format: date-time }
        addedBy: { type: string, description: 'Hosts only.' }
        addedByGuestName:
          { type: string, description: 'Hosts only, on an item that a guest added.' }
        isAddedByMe: { type: boolean }
        reservedQty: { type: integer, description: 'Always 0 for hosts before the reveal.' }
        isTaken: { type: boolean, description: 'Whether `reservedQty` is at least `quantity`.' }
        reservations:
          {
            type: array,
            items: { $ref: '#/components/schemas/ItemReservation' },
            description: "A guest's own. For hosts, none before the reveal and all after it.",
          }
    ItemReservation:
      type: object
      required: [id, qty]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        qty: { $ref: '#/components/schemas/Quantity' }
        guestId: { type: string, description: 'Hosts only. Absent when the account was deleted.' }
        guestName: { type: string, description: 'Hosts only. Absent when the account was deleted.' }
        isThanked: { type: boolean, description: 'Hosts only.' }
    ItemCreation:
      type: object
      additionalProperties: false
      required: [title]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/ItemTitle' }
        imageUrl: { type: string, maxLength: 4096, description: 'An image of this server.' }
        priceAmount: { type: string, pattern: '^\d{1,10}(\.\d{1,2})?$' }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
        sourceUrl: { $ref: '#/components/schemas/LinkText' }
        note: { $ref: '#/components/schemas/Note' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        isTopWish: { type: boolean, description: 'Hosts only.' }
        isReservedByMe:
          {
            type: boolean,
            description: 'Guests only. Reserves the whole quantity in the same transaction.',
          }
    ItemUpdate:
      type: object
      additionalProperties: false
      properties:
        title: { $ref: '#/components/schemas/ItemTitle' }
        imageUrl: { type: string, maxLength: 4096, nullable: true }
        priceAmount: { type: string, pattern: '^\d{1,10}(\.\d{1,2})?$', nullable: true }
        currency: { type: string, pattern: '^[A-Z]{3}$', nullable: true }
        sourceUrl:
          { type: string, maxLength: 4096, nullable: true, description: 'Read as `LinkText`.' }
        note: { $ref: '#/components/schemas/Note' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        isTopWish: { type: boolean }
        isArchived: { type: boolean }
    ItemMove:
      type: object
      additionalProperties: false
      properties:
        afterItemId:
          {
            allOf: [{ $ref: '#/components/schemas/Uuid' }],
            description: 'The item that will precede it. Without one, the item moves to the start.',
          }
    ItemCopy:
      type: object
      additionalProperties: false
      required: [listId]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        listId: { $ref: '#/components/schemas/Uuid' }
    Reservation:
      type: object
      required: [id, itemId, qty, isBought, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        itemId: { $ref: '#/components/schemas/Uuid' }
        qty: { $ref: '#/components/schemas/Quantity' }
        isBought: { type: boolean }
        createdAt: { type: string, format: date-time }
    ReservationCreation:
      type: object
      additionalProperties: false
      required: [qty]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        qty: { $ref: '#/components/schemas/Quantity' }
    ReservationUpdate:
      type: object
      additionalProperties: false
      required: [isBought]
      properties:
        isBought: { type: boolean }
    MyReservation:
      type: object
      required: [id, qty, isBought, createdAt, item, list]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        qty: { $ref: '#/components/schemas/Quantity' }
        isBought: { type: boolean }
        createdAt: { type: string, format: date-time }
        item: { $ref: '#/components/schemas/ReservedItem' }
        list: { $ref: '#/components/schemas/ReservedItemList' }
    ReservedItem:
      type: object
      required: [id, title, isArchived]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/ItemTitle' }
        thumbnailUrl: { type: string }
        priceAmount: { type: string }
        currency: { type: string }
        sourceUrl: { type: string }
        isArchived: { type: boolean }
    ReservedItemList:
      type: object
      required: [id, name, occasion, timeZone, ownerName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/ListName' }
        occasion: { $ref: '#/components/schemas/Occasion' }
        eventDate: { type: string, format: date }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        ownerName: { $ref: '#/components/schemas/DisplayName' }
    Notice:
      type: object
      required: [id, kind, listId, listName, itemTitle, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        listId: { $ref: '#/components/schemas/Uuid' }
        listName: { $ref: '#/components/schemas/ListName' }
        itemId: { type: string, description: 'Absent once the item is deleted.' }
        itemTitle: { type: string, description: 'The title after the change.' }
        previousTitle: { type: string, description: 'Only for `title_changed`.' }
        createdAt: { type: string, format: date-time }
    AccountExport:
      type: object
      required:
        [exportedAt, user, hostedLists, joinedLists, addedItems, reservations, notices, reminders]
      properties:
        exportedAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        hostedLists: { type: array, items: { $ref: '#/components/schemas/ListDetail' } }
        joinedLists: { type: array, items: { $ref: '#/components/schemas/ListSummary' } }
        addedItems:
          {
            type: array,
            items: { $ref: '#/components/schemas/Item' },
            description: 'Items that the caller added to joined lists.',
          }
        reservations: { type: array, items: { $ref: '#/components/schemas/MyReservation' } }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        reminders: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
    LinkRequest:
      type: object
      additionalProperties: false
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/LinkText' }
    LinkDetails:
      description: A field that could not be read is the empty string.
      type: object
      required: [sourceUrl, title, imageUrl, priceAmount, currency]
      properties:
        sourceUrl: { type: string, description: 'The link that an item would store.' }
        title: { type: string }
        imageUrl: { type: string, description: "The server's copy of the product image." }
        priceAmount: { type: string }
        currency: { type: string }
    Image:
      type: object
      required: [imageUrl, thumbnailUrl]
      properties:
        imageUrl: { type: string }
        thumbnailUrl: { type: string }
    LiveEvent:
      type: object
      required: [type, listId]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        listId: { $ref: '#/components/schemas/Uuid' }
        reminder: { $ref: '#/components/schemas/Reminder' }
