openapi: 3.0.3
info:
  title: Amptap API
  version: 1.0.0
  description: |
    Accounts, team management and record synchronisation for the Amptap app.

    Every request string except a password is trimmed before validation, and
    lengths count Unicode code points. No string may contain NUL. A request
    body holds at most 64 KiB.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the server reaches its database
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /auth/login:
    post:
      operationId: logIn
      summary: Exchange an email and a password for a 90-day session token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginRequest'}
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LoginResponse'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '422': {$ref: '#/components/responses/ValidationFailed'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the session token
      responses:
        '204':
          description: The token is revoked.
        '401': {$ref: '#/components/responses/Unauthorized'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Email a link that sets a new password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResetRequest'}
      responses:
        '204':
          description: The same response for known and unknown addresses.
        '400': {$ref: '#/components/responses/BadRequest'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '422': {$ref: '#/components/responses/ValidationFailed'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /auth/password:
    post:
      operationId: setPassword
      summary: Complete an invite or a password reset
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetPasswordRequest'}
      responses:
        '204':
          description: The password is set and the user's sessions are revoked.
        '400': {$ref: '#/components/responses/BadRequest'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '422': {$ref: '#/components/responses/ValidationFailed'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      responses:
        '200':
          description: The user that the token belongs to.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /team:
    get:
      operationId: listMembers
      summary: List active and invited members (leads only)
      responses:
        '200':
          description: The members, ordered by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Team'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /team/invite:
    post:
      operationId: inviteMember
      summary: Invite a member, or send a pending invite again (leads only)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteRequest'}
      responses:
        '200':
          description: The invited member. The email is queued.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '409': {$ref: '#/components/responses/Conflict'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '422': {$ref: '#/components/responses/ValidationFailed'}
        '429': {$ref: '#/components/responses/RateLimited'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /team/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema: {$ref: '#/components/schemas/Id'}
    patch:
      operationId: changeMemberRole
      summary: Change a member's role (leads only)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangeRoleRequest'}
      responses:
        '200':
          description: The changed member.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        '409': {$ref: '#/components/responses/Conflict'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '422': {$ref: '#/components/responses/ValidationFailed'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}
    delete:
      operationId: removeMember
      summary: Remove a member or withdraw an invite (leads only)
      responses:
        '204':
          description: The member is inactive and signed out.
        '401': {$ref: '#/components/responses/Unauthorized'}
        '403': {$ref: '#/components/responses/Forbidden'}
        '404': {$ref: '#/components/responses/NotFound'}
        '409': {$ref: '#/components/responses/Conflict'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /sync:
    get:
      operationId: listChanges
      summary: Get one page of the company's changed records
      parameters:
        - name: since
          in: query
          description: The previous page's `cursor`. Omit it to get everything.
          schema: {type: string}
      responses:
        '200':
          description: The records changed after `since`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncPage'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /outbox:
    post:
      operationId: applyOutboxItem
      summary: Apply one queued change
      description: |
        Repeating an item's `id` changes nothing and is acknowledged again,
        with the item's records as they now stand.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OutboxItem'}
      responses:
        '200':
          description: The item is applied.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Acknowledgement'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404': {$ref: '#/components/responses/NotFound'}
        '409': {$ref: '#/components/responses/Conflict'}
        '413': {$ref: '#/components/responses/PayloadTooLarge'}
        '422': {$ref: '#/components/responses/ValidationFailed'}
        '500': {$ref: '#/components/responses/InternalError'}
        '503': {$ref: '#/components/responses/Unavailable'}

  /realtime:
    get:
      operationId: openRealtime
      summary: Open a WebSocket that announces changes
      description: |
        The client's first message is a `RealtimeCredentials`. The server sends
        `RealtimeMessage`s: `ready` once, then `changed` whenever `/sync` has
        something new. Close code 4401 means that the token is refused or
        revoked; after any other code the client reconnects.
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
        '400': {$ref: '#/components/responses/BadRequest'}

components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    BadRequest:
      description: '`invalid_request`, or `invalid_token` for a dead link.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Unauthorized:
      description: '`unauthorized`, or `invalid_credentials` at login.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Forbidden:
      description: '`forbidden`: the route is for leads.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    NotFound:
      description: '`not_found`: the company has no such record.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Conflict:
      description: The change contradicts the stored records; `code` says how.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    PayloadTooLarge:
      description: '`payload_too_large`: the body exceeds 64 KiB.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    ValidationFailed:
      description: '`validation_failed`, with `fieldErrors`.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    RateLimited:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          description: Seconds until the next attempt is allowed.
          required: true
          schema: {type: integer}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    InternalError:
      description: '`internal_error`.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Unavailable:
      description: '`unavailable`: the database does not answer in time.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}

  schemas:
    # Values

    Id:
      type: string
      pattern: '^[A-Za-z0-9_-]+$'
      maxLength: 64
      # The app keeps records in plain JavaScript objects keyed by id, where
      # these names would find the properties of Object.prototype.
      not:
        enum:
          - __defineGetter__
          - __defineSetter__
          - __lookupGetter__
          - __lookupSetter__
          - __proto__
          - constructor
          - hasOwnProperty
          - isPrototypeOf
          - propertyIsEnumerable
          - toLocaleString
          - toString
          - valueOf
    Timestamp:
      description: RFC 3339. The server sends UTC with six fractional digits.
      type: string
      format: date-time
      x-go-type: timestamp.Text
    NullableTimestamp:
      type: string
      format: date-time
      nullable: true
      x-go-type: timestamp.Text
    Version:
      type: integer
      minimum: 0
      maximum: 2147483647
    Serial:
      description: Printable ASCII. The server stores it in upper case.
      type: string
      pattern: '^[ -~]+$'
      maxLength: 64
    Name:
      type: string
      minLength: 1
      maxLength: 100
    SiteName:
      type: string
      minLength: 2
      maxLength: 60
    Address:
      type: string
      minLength: 1
      maxLength: 200
    Email:
      description: The server stores and compares it in lower case.
      type: string
      pattern: &emailPattern '^[^\s@]+@[^\s@]+\.[^\s@]+$'
      maxLength: 254
    CustomerEmail:
      type: string
      nullable: true
      pattern: *emailPattern
      maxLength: 254
    Phone:
      description: 'At least three digits, with spaces and `+ - ( ) . / # x`.'
      type: string
      nullable: true
      pattern: '^([ +()./#x-]*[0-9]){3}[0-9 +()./#x-]*$'
      maxLength: 40
    CustomerNotes:
      type: string
      nullable: true
      maxLength: 2000
    EventNote:
      type: string
      maxLength: 500
    Latitude:
      description: Set, cleared and omitted together with `lng`.
      type: number
      format: double
      nullable: true
      minimum: -90
      maximum: 90
    Longitude:
      description: Set, cleared and omitted together with `lat`.
      type: number
      format: double
      nullable: true
      minimum: -180
      maximum: 180
    TimeOfDay:
      description: HH:mm.
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    Role:
      type: string
      enum: [installer, lead]
    PmuStatus:
      type: string
      enum: [ok, fault, unknown]
    TariffMode:
      type: string
      enum: [flat, timeOfUse]
    SiteStatus:
      type: string
      enum: [active, decommissioned]
    SyncState:
      description: The app derives `pending` and `failed` from its outbox.
      type: string
      enum: [synced, pendingDevice]
    EventType:
      type: string
      enum:
        - created
        - scanned
        - configApplied
        - pmuReplaced
        - decommissioned
        - syncFailed
    Settings:
      description: |
        `timeOfUse` requires two different peak times. The server drops the
        peak times of a `flat` tariff.
      type: object
      additionalProperties: false
      required: [maxLoadAmps, gridLimitKw, tariffMode, backupReservePct]
      properties:
        maxLoadAmps: {type: number, format: double, minimum: 1, maximum: 100}
        gridLimitKw:
          type: number
          format: double
          minimum: 0
          maximum: 50
          multipleOf: 0.1
        tariffMode: {$ref: '#/components/schemas/TariffMode'}
        peakStart: {$ref: '#/components/schemas/TimeOfDay'}
        peakEnd: {$ref: '#/components/schemas/TimeOfDay'}
        backupReservePct: {type: integer, minimum: 0, maximum: 100}
    Reading:
      type: object
      additionalProperties: false
      required: [model, firmware, status, reportedDeviceVersion]
      properties:
        model: {type: string, nullable: true, maxLength: 64}
        firmware: {type: string, nullable: true, maxLength: 64}
        status: {$ref: '#/components/schemas/PmuStatus'}
        reportedDeviceVersion: {$ref: '#/components/schemas/Version'}

    # Records

    Company:
      type: object
      required: [id, name, createdAt, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    User:
      type: object
      required:
        [
          id,
          authId,
          companyId,
          name,
          email,
          role,
          active,
          invitePending,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        authId: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        name:
          description: Empty until the first invite is accepted.
          type: string
        email: {$ref: '#/components/schemas/Email'}
        role: {$ref: '#/components/schemas/Role'}
        active:
          description: False for a removed member.
          type: boolean
        invitePending:
          description: True until the member sets a password.
          type: boolean
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Customer:
      description: A deleted customer keeps its name; its address is empty.
      type: object
      required:
        [
          id,
          companyId,
          name,
          address,
          phone,
          email,
          lat,
          lng,
          notes,
          createdBy,
          deletedAt,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        address: {type: string}
        phone: {$ref: '#/components/schemas/Phone'}
        email: {$ref: '#/components/schemas/CustomerEmail'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        notes: {$ref: '#/components/schemas/CustomerNotes'}
        createdBy: {$ref: '#/components/schemas/Id'}
        deletedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Site:
      type: object
      required:
        [
          id,
          companyId,
          customerId,
          name,
          address,
          lat,
          lng,
          pmuSerial,
          status,
          installedAt,
          decommissionedAt,
          syncState,
          lastReadAt,
          confirmedConfiguration,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        companyId: {$ref: '#/components/schemas/Id'}
        customerId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/SiteName'}
        address: {$ref: '#/components/schemas/Address'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        status: {$ref: '#/components/schemas/SiteStatus'}
        installedAt: {$ref: '#/components/schemas/Timestamp'}
        decommissionedAt: {$ref: '#/components/schemas/NullableTimestamp'}
        syncState: {$ref: '#/components/schemas/SyncState'}
        lastReadAt: {$ref: '#/components/schemas/NullableTimestamp'}
        confirmedConfiguration:
          {$ref: '#/components/schemas/ConfirmedConfiguration'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    ConfirmedConfiguration:
      description: The configuration that the site's PMU last confirmed.
      type: object
      nullable: true
      required: [id, deviceVersion, settings]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        deviceVersion: {$ref: '#/components/schemas/Version'}
        settings: {$ref: '#/components/schemas/Settings'}
    Pmu:
      type: object
      required:
        [
          serial,
          model,
          firmware,
          siteId,
          lastStatus,
          maxAttemptedDeviceVersion,
          updatedAt,
        ]
      properties:
        serial: {$ref: '#/components/schemas/Serial'}
        model: {type: string, nullable: true}
        firmware: {type: string, nullable: true}
        siteId:
          description: The active site that has this PMU.
          type: string
          nullable: true
        lastStatus: {$ref: '#/components/schemas/PmuStatus'}
        maxAttemptedDeviceVersion: {$ref: '#/components/schemas/Version'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Configuration:
      description: A site's current settings. `id` is that of its outbox item.
      type: object
      required:
        [
          id,
          siteId,
          version,
          maxLoadAmps,
          gridLimitKw,
          tariffMode,
          backupReservePct,
          updatedBy,
          createdAt,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        siteId: {$ref: '#/components/schemas/Id'}
        version: {$ref: '#/components/schemas/Version'}
        maxLoadAmps: {type: number, format: double}
        gridLimitKw: {type: number, format: double}
        tariffMode: {$ref: '#/components/schemas/TariffMode'}
        peakStart: {$ref: '#/components/schemas/TimeOfDay'}
        peakEnd: {$ref: '#/components/schemas/TimeOfDay'}
        backupReservePct: {type: integer}
        updatedBy: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    SettingChange:
      description: A number or a string each; null where the setting is absent.
      type: object
      required: [from, to]
      properties:
        from: {nullable: true}
        to: {nullable: true}
    ConfigChange:
      description: One saved version. `id` is that of its outbox item.
      type: object
      required:
        [
          id,
          siteId,
          fromVersion,
          toVersion,
          diff,
          settings,
          appliedToDevice,
          userId,
          createdAt,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        siteId: {$ref: '#/components/schemas/Id'}
        fromVersion: {$ref: '#/components/schemas/Version'}
        toVersion: {$ref: '#/components/schemas/Version'}
        diff:
          description: The changed settings, by name.
          type: object
          additionalProperties: {$ref: '#/components/schemas/SettingChange'}
          x-go-type: json.RawMessage
        settings:
          allOf: [{$ref: '#/components/schemas/Settings'}]
          x-go-type: json.RawMessage
        appliedToDevice:
          description: How the version was saved. It never changes.
          type: boolean
        userId: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Event:
      description: One history entry. `id` is that of its outbox item.
      type: object
      required: [id, siteId, type, userId, at, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        siteId: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/EventType'}
        userId: {$ref: '#/components/schemas/Id'}
        at: {$ref: '#/components/schemas/Timestamp'}
        note: {$ref: '#/components/schemas/EventNote'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        previousPmuSerial: {$ref: '#/components/schemas/Serial'}
        pmuStatus: {$ref: '#/components/schemas/PmuStatus'}
        version: {$ref: '#/components/schemas/Version'}
        deviceVersion: {$ref: '#/components/schemas/Version'}
        mismatched: {type: boolean, x-go-type-skip-optional-pointer: true}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    ChangedRecords:
      type: object
      required:
        [
          companies,
          users,
          customers,
          sites,
          pmus,
          configurations,
          configChanges,
          events,
        ]
      properties:
        companies:
          type: array
          items: {$ref: '#/components/schemas/Company'}
        users:
          type: array
          items: {$ref: '#/components/schemas/User'}
        customers:
          type: array
          items: {$ref: '#/components/schemas/Customer'}
        sites:
          type: array
          items: {$ref: '#/components/schemas/Site'}
        pmus:
          type: array
          items: {$ref: '#/components/schemas/Pmu'}
        configurations:
          type: array
          items: {$ref: '#/components/schemas/Configuration'}
        configChanges:
          type: array
          items: {$ref: '#/components/schemas/ConfigChange'}
        events:
          type: array
          items: {$ref: '#/components/schemas/Event'}

    # Requests and responses

    Health:
      type: object
      required: [status]
      properties:
        status: {type: string, enum: [ok]}
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {type: string, minLength: 1}
    LoginResponse:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    ResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    SetPasswordRequest:
      type: object
      additionalProperties: false
      required: [token, password]
      properties:
        token: {type: string}
        password:
          description: From 10 characters to 72 bytes of UTF-8.
          type: string
        name: {$ref: '#/components/schemas/Name'}
      description: An invite requires `name`; a reset ignores it.
    Team:
      type: object
      required: [members]
      properties:
        members:
          type: array
          items: {$ref: '#/components/schemas/User'}
    InviteRequest:
      type: object
      additionalProperties: false
      required: [email, role]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        role: {$ref: '#/components/schemas/Role'}
    ChangeRoleRequest:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/Role'}
    SyncPage:
      type: object
      required: [changedRecords, cursor, hasMore]
      properties:
        changedRecords: {$ref: '#/components/schemas/ChangedRecords'}
        cursor:
          description: Opaque. Send it unchanged as the next `since`.
          type: string
        hasMore: {type: boolean}
    Acknowledgement:
      type: object
      required: [id, changedRecords]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        changedRecords: {$ref: '#/components/schemas/ChangedRecords'}
    RealtimeCredentials:
      type: object
      required: [token]
      properties:
        token: {type: string}
    RealtimeMessage:
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [ready, changed]}
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_token
        - invalid_credentials
        - unauthorized
        - forbidden
        - not_found
        - version_conflict
        - serial_in_use
        - customer_has_active_sites
        - customer_deleted
        - site_decommissioned
        - id_in_use
        - last_lead
        - email_in_use
        - payload_too_large
        - validation_failed
        - rate_limited
        - internal_error
        - unavailable
    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message:
          description: For developers. The app chooses its text by `code`.
          type: string
        fieldErrors:
          description: |
            A message for each invalid field. An outbox payload's fields are
            named from the payload: `name`, `settings.gridLimitKw`.
          type: object
          additionalProperties: {type: string}
          x-go-type-skip-optional-pointer: true
        currentConfiguration: {$ref: '#/components/schemas/Configuration'}

    # Outbox payloads

    CreateCustomerPayload:
      type: object
      additionalProperties: false
      required: [customerId, name, address]
      properties:
        customerId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        address: {$ref: '#/components/schemas/Address'}
        phone: {$ref: '#/components/schemas/Phone'}
        email: {$ref: '#/components/schemas/CustomerEmail'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        notes: {$ref: '#/components/schemas/CustomerNotes'}
    UpdateCustomerPayload:
      description: Only the changed fields; null clears one.
      type: object
      additionalProperties: false
      required: [customerId]
      properties:
        customerId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        address: {$ref: '#/components/schemas/Address'}
        phone:
          allOf: [{$ref: '#/components/schemas/Phone'}]
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true
        email:
          allOf: [{$ref: '#/components/schemas/CustomerEmail'}]
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true
        lat:
          allOf: [{$ref: '#/components/schemas/Latitude'}]
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
        lng:
          allOf: [{$ref: '#/components/schemas/Longitude'}]
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
        notes:
          allOf: [{$ref: '#/components/schemas/CustomerNotes'}]
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true
    DeleteCustomerPayload:
      type: object
      additionalProperties: false
      required: [customerId]
      properties:
        customerId: {$ref: '#/components/schemas/Id'}
    CreateSitePayload:
      type: object
      additionalProperties: false
      required:
        [siteId, customerId, name, address, pmuSerial, version, settings]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        customerId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/SiteName'}
        address: {$ref: '#/components/schemas/Address'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        reading: {$ref: '#/components/schemas/Reading'}
        version: {type: integer, minimum: 1, maximum: 2147483647}
        settings: {$ref: '#/components/schemas/Settings'}
        confirmedDeviceVersion: {$ref: '#/components/schemas/Version'}
    UpdateSitePayload:
      description: Only the changed fields; null clears the coordinates.
      type: object
      additionalProperties: false
      required: [siteId]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        customerId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/SiteName'}
        address: {$ref: '#/components/schemas/Address'}
        lat:
          allOf: [{$ref: '#/components/schemas/Latitude'}]
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
        lng:
          allOf: [{$ref: '#/components/schemas/Longitude'}]
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-skip-optional-pointer: true
    DecommissionSitePayload:
      type: object
      additionalProperties: false
      required: [siteId]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        note: {$ref: '#/components/schemas/EventNote'}
    ReplacePmuPayload:
      type: object
      additionalProperties: false
      required: [siteId, previousPmuSerial, pmuSerial]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        previousPmuSerial: {$ref: '#/components/schemas/Serial'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        reading: {$ref: '#/components/schemas/Reading'}
    SaveConfigurationPayload:
      type: object
      additionalProperties: false
      required: [siteId, pmuSerial, fromVersion, baseConfigurationId, settings]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        fromVersion: {type: integer, minimum: 0, maximum: 2147483646}
        baseConfigurationId: {$ref: '#/components/schemas/Id'}
        settings: {$ref: '#/components/schemas/Settings'}
        confirmedDeviceVersion: {$ref: '#/components/schemas/Version'}
    ConfirmConfigurationPayload:
      type: object
      additionalProperties: false
      required: [siteId, pmuSerial, baseConfigurationId, confirmedDeviceVersion]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        baseConfigurationId: {$ref: '#/components/schemas/Id'}
        confirmedDeviceVersion: {$ref: '#/components/schemas/Version'}
    RecordPmuWriteAttemptPayload:
      type: object
      additionalProperties: false
      required: [pmuSerial, attemptedDeviceVersion]
      properties:
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        attemptedDeviceVersion: {$ref: '#/components/schemas/Version'}
    RecordReadingPayload:
      type: object
      additionalProperties: false
      required: [siteId, pmuSerial, reading]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        pmuSerial: {$ref: '#/components/schemas/Serial'}
        reading: {$ref: '#/components/schemas/Reading'}
        expectedDeviceVersion: {$ref: '#/components/schemas/Version'}
        followsWrite:
          description: True for the reading that confirms a write. It gets no event.
          type: boolean
          x-go-type-skip-optional-pointer: true
    RecordSyncFailurePayload:
      type: object
      additionalProperties: false
      required: [siteId, note]
      properties:
        siteId: {$ref: '#/components/schemas/Id'}
        note: {$ref: '#/components/schemas/EventNote'}

    # Outbox items

    OutboxItem:
      oneOf:
        - $ref: '#/components/schemas/CreateCustomerItem'
        - $ref: '#/components/schemas/UpdateCustomerItem'
        - $ref: '#/components/schemas/DeleteCustomerItem'
        - $ref: '#/components/schemas/CreateSiteItem'
        - $ref: '#/components/schemas/UpdateSiteItem'
        - $ref: '#/components/schemas/DecommissionSiteItem'
        - $ref: '#/components/schemas/ReplacePmuItem'
        - $ref: '#/components/schemas/SaveConfigurationItem'
        - $ref: '#/components/schemas/ConfirmConfigurationItem'
        - $ref: '#/components/schemas/RecordPmuWriteAttemptItem'
        - $ref: '#/components/schemas/RecordReadingItem'
        - $ref: '#/components/schemas/RecordSyncFailureItem'
      discriminator:
        propertyName: kind
        mapping:
          createCustomer: '#/components/schemas/CreateCustomerItem'
          updateCustomer: '#/components/schemas/UpdateCustomerItem'
          deleteCustomer: '#/components/schemas/DeleteCustomerItem'
          createSite: '#/components/schemas/CreateSiteItem'
          updateSite: '#/components/schemas/UpdateSiteItem'
          decommissionSite: '#/components/schemas/DecommissionSiteItem'
          replacePmu: '#/components/schemas/ReplacePmuItem'
          saveConfiguration: '#/components/schemas/SaveConfigurationItem'
          confirmConfiguration: '#/components/schemas/ConfirmConfigurationItem'
          recordPmuWriteAttempt: '#/components/schemas/RecordPmuWriteAttemptItem'
          recordReading: '#/components/schemas/RecordReadingItem'
          recordSyncFailure: '#/components/schemas/RecordSyncFailureItem'
    CreateCustomerItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [createCustomer]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/CreateCustomerPayload'}
    UpdateCustomerItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [updateCustomer]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/UpdateCustomerPayload'}
    DeleteCustomerItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [deleteCustomer]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/DeleteCustomerPayload'}
    CreateSiteItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [createSite]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/CreateSitePayload'}
    UpdateSiteItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [updateSite]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/UpdateSitePayload'}
    DecommissionSiteItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [decommissionSite]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/DecommissionSitePayload'}
    ReplacePmuItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [replacePmu]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/ReplacePmuPayload'}
    SaveConfigurationItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [saveConfiguration]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/SaveConfigurationPayload'}
    ConfirmConfigurationItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [confirmConfiguration]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/ConfirmConfigurationPayload'}
    RecordPmuWriteAttemptItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [recordPmuWriteAttempt]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/RecordPmuWriteAttemptPayload'}
    RecordReadingItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [recordReading]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/RecordReadingPayload'}
    RecordSyncFailureItem:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, payload]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {type: string, enum: [recordSyncFailure]}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        payload: {$ref: '#/components/schemas/RecordSyncFailurePayload'}
