-- name: ListActiveRoadClosures :many
SELECT * FROM road_closures WHERE expires_at > @now ORDER BY created_at, id;

-- name: CreateRoadClosure :one
INSERT INTO road_closures (id, lat, lng, radius_m, label, created_at, expires_at)
VALUES (@id, @lat, @lng, @radius_m, @label, @created_at, @expires_at)
RETURNING *;

-- name: DeleteRoadClosure :execrows
DELETE FROM road_closures WHERE id = @id;
