-- name: IsPassengerVerified :one
SELECT EXISTS (SELECT 1 FROM passengers WHERE phone = @phone AND is_verified);

-- name: UpsertPassenger :exec
INSERT INTO passengers (phone, is_verified) VALUES (@phone, @is_verified)
ON CONFLICT (phone) DO UPDATE SET is_verified = excluded.is_verified;

-- name: SetOpenRequestsVerification :exec
UPDATE requests SET is_passenger_verified = @is_verified
WHERE status = 'open' AND passenger_phone = @phone;

-- name: SetActiveTripsVerification :many
UPDATE trips SET is_passenger_verified = @is_verified, version = version + 1
FROM requests
WHERE trips.ended_at IS NULL
    AND trips.is_passenger_verified <> @is_verified
    AND requests.id = trips.request_id
    AND requests.passenger_phone = @phone
RETURNING trips.*;

-- name: ListPassengers :many
SELECT * FROM passengers WHERE phone > @after_phone ORDER BY phone LIMIT @row_limit;
