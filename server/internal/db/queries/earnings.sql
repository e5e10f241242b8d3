-- name: ListEarningsBuckets :many
SELECT
    date_bin(sqlc.arg(bucket_hours)::integer * interval '1 hour', ended_at, @starts_at::timestamptz)::timestamptz
        AS starts_at,
    count(*)::integer AS trip_count,
    sum(fare_lkr)::integer AS gross_lkr,
    sum(commission_lkr)::integer AS commission_lkr,
    sum(net_lkr)::integer AS net_lkr,
    sum(distance_km + pickup_distance_km)::double precision AS driven_km
FROM trips
WHERE driver_id = @driver_id
    AND state = 'completed'
    AND ended_at >= @starts_at::timestamptz AND ended_at < @ends_at::timestamptz
GROUP BY 1
ORDER BY 1;

-- name: ListEarningsTrips :many
SELECT * FROM trips
WHERE driver_id = @driver_id
    AND ended_at >= @starts_at::timestamptz AND ended_at < @ends_at::timestamptz
    AND (ended_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY ended_at DESC, id DESC
LIMIT @row_limit;

-- name: GetCommissionTotals :one
-- The condition on ended_at selects the partial index trips_driver_ended.
SELECT
    (
        SELECT coalesce(sum(commission_lkr), 0) FROM trips
        WHERE trips.driver_id = drivers.id AND state = 'completed' AND ended_at IS NOT NULL
    )::integer AS commission_lkr,
    (SELECT coalesce(sum(amount_lkr), 0) FROM payments WHERE payments.driver_id = drivers.id)::integer AS paid_lkr
FROM drivers
WHERE drivers.id = @driver_id AND deleted_at IS NULL;

-- name: ListLatestPayments :many
SELECT * FROM payments WHERE driver_id = @driver_id ORDER BY created_at DESC, id DESC LIMIT @row_limit;

-- name: UpsertPayment :one
-- Returns no row for an unknown driver. The no-op update makes RETURNING yield an existing row.
INSERT INTO payments (id, driver_id, amount_lkr, created_at)
SELECT @id, drivers.id, @amount_lkr, @created_at FROM drivers WHERE drivers.id = @driver_id AND deleted_at IS NULL
ON CONFLICT (id) DO UPDATE SET id = excluded.id
RETURNING *;
