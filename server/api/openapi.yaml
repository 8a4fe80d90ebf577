openapi: 3.0.3
info:
  title: Oblo API
  version: 1.0.0
  description: >-
    Instants are RFC 3339 in UTC. Text lengths count Unicode code points. Anything in a building where the
    caller is no active member answers 404, and a tenant on a manager operation gets 403. Repeating a
    booking, check-in, check-out or cancellation succeeds with the current state. Every response has the
    server's clock in its `Server-Time` header.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operation]
      summary: Report that the process runs
      security: []
      responses:
        '200': { description: The process runs }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [operation]
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200': { description: The instance can serve requests }
        default: { $ref: '#/components/responses/Failure' }

  /auth/request-code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Mail a sign-in code
      description: >-
        The response is the same for known and unknown addresses. 422 `invalid_email`, 429 `rate_limited`,
        503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a token
      description: >-
        401 `sign_in_code_invalid` for a wrong code, or `sign_in_code_expired` for one that is expired, used
        or voided.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the token
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the caller and their active memberships
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Update the caller's settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account and anonymise its history
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [account]
      summary: Offer the device's push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/redeem:
    post:
      operationId: redeemInvitation
      tags: [invitations]
      summary: Join a building
      description: >-
        404 `invitation_not_found`, 410 `invitation_expired` or `invitation_exhausted`, 422
        `apartment_label_required`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RedemptionInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: revokeInvitation
      tags: [invitations]
      summary: Revoke an invitation (manager)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings:
    get:
      operationId: listBuildings
      tags: [buildings]
      summary: List the buildings that the caller manages, by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BuildingList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBuilding
      tags: [buildings]
      summary: Add a building (manager of any building)
      description: >-
        The caller becomes its manager.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BuildingInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Building' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getBuilding
      tags: [buildings]
      summary: Get a building with its counts (manager)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Building' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateBuilding
      tags: [buildings]
      summary: Rename a building (manager)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BuildingPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Building' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/leave:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: leaveBuilding
      tags: [buildings]
      summary: Leave a building
      description: >-
        409 `only_manager` for the only manager of a building with tenants.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/members:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listMembers
      tags: [buildings]
      summary: List active members, by apartment (manager)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Failure' }

  /memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateMember
      tags: [buildings]
      summary: Correct an apartment label (manager)
      description: >-
        422 `apartment_label_required` for a tenant's empty label.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMember
      tags: [buildings]
      summary: Remove a member (manager)
      description: >-
        Also revokes the invitations that the member used or created. 409 `only_manager`.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listInvitations
      tags: [invitations]
      summary: List invitations, newest first (manager)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvitation
      tags: [invitations]
      summary: Create an invitation (manager)
      description: >-
        422 `expiry_in_past`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/rooms:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listRooms
      tags: [rooms]
      summary: List the rooms that are not archived, by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createRoom
      tags: [rooms]
      summary: Add a room (manager)
      description: >-
        422 `closes_before_opening` or `slot_longer_than_day`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoomInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/room-preview:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: previewRoom
      tags: [rooms]
      summary: Compute the slots of unsaved room settings (manager)
      description: >-
        Stores nothing. 422 `closes_before_opening` or `slot_longer_than_day`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoomPreviewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomPreview' }
        default: { $ref: '#/components/responses/Failure' }

  /rooms/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getRoom
      tags: [rooms]
      summary: Get a room with its appliances
      description: >-
        An archived room stays readable, for the bookings that name it.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateRoom
      tags: [rooms]
      summary: Change a room's settings (manager)
      description: >-
        Existing bookings stay. 422 `closes_before_opening` or `slot_longer_than_day`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoomPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: archiveRoom
      tags: [rooms]
      summary: Archive a room (manager)
      description: >-
        409 `block_conflict` with `details.conflicts` while it has `booked` bookings, unless
        `cancelBookings` is true.
      parameters:
        - { name: cancelBookings, in: query, schema: { type: boolean } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /rooms/{id}/appliances:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: createAppliance
      tags: [rooms]
      summary: Add an appliance (manager)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplianceInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appliance' }
        default: { $ref: '#/components/responses/Failure' }

  /appliances/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateAppliance
      tags: [rooms]
      summary: Change an appliance (manager)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppliancePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appliance' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: archiveAppliance
      tags: [rooms]
      summary: Archive an appliance (manager)
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /rooms/{id}/schedule:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getSchedule
      tags: [bookings]
      summary: Get one week of a room's slots
      description: >-
        `week` defaults to the current week in the building's timezone.
      parameters:
        - { name: week, in: query, schema: { $ref: '#/components/schemas/IsoWeek' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings:
    get:
      operationId: listBookings
      tags: [bookings]
      summary: List the caller's bookings
      description: >-
        `upcoming`, by start: `booked`, `checked_in`, and `no_show` until `reclaimClosesAt`. `past`, newest
        first: all others.
      parameters:
        - { name: scope, in: query, required: true, schema: { $ref: '#/components/schemas/BookingScope' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBooking
      tags: [bookings]
      summary: Book a slot
      description: >-
        A slot that has started is created as `checked_in`. 409 `slot_taken` or `slot_blocked`; 422
        `weekly_limit_reached` with `details.limit`, `slot_not_found`, `slot_in_past`, `beyond_horizon` or
        `apartment_label_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getBooking
      tags: [bookings]
      summary: Get one of the caller's bookings
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: cancelBooking
      tags: [bookings]
      summary: Cancel one of the caller's bookings
      description: >-
        409 `cancellation_closed` from the start on, or once checked in.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/checkin:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: checkIn
      tags: [bookings]
      summary: Check in
      description: >-
        409 `check_in_not_open`, `check_in_closed` or `invalid_state`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/reclaim:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: reclaimBooking
      tags: [bookings]
      summary: Take a no-show back as checked in
      description: >-
        409 `slot_taken`, `slot_blocked` or `invalid_state`; 422 `slot_in_past` or `weekly_limit_reached`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/checkout:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: checkOut
      tags: [bookings]
      summary: Check out with feedback
      description: >-
        409 `not_checked_in`, or `check_out_closed` after auto-completion.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckOutInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: cancelManagedBooking
      tags: [bookings]
      summary: Cancel a member's booking with a reason (manager)
      description: >-
        409 `cancellation_closed` unless it is `booked` or already `cancelled`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/bookings:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listManagedBookings
      tags: [bookings]
      summary: List `booked` and `checked_in` bookings, by start (manager)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedBookingList' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/feedback:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listBuildingFeedback
      tags: [bookings]
      summary: List a building's feedback, newest first (manager)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedbackList' }
        default: { $ref: '#/components/responses/Failure' }

  /feedback:
    get:
      operationId: listLatestFeedback
      tags: [bookings]
      summary: List the 5 newest feedback entries of the buildings that the caller manages
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedbackList' }
        default: { $ref: '#/components/responses/Failure' }

  /wait-alerts:
    get:
      operationId: listWaitAlerts
      tags: [waitlist]
      summary: List the caller's newest alert of each future slot, by start
      description: >-
        A slot that the caller now holds is left out.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitAlertList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createWaitAlert
      tags: [waitlist]
      summary: Ask to be alerted when a slot becomes free
      description: >-
        409 `slot_not_taken` or `slot_blocked`; 422 `slot_not_found`, `slot_in_past` or
        `apartment_label_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaitAlert' }
        default: { $ref: '#/components/responses/Failure' }

  /wait-alerts/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: deleteWaitAlert
      tags: [waitlist]
      summary: Remove an alert
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /fixed-requests:
    get:
      operationId: listFixedRequests
      tags: [fixed-times]
      summary: List the caller's fixed-time requests
      description: >-
        Pending and approved ones, and those rejected or ended in the last 30 days; newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixedRequestList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createFixedRequest
      tags: [fixed-times]
      summary: Request a fixed weekly time
      description: >-
        422 `outside_opening_hours` or `apartment_label_required`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FixedRequestInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixedRequest' }
        default: { $ref: '#/components/responses/Failure' }

  /fixed-requests/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: approveFixedRequest
      tags: [fixed-times]
      summary: Approve a request (manager)
      description: >-
        409 `fixed_time_conflict` with `details.conflicts`, or `invalid_state`; 422 `outside_opening_hours`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixedRequest' }
        default: { $ref: '#/components/responses/Failure' }

  /fixed-requests/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: rejectFixedRequest
      tags: [fixed-times]
      summary: Reject a request (manager)
      description: >-
        409 `invalid_state`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixedRequest' }
        default: { $ref: '#/components/responses/Failure' }

  /fixed-requests/{id}/end:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: endFixedRequest
      tags: [fixed-times]
      summary: Withdraw a request or end a fixed time (requester or manager)
      description: >-
        409 `invalid_state`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixedRequest' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/fixed-requests:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listBuildingFixedRequests
      tags: [fixed-times]
      summary: List a building's requests in one state, oldest first (manager)
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/FixedRequestStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FixedRequestList' }
        default: { $ref: '#/components/responses/Failure' }

  /rooms/{id}/blocks:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: createBlock
      tags: [blocks]
      summary: Block an interval (manager)
      description: >-
        409 `block_conflict` with `details.conflicts` over `booked` bookings, unless `cancelBookings` is
        true. 422 `ends_before_start`, or `slot_in_past` when it is over already.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Block' }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/blocks:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listBlocks
      tags: [blocks]
      summary: List current and future blocks, by start (manager)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockList' }
        default: { $ref: '#/components/responses/Failure' }

  /blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: deleteBlock
      tags: [blocks]
      summary: Remove a block (manager)
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /faults:
    get:
      operationId: listFaults
      tags: [faults]
      summary: List the caller's reports, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultReportList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createFault
      tags: [faults]
      summary: Report a problem
      description: >-
        413 `photo_too_large`, 422 `photo_invalid`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FaultReportInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultReport' }
        default: { $ref: '#/components/responses/Failure' }

  /faults/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getFault
      tags: [faults]
      summary: Get a report (reporter or manager)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultReport' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateFault
      tags: [faults]
      summary: Move a report forward (manager)
      description: >-
        409 `invalid_state` for a move backward.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaultReportPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultReport' }
        default: { $ref: '#/components/responses/Failure' }

  /faults/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getFaultPhoto
      tags: [faults]
      summary: Download a report's photo (reporter or manager)
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /buildings/{id}/faults:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listBuildingFaults
      tags: [faults]
      summary: List a building's resolved or unresolved reports, newest first (manager)
      parameters:
        - { name: resolved, in: query, required: true, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultReportList' }
        default: { $ref: '#/components/responses/Failure' }

  /appliances/{id}/resolve-faults:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: resolveApplianceFaults
      tags: [faults]
      summary: Resolve every report on an appliance (manager)
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /faq:
    get:
      operationId: listFaqEntries
      tags: [help]
      summary: List the FAQ in one language
      parameters:
        - { name: language, in: query, required: true, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaqEntryList' }
        default: { $ref: '#/components/responses/Failure' }

  /support:
    post:
      operationId: createSupportMessage
      tags: [help]
      summary: Send a message to support
      description: >-
        429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportMessageInput' }
      responses:
        '201': { description: Created }
        default: { $ref: '#/components/responses/Failure' }

  /ws:
    get:
      operationId: openEventSocket
      tags: [realtime]
      summary: Open the WebSocket
      description: >-
        The token goes in `Authorization`, never in the URL. Each text message is one `RealtimeEvent`.
        Missed events are not replayed, so a client refetches after it reconnects.
      responses:
        '101':
          description: Switching protocols
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RealtimeEvent' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1024 }
    Limit:
      name: limit
      in: query
      description: The page size, 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Id: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    LocalDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', example: '2027-01-11' }
    TimeOfDay: { type: string, pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$', example: '08:00' }
    IsoWeek: { type: string, pattern: '^\d{4}-W\d{2}$', example: 2027-W03 }
    Timezone: { type: string, maxLength: 64, example: Europe/Zurich }
    Weekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
    OpenWeekdays: { type: array, minItems: 1, maxItems: 7, uniqueItems: true, items: { $ref: '#/components/schemas/Weekday' } }
    Email: { type: string, minLength: 1, maxLength: 254 }
    Name: { type: string, minLength: 1, maxLength: 80 }
    ApartmentLabel: { type: string, maxLength: 20, description: Empty for a manager without an apartment. }
    Comment: { type: string, maxLength: 500 }
    Reason: { type: string, minLength: 1, maxLength: 500 }
    FaultDescription: { type: string, maxLength: 1000 }
    SupportText: { type: string, minLength: 1, maxLength: 2000 }
    Rating: { type: integer, minimum: 1, maximum: 5 }
    SlotMinutes: { type: integer, minimum: 60, maximum: 480 }
    MaxPerWeek: { type: integer, minimum: 1, maximum: 50 }
    HorizonDays: { type: integer, minimum: 1, maximum: 60 }
    TimerMinutes: { type: integer, minimum: 5, maximum: 240 }
    FixedMinutes: { type: integer, minimum: 60, maximum: 1440 }
    ReminderLeadMinutes: { type: integer, minimum: 5, maximum: 1440 }
    MaxUses: { type: integer, minimum: 1, maximum: 1000 }

    Language: { type: string, enum: [de, fr, it, en] }
    Role: { type: string, enum: [tenant, manager] }
    PushPlatform: { type: string, enum: [ios, android] }
    InvitationStatus: { type: string, enum: [active, expired, exhausted, revoked] }
    ApplianceType: { type: string, enum: [washer, dryer, other] }
    ApplianceStatus: { type: string, enum: [ok, faulty] }
    SlotState: { type: string, enum: [free, mine, taken, blocked] }
    SlotTiming:
      description: >-
        `future` starts later, inside the horizon. `started` has begun and has 15 minutes or more left.
        `past` has less left.
      type: string
      enum: [past, started, future, beyond_horizon]
    BookingScope: { type: string, enum: [upcoming, past] }
    BookingStatus: { type: string, enum: [booked, checked_in, completed, cancelled, no_show] }
    BookingSource: { type: string, enum: [manual, fixed] }
    WaitAlertStatus: { type: string, enum: [active, notified, expired] }
    FixedRequestStatus: { type: string, enum: [pending, approved, rejected, ended] }
    ConflictType: { type: string, enum: [booking, fixed_time, weekly_limit] }
    FaultCategory: { type: string, enum: [not_working, leak, door, dirty, other] }
    FaultStatus: { type: string, enum: [open, acknowledged, resolved] }
    RealtimeEventType:
      type: string
      enum: [slot.freed, slot.taken, booking.changed, schedule.changed, notification.created]
    NotificationType:
      type: string
      enum:
        - reminder
        - slot_freed
        - no_show
        - booking_cancelled
        - fixed_time_requested
        - fixed_time_approved
        - fixed_time_rejected
        - fixed_time_ended
        - fixed_time_skipped
        - fault_reported
        - fault_resolved
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - unauthorized
        - forbidden
        - not_found
        - invalid_state
        - rate_limited
        - internal_error
        - service_unavailable
        - mail_unavailable
        - invalid_email
        - sign_in_code_invalid
        - sign_in_code_expired
        - invitation_not_found
        - invitation_expired
        - invitation_exhausted
        - expiry_in_past
        - apartment_label_required
        - only_manager
        - closes_before_opening
        - slot_longer_than_day
        - slot_taken
        - slot_not_taken
        - slot_blocked
        - slot_not_found
        - slot_in_past
        - beyond_horizon
        - weekly_limit_reached
        - cancellation_closed
        - check_in_not_open
        - check_in_closed
        - not_checked_in
        - check_out_closed
        - outside_opening_hours
        - fixed_time_conflict
        - block_conflict
        - ends_before_start
        - photo_invalid
        - photo_too_large

    Error:
      description: >-
        Clients translate `code`. `message` is technical English.
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        details: { $ref: '#/components/schemas/ErrorDetails' }

    ErrorDetails:
      description: >-
        `field` names the request field at fault.
      type: object
      properties:
        field: { type: string }
        limit: { type: integer }
        conflicts: { type: array, items: { $ref: '#/components/schemas/Conflict' } }

    LocalInterval:
      description: >-
        A half-open interval, with its date and times in the building's timezone. An end at midnight is
        24:00.
      type: object
      required: [start, end, date, startTime, endTime]
      properties:
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }

    Conflict:
      description: >-
        A `booking` in the way, the first clashing occurrence of another `fixed_time`, or the requested
        occurrence in a week in which the apartment would exceed its `weekly_limit`.
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [type, apartmentLabel]
          properties:
            type: { $ref: '#/components/schemas/ConflictType' }
            apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
            bookingId: { $ref: '#/components/schemas/Id' }
            bookingStatus: { $ref: '#/components/schemas/BookingStatus' }
            fixedRequestId: { $ref: '#/components/schemas/Id' }

    SignInCodeInput:
      type: object
      required: [email, language]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }

    VerificationInput:
      description: >-
        A new user takes the language with which the code was requested.
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 32 }

    AuthSession:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      description: >-
        `displayName` is empty until the user gives one.
      type: object
      required: [id, email, displayName, language, reminderOn, reminderLeadMin, createdAt, memberships]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        displayName: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        reminderOn: { type: boolean }
        reminderLeadMin: { $ref: '#/components/schemas/ReminderLeadMinutes' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }

    UserPatch:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
        reminderOn: { type: boolean }
        reminderLeadMin: { $ref: '#/components/schemas/ReminderLeadMinutes' }

    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
        platform: { $ref: '#/components/schemas/PushPlatform' }

    Membership:
      description: >-
        `sharesApartment`: another active member has the same label, and so the same weekly limit.
        `onlyManager`: the member is the building's only manager. `rooms` leaves out archived rooms.
      type: object
      required: [id, userId, buildingId, buildingName, managerOrg, timezone, role, apartmentLabel, active, sharesApartment, onlyManager, rooms]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        buildingId: { $ref: '#/components/schemas/Id' }
        buildingName: { $ref: '#/components/schemas/Name' }
        managerOrg: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        role: { $ref: '#/components/schemas/Role' }
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
        active: { type: boolean }
        sharesApartment: { type: boolean }
        onlyManager: { type: boolean }
        rooms: { type: array, items: { $ref: '#/components/schemas/RoomSummary' } }

    RoomSummary:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }

    RedemptionInput:
      description: >-
        Case, spaces and hyphens in `code` are ignored. A tenant needs `apartmentLabel`.
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 32 }
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
        displayName: { $ref: '#/components/schemas/Name' }

    Invitation:
      type: object
      required: [id, code, buildingId, role, maxUses, usedCount, expiresAt, revoked, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        buildingId: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
        maxUses: { $ref: '#/components/schemas/MaxUses' }
        usedCount: { type: integer }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        revoked: { type: boolean }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        appDownloadUrl: { type: string }

    InvitationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { type: string }

    InvitationInput:
      type: object
      required: [role, maxUses, expiresAt]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        maxUses: { $ref: '#/components/schemas/MaxUses' }
        expiresAt: { $ref: '#/components/schemas/Instant' }

    Building:
      description: >-
        `openFaultCount` counts unresolved reports.
      type: object
      required: [id, name, managerOrg, timezone, roomCount, applianceCount, apartmentCount, memberCount, activeInvitationCount, openFaultCount, pendingRequestCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        managerOrg: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        roomCount: { type: integer }
        applianceCount: { type: integer }
        apartmentCount: { type: integer }
        memberCount: { type: integer }
        activeInvitationCount: { type: integer }
        openFaultCount: { type: integer }
        pendingRequestCount: { type: integer }

    BuildingList:
      description: >-
        The counts cover all pages.
      type: object
      required: [items, openFaultCount, pendingRequestCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Building' } }
        nextCursor: { type: string }
        openFaultCount: { type: integer }
        pendingRequestCount: { type: integer }

    BuildingInput:
      description: >-
        `timezone` defaults to Europe/Zurich.
      type: object
      required: [name, managerOrg]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        managerOrg: { $ref: '#/components/schemas/Name' }
        timezone: { $ref: '#/components/schemas/Timezone' }

    BuildingPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        managerOrg: { $ref: '#/components/schemas/Name' }

    Member:
      description: >-
        `id` is the membership id.
      type: object
      required: [id, displayName, apartmentLabel, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
        role: { $ref: '#/components/schemas/Role' }

    MemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string }

    MemberPatch:
      type: object
      required: [apartmentLabel]
      properties:
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }

    SlotTime:
      type: object
      required: [startTime, endTime]
      properties:
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }

    Room:
      description: >-
        `slotTimes` are the slots of an open day. `appliances` leaves out archived ones, and lists washers,
        dryers and others, each by name.
      type: object
      required: [id, buildingId, name, openFrom, openTo, slotMinutes, maxPerWeek, horizonDays, openWeekdays, archived, slotTimes, appliances, unresolvedFaults]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        buildingId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        openFrom: { $ref: '#/components/schemas/TimeOfDay' }
        openTo: { $ref: '#/components/schemas/TimeOfDay' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }
        maxPerWeek: { $ref: '#/components/schemas/MaxPerWeek' }
        horizonDays: { $ref: '#/components/schemas/HorizonDays' }
        openWeekdays: { $ref: '#/components/schemas/OpenWeekdays' }
        archived: { type: boolean }
        slotTimes: { type: array, items: { $ref: '#/components/schemas/SlotTime' } }
        appliances: { type: array, items: { $ref: '#/components/schemas/Appliance' } }
        unresolvedFaults: { type: array, items: { $ref: '#/components/schemas/FaultSummary' } }

    RoomList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Room' } }
        nextCursor: { type: string }

    RoomInput:
      description: >-
        `openWeekdays` defaults to all seven.
      type: object
      required: [name, openFrom, openTo, slotMinutes, maxPerWeek, horizonDays]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        openFrom: { $ref: '#/components/schemas/TimeOfDay' }
        openTo: { $ref: '#/components/schemas/TimeOfDay' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }
        maxPerWeek: { $ref: '#/components/schemas/MaxPerWeek' }
        horizonDays: { $ref: '#/components/schemas/HorizonDays' }
        openWeekdays: { $ref: '#/components/schemas/OpenWeekdays' }

    RoomPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        openFrom: { $ref: '#/components/schemas/TimeOfDay' }
        openTo: { $ref: '#/components/schemas/TimeOfDay' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }
        maxPerWeek: { $ref: '#/components/schemas/MaxPerWeek' }
        horizonDays: { $ref: '#/components/schemas/HorizonDays' }
        openWeekdays: { $ref: '#/components/schemas/OpenWeekdays' }

    RoomPreviewInput:
      description: >-
        `roomId` names the room being edited.
      type: object
      required: [openFrom, openTo, slotMinutes, openWeekdays]
      properties:
        roomId: { $ref: '#/components/schemas/Id' }
        openFrom: { $ref: '#/components/schemas/TimeOfDay' }
        openTo: { $ref: '#/components/schemas/TimeOfDay' }
        slotMinutes: { $ref: '#/components/schemas/SlotMinutes' }
        openWeekdays: { $ref: '#/components/schemas/OpenWeekdays' }

    RoomPreview:
      description: >-
        `unusedMinutes` is the remainder before closing. The counts are the upcoming bookings and approved
        fixed times that would no longer fit.
      type: object
      required: [slotTimes, unusedMinutes, misfitBookingCount, misfitFixedTimeCount]
      properties:
        slotTimes: { type: array, items: { $ref: '#/components/schemas/SlotTime' } }
        unusedMinutes: { type: integer }
        misfitBookingCount: { type: integer }
        misfitFixedTimeCount: { type: integer }

    Appliance:
      type: object
      required: [id, roomId, name, type, defaultTimerMin, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/ApplianceType' }
        defaultTimerMin: { $ref: '#/components/schemas/TimerMinutes' }
        status: { $ref: '#/components/schemas/ApplianceStatus' }

    ApplianceInput:
      type: object
      required: [name, type, defaultTimerMin]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/ApplianceType' }
        defaultTimerMin: { $ref: '#/components/schemas/TimerMinutes' }

    AppliancePatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/ApplianceType' }
        defaultTimerMin: { $ref: '#/components/schemas/TimerMinutes' }

    Schedule:
      description: >-
        `days` are Monday to Sunday and `slots` are ordered by start. `horizonDate` is the local date on
        which the booking horizon ends.
      type: object
      required: [roomId, week, days, slots, appliances, unresolvedFaults, usage, horizonDays, horizonDate]
      properties:
        roomId: { $ref: '#/components/schemas/Id' }
        week: { $ref: '#/components/schemas/IsoWeek' }
        days: { type: array, items: { $ref: '#/components/schemas/ScheduleDay' } }
        slots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        appliances: { type: array, items: { $ref: '#/components/schemas/Appliance' } }
        unresolvedFaults: { type: array, items: { $ref: '#/components/schemas/FaultSummary' } }
        usage: { $ref: '#/components/schemas/WeeklyUsage' }
        horizonDays: { $ref: '#/components/schemas/HorizonDays' }
        horizonDate: { $ref: '#/components/schemas/LocalDate' }

    ScheduleDay:
      type: object
      required: [date, open]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        open: { type: boolean }

    Slot:
      description: >-
        `bookable`: free, with timing `future` or `started`, whatever the caller's weekly usage. `bookingId`
        comes with `mine`, except for a fixed time beyond the horizon; `apartmentLabel` with `taken`;
        `blockReason` with `blocked`. `waitAlertId` is the caller's active alert.
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [state, timing, bookable, checkInClosesAt]
          properties:
            state: { $ref: '#/components/schemas/SlotState' }
            timing: { $ref: '#/components/schemas/SlotTiming' }
            bookable: { type: boolean }
            checkInClosesAt: { $ref: '#/components/schemas/Instant' }
            bookingId: { $ref: '#/components/schemas/Id' }
            apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
            blockReason: { $ref: '#/components/schemas/Reason' }
            waitAlertId: { $ref: '#/components/schemas/Id' }

    WeeklyUsage:
      description: >-
        What counts against the limit of the caller's apartment in this room and week.
      type: object
      required: [bookingCount, maxPerWeek, bookings]
      properties:
        bookingCount: { type: integer }
        maxPerWeek: { $ref: '#/components/schemas/MaxPerWeek' }
        bookings: { type: array, items: { $ref: '#/components/schemas/UsageBooking' } }

    UsageBooking:
      description: >-
        `bookingId` is absent for a flatmate's booking and for a fixed time beyond the horizon.
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [status, source]
          properties:
            bookingId: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/BookingStatus' }
            source: { $ref: '#/components/schemas/BookingSource' }

    SlotInput:
      type: object
      required: [roomId, start]
      properties:
        roomId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Instant' }

    Booking:
      description: >-
        `reclaimable`: a no-show before `reclaimClosesAt` whose interval nobody has taken or blocked. An
        auto-completed booking has no `checkedOutAt`. `cancellationReason` is a manager's.
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [id, roomId, roomName, buildingId, buildingName, timezone, membershipId, status, source, checkInOpensAt, checkInClosesAt, checkOutClosesAt, reclaimClosesAt, reclaimable]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            roomId: { $ref: '#/components/schemas/Id' }
            roomName: { $ref: '#/components/schemas/Name' }
            buildingId: { $ref: '#/components/schemas/Id' }
            buildingName: { $ref: '#/components/schemas/Name' }
            timezone: { $ref: '#/components/schemas/Timezone' }
            membershipId: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/BookingStatus' }
            source: { $ref: '#/components/schemas/BookingSource' }
            checkInOpensAt: { $ref: '#/components/schemas/Instant' }
            checkInClosesAt: { $ref: '#/components/schemas/Instant' }
            checkOutClosesAt: { $ref: '#/components/schemas/Instant' }
            reclaimClosesAt: { $ref: '#/components/schemas/Instant' }
            reclaimable: { type: boolean }
            checkedInAt: { $ref: '#/components/schemas/Instant' }
            checkedOutAt: { $ref: '#/components/schemas/Instant' }
            cancellationReason: { $ref: '#/components/schemas/Reason' }

    BookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string }

    CheckOutInput:
      type: object
      required: [rating, roomClean, machinesEmptied]
      properties:
        rating: { $ref: '#/components/schemas/Rating' }
        roomClean: { type: boolean }
        machinesEmptied: { type: boolean }
        comment: { $ref: '#/components/schemas/Comment' }

    CancellationInput:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Reason' }

    ManagedBooking:
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [id, roomId, roomName, status, source, apartmentLabel, displayName]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            roomId: { $ref: '#/components/schemas/Id' }
            roomName: { $ref: '#/components/schemas/Name' }
            status: { $ref: '#/components/schemas/BookingStatus' }
            source: { $ref: '#/components/schemas/BookingSource' }
            apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
            displayName: { type: string }

    ManagedBookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ManagedBooking' } }
        nextCursor: { type: string }

    Feedback:
      description: >-
        `apartmentLabel` is absent once the author has deleted their account.
      type: object
      required: [id, bookingId, buildingId, buildingName, roomName, date, rating, roomClean, machinesEmptied, comment, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        buildingId: { $ref: '#/components/schemas/Id' }
        buildingName: { $ref: '#/components/schemas/Name' }
        roomName: { $ref: '#/components/schemas/Name' }
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
        date: { $ref: '#/components/schemas/LocalDate' }
        rating: { $ref: '#/components/schemas/Rating' }
        roomClean: { type: boolean }
        machinesEmptied: { type: boolean }
        comment: { $ref: '#/components/schemas/Comment' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    FeedbackList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Feedback' } }
        nextCursor: { type: string }

    WaitAlert:
      description: >-
        `position` starts at 1 and comes with `active`.
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [id, membershipId, roomId, roomName, buildingId, status]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            membershipId: { $ref: '#/components/schemas/Id' }
            roomId: { $ref: '#/components/schemas/Id' }
            roomName: { $ref: '#/components/schemas/Name' }
            buildingId: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/WaitAlertStatus' }
            position: { type: integer }

    WaitAlertList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WaitAlert' } }
        nextCursor: { type: string }

    FixedRequest:
      description: >-
        `decidedBy` is the manager's membership id. `nextDate` is the next occurrence of an approved
        request.
      type: object
      required: [id, membershipId, roomId, roomName, buildingId, apartmentLabel, displayName, weekday, startTime, endTime, durationMin, note, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        membershipId: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        roomName: { $ref: '#/components/schemas/Name' }
        buildingId: { $ref: '#/components/schemas/Id' }
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
        displayName: { type: string }
        weekday: { $ref: '#/components/schemas/Weekday' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        endTime: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { $ref: '#/components/schemas/FixedMinutes' }
        note: { $ref: '#/components/schemas/Comment' }
        status: { $ref: '#/components/schemas/FixedRequestStatus' }
        decidedBy: { $ref: '#/components/schemas/Id' }
        nextDate: { $ref: '#/components/schemas/LocalDate' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    FixedRequestList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FixedRequest' } }
        nextCursor: { type: string }

    FixedRequestInput:
      description: >-
        A client-generated `id` makes a retry safe.
      type: object
      required: [roomId, weekday, startTime, durationMin]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        weekday: { $ref: '#/components/schemas/Weekday' }
        startTime: { $ref: '#/components/schemas/TimeOfDay' }
        durationMin: { $ref: '#/components/schemas/FixedMinutes' }
        note: { $ref: '#/components/schemas/Comment' }

    Block:
      description: >-
        `endDate` is the local date to which `endTime` belongs.
      allOf:
        - $ref: '#/components/schemas/LocalInterval'
        - type: object
          required: [id, roomId, roomName, endDate, reason]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            roomId: { $ref: '#/components/schemas/Id' }
            roomName: { $ref: '#/components/schemas/Name' }
            endDate: { $ref: '#/components/schemas/LocalDate' }
            reason: { $ref: '#/components/schemas/Reason' }

    BlockList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { type: string }

    BlockInput:
      type: object
      required: [start, end, reason]
      properties:
        start: { $ref: '#/components/schemas/Instant' }
        end: { $ref: '#/components/schemas/Instant' }
        reason: { $ref: '#/components/schemas/Reason' }
        cancelBookings: { type: boolean }

    FaultSummary:
      description: >-
        The newest unresolved report of one category on an appliance or, without `applianceId`, on the room.
      type: object
      required: [category, createdAt]
      properties:
        applianceId: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/FaultCategory' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    FaultReport:
      description: >-
        `photoUrl` is a path on this server. `apartmentLabel` is absent once the reporter has deleted their
        account.
      type: object
      required: [id, buildingId, roomId, roomName, category, description, status, date, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        buildingId: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        roomName: { $ref: '#/components/schemas/Name' }
        applianceId: { $ref: '#/components/schemas/Id' }
        applianceName: { $ref: '#/components/schemas/Name' }
        applianceType: { $ref: '#/components/schemas/ApplianceType' }
        apartmentLabel: { $ref: '#/components/schemas/ApartmentLabel' }
        category: { $ref: '#/components/schemas/FaultCategory' }
        description: { $ref: '#/components/schemas/FaultDescription' }
        photoUrl: { type: string }
        status: { $ref: '#/components/schemas/FaultStatus' }
        date: { $ref: '#/components/schemas/LocalDate' }
        createdAt: { $ref: '#/components/schemas/Instant' }

    FaultReportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FaultReport' } }
        nextCursor: { type: string }

    FaultReportInput:
      description: >-
        A client-generated `id` makes a retry safe. `description` may be empty unless `category` is `other`.
        `photo` is a JPEG, PNG or WebP of at most 10 MiB and 50 megapixels.
      type: object
      required: [roomId, category, description]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        applianceId: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/FaultCategory' }
        description: { $ref: '#/components/schemas/FaultDescription' }
        photo: { type: string, format: binary }

    FaultReportPatch:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/FaultStatus' }

    FaqEntry:
      type: object
      required: [id, language, question, answer]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        language: { $ref: '#/components/schemas/Language' }
        question: { type: string }
        answer: { type: string }

    FaqEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FaqEntry' } }

    SupportMessageInput:
      description: >-
        A client-generated `id` makes a retry safe.
      type: object
      required: [text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/SupportText' }

    RealtimeEvent:
      description: >-
        `slot.freed` and `slot.taken` reach the building's members, with `roomId` and `week`. So does
        `schedule.changed`, for any other change to rooms, appliances, blocks, fixed times or faults, in any
        week. `booking.changed` reaches the booking's holder and `notification.created` its recipient.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeEventType' }
        buildingId: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        week: { $ref: '#/components/schemas/IsoWeek' }
        bookingId: { $ref: '#/components/schemas/Id' }
        notification: { $ref: '#/components/schemas/Notification' }

    Notification:
      description: >-
        Text in the recipient's language. `slot_freed` has `roomId` and `start`; a type about one booking
        has `bookingId`.
      type: object
      required: [id, type, title, body]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        buildingId: { $ref: '#/components/schemas/Id' }
        roomId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Instant' }
