CREATE TYPE vehicle_type AS ENUM ('tuk', 'bike');
CREATE TYPE driver_status AS ENUM ('pending', 'approved', 'blocked', 'rejected');
CREATE TYPE block_kind AS ENUM ('cancellations', 'device_integrity', 'operator');
CREATE TYPE offline_reason AS ENUM ('connection_lost', 'blocked');
CREATE TYPE request_status AS ENUM ('open', 'assigned', 'cancelled', 'expired');
CREATE TYPE bid_status AS ENUM ('open', 'won', 'lost', 'withdrawn', 'expired');
CREATE TYPE trip_state AS ENUM ('to_pickup', 'arrived', 'in_progress', 'completed', 'cancelled');
CREATE TYPE cancel_reason AS ENUM ('passenger_no_show', 'vehicle_problem', 'other');
CREATE TYPE cancelled_by AS ENUM ('driver', 'passenger', 'operator');

CREATE TABLE settings (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    commission_basis_points integer NOT NULL CHECK (commission_basis_points BETWEEN 0 AND 10000),
    base_fare_lkr integer NOT NULL CHECK (base_fare_lkr >= 0),
    tuk_rate_per_km_lkr integer NOT NULL CHECK (tuk_rate_per_km_lkr >= 0),
    bike_rate_per_km_lkr integer NOT NULL CHECK (bike_rate_per_km_lkr >= 0),
    duration_factor double precision NOT NULL CHECK (duration_factor > 0),
    office_phone text
);

-- Valhalla averages 38 km/h in Akurana; a duration_factor of 1.7 gives about 22 km/h.
INSERT INTO settings (
    commission_basis_points, base_fare_lkr, tuk_rate_per_km_lkr, bike_rate_per_km_lkr, duration_factor
) VALUES (1000, 100, 80, 50, 1.7);

CREATE TABLE passengers (
    phone text PRIMARY KEY,
    is_verified boolean NOT NULL
);

-- id equals the account's id. It is no foreign key, because deletion removes the account and keeps
-- this row, anonymised, for its trips. Every ping updates the row: the columns that a ping writes
-- are in no index, and fillfactor leaves space for heap-only updates.
CREATE TABLE drivers (
    id uuid PRIMARY KEY,
    phone text NOT NULL,
    name text NOT NULL,
    vehicle_type vehicle_type NOT NULL,
    plate text NOT NULL,
    plate_key text NOT NULL, -- The plate without its province.
    photo_id uuid, -- NULL after deletion.
    status driver_status NOT NULL DEFAULT 'pending',
    rejection_reason text,
    block_kind block_kind,
    block_reason text,
    blocked_until timestamptz,
    last_blocked_at timestamptz,
    cancellation_times timestamptz[] NOT NULL DEFAULT '{}',
    is_online boolean NOT NULL DEFAULT false,
    offline_reason offline_reason,
    last_lat double precision,
    last_lng double precision,
    last_location_at timestamptz,
    mocked_fix_count integer NOT NULL DEFAULT 0,
    fixes_counted_until timestamptz, -- Pings up to this time no longer change mocked_fix_count.
    decline_streak integer NOT NULL DEFAULT 0,
    is_rooted boolean NOT NULL DEFAULT false,
    was_deleted_with_block_or_debt boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    submitted_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CONSTRAINT drivers_location_is_complete
        CHECK (num_nulls(last_lat, last_lng, last_location_at) IN (0, 3)),
    CONSTRAINT drivers_online_is_approved CHECK (NOT is_online OR status = 'approved'),
    CONSTRAINT drivers_block_has_kind CHECK ((status = 'blocked') = (block_kind IS NOT NULL))
) WITH (fillfactor = 40);

CREATE INDEX drivers_online ON drivers (vehicle_type) WHERE is_online;
CREATE INDEX drivers_blocked_until ON drivers (blocked_until) WHERE blocked_until IS NOT NULL;
CREATE INDEX drivers_plate_key ON drivers (plate_key) WHERE deleted_at IS NULL;

CREATE TABLE requests (
    id uuid PRIMARY KEY,
    status request_status NOT NULL DEFAULT 'open',
    vehicle_type vehicle_type NOT NULL,
    passenger_first_name text NOT NULL,
    passenger_phone text NOT NULL,
    contact_phone text NOT NULL,
    is_passenger_verified boolean NOT NULL DEFAULT true,
    pickup_lat double precision NOT NULL,
    pickup_lng double precision NOT NULL,
    pickup_label text NOT NULL,
    dropoff_lat double precision NOT NULL,
    dropoff_lng double precision NOT NULL,
    dropoff_label text NOT NULL,
    distance_km double precision NOT NULL,
    duration_min double precision NOT NULL,
    polyline text NOT NULL,
    is_approximate boolean NOT NULL,
    min_fare_lkr integer NOT NULL,
    max_fare_lkr integer NOT NULL,
    default_fare_lkr integer NOT NULL,
    median_fare_lkr integer,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX requests_open ON requests (expires_at) WHERE status = 'open';

-- The drivers to whom an open request was sent; closing the request deletes its rows. Foreign keys
-- would add two lookups per recipient to the latency of dispatch.
CREATE TABLE request_recipients (
    request_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    is_delivered boolean NOT NULL DEFAULT true,
    PRIMARY KEY (request_id, driver_id)
);

CREATE TABLE bids (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES requests,
    driver_id uuid NOT NULL REFERENCES drivers,
    -- Each open bid occupies one of its driver's three slots, so an index enforces the bid limit.
    slot integer NOT NULL CHECK (slot BETWEEN 1 AND 3),
    fare_lkr integer NOT NULL CHECK (fare_lkr BETWEEN 100 AND 10000),
    status bid_status NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL
);

CREATE INDEX bids_request ON bids (request_id);
CREATE UNIQUE INDEX bids_one_open_per_request ON bids (driver_id, request_id) WHERE status = 'open';
CREATE UNIQUE INDEX bids_one_open_per_slot ON bids (driver_id, slot) WHERE status = 'open';
CREATE UNIQUE INDEX bids_one_winner ON bids (request_id) WHERE status = 'won';

-- A trip copies what it shows from its request, so the accounting record is read without a join.
CREATE TABLE trips (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    request_id uuid NOT NULL UNIQUE REFERENCES requests,
    driver_id uuid NOT NULL REFERENCES drivers,
    state trip_state NOT NULL DEFAULT 'to_pickup',
    vehicle_type vehicle_type NOT NULL,
    passenger_first_name text NOT NULL,
    contact_phone text NOT NULL,
    is_passenger_verified boolean NOT NULL,
    pickup_lat double precision NOT NULL,
    pickup_lng double precision NOT NULL,
    pickup_label text NOT NULL,
    dropoff_lat double precision NOT NULL,
    dropoff_lng double precision NOT NULL,
    dropoff_label text NOT NULL,
    fare_lkr integer NOT NULL CHECK (fare_lkr BETWEEN 100 AND 10000),
    commission_basis_points integer NOT NULL CHECK (commission_basis_points BETWEEN 0 AND 10000),
    commission_lkr integer NOT NULL CHECK (commission_lkr >= 0),
    net_lkr integer NOT NULL CHECK (net_lkr >= 0),
    distance_km double precision NOT NULL,
    pickup_distance_km double precision NOT NULL,
    duration_min double precision NOT NULL,
    route_polyline text NOT NULL,
    cancel_reason cancel_reason,
    cancelled_by cancelled_by,
    accepted_at timestamptz NOT NULL,
    arrived_at timestamptz,
    wait_started_at timestamptz,
    started_at timestamptz,
    ended_at timestamptz, -- The completion or cancellation; NULL while the trip is active.
    version integer NOT NULL DEFAULT 1,
    CONSTRAINT trips_end_matches_state
        CHECK ((state IN ('completed', 'cancelled')) = (ended_at IS NOT NULL)),
    CONSTRAINT trips_cancellation_has_actor
        CHECK ((state = 'cancelled') = (cancelled_by IS NOT NULL)),
    CONSTRAINT trips_amounts_sum_to_fare
        CHECK (commission_lkr + net_lkr = CASE WHEN state = 'cancelled' THEN 0 ELSE fare_lkr END)
);

CREATE UNIQUE INDEX trips_one_active_per_driver ON trips (driver_id) WHERE ended_at IS NULL;
CREATE INDEX trips_driver_ended ON trips (driver_id, ended_at, id) WHERE ended_at IS NOT NULL;
CREATE INDEX trips_accepted ON trips (accepted_at, id);

-- The tracks of trips. RecordPing selects both IDs from trips, which replaces foreign keys.
CREATE TABLE pings (
    driver_id uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    trip_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    speed double precision,
    accuracy_m double precision,
    is_mocked boolean NOT NULL,
    PRIMARY KEY (driver_id, recorded_at)
);

CREATE INDEX pings_trip ON pings (trip_id);
CREATE INDEX pings_recorded ON pings (recorded_at);
