-- name: GetLimitingCodeSendTime :one
-- Returns the time of the max_count-th latest request of the number or address with this hash.
SELECT sent_at FROM code_sends
WHERE sent_at > @window_start AND (phone_hash = @hash OR address_hash = @hash)
ORDER BY sent_at DESC
LIMIT 1 OFFSET sqlc.arg(max_count)::integer - 1;

-- name: GetCodeQuotaUsage :one
SELECT
    count(*)::integer AS sent_count,
    coalesce(min(sent_at), @window_start)::timestamptz AS oldest_sent_at,
    EXISTS (SELECT FROM accounts JOIN drivers ON drivers.id = accounts.id WHERE accounts.phone = @phone) AS is_registered
FROM code_sends
WHERE sent_at > @window_start AND NOT is_withheld;

-- name: InsertCodeSend :one
INSERT INTO code_sends (phone_hash, address_hash, sent_at, is_withheld) VALUES ($1, $2, $3, $4) RETURNING id;

-- name: DeleteCodeSend :exec
DELETE FROM code_sends WHERE id = $1;

-- name: DeleteOldCodeSends :exec
DELETE FROM code_sends WHERE sent_at <= @window_start;

-- name: ReplaceCode :exec
INSERT INTO sign_in_codes (phone_hash, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (phone_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0;

-- name: RestoreCode :execrows
UPDATE sign_in_codes SET code_hash = $2, failed_attempt_count = $3, expires_at = $4
WHERE phone_hash = $1 AND failed_attempt_count = 0;

-- name: LockUnexpiredCode :one
SELECT * FROM sign_in_codes WHERE phone_hash = @phone_hash AND expires_at > @now FOR UPDATE;

-- name: RecordFailedCodeAttempt :exec
UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE phone_hash = $1;

-- name: SetCodeHash :exec
UPDATE sign_in_codes SET code_hash = $2 WHERE phone_hash = $1;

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

-- name: GetRevokedSessionState :one
SELECT
    EXISTS (SELECT FROM driver_changes WHERE @token_hash::bytea = ANY(revoked_token_hashes)) AS was_phone_changed,
    EXISTS (SELECT FROM accounts WHERE accounts.id = @account_id) AS has_account,
    EXISTS (SELECT FROM sessions WHERE sessions.account_id = @account_id) AS has_other_session;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE account_id = $1;

-- name: HasRegistration :one
SELECT EXISTS (SELECT FROM drivers WHERE id = @account_id);
