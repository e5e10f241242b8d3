-- name: LockAccount :one
SELECT * FROM accounts WHERE id = @id FOR NO KEY UPDATE;

-- name: UpsertRegistration :one
INSERT INTO drivers (
    id, phone, name, vehicle_type, plate, plate_key, photo_id, created_at, submitted_at,
    was_deleted_with_block_or_debt
) VALUES (
    @id, @phone, @name, @vehicle_type, @plate, @plate_key, @photo_id, @now, @now,
    EXISTS (SELECT FROM flagged_phone_hashes WHERE phone_hash = @phone_hash AND expires_at > @now)
)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    vehicle_type = excluded.vehicle_type,
    plate = excluded.plate,
    plate_key = excluded.plate_key,
    photo_id = excluded.photo_id,
    submitted_at = excluded.submitted_at,
    status = 'pending',
    rejection_reason = NULL,
    version = drivers.version + 1
RETURNING *;

-- name: UpdateProfile :one
UPDATE drivers SET
    name = coalesce(sqlc.narg(name), name),
    photo_id = coalesce(sqlc.narg(photo_id), photo_id),
    version = version + 1
WHERE id = @id
RETURNING *;

-- name: ListDrivers :many
SELECT * FROM drivers
WHERE deleted_at IS NULL
    AND (sqlc.narg(status)::driver_status IS NULL OR status = sqlc.narg(status))
    AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListDuplicatePlateKeys :many
SELECT plate_key FROM drivers WHERE deleted_at IS NULL GROUP BY plate_key HAVING count(*) > 1;

-- name: InsertOrphanedPhoto :exec
-- Records the driver's current photo, before a statement that replaces or removes it.
INSERT INTO orphaned_photos (photo_id) SELECT photo_id FROM drivers WHERE id = @driver_id AND photo_id IS NOT NULL;

-- name: ListOrphanedPhotoIDs :many
SELECT photo_id FROM orphaned_photos;

-- name: DeleteOrphanedPhoto :exec
DELETE FROM orphaned_photos WHERE photo_id = @photo_id;
