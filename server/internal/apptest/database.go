package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/postgres"
	"wishbow/server/migrations"
)

const defaultDatabaseURL = "postgres://127.0.0.1:5432/postgres"

// CreateDatabase returns the URL of a new migrated database, which is dropped when the test passes.
// It uses the PostgreSQL server at TEST_DATABASE_URL, by default the local one as the current user.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	pool, err := postgres.Open(t.Context(), serverURL, 1)
	if err != nil {
		t.Fatalf("The tests need PostgreSQL; they read its address from TEST_DATABASE_URL. %v", err)
	}
	require.NoError(t, pool.Close())

	server, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}
