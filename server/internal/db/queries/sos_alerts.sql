-- name: UpsertSosAlert :one
-- Returns no row unless the driver is approved or blocked. FOR SHARE waits for a running deletion,
-- which would miss the new row. The no-op update makes RETURNING yield an existing row.
INSERT INTO sos_alerts (id, driver_id, raised_at, received_at, sms_due_at, lat, lng, located_at)
SELECT @id, drivers.id, @raised_at, @received_at, @received_at, sqlc.narg(lat), sqlc.narg(lng), sqlc.narg(located_at)
FROM drivers
WHERE drivers.id = @driver_id AND deleted_at IS NULL AND status IN ('approved', 'blocked')
FOR SHARE
ON CONFLICT (id) DO UPDATE SET id = excluded.id
RETURNING *;

-- name: CountOtherSosAlerts :one
SELECT count(*) FROM sos_alerts WHERE driver_id = @driver_id AND received_at > @since AND id <> @id;

-- name: GetLatestSosAlert :one
SELECT * FROM sos_alerts WHERE driver_id = @driver_id AND received_at > @since ORDER BY received_at DESC LIMIT 1;

-- name: ListSosAlerts :many
SELECT sqlc.embed(sos_alerts), drivers.name, drivers.plate, drivers.phone
FROM sos_alerts JOIN drivers ON drivers.id = sos_alerts.driver_id
WHERE (received_at, sos_alerts.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY received_at DESC, sos_alerts.id DESC
LIMIT @row_limit;

-- name: AcknowledgeSosAlert :one
UPDATE sos_alerts SET acknowledged_at = coalesce(acknowledged_at, @now::timestamptz) WHERE id = @id RETURNING *;

-- name: ListSosAlertsWithDueSms :many
SELECT sqlc.embed(sos_alerts), drivers.name, drivers.plate, drivers.phone
FROM sos_alerts JOIN drivers ON drivers.id = sos_alerts.driver_id
WHERE sms_due_at <= @now::timestamptz
ORDER BY sms_attempt_count, sms_due_at
LIMIT @row_limit;

-- name: SetSosSmsSent :exec
UPDATE sos_alerts SET sms_due_at = NULL, sms_sent_at = @now::timestamptz WHERE id = @id;

-- name: PostponeSosSms :exec
UPDATE sos_alerts SET sms_due_at = @due_at::timestamptz, sms_attempt_count = sms_attempt_count + 1
WHERE id = @id AND sms_due_at IS NOT NULL;

-- name: AnonymiseSosAlerts :exec
UPDATE sos_alerts SET lat = NULL, lng = NULL, located_at = NULL, sms_due_at = NULL WHERE driver_id = @driver_id;
