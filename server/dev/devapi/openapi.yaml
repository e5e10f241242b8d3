openapi: 3.0.3
info:
  title: AkuHire dev server
  version: 1.0.0
  description: >-
    The endpoints that the dev server adds for the simulator panel and the end-to-end tests. They
    need no authentication, and fail with the production API's `Error`.

paths:
  /dev/sms:
    get:
      operationId: findLastSms
      summary: Returns the last SMS to a number, or to any number without `phone`.
      parameters:
        - { name: phone, in: query, schema: { type: string } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LastSms' }
  /dev/landmarks:
    get:
      operationId: listLandmarks
      summary: Lists the stops of simulated requests.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LandmarkList' }
  /dev/test-logins:
    get:
      operationId: listTestLogins
      summary: Lists the seeded drivers.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestLoginList' }
  /dev/passenger-simulator:
    get:
      operationId: getSimulatorState
      summary: Reports whether the passenger simulator runs.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SimulatorState' }
    put:
      operationId: setSimulatorState
      summary: Starts or stops the passenger simulator.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SimulatorState' }
      responses:
        '204': { description: No content }
  /dev/drivers:
    post:
      operationId: createDriver
      summary: Creates a signed-in driver with a new number. The default is an approved tuk driver.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DriverOptions' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedInDriver' }
  /dev/drivers/{id}/cancellations:
    post:
      operationId: addCancellations
      summary: Records cancellations 30 minutes apart, without blocking the driver.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationOptions' }
      responses:
        '204': { description: No content }
  /dev/drivers/{id}/trips:
    post:
      operationId: addTripHistory
      summary: Inserts finished trips on each of the last `dayCount` days, today included.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HistoryOptions' }
      responses:
        '204': { description: No content }
  /dev/drivers/{id}/presence-timeout:
    post:
      operationId: expirePresence
      summary: Has the effect of 60 s without a packet from the driver.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
  /dev/drivers/{id}/backup-restoration:
    post:
      operationId: restoreDriverBackup
      summary: Has the effect of restoring a backup with the driver offline, at version 1.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
  /dev/clock:
    post:
      operationId: advanceClock
      summary: Moves the server's clock `seconds` forward, and expires what is then overdue.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DurationOptions' }
      responses:
        '204': { description: No content }
  /dev/trips/{id}/backdate:
    post:
      operationId: backdateTrip
      summary: Moves a trip's timestamps `seconds` into the past.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DurationOptions' }
      responses:
        '204': { description: No content }
  /dev/requests/expire:
    post:
      operationId: expireOpenRequests
      summary: Expires every open request, so that a driver who goes online is offered none.
      responses:
        '204': { description: No content }
  /dev/requests/{id}/expiry:
    post:
      operationId: setRequestExpiry
      summary: Makes a request expire `seconds` from now.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DurationOptions' }
      responses:
        '204': { description: No content }

components:
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }

  schemas:
    Sms:
      type: object
      required: [phone, code, message]
      properties:
        phone: { type: string }
        code: { type: string }
        message: { type: string }
    LastSms:
      type: object
      description: Empty before the first SMS. The panel polls it, and a browser would log each 404.
      properties:
        sms:
          allOf: [{ $ref: '#/components/schemas/Sms' }]
          x-go-type-skip-optional-pointer: false
    LandmarkList:
      type: array
      items: { $ref: '../../api/openapi.yaml#/components/schemas/Stop' }
    TestLogin:
      type: object
      required: [phone, description]
      properties:
        phone: { type: string }
        description: { type: string }
    TestLoginList:
      type: array
      items: { $ref: '#/components/schemas/TestLogin' }
    SimulatorState:
      type: object
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }
    DriverOptions:
      type: object
      properties:
        vehicleType: { $ref: '../../api/openapi.yaml#/components/schemas/VehicleType' }
        status: { $ref: '../../api/openapi.yaml#/components/schemas/DriverStatus' }
        name: { type: string }
        plate: { type: string }
    SignedInDriver:
      type: object
      required: [driver, token]
      properties:
        driver: { $ref: '../../api/openapi.yaml#/components/schemas/Driver' }
        token: { type: string }
    CancellationOptions:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    HistoryOptions:
      type: object
      required: [dayCount, tripsPerDay]
      properties:
        dayCount: { type: integer }
        tripsPerDay:
          type: integer
          description: Counts completed trips. From 3 on, today and every third day also get a cancelled one.
        fareLkr:
          type: integer
          description: Defaults to a fare near the suggestion for each route.
    DurationOptions:
      type: object
      required: [seconds]
      properties:
        seconds: { type: integer }
