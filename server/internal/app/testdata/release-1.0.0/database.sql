CREATE TYPE public.bid_status AS ENUM (
    'open',
    'won',
    'lost',
    'withdrawn',
    'expired'
);
CREATE TYPE public.block_kind AS ENUM (
    'cancellations',
    'device_integrity',
    'operator'
);
CREATE TYPE public.cancel_reason AS ENUM (
    'passenger_no_show',
    'vehicle_problem',
    'other'
);
CREATE TYPE public.cancelled_by AS ENUM (
    'driver',
    'passenger',
    'operator'
);
CREATE TYPE public.driver_status AS ENUM (
    'pending',
    'approved',
    'blocked',
    'rejected'
);
CREATE TYPE public.offline_reason AS ENUM (
    'connection_lost',
    'blocked'
);
CREATE TYPE public.request_status AS ENUM (
    'open',
    'assigned',
    'cancelled',
    'expired'
);
CREATE TYPE public.trip_state AS ENUM (
    'to_pickup',
    'arrived',
    'in_progress',
    'completed',
    'cancelled'
);
CREATE TYPE public.vehicle_type AS ENUM (
    'tuk',
    'bike'
);
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.bids (
    id uuid NOT NULL,
    request_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    slot integer NOT NULL,
    fare_lkr integer NOT NULL,
    status public.bid_status DEFAULT 'open'::public.bid_status NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT bids_fare_lkr_check CHECK (((fare_lkr >= 100) AND (fare_lkr <= 10000))),
    CONSTRAINT bids_slot_check CHECK (((slot >= 1) AND (slot <= 3)))
);
CREATE TABLE public.code_sends (
    id bigint NOT NULL,
    phone_hash bytea NOT NULL,
    address_hash bytea NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
ALTER TABLE public.code_sends ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.code_sends_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.drivers (
    id uuid NOT NULL,
    phone text NOT NULL,
    name text NOT NULL,
    vehicle_type public.vehicle_type NOT NULL,
    plate text NOT NULL,
    plate_key text NOT NULL,
    photo_id uuid,
    status public.driver_status DEFAULT 'pending'::public.driver_status NOT NULL,
    rejection_reason text,
    block_kind public.block_kind,
    block_reason text,
    blocked_until timestamp with time zone,
    last_blocked_at timestamp with time zone,
    cancellation_times timestamp with time zone[] DEFAULT '{}'::timestamp with time zone[] NOT NULL,
    is_online boolean DEFAULT false NOT NULL,
    offline_reason public.offline_reason,
    last_lat double precision,
    last_lng double precision,
    last_location_at timestamp with time zone,
    mocked_fix_count integer DEFAULT 0 NOT NULL,
    fixes_counted_until timestamp with time zone,
    decline_streak integer DEFAULT 0 NOT NULL,
    is_rooted boolean DEFAULT false NOT NULL,
    was_deleted_with_block_or_debt boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    submitted_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT drivers_block_has_kind CHECK (((status = 'blocked'::public.driver_status) = (block_kind IS NOT NULL))),
    CONSTRAINT drivers_location_is_complete CHECK ((num_nulls(last_lat, last_lng, last_location_at) = ANY (ARRAY[0, 3]))),
    CONSTRAINT drivers_online_is_approved CHECK (((NOT is_online) OR (status = 'approved'::public.driver_status)))
)
WITH (fillfactor='40');
CREATE TABLE public.flagged_phone_hashes (
    phone_hash bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.orphaned_photos (
    photo_id uuid NOT NULL
);
CREATE TABLE public.passengers (
    phone text NOT NULL,
    is_verified boolean NOT NULL
);
CREATE TABLE public.payments (
    id uuid NOT NULL,
    driver_id uuid NOT NULL,
    amount_lkr integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT payments_amount_lkr_check CHECK ((amount_lkr > 0))
);
CREATE TABLE public.pings (
    driver_id uuid NOT NULL,
    recorded_at timestamp with time zone NOT NULL,
    trip_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    speed double precision,
    accuracy_m double precision,
    is_mocked boolean NOT NULL
);
CREATE TABLE public.request_recipients (
    request_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    is_delivered boolean DEFAULT true NOT NULL
);
CREATE TABLE public.requests (
    id uuid NOT NULL,
    status public.request_status DEFAULT 'open'::public.request_status NOT NULL,
    vehicle_type public.vehicle_type NOT NULL,
    passenger_first_name text NOT NULL,
    passenger_phone text NOT NULL,
    contact_phone text NOT NULL,
    is_passenger_verified boolean DEFAULT true NOT NULL,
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
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.road_closures (
    id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_m integer NOT NULL,
    label text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT road_closures_lat_check CHECK (((lat >= ('-90'::integer)::double precision) AND (lat <= (90)::double precision))),
    CONSTRAINT road_closures_lng_check CHECK (((lng >= ('-180'::integer)::double precision) AND (lng <= (180)::double precision))),
    CONSTRAINT road_closures_radius_m_check CHECK ((radius_m > 0))
);
CREATE TABLE public.schema_migrations (
    version bigint NOT NULL,
    dirty boolean NOT NULL
);
CREATE TABLE public.sessions (
    account_id uuid NOT NULL,
    token_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.settings (
    is_singleton boolean DEFAULT true NOT NULL,
    commission_basis_points integer NOT NULL,
    base_fare_lkr integer NOT NULL,
    tuk_rate_per_km_lkr integer NOT NULL,
    bike_rate_per_km_lkr integer NOT NULL,
    duration_factor double precision NOT NULL,
    office_phone text,
    CONSTRAINT settings_base_fare_lkr_check CHECK ((base_fare_lkr >= 0)),
    CONSTRAINT settings_bike_rate_per_km_lkr_check CHECK ((bike_rate_per_km_lkr >= 0)),
    CONSTRAINT settings_commission_basis_points_check CHECK (((commission_basis_points >= 0) AND (commission_basis_points <= 10000))),
    CONSTRAINT settings_duration_factor_check CHECK ((duration_factor > (0)::double precision)),
    CONSTRAINT settings_is_singleton_check CHECK (is_singleton),
    CONSTRAINT settings_tuk_rate_per_km_lkr_check CHECK ((tuk_rate_per_km_lkr >= 0))
);
CREATE TABLE public.sign_in_codes (
    phone_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    failed_attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.trips (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    request_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    state public.trip_state DEFAULT 'to_pickup'::public.trip_state NOT NULL,
    vehicle_type public.vehicle_type NOT NULL,
    passenger_first_name text NOT NULL,
    contact_phone text NOT NULL,
    is_passenger_verified boolean NOT NULL,
    pickup_lat double precision NOT NULL,
    pickup_lng double precision NOT NULL,
    pickup_label text NOT NULL,
    dropoff_lat double precision NOT NULL,
    dropoff_lng double precision NOT NULL,
    dropoff_label text NOT NULL,
    fare_lkr integer NOT NULL,
    commission_basis_points integer NOT NULL,
    commission_lkr integer NOT NULL,
    net_lkr integer NOT NULL,
    distance_km double precision NOT NULL,
    pickup_distance_km double precision NOT NULL,
    duration_min double precision NOT NULL,
    route_polyline text NOT NULL,
    cancel_reason public.cancel_reason,
    cancelled_by public.cancelled_by,
    accepted_at timestamp with time zone NOT NULL,
    arrived_at timestamp with time zone,
    wait_started_at timestamp with time zone,
    started_at timestamp with time zone,
    ended_at timestamp with time zone,
    version integer DEFAULT 1 NOT NULL,
    CONSTRAINT trips_amounts_sum_to_fare CHECK (((commission_lkr + net_lkr) =
CASE
    WHEN (state = 'cancelled'::public.trip_state) THEN 0
    ELSE fare_lkr
END)),
    CONSTRAINT trips_cancellation_has_actor CHECK (((state = 'cancelled'::public.trip_state) = (cancelled_by IS NOT NULL))),
    CONSTRAINT trips_commission_basis_points_check CHECK (((commission_basis_points >= 0) AND (commission_basis_points <= 10000))),
    CONSTRAINT trips_commission_lkr_check CHECK ((commission_lkr >= 0)),
    CONSTRAINT trips_end_matches_state CHECK (((state = ANY (ARRAY['completed'::public.trip_state, 'cancelled'::public.trip_state])) = (ended_at IS NOT NULL))),
    CONSTRAINT trips_fare_lkr_check CHECK (((fare_lkr >= 100) AND (fare_lkr <= 10000))),
    CONSTRAINT trips_net_lkr_check CHECK ((net_lkr >= 0))
);
INSERT INTO public.accounts VALUES ('acaa95e2-bfc0-4818-a8c6-858df73471c5', '+94774567890', '2027-01-08 03:06:00+00');
INSERT INTO public.accounts VALUES ('e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', '+94771234567', '2027-01-08 03:06:01+00');
INSERT INTO public.accounts VALUES ('aeca6117-7f9a-4a7b-8860-f1096eb1e9ef', '+94775678901', '2027-01-08 03:12:03+00');
INSERT INTO public.accounts VALUES ('27401c06-b2f8-4d32-b959-a1fd7e52f1f2', '+94772345678', '2027-01-08 03:59:52+00');
INSERT INTO public.bids VALUES ('1be2e743-5abb-4261-a675-1c4a43cb1425', '55d8fb25-341e-4ace-b91c-da36e3b8189f', 'bbdbed8b-eba5-4f17-be99-10130033e76c', 1, 500, 'won', '2027-01-08 03:00:00+00');
INSERT INTO public.bids VALUES ('9fb2c222-b8a5-486f-82bc-37b1cdc1e70e', 'cc764e22-a3e4-413d-9150-a0e886a35f73', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 1, 500, 'won', '2027-01-08 03:06:01+00');
INSERT INTO public.bids VALUES ('139f8426-c893-41ef-b302-3d76bc55c8dd', '769a682d-b979-4384-8a7b-b6028053c44c', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 1, 500, 'won', '2027-01-08 03:12:02+00');
INSERT INTO public.bids VALUES ('9c2d1594-70b2-42eb-a989-c428f4a4f407', 'dba02623-543f-41f3-8a74-8d76b939f7b9', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 1, 500, 'won', '2027-01-08 03:12:03+00');
INSERT INTO public.bids VALUES ('5f9318b1-9a10-4554-9cec-1edd6129e306', 'cb67be1b-2952-45ba-897c-7a407b7c6ca4', '27401c06-b2f8-4d32-b959-a1fd7e52f1f2', 1, 500, 'open', '2027-01-08 03:59:52+00');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES (1, '\x46aca20f74f03b40f05272faafa52da4c5bb7da39660d2c8031aa3e2d2461fbe', '\xd8eccb34b20b643cd18c2daaa222fccc5e937b14d4215ad2f31e62665d8ae336', '2027-01-08 03:00:00+00');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES (2, '\x70bc90f23107b3297cd3f069a8ad85c310dfa6a4856bbc1f92e1cef7f063b372', '\xd8eccb34b20b643cd18c2daaa222fccc5e937b14d4215ad2f31e62665d8ae336', '2027-01-08 03:06:00+00');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES (3, '\x6616d9fd0620e7941f74ed05370aafc09d4ded115c696e5e6d4fbec795ac1be5', '\xd8eccb34b20b643cd18c2daaa222fccc5e937b14d4215ad2f31e62665d8ae336', '2027-01-08 03:06:01+00');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES (4, '\xb8c044cb0687263a344737b68cd9ea78021428762bf8b4fa0b138380bf2a8a3b', '\xd8eccb34b20b643cd18c2daaa222fccc5e937b14d4215ad2f31e62665d8ae336', '2027-01-08 03:12:03+00');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES (5, '\x4a0e747b911b4ca0d7bd24aa3b2e8fa013f5de9de90a0b22c88994a9d5a80f3c', '\xd8eccb34b20b643cd18c2daaa222fccc5e937b14d4215ad2f31e62665d8ae336', '2027-01-08 03:59:52+00');
INSERT INTO public.code_sends OVERRIDING SYSTEM VALUE VALUES (6, '\x46aca20f74f03b40f05272faafa52da4c5bb7da39660d2c8031aa3e2d2461fbe', '\xd8eccb34b20b643cd18c2daaa222fccc5e937b14d4215ad2f31e62665d8ae336', '2027-01-08 03:59:52+00');
INSERT INTO public.drivers VALUES ('aeca6117-7f9a-4a7b-8860-f1096eb1e9ef', '+94775678901', 'Mohamed Rizwan', 'tuk', 'CP AAB-1234', 'AAB-1234', 'd977388f-101a-4c0e-9c0b-eb57b1e3b205', 'blocked', NULL, 'operator', 'Licence expired', NULL, '2027-01-08 03:12:03+00', '{}', false, 'blocked', 7.36812, 80.61934, '2027-01-08 03:12:03+00', 0, NULL, 0, false, false, 4, '2027-01-08 03:12:03+00', '2027-01-08 03:12:03+00', NULL);
INSERT INTO public.drivers VALUES ('bbdbed8b-eba5-4f17-be99-10130033e76c', '', '', 'tuk', '', '', NULL, 'approved', NULL, NULL, NULL, NULL, NULL, '{}', false, NULL, NULL, NULL, NULL, 0, '2027-01-08 03:04:00+00', 0, false, false, 5, '2027-01-08 03:00:00+00', '2027-01-08 03:00:00+00', '2027-01-08 03:06:00+00');
INSERT INTO public.drivers VALUES ('acaa95e2-bfc0-4818-a8c6-858df73471c5', '+94774567890', 'Mohamed Rizwan', 'tuk', 'CP AAB-1234', 'AAB-1234', '5be67b5d-bede-492f-ad29-2818904075fc', 'approved', NULL, NULL, NULL, NULL, NULL, '{}', true, NULL, 7.367, 80.618, '2027-01-08 03:59:52+00', 2, '2027-01-08 03:59:52+00', 0, true, false, 4, '2027-01-08 03:06:00+00', '2027-01-08 03:06:00+00', NULL);
INSERT INTO public.drivers VALUES ('e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', '+94771234567', 'முகமது ரிஸ்வான்', 'tuk', 'CP AAB-1234', 'AAB-1234', '9c663afa-6a14-412a-9b77-0293d8f7541e', 'approved', NULL, NULL, NULL, NULL, NULL, '{"2027-01-08 03:12:02+00"}', true, NULL, 7.36511, 80.61722, '2027-01-08 03:10:01+00', 0, '2027-01-08 03:10:01+00', 0, false, false, 5, '2027-01-08 03:06:01+00', '2027-01-08 03:06:01+00', NULL);
INSERT INTO public.drivers VALUES ('27401c06-b2f8-4d32-b959-a1fd7e52f1f2', '+94772345678', 'Mohamed Rizwan', 'tuk', 'CP AAB-1234', 'AAB-1234', '6fd77fd7-1168-42ef-a71b-55551ef8ec52', 'approved', NULL, NULL, NULL, NULL, NULL, '{}', true, NULL, 7.36812, 80.61934, '2027-01-08 03:59:52+00', 0, NULL, 0, false, false, 3, '2027-01-08 03:59:52+00', '2027-01-08 03:59:52+00', NULL);
INSERT INTO public.flagged_phone_hashes VALUES ('\x46aca20f74f03b40f05272faafa52da4c5bb7da39660d2c8031aa3e2d2461fbe', '2027-04-08 03:06:00+00');
INSERT INTO public.orphaned_photos VALUES ('0196d7c9-7654-4e37-a7da-0755f2589141');
INSERT INTO public.passengers VALUES ('+94713456789', true);
INSERT INTO public.payments VALUES ('018323d7-0fc3-4c2b-bcf3-b2c716137f56', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 30, '2027-01-08 03:12:01+00');
INSERT INTO public.pings VALUES ('e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', '2027-01-08 03:10:01+00', '65aaf739-d637-4c69-8c08-2d553c19ce40', 7.36511, 80.61722, 5.5, 8, false);
INSERT INTO public.request_recipients VALUES ('cb67be1b-2952-45ba-897c-7a407b7c6ca4', '27401c06-b2f8-4d32-b959-a1fd7e52f1f2', false);
INSERT INTO public.request_recipients VALUES ('cb67be1b-2952-45ba-897c-7a407b7c6ca4', 'acaa95e2-bfc0-4818-a8c6-858df73471c5', false);
INSERT INTO public.requests VALUES ('55d8fb25-341e-4ace-b91c-da36e3b8189f', 'assigned', 'tuk', '', '', '', true, 0, 0, '', 0, 0, '', 1.5299133180256586, 4.106609432595189, '', false, 178, 289, 220, NULL, '2027-01-08 03:00:00+00', '2027-01-08 03:01:30+00');
INSERT INTO public.requests VALUES ('cc764e22-a3e4-413d-9150-a0e886a35f73', 'assigned', 'tuk', 'Fathima', '+94713456789', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 1.5299133180256586, 4.106609432595189, '}n}k@sp`kNntAiG', false, 178, 289, 220, NULL, '2027-01-08 03:06:01+00', '2027-01-08 03:07:31+00');
INSERT INTO public.requests VALUES ('769a682d-b979-4384-8a7b-b6028053c44c', 'cancelled', 'tuk', 'Fathima', '+94713456789', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 1.5299133180256586, 4.106609432595189, '}n}k@sp`kNntAiG', false, 178, 289, 220, NULL, '2027-01-08 03:12:02+00', '2027-01-08 03:13:32+00');
INSERT INTO public.requests VALUES ('dba02623-543f-41f3-8a74-8d76b939f7b9', 'assigned', 'tuk', 'Fathima', '+94713456789', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 1.5299133180256586, 4.106609432595189, '}n}k@sp`kNntAiG', false, 178, 289, 220, NULL, '2027-01-08 03:12:03+00', '2027-01-08 03:13:33+00');
INSERT INTO public.requests VALUES ('cb67be1b-2952-45ba-897c-7a407b7c6ca4', 'open', 'tuk', 'Fathima', '+94713456789', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 1.5299133180256586, 4.106609432595189, '}n}k@sp`kNntAiG', false, 178, 289, 220, NULL, '2027-01-08 03:59:52+00', '2027-01-08 04:01:22+00');
INSERT INTO public.road_closures VALUES ('9be463e4-90ba-4a7b-998d-e6ffbccd73cf', 7.372, 80.618, 60, 'Flooded bridge', '2027-01-08 03:59:52+00', '2027-01-08 04:59:52+00');
INSERT INTO public.schema_migrations VALUES (4, false);
INSERT INTO public.sessions VALUES ('acaa95e2-bfc0-4818-a8c6-858df73471c5', '\x8b8ff9c691d993187f5cd9f1423eb6e98b72c964eef0228308c6a0dd37119155', '2027-01-08 03:06:00+00');
INSERT INTO public.sessions VALUES ('e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', '\x8de7c69beda2dad4d812a08fee1d6bcde955f0a92bc1ff5180e75060bff1f6eb', '2027-01-08 03:06:01+00');
INSERT INTO public.sessions VALUES ('aeca6117-7f9a-4a7b-8860-f1096eb1e9ef', '\xeb9eabf4cf29819a0f86f61194c7d91caa037ec82609a466c6bda688a9739cd9', '2027-01-08 03:12:03+00');
INSERT INTO public.sessions VALUES ('27401c06-b2f8-4d32-b959-a1fd7e52f1f2', '\x0f151f571bfbc7888ef1f5f76a711d4b0eff152e12f8306040e2ca20741f8ea6', '2027-01-08 03:59:52+00');
INSERT INTO public.settings VALUES (true, 1250, 100, 80, 50, 1.7, '+94812300000');
INSERT INTO public.sign_in_codes VALUES ('\x46aca20f74f03b40f05272faafa52da4c5bb7da39660d2c8031aa3e2d2461fbe', '\x6fab958c4fd556a50359226e5ea0d41552ab7a342e987a60bd0cb2c7c6af1ec1', 0, '2027-01-08 04:04:52+00');
INSERT INTO public.trips VALUES ('0d6277e9-63c3-4aa3-953d-65cfa614a918', '55d8fb25-341e-4ace-b91c-da36e3b8189f', 'bbdbed8b-eba5-4f17-be99-10130033e76c', 'completed', 'tuk', '', '', true, 0, 0, '', 0, 0, '', 500, 1250, 63, 437, 1.5299133180256586, 0.695, 2, '', NULL, NULL, '2027-01-08 03:00:00+00', '2027-01-08 03:02:00+00', '2027-01-08 03:02:00+00', '2027-01-08 03:04:00+00', '2027-01-08 03:06:00+00', 5);
INSERT INTO public.trips VALUES ('65aaf739-d637-4c69-8c08-2d553c19ce40', 'cc764e22-a3e4-413d-9150-a0e886a35f73', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 'completed', 'tuk', 'Fathima', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 500, 1250, 63, 437, 1.5299133180256586, 0.695, 2, '}n}k@sp`kNntAiG', NULL, NULL, '2027-01-08 03:06:01+00', '2027-01-08 03:08:01+00', '2027-01-08 03:08:01+00', '2027-01-08 03:10:01+00', '2027-01-08 03:12:01+00', 4);
INSERT INTO public.trips VALUES ('66812ef5-c422-4d39-9a06-139d717bbeff', '769a682d-b979-4384-8a7b-b6028053c44c', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 'cancelled', 'tuk', 'Fathima', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 500, 1250, 0, 0, 1.5299133180256586, 0, 4.106609432595189, '}n}k@sp`kNntAiG', 'vehicle_problem', 'driver', '2027-01-08 03:12:02+00', NULL, NULL, NULL, '2027-01-08 03:12:02+00', 2);
INSERT INTO public.trips VALUES ('07292be7-579c-42e2-9991-d181344c6dbc', 'dba02623-543f-41f3-8a74-8d76b939f7b9', 'e2dd302b-e5a0-4fbe-bc88-4393f88bf1e3', 'in_progress', 'tuk', 'Fathima', '+94713456789', true, 7.36511, 80.61722, 'Akurana Town', 7.35143, 80.61855, 'Ambatenna', 500, 1250, 63, 437, 1.5299133180256586, 0, 4.106609432595189, '}n}k@sp`kNntAiG', NULL, NULL, '2027-01-08 03:12:03+00', '2027-01-08 03:14:03+00', '2027-01-08 03:14:03+00', '2027-01-08 03:16:03+00', NULL, 3);
SELECT pg_catalog.setval('public.code_sends_id_seq', 6, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.bids
    ADD CONSTRAINT bids_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.code_sends
    ADD CONSTRAINT code_sends_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.drivers
    ADD CONSTRAINT drivers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.flagged_phone_hashes
    ADD CONSTRAINT flagged_phone_hashes_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.orphaned_photos
    ADD CONSTRAINT orphaned_photos_pkey PRIMARY KEY (photo_id);
ALTER TABLE ONLY public.passengers
    ADD CONSTRAINT passengers_pkey PRIMARY KEY (phone);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pings
    ADD CONSTRAINT pings_pkey PRIMARY KEY (driver_id, recorded_at);
ALTER TABLE ONLY public.request_recipients
    ADD CONSTRAINT request_recipients_pkey PRIMARY KEY (request_id, driver_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.road_closures
    ADD CONSTRAINT road_closures_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.schema_migrations
    ADD CONSTRAINT schema_migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.settings
    ADD CONSTRAINT settings_pkey PRIMARY KEY (is_singleton);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_request_id_key UNIQUE (request_id);
CREATE UNIQUE INDEX bids_one_open_per_request ON public.bids USING btree (driver_id, request_id) WHERE (status = 'open'::public.bid_status);
CREATE UNIQUE INDEX bids_one_open_per_slot ON public.bids USING btree (driver_id, slot) WHERE (status = 'open'::public.bid_status);
CREATE UNIQUE INDEX bids_one_winner ON public.bids USING btree (request_id) WHERE (status = 'won'::public.bid_status);
CREATE INDEX bids_request ON public.bids USING btree (request_id);
CREATE INDEX code_sends_sent ON public.code_sends USING btree (sent_at);
CREATE INDEX drivers_blocked_until ON public.drivers USING btree (blocked_until) WHERE (blocked_until IS NOT NULL);
CREATE INDEX drivers_online ON public.drivers USING btree (vehicle_type) WHERE is_online;
CREATE INDEX drivers_plate_key ON public.drivers USING btree (plate_key) WHERE (deleted_at IS NULL);
CREATE INDEX payments_driver_created ON public.payments USING btree (driver_id, created_at);
CREATE INDEX pings_recorded ON public.pings USING btree (recorded_at);
CREATE INDEX pings_trip ON public.pings USING btree (trip_id);
CREATE INDEX requests_open ON public.requests USING btree (expires_at) WHERE (status = 'open'::public.request_status);
CREATE INDEX trips_accepted ON public.trips USING btree (accepted_at, id);
CREATE INDEX trips_driver_ended ON public.trips USING btree (driver_id, ended_at, id) WHERE (ended_at IS NOT NULL);
CREATE UNIQUE INDEX trips_one_active_per_driver ON public.trips USING btree (driver_id) WHERE (ended_at IS NULL);
ALTER TABLE ONLY public.bids
    ADD CONSTRAINT bids_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.bids
    ADD CONSTRAINT bids_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id);
