version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: db
        out: .
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          # Enums map to the API's types, which have the same values.
          - { db_type: vehicle_type, go_type: akuhire/server/api.VehicleType }
          - { db_type: driver_status, go_type: akuhire/server/api.DriverStatus }
          - db_type: driver_status
            nullable: true
            go_type: { import: akuhire/server/api, type: DriverStatus, pointer: true }
          - { db_type: request_status, go_type: akuhire/server/api.RequestStatus }
          - db_type: request_status
            nullable: true
            go_type: { import: akuhire/server/api, type: RequestStatus, pointer: true }
          - { db_type: bid_status, go_type: akuhire/server/api.BidStatus }
          - { db_type: trip_state, go_type: akuhire/server/api.TripState }
          - db_type: trip_state
            nullable: true
            go_type: { import: akuhire/server/api, type: TripState, pointer: true }
          - db_type: block_kind
            nullable: true
            go_type: { import: akuhire/server/api, type: BlockKind, pointer: true }
          - db_type: offline_reason
            nullable: true
            go_type: { import: akuhire/server/api, type: OfflineReason, pointer: true }
          - db_type: cancel_reason
            nullable: true
            go_type: { import: akuhire/server/api, type: CancelReason, pointer: true }
          - db_type: cancelled_by
            nullable: true
            go_type: { import: akuhire/server/api, type: CancelledBy, pointer: true }
