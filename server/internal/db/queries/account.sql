-- name: LockAccount :one
SELECT * FROM accounts WHERE id = @id FOR NO KEY UPDATE;

-- name: UpsertRegistration :exec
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
    photo_id = coalesce(excluded.photo_id, drivers.photo_id),
    submitted_at = excluded.submitted_at,
    status = 'pending',
    rejection_reason = NULL,
    version = drivers.version + 1;

-- name: UpdateProfile :exec
UPDATE drivers SET
    name = coalesce(sqlc.narg(name), name),
    photo_id = coalesce(sqlc.narg(photo_id), photo_id),
    version = version + 1
WHERE id = @id;

-- name: InsertOrphanedPhoto :exec
-- Records the driver's current photo, before a statement that replaces or removes it.
INSERT INTO orphaned_photos (photo_id) SELECT photo_id FROM drivers WHERE id = @driver_id AND photo_id IS NOT NULL;

-- name: ListOrphanedPhotoIDs :many
SELECT photo_id FROM orphaned_photos;

-- name: DeleteOrphanedPhoto :exec
DELETE FROM orphaned_photos WHERE photo_id = @photo_id;
