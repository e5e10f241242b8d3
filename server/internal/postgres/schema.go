package postgres

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"akuhire/server/migrations"
)

// schemaState is zero for an empty database.
type schemaState struct {
	version int
	isDirty bool
}

func (s schemaState) isCurrent() bool {
	return s.version >= slices.Max(migrations.ListVersions()) && !s.isDirty
}

// CheckSchema fails unless the database is reachable and this release can use or migrate it.
func CheckSchema(ctx context.Context, databaseURL string) error {
	connection, err := openConnection(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = readCompatibleSchema(ctx, connection)
	return err
}

func readCompatibleSchema(ctx context.Context, connection *pgx.Conn) (schema schemaState, err error) {
	var requiredVersion int
	err = errors.Join(
		ignoreMissingRow(connection.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&schema.version, &schema.isDirty)),
		ignoreMissingRow(connection.QueryRow(ctx, "SELECT required_version FROM schema_compatibility").Scan(&requiredVersion)),
	)
	if err != nil {
		return schema, fmt.Errorf("read schema version: %w", err)
	}
	if latestVersion := slices.Max(migrations.ListVersions()); latestVersion < requiredVersion {
		return schema, fmt.Errorf(
			"the database has schema version %d, which needs a release with migration %d, but this release ends at migration %d; "+
				"start the newer release, or restore the backup from before the upgrade",
			schema.version, requiredVersion, latestVersion)
	}
	return schema, nil
}

func ignoreMissingRow(err error) error {
	if errors.Is(err, pgx.ErrNoRows) || hasErrorCode(err, pgerrcode.UndefinedTable) {
		return nil
	}
	return err
}

func hasErrorCode(err error, codes ...string) bool {
	serverErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, serverErr.Code)
}
