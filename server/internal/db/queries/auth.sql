-- name: GetLimitingCodeSendTime :one
-- Returns the time of the max_count-th latest send. A NULL hash matches every send.
SELECT sent_at FROM code_sends
WHERE sent_at > @window_start
    AND phone_hash = coalesce(sqlc.narg(phone_hash), phone_hash)
    AND address_hash = coalesce(sqlc.narg(address_hash), address_hash)
ORDER BY sent_at DESC
LIMIT 1 OFFSET sqlc.arg(max_count)::integer - 1;

-- name: InsertCodeSend :one
INSERT INTO code_sends (phone_hash, address_hash, sent_at) VALUES ($1, $2, $3) RETURNING id;

-- name: DeleteCodeSend :exec
DELETE FROM code_sends WHERE id = $1;

-- name: DeleteOldCodeSends :exec
DELETE FROM code_sends WHERE sent_at <= @window_start;

-- name: ReplaceCode :exec
INSERT INTO sign_in_codes (phone_hash, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (phone_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0;

-- name: LockUnexpiredCode :one
SELECT * FROM sign_in_codes WHERE phone_hash = @phone_hash AND expires_at > @now FOR UPDATE;

-- name: RecordFailedCodeAttempt :exec
UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE phone_hash = $1;

-- name: DeleteCode :exec
DELETE FROM sign_in_codes WHERE phone_hash = $1;

-- name: DeleteExpiredCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: UpsertAccount :one
-- The no-op update makes RETURNING yield the existing row.
INSERT INTO accounts (phone, created_at) VALUES ($1, $2)
ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
RETURNING id;

-- name: ReplaceSession :exec
INSERT INTO sessions (account_id, token_hash, created_at) VALUES ($1, $2, $3)
ON CONFLICT (account_id) DO UPDATE SET token_hash = excluded.token_hash, created_at = excluded.created_at;

-- name: HasSession :one
SELECT EXISTS (SELECT FROM sessions WHERE account_id = $1 AND token_hash = $2);

-- name: DeleteSession :exec
DELETE FROM sessions WHERE account_id = $1;

-- name: HasRegistration :one
SELECT EXISTS (SELECT FROM drivers WHERE id = @account_id);
