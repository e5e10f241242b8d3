package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"akuhire/server/migrations"
)

// MigrateDatabase applies the pending migrations, and leaves a compatible newer schema unchanged. It
// opens its own connections, because a migration may need longer than the pool's statement timeout.
func MigrateDatabase(ctx context.Context, databaseURL string, options ...Option) (err error) {
	connection, err := openConnection(ctx, databaseURL, options...)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	schema, err := readCompatibleSchema(ctx, connection)
	if err != nil || schema.isCurrent() {
		return err
	}

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	sqlDatabase := stdlib.OpenDB(*connection.Config())
	driver, err := migratepgx.WithInstance(sqlDatabase, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect for migration: %w", err), sqlDatabase.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", &atomicDriver{Driver: driver, ctx: ctx, connection: connection, schema: schema})
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}

// atomicDriver commits each migration together with its version, so that an interrupted one runs
// again. golang-migrate's own driver commits a dirty flag first, which then stops every later start.
type atomicDriver struct {
	database.Driver
	ctx        context.Context
	connection *pgx.Conn
	// schema is the state before the first migration.
	schema         schemaState
	pendingVersion int
}

// Version repeats a migration that golang-migrate's own driver left dirty.
func (d *atomicDriver) Version() (version int, isDirty bool, err error) {
	version = database.NilVersion
	for _, knownVersion := range migrations.ListVersions() {
		if knownVersion < d.schema.version || knownVersion == d.schema.version && !d.schema.isDirty {
			version = knownVersion
		}
	}
	return version, false, nil
}

// SetVersion is called before and after Run.
func (d *atomicDriver) SetVersion(version int, _ bool) error {
	d.pendingVersion = version
	return nil
}

func (d *atomicDriver) Run(migration io.Reader) error {
	statements, err := io.ReadAll(migration)
	if err != nil {
		return err
	}
	err = d.commitWithVersion(string(statements))
	wasDirty := d.schema.isDirty && d.pendingVersion == d.schema.version
	if wasDirty && hasErrorCode(err, pgerrcode.DuplicateTable, pgerrcode.DuplicateObject, pgerrcode.DuplicateColumn) {
		// The interruption came after the migration's commit.
		err = d.commitWithVersion("")
	}
	if err != nil {
		return fmt.Errorf("apply migration %d: %w", d.pendingVersion, err)
	}
	return nil
}

func (d *atomicDriver) commitWithVersion(statements string) error {
	const setVersionSQL = "DELETE FROM schema_migrations; INSERT INTO schema_migrations (version, dirty) VALUES (%d, false);"
	return pgx.BeginFunc(d.ctx, d.connection, func(tx pgx.Tx) error {
		_, err := tx.Exec(d.ctx, fmt.Sprintf(setVersionSQL, d.pendingVersion)+statements)
		return err
	})
}
