openapi: 3.0.3
info:
  title: Treadle API
  version: 1.0.0
  description: |
    Accounts, workout sync, points, community and rewards.

    - Optional fields are omitted, never null. Times are RFC 3339; dates are YYYY-MM-DD.
    - Every refusal has an `ApiError` body.
    - 401 means only that the token is missing, expired or revoked. A wrong password is 403.
    - Any authenticated response may carry `X-Renewed-Token`, which replaces the stored token.
    - A JSON body has at most 1 MB.
security:
  - bearerAuth: []
tags:
  - name: health
  - name: account
  - name: workouts
  - name: points
  - name: community
  - name: media
  - name: rewards
  - name: leaderboard
  - name: events

paths:
  /healthz:
    get:
      tags: [health]
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '204': {description: The process is running.}
  /readyz:
    get:
      tags: [health]
      operationId: getReadiness
      summary: Report whether requests can be served
      description: 503 `unavailable` without MySQL. Without Redis the server stays ready.
      security: []
      responses:
        '200':
          description: MySQL is reachable.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Readiness'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/register:
    post:
      tags: [account]
      operationId: register
      summary: Create an account
      description: 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Credentials'}
      responses:
        '201':
          description: The new account, signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/login:
    post:
      tags: [account]
      operationId: login
      summary: Sign in
      description: 403 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Credentials'}
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/password-reset:
    post:
      tags: [account]
      operationId: requestPasswordReset
      summary: E-mail a six-digit reset code
      description: The code is single-use, lasts 30 minutes and allows 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204': {description: The same for known and unknown addresses.}
        default: {$ref: '#/components/responses/Failure'}
  /auth/password-reset/confirm:
    post:
      tags: [account]
      operationId: confirmPasswordReset
      summary: Set a new password, revoke all tokens and sign in
      description: 403 `invalid_reset_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetConfirmation'}
      responses:
        '200':
          description: Signed in with the new password.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default: {$ref: '#/components/responses/Failure'}
  /me:
    get:
      tags: [account]
      operationId: getProfile
      summary: Read the profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      tags: [account]
      operationId: updateProfile
      summary: Change the fields that are present
      description: Also accepts the community rules, joins the leaderboard and sets the avatar.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileUpdate'}
      responses:
        '200':
          description: The changed profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
  /account:
    delete:
      tags: [account]
      operationId: deleteAccount
      summary: Erase the account and all its data
      description: 403 `invalid_credentials`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountDeletion'}
      responses:
        '204': {description: Erased.}
        default: {$ref: '#/components/responses/Failure'}

  /workouts/batch:
    post:
      tags: [workouts]
      operationId: uploadWorkouts
      summary: Store workouts and credit their points
      description: Idempotent by workout id. An invalid workout is rejected alone.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkoutBatch'}
      responses:
        '200':
          description: One result a workout, in request order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkoutBatchResult'}
        default: {$ref: '#/components/responses/Failure'}
  /workouts:
    get:
      tags: [workouts]
      operationId: listWorkoutChanges
      summary: Download workouts and deletions made after a cursor
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - name: limit
          in: query
          description: 200 when absent.
          schema: {type: integer, minimum: 1, maximum: 500}
      responses:
        '200':
          description: A page of changes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkoutChanges'}
        default: {$ref: '#/components/responses/Failure'}
  /workouts/{id}:
    delete:
      tags: [workouts]
      operationId: deleteWorkout
      summary: Delete a workout
      description: Idempotent. An id that is not uploaded yet gets a tombstone too. Points stay.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Failure'}

  /points:
    get:
      tags: [points]
      operationId: getPoints
      summary: Read the balance and the history, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The balance and a page of history.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PointsPage'}
        default: {$ref: '#/components/responses/Failure'}

  /posts:
    get:
      tags: [community]
      operationId: listPosts
      summary: Read the feed, newest first
      description: Leaves out posts that the caller reported and authors that the caller blocked.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the feed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PostPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [community]
      operationId: createPost
      summary: Publish a post
      description: >
        Idempotent by id. 403 `rules_not_accepted` until `communityRulesAccepted` is set with
        PATCH /me. 409 `id_conflict` for another author's id.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewPost'}
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Post'}
        default: {$ref: '#/components/responses/Failure'}
  /posts/{id}:
    delete:
      tags: [community]
      operationId: deletePost
      summary: Delete one's own post and its photo
      description: Idempotent. 403 `forbidden` for another author's post.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /posts/{id}/like:
    post:
      tags: [community]
      operationId: likePost
      summary: Like a post
      description: Idempotent. 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post's likes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LikeState'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [community]
      operationId: unlikePost
      summary: Remove a like
      description: Idempotent. 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post's likes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LikeState'}
        default: {$ref: '#/components/responses/Failure'}
  /posts/{id}/report:
    post:
      tags: [community]
      operationId: reportPost
      summary: Report a post
      description: >
        Idempotent. Hides the post for the caller; three reporters hide it for everyone until an
        operator decides. 403 `forbidden` for one's own post. 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Reported.}
        default: {$ref: '#/components/responses/Failure'}
  /blocks:
    get:
      tags: [community]
      operationId: listBlockedUsers
      summary: List the users that the caller blocked
      responses:
        '200':
          description: The blocked users.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedUserList'}
        default: {$ref: '#/components/responses/Failure'}
  /blocks/{id}:
    put:
      tags: [community]
      operationId: blockUser
      summary: Block a user
      description: Idempotent. 403 `forbidden` for the caller's own id. 404 `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Blocked.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      tags: [community]
      operationId: unblockUser
      summary: Unblock a user
      description: Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Unblocked.}
        default: {$ref: '#/components/responses/Failure'}

  /leaderboard:
    get:
      tags: [leaderboard]
      operationId: getLeaderboard
      summary: Read the 50 opted-in users with the most steps in a week (Monday to Sunday)
      parameters:
        - name: date
          in: query
          description: The phone's local date, which selects the week. Today in UTC when absent.
          schema: {type: string, format: date}
      responses:
        '200':
          description: The leaderboard.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Leaderboard'}
        default: {$ref: '#/components/responses/Failure'}

  /media:
    post:
      tags: [media]
      operationId: uploadMedia
      summary: Upload a photo for a post or an avatar
      description: >
        JPEG, PNG or WebP, up to 10 MB and 50 megapixels. 415 `unsupported_image`,
        413 `image_too_large` or `body_too_large`, 503 `unavailable`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/MediaUpload'}
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Media'}
        default: {$ref: '#/components/responses/Failure'}
  /media/{id}:
    get:
      tags: [media]
      operationId: downloadMedia
      summary: Download a photo from the private bucket
      description: Takes no token, so that an image view can load the URL. The id is random.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control:
              required: true
              schema: {type: string}
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}

  /rewards:
    get:
      tags: [rewards]
      operationId: listRewards
      summary: List the active rewards, cheapest first
      responses:
        '200':
          description: The catalogue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RewardList'}
        default: {$ref: '#/components/responses/Failure'}
  /redemptions:
    get:
      tags: [rewards]
      operationId: listRedemptions
      summary: List the caller's redemptions, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of redemptions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RedemptionPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      tags: [rewards]
      operationId: createRedemption
      summary: Spend points on a reward
      description: >
        Idempotent by id. 409 `not_enough_points` ("Not enough points"), 409 `out_of_stock`
        ("Out of stock"), 409 `id_conflict`, 404 `not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewRedemption'}
      responses:
        '201':
          description: The redemption and the remaining balance.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RedemptionResult'}
        default: {$ref: '#/components/responses/Failure'}

  /events:
    get:
      tags: [events]
      operationId: streamEvents
      summary: Receive invalidation events over a WebSocket
      description: >
        The handshake carries no token, because a browser cannot set its headers. The client sends
        one `EventAuthentication` text message within 10 s. The server answers with a `ready`
        event, then sends one `LiveEvent` a text message. Close code 4401 means that the token is
        invalid. Events are not replayed: refetch after each `ready`.
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LiveEvent'}
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    Cursor:
      name: cursor
      in: query
      description: The opaque cursor of the previous page. Absent for the first page.
      schema: {type: string, minLength: 1, maxLength: 100}
    Limit:
      name: limit
      in: query
      description: 20 when absent.
      schema: {type: integer, minimum: 1, maximum: 100}

  responses:
    Failure:
      description: A refusal (4xx) or a server fault (5xx). 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ApiError'}

  schemas:
    ApiError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >
            Stable. One of invalid_request, body_too_large, unauthorized, account_deleted,
            invalid_credentials, invalid_reset_code, email_taken, forbidden, not_found, method_not_allowed,
            rate_limited, rules_not_accepted, id_conflict, not_enough_points, out_of_stock,
            unsupported_image, image_too_large, unavailable, internal.
        message: {type: string, description: Names the cause.}
        field: {type: string, description: 'The request field at fault, such as `email`.'}

    Readiness:
      type: object
      required: [isRedisReachable]
      properties:
        isRedisReachable: {type: boolean}

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: {type: string, description: Trimmed and lowercased by the server.}
        password: {type: string, description: 8 characters to 72 bytes.}
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: {type: string}
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: {type: string}
        code: {type: string, description: Six digits. Spaces are ignored.}
        password: {type: string, description: The new password.}
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: {type: string}
    AuthSession:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    Units:
      type: string
      enum: [km, mi]
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - weightKg
        - strideCm
        - units
        - goalSteps
        - goalMinutes
        - leaderboardOptIn
        - communityRulesAccepted
        - createdAt
        - updatedAt
      properties:
        id: {type: string}
        email: {type: string}
        displayName: {type: string, description: Empty until set. Others then see "Walker".}
        avatarUrl: {type: string, description: Absolute.}
        weightKg: {type: number, format: double}
        strideCm: {type: number, format: double}
        units: {$ref: '#/components/schemas/Units'}
        goalSteps: {type: integer}
        goalMinutes: {type: integer}
        leaderboardOptIn: {type: boolean}
        communityRulesAccepted: {type: boolean}
        createdAt: {type: string, format: date-time}
        updatedAt:
          type: string
          format: date-time
          description: The time of the last PATCH /me. Equals createdAt before the first.
    ProfileUpdate:
      type: object
      properties:
        displayName: {type: string, description: At most 40 code points after trimming.}
        avatarUrl:
          type: string
          description: The `url` of the caller's own upload. The empty string removes the avatar.
        weightKg: {type: number, format: double, minimum: 20, maximum: 300}
        strideCm: {type: number, format: double, minimum: 30, maximum: 150}
        units: {$ref: '#/components/schemas/Units'}
        goalSteps: {type: integer, minimum: 1000, maximum: 100000}
        goalMinutes: {type: integer, minimum: 10, maximum: 720}
        leaderboardOptIn: {type: boolean}
        communityRulesAccepted: {type: boolean}

    WorkoutType:
      type: string
      enum: [pad, vibration]
    WorkoutMode:
      type: string
      enum: [manual, auto, pet, flow, tone, beat, burn]
    NoPointsReason:
      type: string
      description: '`overlap`: it overlaps a credited workout by more than 10 s.'
      enum: [overlap]
    WorkoutUpload:
      type: object
      description: >
        The schema holds only the shape, because a schema failure refuses the whole batch. The
        value rules in the descriptions are checked for each workout separately.
      required:
        - id
        - deviceId
        - deviceName
        - type
        - mode
        - startedAt
        - endedAt
        - localDate
        - durationSec
        - steps
        - distanceM
        - calories
        - speedSamplesKmh
        - goalSteps
        - goalMinutes
        - isPartial
      properties:
        id: {type: string, description: A UUID.}
        deviceId: {type: string, description: At most 100 code points.}
        deviceName: {type: string, description: At most 255 code points.}
        type: {type: string, description: A WorkoutType.}
        mode: {type: string, description: A WorkoutMode.}
        startedAt: {type: string, description: 'RFC 3339, from the year 2000.'}
        endedAt: {type: string, description: 'RFC 3339, from startedAt to 24 h in the future.'}
        localDate: {type: string, description: The date of startedAt in the phone's time zone.}
        durationSec: {type: integer, description: '60 to 43,200.'}
        steps: {type: integer, description: At most 300 a minute.}
        distanceM: {type: number, format: double, description: At most 25 km/h.}
        calories: {type: number, format: double, description: '0 to 50,000.'}
        avgSpeedKmh: {type: number, format: double, description: 0 to 25.}
        intensity: {type: integer, description: 1 to 10.}
        speedSamplesKmh:
          type: array
          description: At most 60 values from 0 to 25.
          items: {type: number, format: double}
        goalSteps: {type: integer, description: '1,000 to 100,000.'}
        goalMinutes: {type: integer, description: 10 to 720.}
        isPartial: {type: boolean}
    Workout:
      type: object
      required:
        - id
        - deviceId
        - deviceName
        - type
        - mode
        - startedAt
        - endedAt
        - localDate
        - durationSec
        - steps
        - distanceM
        - calories
        - speedSamplesKmh
        - goalSteps
        - goalMinutes
        - isPartial
        - pointsAwarded
        - goalPoints
        - streakPoints
      properties:
        id: {type: string}
        deviceId: {type: string}
        deviceName: {type: string}
        type: {$ref: '#/components/schemas/WorkoutType'}
        mode: {$ref: '#/components/schemas/WorkoutMode'}
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        localDate: {type: string, format: date}
        durationSec: {type: integer}
        steps: {type: integer}
        distanceM: {type: number, format: double}
        calories: {type: number, format: double}
        avgSpeedKmh: {type: number, format: double}
        intensity: {type: integer}
        speedSamplesKmh:
          type: array
          items: {type: number, format: double}
        goalSteps: {type: integer}
        goalMinutes: {type: integer}
        isPartial: {type: boolean}
        pointsAwarded: {type: integer, description: 'The per-minute points, without bonuses.'}
        goalPoints: {type: integer, description: The goal bonus that this workout earned.}
        streakPoints: {type: integer, description: The streak bonus that this workout earned.}
        noPointsReason: {$ref: '#/components/schemas/NoPointsReason'}
    WorkoutBatch:
      type: object
      required: [workouts]
      properties:
        workouts:
          type: array
          maxItems: 100
          items: {$ref: '#/components/schemas/WorkoutUpload'}
    UploadState:
      type: string
      description: >
        `synced`: stored, now or earlier. `deleted`: the id has a tombstone, so the phone removes
        its copy. `rejected`: invalid, see `error`.
      enum: [synced, deleted, rejected]
    WorkoutResult:
      type: object
      required: [id, syncState, pointsAwarded, goalPoints, streakPoints]
      properties:
        id: {type: string}
        syncState: {$ref: '#/components/schemas/UploadState'}
        pointsAwarded: {type: integer, description: The per-minute points. 0 unless synced.}
        goalPoints: {type: integer, description: The goal bonus that this workout earned.}
        streakPoints: {type: integer, description: The streak bonus that this workout earned.}
        noPointsReason: {$ref: '#/components/schemas/NoPointsReason'}
        error: {$ref: '#/components/schemas/ApiError'}
    WorkoutBatchResult:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: {$ref: '#/components/schemas/WorkoutResult'}
    WorkoutChanges:
      type: object
      required: [workouts, deletedIds, cursor, hasMore, checksum]
      properties:
        workouts:
          type: array
          items: {$ref: '#/components/schemas/Workout'}
        deletedIds:
          type: array
          description: Apply these after `workouts`.
          items: {type: string}
        cursor: {type: string, description: 'Store it, also after the last page, for the next sync.'}
        hasMore: {type: boolean, description: Can be true on an empty page.}
        checksum:
          type: integer
          description: The unsigned XOR of the first 32 bits of the id of each of the user's stored workouts.

    PointsReason:
      type: string
      description: '`refund` returns the points of a rejected redemption.'
      enum: [workout, goal, streak, redeem, refund]
    PointsEntry:
      type: object
      required: [id, amount, reason, refId, createdAt]
      properties:
        id: {type: string}
        amount: {type: integer, description: Negative for `redeem`.}
        reason: {$ref: '#/components/schemas/PointsReason'}
        refId:
          type: string
          description: A workout id, a local date (goal, streak) or a redemption id.
        createdAt: {type: string, format: date-time}
    PointsPage:
      type: object
      required: [balance, entries]
      properties:
        balance: {type: integer}
        entries:
          type: array
          items: {$ref: '#/components/schemas/PointsEntry'}
        nextCursor: {type: string, description: Absent on the last page.}

    Post:
      type: object
      required: [id, authorId, authorName, text, likeCount, likedByMe, reported, createdAt]
      properties:
        id: {type: string}
        authorId: {type: string}
        authorName: {type: string, description: Never empty.}
        authorAvatarUrl: {type: string, description: Absolute.}
        text: {type: string}
        imageUrl: {type: string, description: Absolute.}
        likeCount: {type: integer}
        likedByMe: {type: boolean}
        reported:
          type: boolean
          description: The post is hidden pending review. Only its author still receives it.
        createdAt: {type: string, format: date-time}
    NewPost:
      type: object
      required: [id, text]
      properties:
        id: {type: string, format: uuid, description: Generated by the client.}
        text: {type: string, description: 1 to 500 code points after trimming.}
        imageUrl: {type: string, description: The `url` of the caller's own upload.}
    PostPage:
      type: object
      required: [posts]
      properties:
        posts:
          type: array
          items: {$ref: '#/components/schemas/Post'}
        nextCursor: {type: string, description: Absent on the last page.}
    LikeState:
      type: object
      required: [likeCount, likedByMe]
      properties:
        likeCount: {type: integer}
        likedByMe: {type: boolean}
    BlockedUser:
      type: object
      required: [id, displayName]
      properties:
        id: {type: string}
        displayName: {type: string, description: Never empty.}
        avatarUrl: {type: string, description: Absolute.}
    BlockedUserList:
      type: object
      required: [users]
      properties:
        users:
          type: array
          items: {$ref: '#/components/schemas/BlockedUser'}

    LeaderboardEntry:
      type: object
      required: [rank, userId, displayName, steps]
      properties:
        rank: {type: integer, description: From 1.}
        userId: {type: string}
        displayName: {type: string, description: Never empty.}
        avatarUrl: {type: string, description: Absolute.}
        steps: {type: integer}
    Leaderboard:
      type: object
      required: [weekStart, entries, mySteps]
      properties:
        weekStart: {type: string, format: date, description: A Monday.}
        entries:
          type: array
          items: {$ref: '#/components/schemas/LeaderboardEntry'}
        mySteps: {type: integer, description: 'The steps of the caller in that week, listed or not.'}

    MediaUpload:
      type: object
      required: [file]
      properties:
        file: {type: string, format: binary}
    Media:
      type: object
      required: [url]
      properties:
        url: {type: string, description: 'Absolute, served by GET /media/{id}.'}

    Reward:
      type: object
      required: [id, title, description, cost, stock, active]
      properties:
        id: {type: string}
        title: {type: string}
        description: {type: string}
        cost: {type: integer}
        stock: {type: integer}
        active: {type: boolean}
    RewardList:
      type: object
      required: [rewards]
      properties:
        rewards:
          type: array
          items: {$ref: '#/components/schemas/Reward'}
    RedemptionState:
      type: string
      enum: [pending, fulfilled, rejected]
    Redemption:
      type: object
      required: [id, rewardId, rewardTitle, cost, state, createdAt]
      properties:
        id: {type: string}
        rewardId: {type: string}
        rewardTitle: {type: string}
        cost: {type: integer, description: The points spent.}
        state: {$ref: '#/components/schemas/RedemptionState'}
        createdAt: {type: string, format: date-time}
    NewRedemption:
      type: object
      required: [id, rewardId]
      properties:
        id: {type: string, format: uuid, description: Generated by the client.}
        rewardId: {type: string, format: uuid}
        expectedCost:
          type: integer
          description: The cost that the user confirmed. A reward whose cost differs is refused with 400.
    RedemptionResult:
      type: object
      required: [redemption, balance]
      properties:
        redemption: {$ref: '#/components/schemas/Redemption'}
        balance: {type: integer}
    RedemptionPage:
      type: object
      required: [redemptions]
      properties:
        redemptions:
          type: array
          items: {$ref: '#/components/schemas/Redemption'}
        nextCursor: {type: string, description: Absent on the last page.}

    EventAuthentication:
      type: object
      description: The client's first and only WebSocket message.
      required: [token]
      properties:
        token: {type: string}
    LiveEventType:
      type: string
      description: >
        `postCreated`, `postChanged` (likes), `postRemoved` (deleted or hidden) and
        `rewardsChanged` go to every client. `redemptionsChanged` goes to the owner, whose balance
        may have changed too.
      enum: [ready, postCreated, postChanged, postRemoved, rewardsChanged, redemptionsChanged]
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/LiveEventType'}
        postId: {type: string, description: Present on post events.}
        authorId: {type: string, description: Present on `postCreated`.}
