-- name: ChangeDriverDetails :exec
-- All parts of the statement read the row as it was before the update.
WITH recorded_change AS (
    INSERT INTO driver_changes (
        driver_id, changed_at, previous_phone, previous_plate, previous_vehicle_type, revoked_token_hashes
    )
    SELECT drivers.id, @now::timestamptz, drivers.phone, drivers.plate, drivers.vehicle_type, @revoked_token_hashes::bytea[]
    FROM drivers WHERE drivers.id = @id
), updated_account AS (
    UPDATE accounts SET phone = @phone WHERE accounts.id = @id
)
UPDATE drivers SET phone = @phone, plate = @plate, plate_key = @plate_key, vehicle_type = @vehicle_type
WHERE drivers.id = @id;

-- name: DeleteSessionsOfPhones :many
DELETE FROM sessions WHERE account_id IN (SELECT id FROM accounts WHERE phone = ANY(@phones::text[]))
RETURNING token_hash;

-- name: DeleteAccountOfPhone :one
DELETE FROM accounts WHERE phone = @phone RETURNING id;

-- name: ListDriverChanges :many
SELECT changed_at, previous_phone, previous_plate, previous_vehicle_type FROM driver_changes
WHERE driver_id = @driver_id
ORDER BY id DESC;
