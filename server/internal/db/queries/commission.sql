-- name: GetCommissionTotals :one
-- Also returns a row for a deleted driver.
SELECT
    coalesce(commission_lkr, 0)::integer AS commission_lkr,
    coalesce(paid_lkr, 0)::integer AS paid_lkr,
    coalesce(commission_totals.version, 0)::integer AS version
FROM drivers LEFT JOIN commission_totals ON commission_totals.driver_id = drivers.id
WHERE drivers.id = @driver_id;

-- name: ListCommissionTotals :many
SELECT
    drivers.id, name, plate, phone, deleted_at,
    coalesce(commission_lkr, 0)::integer AS commission_lkr,
    coalesce(paid_lkr, 0)::integer AS paid_lkr
FROM drivers LEFT JOIN commission_totals ON commission_totals.driver_id = drivers.id
WHERE commission_lkr <> paid_lkr OR (deleted_at IS NULL AND status IN ('approved', 'blocked'))
ORDER BY coalesce(commission_lkr - paid_lkr, 0) DESC, drivers.id;

-- name: ListLatestCompletedTripIDs :many
SELECT id FROM trips
WHERE driver_id = @driver_id AND ended_at IS NOT NULL AND state = 'completed'
ORDER BY ended_at DESC, id DESC
LIMIT @row_limit;

-- name: ListLatestPayments :many
SELECT * FROM payments WHERE driver_id = @driver_id ORDER BY created_at DESC, id DESC LIMIT @row_limit;

-- name: UpsertPayment :one
-- Returns no row for an unknown driver. The no-op update makes RETURNING yield an existing row.
INSERT INTO payments (id, driver_id, amount_lkr, created_at)
SELECT @id, drivers.id, @amount_lkr, @created_at FROM drivers WHERE drivers.id = @driver_id
ON CONFLICT (id) DO UPDATE SET id = excluded.id
RETURNING *;

-- name: VoidPayment :one
-- A voided payment keeps its first time and reason.
UPDATE payments SET
    void_reason = CASE WHEN voided_at IS NULL THEN @reason::text ELSE void_reason END,
    voided_at = coalesce(voided_at, @now::timestamptz)
WHERE id = @id
RETURNING *;

-- name: AnonymisePayments :exec
UPDATE payments SET void_reason = NULL WHERE driver_id = @driver_id AND void_reason IS NOT NULL;

-- name: ListPreviousAccounts :many
SELECT
    drivers.id,
    deleted_at::timestamptz AS deleted_at,
    (status = 'blocked' AND (blocked_until IS NULL OR blocked_until > deleted_at))::boolean AS was_blocked,
    greatest(commission_lkr - paid_lkr, 0)::integer AS debt_lkr
FROM flagged_phone_hashes
JOIN drivers ON drivers.id = ANY (driver_ids)
LEFT JOIN commission_totals ON commission_totals.driver_id = drivers.id
WHERE phone_hash = @phone_hash
ORDER BY deleted_at DESC;
