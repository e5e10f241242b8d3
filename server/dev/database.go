package main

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

type database struct {
	serverURL url.URL
	name      string
}

// prepareDatabase creates the database of databaseURL if it is missing. With isTemporary, it creates
// a uniquely named one on the same server instead.
func prepareDatabase(ctx context.Context, databaseURL string, isTemporary bool) (database, error) {
	serverURL, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(serverURL.Scheme, "postgres") {
		return database{}, errors.New("the database URL is invalid; " + databaseURLHint)
	}
	target := database{serverURL: *serverURL, name: strings.TrimPrefix(serverURL.Path, "/")}
	if isTemporary {
		target.name = "akuhire_temporary_" + strings.ToLower(rand.Text())
	}
	err = target.execute(ctx, "SELECT")
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == pgerrcode.InvalidCatalogName {
		err = target.create(ctx)
	}
	return target, err
}

func (d database) getURL() string {
	d.serverURL.Path = "/" + d.name
	return d.serverURL.String()
}

func (d database) create(ctx context.Context) error {
	return d.getMaintenanceDatabase().execute(ctx, "CREATE DATABASE "+pgx.Identifier{d.name}.Sanitize())
}

func (d database) drop(ctx context.Context) error {
	return d.getMaintenanceDatabase().execute(ctx, "DROP DATABASE "+pgx.Identifier{d.name}.Sanitize()+" WITH (FORCE)")
}

func (d database) getMaintenanceDatabase() database {
	return database{serverURL: d.serverURL, name: maintenanceDatabaseName}
}

// execute runs statement on a new connection. Its error is one line that names the fix.
func (d database) execute(ctx context.Context, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, d.getURL())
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
