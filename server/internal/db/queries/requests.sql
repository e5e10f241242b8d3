-- name: GetRequest :one
SELECT * FROM requests WHERE id = @id;

-- name: InsertRequest :one
-- Returns no row if the ID exists.
INSERT INTO requests (
    id, vehicle_type, passenger_first_name, passenger_phone, contact_phone, note,
    pickup_lat, pickup_lng, pickup_label, dropoff_lat, dropoff_lng, dropoff_label,
    distance_km, duration_min, polyline, is_approximate,
    min_fare_lkr, max_fare_lkr, default_fare_lkr, median_fare_lkr, created_at, expires_at
) VALUES (
    @id, @vehicle_type, @passenger_first_name, @passenger_phone, @contact_phone, @note,
    @pickup_lat, @pickup_lng, @pickup_label, @dropoff_lat, @dropoff_lng, @dropoff_label,
    @distance_km, @duration_min, @polyline, @is_approximate,
    @min_fare_lkr, @max_fare_lkr, @default_fare_lkr, @median_fare_lkr, @created_at, @expires_at
)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: SetRequestStatus :exec
UPDATE requests SET status = @status WHERE id = @id;

-- name: SetRequestPolyline :exec
UPDATE requests SET polyline = @polyline WHERE id = @id;

-- name: ListOverdueRequestIDs :many
SELECT id FROM requests WHERE status = 'open' AND expires_at <= @now ORDER BY expires_at;

-- name: ListOpenRequests :many
-- Returns the open requests for the driver's vehicle type, and none unless the driver is idle.
SELECT
    sqlc.embed(requests),
    driver_locations.lat::double precision AS driver_lat,
    driver_locations.lng::double precision AS driver_lng,
    EXISTS (
        SELECT FROM request_recipients
        WHERE request_recipients.request_id = requests.id AND request_recipients.driver_id = drivers.id
    ) AS is_recipient
FROM drivers
JOIN driver_locations ON driver_locations.driver_id = drivers.id
JOIN requests ON requests.vehicle_type = drivers.vehicle_type
WHERE drivers.id = @driver_id AND drivers.is_online AND driver_locations.located_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM trips WHERE trips.driver_id = @driver_id AND trips.ended_at IS NULL)
    AND requests.status = 'open' AND requests.expires_at > @now
ORDER BY requests.expires_at, requests.id;

-- name: CountRecipients :one
SELECT count(*)::integer FROM request_recipients WHERE request_id = @request_id;

-- name: InsertLateRecipient :exec
-- These requests never rang, so they do not count in the decline streak.
INSERT INTO request_recipients (request_id, driver_id, is_delivered)
SELECT unnest(@request_ids::uuid[]), @driver_id, false
ON CONFLICT DO NOTHING;

-- name: InsertRecipients :exec
-- driver_ids is text, because pgx encodes each uuid.UUID through its slow driver.Valuer fallback.
INSERT INTO request_recipients (request_id, driver_id)
SELECT @request_id, unnest(@driver_ids::text[])::uuid;

-- name: MarkRecipientsUndelivered :exec
UPDATE request_recipients SET is_delivered = false
WHERE request_id = @request_id AND driver_id = ANY(@driver_ids::uuid[]);

-- name: ReleaseRecipients :many
-- Deletes and returns the recipients, and counts a decline for each that received the request and
-- never bid on it.
WITH recipients AS (
    DELETE FROM request_recipients WHERE request_recipients.request_id = @request_id
    RETURNING driver_id, is_delivered
), counted AS (
    UPDATE requests SET final_recipient_count = (SELECT count(*) FROM recipients) WHERE requests.id = @request_id
), declined AS (
    INSERT INTO decline_streaks (driver_id, request_count)
    SELECT recipients.driver_id, 1 FROM recipients
    WHERE recipients.is_delivered
        AND recipients.driver_id NOT IN (SELECT bids.driver_id FROM bids WHERE bids.request_id = @request_id)
    ON CONFLICT (driver_id) DO UPDATE SET request_count = decline_streaks.request_count + 1
)
SELECT recipients.driver_id FROM recipients;
