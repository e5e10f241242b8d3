-- name: DeleteAccount :exec
DELETE FROM accounts WHERE id = @id;

-- name: AnonymiseDriver :exec
UPDATE drivers SET
    phone = '', name = '', plate = '', plate_key = '', photo_id = NULL,
    rejection_reason = NULL, block_reason = NULL, is_rooted = false,
    deleted_at = @now::timestamptz, version = version + 1
WHERE id = @id;

-- name: AnonymiseTrips :exec
-- Also anonymises the trips' requests and deletes the trips' pings. The driver has no active trip.
WITH anonymised_trips AS (
    UPDATE trips SET
        passenger_first_name = '', contact_phone = '', note = NULL,
        pickup_lat = 0, pickup_lng = 0, pickup_label = '',
        dropoff_lat = 0, dropoff_lng = 0, dropoff_label = '',
        route_polyline = '', version = version + 1
    WHERE trips.driver_id = @driver_id AND ended_at IS NOT NULL
    RETURNING request_id
), deleted_pings AS (
    DELETE FROM pings WHERE pings.driver_id = @driver_id
)
UPDATE requests SET
    passenger_first_name = '', passenger_phone = '', contact_phone = '', note = NULL,
    pickup_lat = 0, pickup_lng = 0, pickup_label = '',
    dropoff_lat = 0, dropoff_lng = 0, dropoff_label = '',
    polyline = ''
WHERE requests.id IN (SELECT request_id FROM anonymised_trips);

-- name: UpsertFlaggedPhoneHash :exec
INSERT INTO flagged_phone_hashes (phone_hash, expires_at, driver_ids)
VALUES (@phone_hash, @expires_at, ARRAY[@driver_id::uuid])
ON CONFLICT (phone_hash) DO UPDATE SET
    expires_at = excluded.expires_at,
    driver_ids = flagged_phone_hashes.driver_ids || excluded.driver_ids;

-- name: DeleteExpiredPhoneHashes :exec
DELETE FROM flagged_phone_hashes WHERE expires_at <= @now;
