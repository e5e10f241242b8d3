-- name: GetBid :one
SELECT * FROM bids WHERE id = @id;

-- name: GetBidConditions :one
-- Returns no row for an unknown request.
SELECT
    requests.status AS request_status,
    requests.expires_at AS request_expires_at,
    requests.vehicle_type, requests.pickup_lat, requests.pickup_lng,
    driver_locations.lat AS driver_lat, driver_locations.lng AS driver_lng,
    EXISTS (
        SELECT FROM request_recipients
        WHERE request_recipients.request_id = @request_id AND request_recipients.driver_id = @driver_id
    ) AS is_recipient,
    EXISTS (SELECT FROM trips WHERE trips.driver_id = @driver_id AND ended_at IS NULL) AS has_active_trip,
    ARRAY(
        SELECT bids.request_id FROM bids WHERE bids.driver_id = @driver_id AND bids.status = 'open'
    )::uuid[] AS open_bid_request_ids
FROM requests
JOIN driver_locations ON driver_locations.driver_id = @driver_id
WHERE requests.id = @request_id;

-- name: InsertBid :one
-- Takes the driver's first free slot and resets the decline streak. Returns no row if the ID exists.
WITH streak AS (
    UPDATE decline_streaks SET request_count = 0 WHERE driver_id = @driver_id AND request_count > 0
)
INSERT INTO bids (id, request_id, driver_id, slot, fare_lkr, pickup_eta_min, created_at)
SELECT @id, @request_id, @driver_id, min(free_slot), @fare_lkr, @pickup_eta_min::integer, @created_at
FROM generate_series(1, 3) AS free_slot
WHERE free_slot NOT IN (SELECT slot FROM bids WHERE driver_id = @driver_id AND status = 'open')
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetBidForAcceptance :one
SELECT sqlc.embed(bids), sqlc.embed(requests), sqlc.embed(driver_locations)
FROM bids
JOIN requests ON requests.id = bids.request_id
JOIN driver_locations ON driver_locations.driver_id = bids.driver_id
WHERE bids.id = @id;

-- name: ResolveWinnerBids :many
-- Marks the accepted bid as won and withdraws its driver's other bids. The won bid is the first row.
WITH resolved AS (
    UPDATE bids SET
        status = CASE WHEN bids.id = @bid_id THEN 'won' ELSE 'withdrawn' END::bid_status,
        closed_at = clock_timestamp()
    WHERE bids.driver_id = @driver_id AND bids.status = 'open'
    RETURNING *
)
SELECT * FROM resolved ORDER BY resolved.status = 'won' DESC;

-- name: CloseRequestBids :many
UPDATE bids SET status = @status, closed_at = clock_timestamp()
WHERE request_id = @request_id AND status = 'open' RETURNING *;

-- name: WithdrawBid :one
UPDATE bids SET status = 'withdrawn', closed_at = clock_timestamp()
WHERE id = @id RETURNING *;

-- name: WithdrawDriverBids :many
UPDATE bids SET status = 'withdrawn', closed_at = clock_timestamp()
WHERE driver_id = @driver_id AND status = 'open' RETURNING *;

-- name: ListOpenBids :many
-- Includes the bids that are past their deadline but not closed yet.
SELECT sqlc.embed(bids), sqlc.embed(requests)
FROM bids
JOIN requests ON requests.id = bids.request_id
WHERE bids.driver_id = @driver_id AND bids.status = 'open'
ORDER BY bids.created_at, bids.id;

-- name: GetRequestResult :one
SELECT requests.status, trips.fare_lkr AS winning_fare_lkr
FROM requests
LEFT JOIN trips ON trips.request_id = requests.id
WHERE requests.id = @id;

-- name: ListRecentBids :many
SELECT
    sqlc.embed(bids), requests.status AS request_status, requests.dropoff_label,
    trips.fare_lkr AS winning_fare_lkr
FROM bids
JOIN requests ON requests.id = bids.request_id
LEFT JOIN trips ON trips.request_id = bids.request_id
WHERE bids.driver_id = @driver_id AND bids.status <> 'open'
ORDER BY coalesce(bids.closed_at, bids.created_at) DESC
LIMIT 10;

-- name: ListRequestBids :many
SELECT sqlc.embed(bids), drivers.name, drivers.plate
FROM bids
JOIN drivers ON drivers.id = bids.driver_id
WHERE bids.request_id = @request_id
ORDER BY bids.status = 'withdrawn', bids.created_at, bids.id;
