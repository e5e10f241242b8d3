// Package database creates and drops the databases of the development commands.
package database

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	maintenanceDatabaseName = "postgres"
	connectTimeout          = 5 * time.Second
	databaseURLHint         = "set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/akuhire_dev"
)

// Database is one database on a PostgreSQL server.
type Database struct {
	serverURL url.URL
	Name      string
}

// Prepare creates the database of databaseURL if it is missing. With isTemporary, it creates
// a uniquely named one on the same server instead.
func Prepare(ctx context.Context, databaseURL string, isTemporary bool) (Database, error) {
	serverURL, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(serverURL.Scheme, "postgres") {
		return Database{}, errors.New("the database URL is invalid; " + databaseURLHint)
	}
	target := Database{serverURL: *serverURL, Name: strings.TrimPrefix(serverURL.Path, "/")}
	if isTemporary {
		target.Name = "akuhire_temporary_" + strings.ToLower(rand.Text())
	}
	err = target.executeStatement(ctx, "SELECT")
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == pgerrcode.InvalidCatalogName {
		err = target.create(ctx)
	}
	return target, err
}

// GetURL returns the connection URL.
func (d Database) GetURL() string {
	d.serverURL.Path = "/" + d.Name
	return d.serverURL.String()
}

func (d Database) create(ctx context.Context) error {
	return d.getMaintenanceDatabase().executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{d.Name}.Sanitize())
}

// Drop closes the connections to the database and deletes it.
func (d Database) Drop(ctx context.Context) error {
	return d.getMaintenanceDatabase().executeStatement(ctx, "DROP DATABASE "+pgx.Identifier{d.Name}.Sanitize()+" WITH (FORCE)")
}

func (d Database) getMaintenanceDatabase() Database {
	return Database{serverURL: d.serverURL, Name: maintenanceDatabaseName}
}

// executeStatement runs statement on a new connection. Its error is one line that names the fix.
func (d Database) executeStatement(ctx context.Context, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, d.GetURL())
	if err == nil {
		defer connection.Close(ctx)
		_, err = connection.Exec(ctx, statement)
	}
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s answered %w; %s", d.serverURL.Host, serverErr, databaseURLHint)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable at %s; start it, or %s", d.serverURL.Host, databaseURLHint)
	}
	return nil
}
