-- name: DeleteAccount :exec
DELETE FROM accounts WHERE id = @id;

-- name: AnonymiseDriver :exec
UPDATE drivers SET
    phone = '', name = '', plate = '', plate_key = '', photo_id = NULL,
    rejection_reason = NULL, block_reason = NULL, is_rooted = false,
    deleted_at = @now::timestamptz, version = version + 1
WHERE id = @id;

-- name: QueueTripAnonymisations :exec
INSERT INTO queued_anonymisations (driver_id, trip_id)
SELECT trips.driver_id, trips.id FROM trips WHERE trips.driver_id = @driver_id;

-- name: GetDriverIDWithQueuedAnonymisation :one
SELECT driver_id FROM queued_anonymisations ORDER BY driver_id LIMIT 1;

-- name: AnonymiseQueuedTrips :execrows
-- Also anonymises the trips' requests and deletes the trips' pings. Each trip has one request.
WITH batch AS (
    DELETE FROM queued_anonymisations
    WHERE queued_anonymisations.driver_id = @driver_id AND queued_anonymisations.trip_id = ANY (ARRAY(
        SELECT queued.trip_id FROM queued_anonymisations AS queued
        WHERE queued.driver_id = @driver_id ORDER BY queued.trip_id LIMIT @row_limit
    ))
    RETURNING trip_id
), anonymised_trips AS (
    UPDATE trips SET
        passenger_first_name = '', contact_phone = '', note = NULL,
        pickup_lat = 0, pickup_lng = 0, pickup_label = '',
        dropoff_lat = 0, dropoff_lng = 0, dropoff_label = '',
        route_polyline = '', version = version + 1
    WHERE trips.id = ANY (ARRAY(SELECT trip_id FROM batch))
    RETURNING request_id
), deleted_pings AS (
    DELETE FROM pings WHERE pings.trip_id = ANY (ARRAY(SELECT trip_id FROM batch))
)
UPDATE requests SET
    passenger_first_name = '', passenger_phone = '', contact_phone = '', note = NULL,
    pickup_lat = 0, pickup_lng = 0, pickup_label = '',
    dropoff_lat = 0, dropoff_lng = 0, dropoff_label = '',
    polyline = ''
WHERE requests.id = ANY (ARRAY(SELECT request_id FROM anonymised_trips));

-- name: UpsertFlaggedPhoneHash :exec
INSERT INTO flagged_phone_hashes (phone_hash, expires_at, driver_ids)
VALUES (@phone_hash, @expires_at, ARRAY[@driver_id::uuid])
ON CONFLICT (phone_hash) DO UPDATE SET
    expires_at = excluded.expires_at,
    driver_ids = flagged_phone_hashes.driver_ids || excluded.driver_ids;

-- name: DeleteExpiredPhoneHashes :exec
DELETE FROM flagged_phone_hashes WHERE expires_at <= @now;
