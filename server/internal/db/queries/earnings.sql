-- name: ListEarningsBuckets :many
SELECT
    date_bin(sqlc.arg(bucket_hours)::integer * interval '1 hour', ended_at, @starts_at::timestamptz)::timestamptz
        AS starts_at,
    count(*)::integer AS trip_count,
    sum(fare_lkr)::integer AS gross_lkr,
    sum(commission_lkr)::integer AS commission_lkr,
    sum(net_lkr)::integer AS net_lkr
FROM trips
WHERE driver_id = @driver_id
    AND state = 'completed'
    AND ended_at >= @starts_at::timestamptz AND ended_at < @ends_at::timestamptz
GROUP BY 1
ORDER BY 1;

-- name: ListDailyDistances :many
-- A cancelled trip keeps its planned distances. Of the leg that the cancellation interrupted, it
-- counts what speed_km_per_hour covers in the time spent on that leg.
SELECT
    date_bin(interval '24 hours', ended_at, @starts_at::timestamptz)::timestamptz AS starts_at,
    sum(CASE
        WHEN state = 'completed' THEN pickup_distance_km + distance_km
        WHEN started_at < ended_at THEN pickup_distance_km
            + least(distance_km, extract(epoch FROM ended_at - started_at) / 3600 * sqlc.arg(speed_km_per_hour)::integer)
        WHEN arrived_at IS NOT NULL THEN pickup_distance_km
        ELSE least(pickup_distance_km, extract(epoch FROM ended_at - accepted_at) / 3600 * sqlc.arg(speed_km_per_hour)::integer)
    END)::double precision AS driven_km
FROM trips
WHERE driver_id = @driver_id AND ended_at >= @starts_at::timestamptz AND ended_at < @ends_at::timestamptz
GROUP BY 1
ORDER BY 1;

-- name: ListEarningsTrips :many
SELECT * FROM trips
WHERE driver_id = @driver_id
    AND ended_at >= @starts_at::timestamptz AND ended_at < @ends_at::timestamptz
    AND (ended_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY ended_at DESC, id DESC
LIMIT @row_limit;
