package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wishbow/server/internal/postgres"
)

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	pool, err := postgres.Open(ctx, databaseURL, 1)
	if err == nil {
		return pool.Close()
	}
	if !errors.Is(err, postgres.ErrDatabaseMissing) {
		return err
	}

	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
		err = errors.Join(err, connection.Close(ctx))
	}
	if err != nil {
		return fmt.Errorf("cannot create database %[1]q (%[2]w): run `createdb %[1]s`, or set DATABASE_URL", databaseName, err)
	}
	return nil
}
