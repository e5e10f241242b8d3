openapi: 3.0.3
info:
  title: AkuHire API
  version: 1.1.0
  description: |
    The driver, passenger and operator APIs. IDs are UUIDs and times are RFC 3339 in UTC.

    The app sends its version in the `X-App-Version` header; a request without it counts as 1.0.0.

    An enum with `x-fallback` can gain values. A client reads an unknown one as the fallback, or as
    absent if that is null. A new value in any other enum needs a higher `minimumAppVersion` first.

    Socket.IO is served at `/socket.io/` and takes `auth: {token}`. A rejected connection carries an
    `Error` as the `data` of `connect_error`.

    | Event | Direction | Payload |
    | --- | --- | --- |
    | `request:new` | to the app | `RideRequest` |
    | `request:closed` | to the app | `ClosedRequest` |
    | `open-requests:update` | to the app | `OpenRequestList` |
    | `bid:update` | to the app | `Bid` |
    | `trip:update` | to the app | `Trip` |
    | `driver:update` | to the app | `Driver` |
    | `settings:update` | to the app | `Settings` |
    | `road-closures:update` | to the app | `RoadClosureList` |
    | `payment:update` | to the app | `Payment` |
    | `sos:update` | to the app | `SosAlert` |
    | `ping` | to the server | `PingBatch`, answered with `Acknowledgement` |
    | `trip:state` | to the server | `TripCommand`, answered with `Acknowledgement` |

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether this process is the active one, and can write its data.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /reachability:
    get:
      operationId: getReachability
      summary: Answers the phone's connectivity probe.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: sendCode
      summary: Sends a one-time code by SMS.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendCodeBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SentCode' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a code for a session token and revokes the previous token.
      description: The driver is set offline, unless a trip is active.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the session and sets the driver offline. Rejected during a trip.
      security: [{ driverToken: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /drivers:
    post:
      operationId: registerDriver
      summary: Submits a registration, or resubmits a pending or rejected one.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/RegistrationForm' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /drivers/{id}/photo:
    get:
      operationId: getDriverPhoto
      summary: Returns the vehicle photo to its driver or the operator.
      security: [{ driverToken: [] }, { operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getMe
      summary: Returns the snapshot from which the app resyncs.
      security: [{ driverToken: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Snapshot' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMe
      summary: Changes the name, the photo or both.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ProfileForm' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMe
      summary: Deletes personal data and anonymises trips. Rejected during a trip.
      description: Trips beyond the first 250 are anonymised after the response, at up to 250 a second.
      security: [{ driverToken: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /online:
    post:
      operationId: goOnline
      summary: Sets the driver online. An app below minimumAppVersion gets 403 app_update_required.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoOnlineBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /offline:
    post:
      operationId: goOffline
      summary: Sets the driver offline and withdraws open bids. Rejected during a trip.
      security: [{ driverToken: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /bids:
    post:
      operationId: createBid
      summary: Creates or replaces a bid. Repeating an ID returns the existing bid.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateBidBody' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bid' }
        default: { $ref: '#/components/responses/Failure' }
  /bids/{id}:
    delete:
      operationId: withdrawBid
      summary: Withdraws a bid. A won bid gives 409 bid_already_won.
      security: [{ driverToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bid' }
        default: { $ref: '#/components/responses/Failure' }
  /trips/{id}:
    get:
      operationId: getTrip
      summary: Returns one of the driver's trips.
      security: [{ driverToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /trips/{id}/arrive:
    post:
      operationId: arriveAtPickup
      summary: Records the arrival at the pickup.
      security: [{ driverToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripCommandBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /trips/{id}/start:
    post:
      operationId: startTrip
      summary: Starts the trip within 150 m of the pickup or of pickupRoadLocation.
      description: >-
        A start timed after the passenger's or operator's cancellation is recorded, and returns the
        trip still cancelled. Only its completion reverses that cancellation.
      security: [{ driverToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripCommandBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /trips/{id}/complete:
    post:
      operationId: completeTrip
      summary: Completes the trip and charges the commission.
      security: [{ driverToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripCommandBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /trips/{id}/cancel:
    post:
      operationId: cancelTrip
      summary: Cancels the trip. The fifth cancellation in 24 hours blocks the driver.
      security: [{ driverToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelTripBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /pings:
    post:
      operationId: recordPings
      summary: Stores a batch of pings. Invalid and duplicate pings are skipped.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PingBatch' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /route:
    get:
      operationId: getRoute
      summary: Computes a route for the driver's vehicle type.
      security: [{ driverToken: [] }]
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/CoordinatePair' },
          }
        - {
            name: to,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/CoordinatePair' },
          }
        - {
            name: heading,
            in: query,
            schema: { type: number, format: double, minimum: 0, maximum: 360 },
          }
        - name: allowClosedRoad
          in: query
          description: If closures leave no way round, returns the route through them, not `no_route`.
          schema: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
  /earnings:
    get:
      operationId: getEarnings
      summary: Returns the totals of a period and one page of its trips, newest first.
      security: [{ driverToken: [] }]
      parameters:
        - {
            name: range,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/EarningsRange' },
          }
        - name: date
          in: query
          description: A day of the period, in Asia/Colombo. Today by default.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Earnings' }
        default: { $ref: '#/components/responses/Failure' }
  /commission-balance:
    get:
      operationId: getCommissionBalance
      summary: Returns the commission owed and the latest payments.
      security: [{ driverToken: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommissionBalance' }
        default: { $ref: '#/components/responses/Failure' }
  /sos-alerts:
    post:
      operationId: createSosAlert
      summary: Alerts the operator, also while blocked. Repeating an ID returns the existing alert.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSosAlertBody' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SosAlert' }
        default: { $ref: '#/components/responses/Failure' }
  /diagnostics:
    post:
      operationId: reportAppError
      summary: Writes an uncaught app error to the server's log.
      security: [{ driverToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppErrorReport' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /passenger/requests:
    post:
      operationId: createRequest
      summary: Creates and dispatches a request. Repeating an ID returns the existing request.
      security: [{ passengerKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRequestBody' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RideRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /passenger/requests/{id}:
    get:
      operationId: getRequest
      summary: Returns a request with its bids and trip.
      security: [{ passengerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /passenger/requests/{id}/cancel:
    post:
      operationId: cancelRequest
      summary: Cancels a request, or its trip until the trip starts.
      security: [{ passengerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /passenger/bids/{id}/accept:
    post:
      operationId: acceptBid
      summary: Accepts a bid and creates the trip.
      security: [{ passengerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers:
    get:
      operationId: listDrivers
      summary: Lists drivers, newest first.
      security: [{ operatorKey: [] }]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/DriverStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverPage' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}:
    get:
      operationId: getDriver
      summary: Returns a driver with review flags.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateDriver
      summary: Changes the given details. A new phone ends the session. Rejected during a trip.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DriverPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/changes:
    get:
      operationId: listDriverChanges
      summary: Lists the details that the operator's changes replaced, newest first.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverChangeList' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/approve:
    post:
      operationId: approveDriver
      summary: Approves a registration.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/reject:
    post:
      operationId: rejectDriver
      summary: Rejects a pending registration.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/block:
    post:
      operationId: blockDriver
      summary: Blocks a driver indefinitely.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/unblock:
    post:
      operationId: unblockDriver
      summary: Removes a block of any kind.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/payments:
    post:
      operationId: recordPayment
      summary: Records a commission payment. Repeating an ID returns the existing payment.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordPaymentBody' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/drivers/{id}/commission-balance:
    get:
      operationId: getDriverCommissionBalance
      summary: Returns the commission that a driver owes.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommissionBalance' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/payments/{id}/void:
    post:
      operationId: voidPayment
      summary: Removes a payment from the balance. Repeating it keeps the first reason.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonBody' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/commission-balances:
    get:
      operationId: listCommissionBalances
      summary: Lists the balance of every driver, highest first.
      security: [{ operatorKey: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverBalanceList' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/sos-alerts:
    get:
      operationId: listSosAlerts
      summary: Lists SOS alerts, newest first.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SosAlertPage' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/sos-alerts/{id}/acknowledge:
    post:
      operationId: acknowledgeSosAlert
      summary: Tells the driver that the alert was seen. Repeating it keeps the first time.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SosAlert' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/passenger-verification:
    put:
      operationId: setPassengerVerification
      summary: Verifies a passenger or removes the verification.
      security: [{ operatorKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PassengerVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PassengerVerification' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/passengers:
    get:
      operationId: listPassengers
      summary: Lists passengers by phone number.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PassengerPage' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/settings:
    get:
      operationId: getSettings
      summary: Returns the operator settings.
      security: [{ operatorKey: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateSettings
      summary: Changes the given settings. Existing trips keep their commission rate.
      security: [{ operatorKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/trips:
    get:
      operationId: listTrips
      summary: Lists the trips that match every given filter, newest first.
      security: [{ operatorKey: [] }]
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/TripStateFilter' } }
        - { name: driverId, in: query, schema: { type: string, format: uuid } }
        - name: date
          in: query
          description: The day in Asia/Colombo on which the trip was accepted.
          schema: { type: string, format: date }
        - name: tripNumber
          in: query
          schema: { type: integer, minimum: 1, maximum: 2147483647 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPage' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/trips/{id}:
    get:
      operationId: getTripForOperator
      summary: Returns a trip with the passenger's phone numbers.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/trips/{id}/complete:
    post:
      operationId: completeTripForOperator
      summary: Completes a started trip, also a cancelled one, and charges the commission.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/trips/{id}/pings:
    get:
      operationId: listTripPings
      summary: Returns a trip's track in time order.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Track' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/trips/{id}/cancel:
    post:
      operationId: closeTrip
      summary: Cancels an active trip without counting it against the driver.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/road-closures:
    get:
      operationId: listRoadClosures
      summary: Lists unexpired road closures.
      security: [{ operatorKey: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoadClosureList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createRoadClosure
      summary: Closes the roads within a circle until expiresAt.
      security: [{ operatorKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRoadClosureBody' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoadClosure' }
        default: { $ref: '#/components/responses/Failure' }
  /operator/road-closures/{id}:
    delete:
      operationId: deleteRoadClosure
      summary: Removes a road closure.
      security: [{ operatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    driverToken: { type: http, scheme: bearer, description: The token from POST /auth/verify. }
    passengerKey: { type: http, scheme: bearer, description: PASSENGER_API_KEY }
    operatorKey: { type: http, scheme: bearer, description: OPERATOR_API_KEY }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page. Absent for the first page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: The page size, 30 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Failure:
      description: >-
        400 malformed, 401 missing or invalid token, 403 blocked, unapproved or unverified, 404
        unknown or another driver's record, 409 state conflict, 413 too large, 422 invalid value,
        429 rate limited, 503 a dependency is unavailable.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - malformed_request # 400
        - unauthorized # 401
        - driver_blocked # 403
        - driver_not_approved # 403
        - passenger_not_verified # 403
        - app_update_required # 403
        - not_found # 404
        - already_registered # 409
        - driver_offline # 409
        - trip_active # 409
        - request_closed # 409
        - bid_exists # 409
        - bid_limit_reached # 409
        - bid_closed # 409
        - bid_already_won # 409
        - invalid_transition # 409
        - id_conflict # 409
        - payload_too_large # 413
        - photo_too_large # 413
        - invalid_value # 422
        - invalid_phone # 422
        - landline_phone # 422
        - code_incorrect # 422
        - code_expired # 422
        - code_already_used # 422
        - code_attempts_exhausted # 422
        - invalid_name # 422
        - invalid_plate # 422
        - invalid_photo # 422
        - invalid_fare # 422
        - location_required # 422
        - too_far_from_pickup # 422
        - no_show_too_early # 422
        - no_road_nearby # 422
        - no_route # 422
        - rate_limited # 429
        - internal_error # 500
        - sms_unavailable # 503
        - routing_unavailable # 503
        - service_unavailable # 503
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. The app translates by code. }
        field: { type: string }
        retryAfterSeconds: { type: integer, description: Set with rate_limited. }
        remainingAttemptCount: { type: integer, description: Set with code_incorrect. }
        distanceM: { type: integer, description: Set with too_far_from_pickup. }
        sessionEndReason: { $ref: '#/components/schemas/SessionEndReason' }
    SessionEndReason:
      type: string
      description: Set with unauthorized for a revoked token, except after a sign-out.
      enum: [signed_in_elsewhere, phone_changed, account_deleted]
      x-fallback: null
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    CoordinatePair: { type: string, maxLength: 64, example: '7.365,80.617' }
    Location:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    TimedLocation:
      type: object
      required: [lat, lng, at]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        at: { type: string, format: date-time }
    Stop:
      type: object
      description: A pickup or drop-off. An anonymised stop has zero coordinates and an empty label.
      required: [lat, lng, label]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        label: { type: string, maxLength: 120 }
    VehicleType: { type: string, enum: [tuk, bike], x-fallback: tuk }
    Language: { type: string, enum: [en, ta, si] }
    PhoneInput:
      type: string
      description: A Sri Lankan mobile number in any usual spelling.
      maxLength: 32
      example: 077 123 4567
    FareLkr: { type: integer, minimum: 100, maximum: 10000 }
    CommissionRate:
      type: number
      format: double
      description: A whole number of basis points, as a fraction.
      minimum: 0
      maximum: 1

    SendCodeBody:
      type: object
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        language: { $ref: '#/components/schemas/Language' }
    SentCode:
      type: object
      required: [resendAfterSeconds]
      properties:
        resendAfterSeconds: { type: integer }
    VerifyCodeBody:
      type: object
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        code: { type: string, maxLength: 16 }
    Session:
      type: object
      required: [token, isNewDriver]
      properties:
        token: { type: string }
        isNewDriver: { type: boolean }
        hasActiveTrip: { type: boolean, description: Set if the session begins during a trip. }
        wasSetOffline:
          type: boolean
          description: Set if this sign-in set an online driver offline, which withdraws open bids.

    RegistrationForm:
      type: object
      description: A first submission needs a photo. A later one without it keeps the stored photo.
      required: [name, vehicleType, plate]
      properties:
        name: { type: string, description: 2 to 80 characters in any script. }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        plate: { type: string }
        photo: { $ref: '#/components/schemas/PhotoFile' }
    ProfileForm:
      type: object
      properties:
        name: { type: string, description: 2 to 80 characters in any script. }
        photo: { $ref: '#/components/schemas/PhotoFile' }
    PhotoFile:
      type: string
      format: binary
      description: A JPEG or PNG of at most 8 MiB, 13 megapixels and 10,000 pixels per side.
    DriverStatus: { type: string, enum: [pending, approved, blocked, rejected] }
    BlockKind:
      { type: string, enum: [cancellations, device_integrity, operator], x-fallback: operator }
    OfflineReason: { type: string, enum: [connection_lost, blocked], x-fallback: null }
    ReviewFlag: { type: string, enum: [duplicate_plate, rooted_device, deleted_with_block_or_debt] }
    Driver:
      type: object
      required:
        [
          id,
          phone,
          name,
          vehicleType,
          plate,
          photoUrl,
          status,
          online,
          declineStreak,
          cancellationTimes,
          submittedAt,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string, example: '+94771234567' }
        name: { type: string }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        plate: { type: string, example: CP AAB-1234 }
        photoUrl:
          type: string
          description: A path on this server that needs a bearer token. It changes with the photo.
        status: { $ref: '#/components/schemas/DriverStatus' }
        rejectionReason: { type: string }
        blockKind: { $ref: '#/components/schemas/BlockKind' }
        blockReason: { type: string }
        blockedUntil: { type: string, format: date-time, description: Absent if indefinite. }
        online: { type: boolean }
        offlineReason: { $ref: '#/components/schemas/OfflineReason' }
        lastLocation: { $ref: '#/components/schemas/TimedLocation' }
        declineStreak: { type: integer }
        cancellationTimes:
          type: array
          description: Recent cancellations since the latest block. Those of the last 24 h count.
          items: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        reviewFlags:
          type: array
          description: Set by GET /operator/drivers and GET /operator/drivers/{id} only.
          items: { $ref: '#/components/schemas/ReviewFlag' }
        previousAccounts:
          type: array
          description: The causes of deleted_with_block_or_debt, for 90 days after the deletion.
          items: { $ref: '#/components/schemas/PreviousAccount' }
        version: { type: integer, description: The record with the highest version is current. }
    DriverPatch:
      type: object
      additionalProperties: false
      properties:
        plate: { type: string, maxLength: 32 }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
    DriverChange:
      type: object
      required: [changedAt, previousPhone, previousPlate, previousVehicleType]
      properties:
        changedAt: { type: string, format: date-time }
        previousPhone: { type: string }
        previousPlate: { type: string }
        previousVehicleType: { $ref: '#/components/schemas/VehicleType' }
    DriverChangeList:
      type: object
      required: [changes]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/DriverChange' } }
    PreviousAccount:
      type: object
      description: A deleted account that had the same phone number.
      required: [driverId, deletedAt, wasBlocked, debtLkr]
      properties:
        driverId: { type: string, format: uuid, description: Record payments of the debt here. }
        deletedAt: { type: string, format: date-time }
        wasBlocked: { type: boolean }
        debtLkr: { type: integer, description: The commission that is still unpaid. }
    Snapshot:
      type: object
      required:
        [openBids, bidRequests, openRequests, recentBids, settings, roadClosures, serverTime]
      properties:
        driver: { $ref: '#/components/schemas/Driver' }
        openBids: { type: array, items: { $ref: '#/components/schemas/Bid' } }
        bidRequests:
          type: array
          description: The requests of openBids.
          items: { $ref: '#/components/schemas/RideRequest' }
        openRequests:
          type: array
          description: The requests that the driver may bid on. Empty while offline or on a trip.
          items: { $ref: '#/components/schemas/RideRequest' }
        recentBids:
          type: array
          description: The driver's latest closed bids, newest first. Those beyond 10 may be absent.
          items: { $ref: '#/components/schemas/Bid' }
        activeTrip: { $ref: '#/components/schemas/Trip' }
        sosAlert: { $ref: '#/components/schemas/SosAlert' } # The latest of the last hour.
        balanceVersion:
          type: integer
          description: Changes with each completed trip, payment and voided payment. Set with driver.
        settings: { $ref: '#/components/schemas/Settings' }
        roadClosures: { type: array, items: { $ref: '#/components/schemas/RoadClosure' } }
        serverTime: { type: string, format: date-time }
    DeviceIntegrity:
      type: object
      required: [isEmulator, isRooted]
      properties:
        isEmulator: { type: boolean }
        isRooted: { type: boolean }
    GoOnlineBody:
      type: object
      required: [location, integrity]
      properties:
        location: { $ref: '#/components/schemas/Location' }
        integrity: { $ref: '#/components/schemas/DeviceIntegrity' }
    AppErrorReport:
      type: object
      required: [name, stack, isFatal, appVersion, platform]
      properties:
        name: { type: string, maxLength: 100 }
        stack: { type: string, maxLength: 4000, description: Stack frames without the message. }
        isFatal: { type: boolean }
        appVersion: { type: string, maxLength: 32 }
        platform: { type: string, maxLength: 32 }

    RequestStatus: { type: string, enum: [open, assigned, cancelled, expired], x-fallback: expired }
    SuggestedFare:
      type: object
      required: [minLkr, maxLkr, defaultLkr]
      properties:
        minLkr: { $ref: '#/components/schemas/FareLkr' }
        maxLkr: { $ref: '#/components/schemas/FareLkr' }
        defaultLkr: { $ref: '#/components/schemas/FareLkr' }
    RideRequest:
      type: object
      description: >-
        pickupRoadLocation is the point nearest to the pickup by road, where the driver's route ends.
        It is the pickup itself if no road was found.
      required:
        [
          id,
          passengerFirstName,
          passengerVerified,
          passengerPhoneMasked,
          pickup,
          dropoff,
          vehicleType,
          createdAt,
          expiresAt,
          status,
          distanceKm,
          durationMin,
          polyline,
          isApproximate,
          suggestedFare,
        ]
      properties:
        id: { type: string, format: uuid }
        passengerFirstName: { type: string }
        passengerVerified: { type: boolean }
        passengerPhoneMasked: { type: string }
        pickup: { $ref: '#/components/schemas/Stop' }
        pickupRoadLocation: { $ref: '#/components/schemas/Location' }
        dropoff: { $ref: '#/components/schemas/Stop' }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/RequestStatus' }
        distanceKm: { type: number, format: double }
        durationMin: { type: number, format: double }
        polyline: { type: string, description: Encoded with precision 5. }
        isApproximate:
          type: boolean
          description: Routing failed, so distanceKm is the straight line times 1.7.
        suggestedFare: { $ref: '#/components/schemas/SuggestedFare' }
        medianFareLkr:
          type: integer
          description: The median fare of similar trips, given 10 trips by 3 drivers in 30 days.
        pickupDistanceKm:
          type: number
          format: double
          description: The straight line from the driver to the pickup. Not in the passenger API.
        note: { type: string, description: The passenger's note. }
    OpenRequestList:
      type: object
      description: What a driver who has just gone online or ended a trip may bid on.
      required: [openRequests]
      properties:
        openRequests: { type: array, items: { $ref: '#/components/schemas/RideRequest' } }
    ClosedRequest:
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
    Passenger:
      type: object
      required: [firstName, phone]
      properties:
        firstName: { type: string, minLength: 1, maxLength: 60 }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        contactPhone: { type: string, maxLength: 32, description: A relay number for the winner. }
    CreateRequestBody:
      type: object
      required: [id, passenger, pickup, dropoff, vehicleType]
      properties:
        id: { type: string, format: uuid }
        passenger: { $ref: '#/components/schemas/Passenger' }
        pickup: { $ref: '#/components/schemas/Stop' }
        dropoff: { $ref: '#/components/schemas/Stop' }
        vehicleType: { $ref: '#/components/schemas/VehicleType' }
        note:
          { type: string, maxLength: 140, description: Plain text that drivers see as one line. }
    RequestDetail:
      type: object
      required: [request, bids, recipientCount]
      properties:
        recipientCount: { type: integer, description: The drivers who were offered the request. }
        request: { $ref: '#/components/schemas/RideRequest' }
        bids: { type: array, items: { $ref: '#/components/schemas/Bid' } }
        trip: { $ref: '#/components/schemas/Trip' }
        driverLocation: { $ref: '#/components/schemas/TimedLocation' }

    BidStatus: { type: string, enum: [open, won, lost, withdrawn, expired], x-fallback: expired }
    Bidder:
      type: object
      description: What a passenger sees of a driver.
      required: [name, plate]
      properties:
        name: { type: string }
        plate: { type: string }
    Bid:
      type: object
      description: >-
        The bid:update event of a win sets trip, and the passenger API sets bidder. recentBids and
        the event of a lost or expired bid set requestStatus and winningFareLkr.
      required: [id, requestId, driverId, fareLkr, createdAt, status]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        fareLkr: { $ref: '#/components/schemas/FareLkr' }
        createdAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/BidStatus' }
        trip: { $ref: '#/components/schemas/Trip' }
        bidder: { $ref: '#/components/schemas/Bidder' }
        pickupEtaMin:
          type: integer
          description: The drive to the pickup, estimated from the straight line when bidding.
        requestStatus: { $ref: '#/components/schemas/RequestStatus' }
        winningFareLkr: { type: integer, description: Absent unless the passenger accepted a bid. }
        dropoffLabel: { type: string, description: Set in recentBids only. }
    CreateBidBody:
      type: object
      required: [id, requestId, fareLkr]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        fareLkr: { $ref: '#/components/schemas/FareLkr' }
        replacesBidId:
          type: string
          format: uuid
          description: The driver's open bid on this request. It is withdrawn only if the call succeeds.

    TripState: { type: string, enum: [to_pickup, arrived, in_progress, completed, cancelled] }
    TripStateFilter:
      type: string
      description: no_recent_ping selects the active trips without a ping for an hour.
      enum:
        - active
        - to_pickup
        - arrived
        - in_progress
        - completed
        - cancelled
        - cancelled_after_start
        - no_recent_ping
    CancelReason:
      { type: string, enum: [passenger_no_show, vehicle_problem, other], x-fallback: other }
    CancelledBy: { type: string, enum: [driver, passenger, operator], x-fallback: operator }
    TripTimestamps:
      type: object
      required: [accepted]
      properties:
        accepted: { type: string, format: date-time }
        arrived: { type: string, format: date-time }
        started: { type: string, format: date-time }
        completed: { type: string, format: date-time }
        cancelled: { type: string, format: date-time }
    Trip:
      type: object
      description: >-
        Until completion, distanceKm, durationMin and routePolyline describe the planned route. A
        cancelled trip keeps fareLkr, and its commissionLkr and netLkr are 0. pickupRoadLocation is
        the request's, and is set only while the trip is active.
      required:
        [
          id,
          tripNumber,
          requestId,
          driverId,
          passengerFirstName,
          passengerVerified,
          pickup,
          dropoff,
          fareLkr,
          commissionRate,
          commissionLkr,
          netLkr,
          state,
          distanceKm,
          pickupDistanceKm,
          durationMin,
          routePolyline,
          timestamps,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        passengerFirstName: { type: string }
        passengerVerified: { type: boolean }
        tripNumber: { type: integer, description: A short number to read over the phone. }
        contactPhone:
          type: string
          description: Set while the trip is active, and by GET /operator/trips/{id}.
        passengerPhone:
          type: string
          description: The passenger's own number. Set by GET /operator/trips/{id} only.
        note:
          { type: string, description: The passenger's note. Set only while the trip is active. }
        pickup: { $ref: '#/components/schemas/Stop' }
        pickupRoadLocation: { $ref: '#/components/schemas/Location' }
        dropoff: { $ref: '#/components/schemas/Stop' }
        fareLkr: { $ref: '#/components/schemas/FareLkr' }
        commissionRate: { $ref: '#/components/schemas/CommissionRate' }
        commissionLkr: { type: integer }
        netLkr: { type: integer }
        state: { $ref: '#/components/schemas/TripState' }
        cancelReason: { $ref: '#/components/schemas/CancelReason' }
        cancelledBy: { $ref: '#/components/schemas/CancelledBy' }
        isCompletedByOperator: { type: boolean, description: Absent if false. }
        distanceKm: { type: number, format: double }
        pickupDistanceKm:
          type: number
          format: double
          description: The drive to the pickup, estimated until the trip completes.
        durationMin: { type: number, format: double }
        routePolyline: { type: string }
        timestamps: { $ref: '#/components/schemas/TripTimestamps' }
        waitStartedAt:
          type: string
          format: date-time
          description: The start of the 5 minutes after which a no-show can be reported.
        leftPickupAt:
          type: string
          format: date-time
          description: The first ping away from the pickup. 10 s of such pings remove waitStartedAt.
        version: { type: integer, description: The record with the highest version is current. }
    TripCommandBody:
      type: object
      description: >-
        When and where the driver gave the command. location is a fix that is at most 30 s old and
        accurate to 100 m. Start and no-show need it.
      required: [at]
      properties:
        at: { type: string, format: date-time }
        location: { $ref: '#/components/schemas/Location' }
    CancelTripBody:
      type: object
      required: [at, reason]
      properties:
        at: { type: string, format: date-time }
        location: { $ref: '#/components/schemas/Location' }
        reason: { $ref: '#/components/schemas/CancelReason' }
    TripAction: { type: string, enum: [arrive, start, complete, cancel] }
    TripCommand:
      type: object
      required: [tripId, action, at]
      properties:
        tripId: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/TripAction' }
        at: { type: string, format: date-time }
        location: { $ref: '#/components/schemas/Location' }
        reason: { $ref: '#/components/schemas/CancelReason' }
    Acknowledgement:
      type: object
      required: [status]
      properties:
        status: { type: integer, description: The status of the equivalent HTTP call. }
        trip: { $ref: '#/components/schemas/Trip' }
        error: { $ref: '#/components/schemas/Error' }
    Ping:
      type: object
      description: Identified by driver and at. Values have no bounds here; a bad ping is skipped.
      required: [lat, lng, at]
      properties:
        tripId: { type: string, format: uuid }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        speed: { type: number, format: double, description: Metres per second. }
        accuracyM: { type: number, format: double }
        isMocked: { type: boolean }
        at: { type: string, format: date-time }
    PingBatch:
      type: object
      required: [pings]
      properties:
        pings: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Ping' } }
    Track:
      type: object
      required: [pings]
      properties:
        pings: { type: array, items: { $ref: '#/components/schemas/Ping' } }

    Maneuver:
      type: string
      x-fallback: straight
      enum:
        [
          depart,
          straight,
          slight_left,
          left,
          sharp_left,
          slight_right,
          right,
          sharp_right,
          u_turn,
          keep_left,
          keep_right,
          merge,
          roundabout,
          arrive,
        ]
    RouteStep:
      type: object
      required: [text, distanceM, lat, lng, maneuver, roadName, polylineIndex]
      properties:
        text: { type: string, description: An English instruction. The app words its own. }
        distanceM: { type: number, format: double, description: From this maneuver to the next. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        maneuver: { $ref: '#/components/schemas/Maneuver' }
        roadName: { type: string, description: The road after the maneuver. Empty if unnamed. }
        isSameRoad: { type: boolean, description: True if the driver is already on roadName. }
        roundaboutExit: { type: integer }
        polylineIndex: { type: integer, description: The polyline vertex of the maneuver. }
        exitPolylineIndex: { type: integer, description: The vertex at which a roundabout is left. }
    Route:
      type: object
      description: >-
        The first step is depart and the last is arrive, also with equal endpoints. If the route
        starts against the query's heading, depart has length 0 and a u_turn follows at vertex 0.
      required: [polyline, distanceKm, durationMin, steps]
      properties:
        polyline: { type: string, description: Encoded with precision 5. }
        distanceKm: { type: number, format: double }
        durationMin: { type: number, format: double }
        steps: { type: array, items: { $ref: '#/components/schemas/RouteStep' } }
    CreateRoadClosureBody:
      type: object
      required: [location, radiusM, label, expiresAt]
      properties:
        location: { $ref: '#/components/schemas/Location' }
        radiusM: { type: integer, minimum: 10, maximum: 500 }
        label: { type: string, minLength: 1, maxLength: 120 }
        expiresAt: { type: string, format: date-time }
    RoadClosure:
      type: object
      required: [id, location, radiusM, label, expiresAt]
      properties:
        id: { type: string, format: uuid }
        location: { $ref: '#/components/schemas/Location' }
        radiusM: { type: integer }
        label: { type: string }
        expiresAt: { type: string, format: date-time }
    RoadClosureList:
      type: object
      required: [roadClosures]
      properties:
        roadClosures: { type: array, items: { $ref: '#/components/schemas/RoadClosure' } }

    EarningsRange:
      type: string
      description: A calendar period in Asia/Colombo. A week starts on Monday.
      enum: [today, week, month]
    EarningsBucket:
      type: object
      required: [startsAt, netLkr, tripCount]
      properties:
        startsAt: { type: string, format: date-time }
        netLkr: { type: integer }
        tripCount: { type: integer }
    DailyDistance:
      type: object
      required: [startsAt, drivenKm]
      properties:
        startsAt: { type: string, format: date-time }
        drivenKm: { type: number, format: double }
    EarningsTrip:
      type: object
      description: A finished trip without its route. All three amounts of a cancelled trip are 0.
      required:
        [
          id,
          requestId,
          driverId,
          state,
          dropoffLabel,
          fareLkr,
          commissionRate,
          commissionLkr,
          netLkr,
          distanceKm,
          durationMin,
          timestamps,
          endedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        tripNumber: { type: integer }
        requestId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/TripState' }
        dropoffLabel: { type: string }
        fareLkr: { type: integer }
        commissionRate: { $ref: '#/components/schemas/CommissionRate' }
        commissionLkr: { type: integer }
        netLkr: { type: integer }
        cancelReason: { $ref: '#/components/schemas/CancelReason' }
        distanceKm: { type: number, format: double }
        durationMin: { type: number, format: double }
        timestamps: { $ref: '#/components/schemas/TripTimestamps' }
        endedAt: { type: string, format: date-time }
    Earnings:
      type: object
      description: Totals and buckets cover the completed trips of the whole period, on every page.
      required:
        [
          startsAt,
          endsAt,
          grossLkr,
          commissionLkr,
          netLkr,
          tripCount,
          drivenKm,
          dailyDistances,
          buckets,
          trips,
        ]
      properties:
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time, description: Exclusive. }
        grossLkr: { type: integer }
        commissionLkr: { type: integer }
        netLkr: { type: integer }
        tripCount: { type: integer }
        drivenKm:
          type: number
          format: double
          description: Includes the drives to pickups, and an estimate for each cancelled trip.
        dailyDistances:
          type: array
          description: drivenKm by day, for the days that have a trip.
          items: { $ref: '#/components/schemas/DailyDistance' }
        buckets:
          type: array
          description: The hours of today, or the days of a week or month, that have a trip.
          items: { $ref: '#/components/schemas/EarningsBucket' }
        trips: { type: array, items: { $ref: '#/components/schemas/EarningsTrip' } }
        nextCursor: { type: string }
    RecordPaymentBody:
      type: object
      required: [id, amountLkr]
      properties:
        id: { type: string, format: uuid }
        amountLkr: { type: integer, minimum: 1, maximum: 1000000 }
    Payment:
      type: object
      required: [id, amountLkr, createdAt]
      properties:
        id: { type: string, format: uuid }
        amountLkr: { type: integer }
        createdAt: { type: string, format: date-time }
        voidedAt: { type: string, format: date-time, description: A voided payment counts as 0. }
        voidReason: { type: string }
    CommissionBalance:
      type: object
      required: [commissionLkr, paidLkr, balanceLkr, payments, latestTripIds]
      properties:
        commissionLkr: { type: integer }
        paidLkr: { type: integer }
        balanceLkr: { type: integer, description: Negative when the driver has overpaid. }
        payments:
          type: array
          description: The latest 50, newest first.
          items: { $ref: '#/components/schemas/Payment' }
        latestTripIds:
          type: array
          description: The latest 10 trips in commissionLkr. The app adds those that are still queued.
          items: { type: string, format: uuid }
    DriverContact:
      type: object
      description: Every field is empty after the account's deletion.
      required: [name, plate, phone]
      properties:
        name: { type: string }
        plate: { type: string }
        phone: { type: string }
    DriverBalance:
      type: object
      required: [driverId, driver, commissionLkr, paidLkr, balanceLkr]
      properties:
        driverId: { type: string, format: uuid }
        driver: { $ref: '#/components/schemas/DriverContact' }
        deletedAt: { type: string, format: date-time }
        commissionLkr: { type: integer }
        paidLkr: { type: integer }
        balanceLkr: { type: integer }
    DriverBalanceList:
      type: object
      required: [balances]
      properties:
        balances:
          type: array
          description: Approved and blocked drivers, and deleted ones whose balance is not 0.
          items: { $ref: '#/components/schemas/DriverBalance' }

    CreateSosAlertBody:
      type: object
      description: Without location, the alert gets the driver's last known one.
      required: [id, at]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        location: { $ref: '#/components/schemas/Location' }
        locatedAt:
          { type: string, format: date-time, description: The time of location; at by default. }
    SosAlert:
      type: object
      description: GET /operator/sos-alerts sets driver.
      required: [id, driverId, at, receivedAt]
      properties:
        id: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        driver: { $ref: '#/components/schemas/DriverContact' }
        at: { type: string, format: date-time, description: When the driver raised the alert. }
        location: { $ref: '#/components/schemas/TimedLocation' }
        receivedAt: { type: string, format: date-time }
        smsSentAt:
          { type: string, format: date-time, description: When the SMS stopped being retried. }
        acknowledgedAt: { type: string, format: date-time }
    SosAlertPage:
      type: object
      required: [sosAlerts]
      properties:
        sosAlerts: { type: array, items: { $ref: '#/components/schemas/SosAlert' } }
        nextCursor: { type: string }

    ReasonBody:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 300 }
    PassengerVerification:
      type: object
      required: [phone, isVerified]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        isVerified: { type: boolean }
    Settings:
      type: object
      required: [commissionRate, baseFareLkr, tukRatePerKmLkr, bikeRatePerKmLkr, durationFactor]
      properties:
        commissionRate: { $ref: '#/components/schemas/CommissionRate' }
        baseFareLkr: { type: integer }
        tukRatePerKmLkr: { type: integer }
        bikeRatePerKmLkr: { type: integer }
        durationFactor: { type: number, format: double, description: Scales routing durations. }
        officePhone:
          type: string
          description: Until it is set, the operator gets no value and drivers get onCallPhone.
        onCallPhone:
          { type: string, description: The mobile number for SOS texts. Set for drivers only. }
        minimumAppVersion: { type: string, description: An older app cannot go online. }
        appUpdateUrl: { type: string, description: The link on the app's update screen. }
    SettingsPatch:
      type: object
      additionalProperties: false
      properties:
        commissionRate: { $ref: '#/components/schemas/CommissionRate' }
        baseFareLkr: { type: integer, minimum: 0, maximum: 10000 }
        tukRatePerKmLkr: { type: integer, minimum: 0, maximum: 10000 }
        bikeRatePerKmLkr: { type: integer, minimum: 0, maximum: 10000 }
        durationFactor: { type: number, format: double, minimum: 0.5, maximum: 5 }
        officePhone: { type: string, maxLength: 32, description: A mobile number or a landline. }
        minimumAppVersion:
          type: string
          description: Empty removes the minimum.
          pattern: '^(\d{1,4}\.\d{1,4}\.\d{1,4})?$'
          example: 1.1.0
        appUpdateUrl: { type: string, maxLength: 500, description: An https URL. Empty removes it. }
    DriverPage:
      type: object
      required: [drivers]
      properties:
        drivers: { type: array, items: { $ref: '#/components/schemas/Driver' } }
        nextCursor: { type: string }
    PassengerPage:
      type: object
      required: [passengers]
      properties:
        passengers: { type: array, items: { $ref: '#/components/schemas/PassengerVerification' } }
        nextCursor: { type: string }
    TripPage:
      type: object
      required: [trips]
      properties:
        trips: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        nextCursor: { type: string }
