-- name: GetBid :one
SELECT * FROM bids WHERE id = @id;

-- name: InsertBid :batchone
-- Returns no row for an unregistered account. bid_created_at is NULL if nothing was inserted: either
-- the other columns show why, or the ID exists, the request has this driver's open bid, or no slot
-- is free. Only an approved driver can be online, and only an open request has recipients.
WITH bidder AS (
    SELECT
        drivers.status AS driver_status,
        drivers.block_kind,
        drivers.is_online,
        requests.status AS request_status,
        requests.expires_at AS request_expires_at,
        EXISTS (
            SELECT 1 FROM request_recipients
            WHERE request_recipients.request_id = @request_id
                AND request_recipients.driver_id = @driver_id
        ) AS is_recipient,
        EXISTS (
            SELECT 1 FROM trips WHERE trips.driver_id = @driver_id AND trips.ended_at IS NULL
        ) AS has_active_trip
    FROM drivers
    LEFT JOIN requests ON requests.id = @request_id
    WHERE drivers.id = @driver_id AND drivers.deleted_at IS NULL
), bid AS (
    INSERT INTO bids (id, request_id, driver_id, slot, fare_lkr, created_at)
    SELECT @id, @request_id, @driver_id, free_slot, @fare_lkr, @now::timestamptz
    FROM bidder, generate_series(1, 3) AS free_slot
    WHERE bidder.is_online AND bidder.is_recipient AND NOT bidder.has_active_trip
        AND bidder.request_expires_at > @now::timestamptz
        AND free_slot NOT IN (
            SELECT open_bids.slot FROM bids AS open_bids
            WHERE open_bids.driver_id = @driver_id AND open_bids.status = 'open'
        )
    LIMIT 1
    ON CONFLICT DO NOTHING
    RETURNING driver_id, created_at
), streak AS (
    UPDATE drivers SET decline_streak = 0
    WHERE drivers.id = (SELECT bid.driver_id FROM bid) AND decline_streak > 0
)
SELECT bidder.*, bid.created_at AS bid_created_at FROM bidder LEFT JOIN bid ON true;

-- name: HasOpenBid :one
SELECT EXISTS (
    SELECT 1 FROM bids WHERE driver_id = @driver_id AND request_id = @request_id AND status = 'open'
);

-- name: GetBidForAcceptance :one
SELECT sqlc.embed(bids), sqlc.embed(requests), sqlc.embed(drivers)
FROM bids
JOIN requests ON requests.id = bids.request_id
JOIN drivers ON drivers.id = bids.driver_id
WHERE bids.id = @id;

-- name: ResolveWinnerBids :many
-- Marks the accepted bid as won and withdraws its driver's other bids. The won bid is the first row.
WITH resolved AS (
    UPDATE bids SET status = CASE WHEN bids.id = @bid_id THEN 'won' ELSE 'withdrawn' END::bid_status
    WHERE bids.driver_id = @driver_id AND bids.status = 'open'
    RETURNING *
)
SELECT * FROM resolved ORDER BY resolved.status = 'won' DESC;

-- name: CloseRequestBids :many
UPDATE bids SET status = @status WHERE request_id = @request_id AND status = 'open' RETURNING *;

-- name: WithdrawBid :one
UPDATE bids SET status = 'withdrawn' WHERE id = @id RETURNING *;

-- name: WithdrawDriverBids :many
UPDATE bids SET status = 'withdrawn' WHERE driver_id = @driver_id AND status = 'open' RETURNING *;

-- name: ListOpenBids :many
SELECT sqlc.embed(bids), sqlc.embed(requests)
FROM bids
JOIN requests ON requests.id = bids.request_id
WHERE bids.driver_id = @driver_id AND bids.status = 'open' AND requests.expires_at > @now
ORDER BY bids.created_at, bids.id;

-- name: ListRequestBids :many
SELECT sqlc.embed(bids), drivers.name, drivers.plate
FROM bids
JOIN drivers ON drivers.id = bids.driver_id
WHERE bids.request_id = @request_id
ORDER BY bids.created_at, bids.id;
