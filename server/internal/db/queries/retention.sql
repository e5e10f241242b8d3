-- Each query reads an index of the rows that are still to be erased. SKIP LOCKED prevents a deadlock
-- with an account's deletion, which updates the same rows in another order.

-- name: DeleteExpiredPings :execrows
-- A join on the primary key would scan the whole table for each batch.
DELETE FROM pings
WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM pings AS expired
    WHERE expired.recorded_at < @cutoff
    ORDER BY expired.recorded_at LIMIT @row_limit FOR UPDATE SKIP LOCKED
));

-- name: EraseExpiredRequests :one
-- Deletes a request without a trip together with its bids, and anonymises any other.
WITH expired AS (
    SELECT requests.id, (SELECT trips.id FROM trips WHERE trips.request_id = requests.id) AS trip_id
    FROM requests
    WHERE requests.passenger_phone <> '' AND requests.created_at < @cutoff AND requests.status <> 'open'
    ORDER BY requests.created_at LIMIT @row_limit FOR UPDATE SKIP LOCKED
), deleted_bids AS (
    DELETE FROM bids WHERE bids.request_id = ANY (ARRAY(SELECT id FROM expired WHERE trip_id IS NULL))
), deleted_requests AS (
    DELETE FROM requests WHERE requests.id = ANY (ARRAY(SELECT id FROM expired WHERE trip_id IS NULL))
), anonymised_requests AS (
    UPDATE requests SET passenger_first_name = '', passenger_phone = '', contact_phone = '', note = NULL
    WHERE requests.id = ANY (ARRAY(SELECT id FROM expired WHERE trip_id IS NOT NULL))
)
SELECT count(*) FROM expired;

-- name: AnonymiseExpiredTrips :execrows
UPDATE trips SET passenger_first_name = '', contact_phone = '', note = NULL, version = version + 1
WHERE trips.id = ANY (ARRAY(
    SELECT expired.id FROM trips AS expired
    WHERE expired.contact_phone <> '' AND expired.accepted_at < @cutoff
    ORDER BY expired.accepted_at LIMIT @row_limit FOR NO KEY UPDATE SKIP LOCKED
));

-- name: AnonymiseExpiredSosAlerts :execrows
UPDATE sos_alerts SET lat = NULL, lng = NULL, located_at = NULL
WHERE sos_alerts.id = ANY (ARRAY(
    SELECT expired.id FROM sos_alerts AS expired
    WHERE expired.located_at IS NOT NULL AND expired.received_at < @cutoff
    ORDER BY expired.received_at LIMIT @row_limit FOR NO KEY UPDATE SKIP LOCKED
));
