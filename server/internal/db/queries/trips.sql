-- name: GetTrip :one
SELECT * FROM trips WHERE id = @id;

-- name: GetTripByRequest :one
SELECT * FROM trips WHERE request_id = @request_id;

-- name: GetActiveTrip :one
SELECT * FROM trips WHERE driver_id = @driver_id AND ended_at IS NULL;

-- name: HasActiveTrip :one
SELECT EXISTS (SELECT 1 FROM trips WHERE driver_id = @driver_id AND ended_at IS NULL);

-- name: ListUnstartedApproximateTrips :many
SELECT * FROM trips
WHERE ended_at IS NULL AND started_at IS NULL
    AND (SELECT is_approximate FROM requests WHERE requests.id = trips.request_id);

-- name: InsertTrip :one
INSERT INTO trips (
    request_id, vehicle_type, passenger_first_name, contact_phone, is_passenger_verified, note,
    pickup_lat, pickup_lng, pickup_label, dropoff_lat, dropoff_lng, dropoff_label,
    distance_km, duration_min, route_polyline,
    driver_id, fare_lkr, commission_basis_points, commission_lkr, net_lkr,
    pickup_distance_km, accepted_at
)
SELECT
    r.id, r.vehicle_type, r.passenger_first_name, r.contact_phone, r.is_passenger_verified, r.note,
    r.pickup_lat, r.pickup_lng, r.pickup_label, r.dropoff_lat, r.dropoff_lng, r.dropoff_label,
    r.distance_km, r.duration_min, r.polyline,
    @driver_id, @fare_lkr, @commission_basis_points, @commission_lkr, @net_lkr,
    @pickup_distance_km, @accepted_at
FROM requests AS r
WHERE r.id = @request_id
RETURNING *;

-- name: UpdateTrip :one
UPDATE trips SET
    state = @state,
    commission_lkr = @commission_lkr,
    net_lkr = @net_lkr,
    distance_km = @distance_km,
    pickup_distance_km = @pickup_distance_km,
    duration_min = @duration_min,
    route_polyline = @route_polyline,
    cancel_reason = @cancel_reason,
    cancelled_by = @cancelled_by,
    arrived_at = @arrived_at,
    wait_started_at = @wait_started_at,
    left_pickup_at = @left_pickup_at,
    started_at = @started_at,
    ended_at = @ended_at,
    is_completed_by_operator = @is_completed_by_operator,
    version = version + 1
WHERE id = @id
RETURNING *;

-- name: ListMedianFares :many
-- Distance buckets grow by 15% each. A trip also counts in both adjacent buckets, so that a request
-- near a boundary is compared with trips on both sides of it.
WITH samples AS (
    SELECT
        vehicle_type, driver_id, fare_lkr,
        floor(ln(distance_km) / ln(1.15::double precision)) + generate_series(-1, 1) AS bucket
    FROM trips
    WHERE state = 'completed' AND accepted_at >= @since AND distance_km > 0
)
SELECT
    vehicle_type,
    power(1.15, bucket)::double precision AS min_distance_km,
    power(1.15, bucket + 1)::double precision AS max_distance_km,
    round(percentile_cont(0.5) WITHIN GROUP (ORDER BY fare_lkr))::integer AS fare_lkr
FROM samples
GROUP BY vehicle_type, bucket
HAVING count(*) >= @min_trip_count::integer
    AND count(DISTINCT driver_id) >= @min_driver_count::integer;
