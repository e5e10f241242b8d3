-- name: InsertDriverLocation :exec
INSERT INTO driver_locations (driver_id) VALUES (@driver_id) ON CONFLICT DO NOTHING;

-- name: GetDriverLocation :one
SELECT * FROM driver_locations WHERE driver_id = @driver_id;

-- name: SetDriverLocation :exec
UPDATE driver_locations
SET lat = @lat::double precision, lng = @lng::double precision, located_at = @located_at::timestamptz
WHERE driver_id = @driver_id;

-- name: ResetMockedFixCount :exec
UPDATE driver_locations SET mocked_fix_count = 0, fixes_counted_until = @now::timestamptz WHERE driver_id = @driver_id;

-- name: DeleteDriverLocation :exec
DELETE FROM driver_locations WHERE driver_id = @driver_id;
