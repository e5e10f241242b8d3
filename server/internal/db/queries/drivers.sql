-- name: GetDriver :one
SELECT * FROM drivers WHERE id = @id AND deleted_at IS NULL;

-- name: LockDriver :one
-- Also locks the driver's row in driver_locations, so that the caller never waits for a ping later.
SELECT drivers.* FROM drivers
JOIN driver_locations ON driver_locations.driver_id = drivers.id
WHERE id = @id AND deleted_at IS NULL
FOR NO KEY UPDATE;

-- name: UpdateDriverState :exec
-- The caller holds the lock of LockDriver.
UPDATE drivers SET
    status = @status,
    rejection_reason = @rejection_reason,
    block_kind = @block_kind,
    block_reason = @block_reason,
    blocked_until = @blocked_until,
    last_blocked_at = @last_blocked_at,
    cancellation_times = @cancellation_times,
    is_online = @is_online,
    offline_reason = @offline_reason,
    is_rooted = @is_rooted,
    version = version + 1
WHERE id = @id;

-- name: GetDriverDetail :one
SELECT sqlc.embed(drivers), sqlc.embed(driver_locations), coalesce(request_count, 0)::integer AS decline_streak
FROM drivers
JOIN driver_locations ON driver_locations.driver_id = drivers.id
LEFT JOIN decline_streaks ON decline_streaks.driver_id = drivers.id
WHERE id = @id AND deleted_at IS NULL;

-- name: ListDriverDetails :many
SELECT sqlc.embed(drivers), sqlc.embed(driver_locations), coalesce(request_count, 0)::integer AS decline_streak
FROM drivers
JOIN driver_locations ON driver_locations.driver_id = drivers.id
LEFT JOIN decline_streaks ON decline_streaks.driver_id = drivers.id
WHERE deleted_at IS NULL
    AND (sqlc.narg(status)::driver_status IS NULL OR status = sqlc.narg(status))
    AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListDuplicatePlateKeys :many
SELECT plate_key FROM drivers WHERE deleted_at IS NULL GROUP BY plate_key HAVING count(*) > 1;
