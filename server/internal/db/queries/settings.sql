-- name: GetSettings :one
SELECT * FROM settings;

-- name: UpdateSettings :one
-- A NULL argument keeps the stored value. An empty text removes it.
UPDATE settings SET
    commission_basis_points = coalesce(sqlc.narg(commission_basis_points), commission_basis_points),
    base_fare_lkr = coalesce(sqlc.narg(base_fare_lkr), base_fare_lkr),
    tuk_rate_per_km_lkr = coalesce(sqlc.narg(tuk_rate_per_km_lkr), tuk_rate_per_km_lkr),
    bike_rate_per_km_lkr = coalesce(sqlc.narg(bike_rate_per_km_lkr), bike_rate_per_km_lkr),
    duration_factor = coalesce(sqlc.narg(duration_factor), duration_factor),
    office_phone = nullif(coalesce(sqlc.narg(office_phone)::text, office_phone), ''),
    minimum_app_version = nullif(coalesce(sqlc.narg(minimum_app_version)::text, minimum_app_version), ''),
    app_update_url = nullif(coalesce(sqlc.narg(app_update_url)::text, app_update_url), '')
RETURNING *;
