package postgres

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes and codes.
const (
	classConnectionException   = "08"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
	codeForeignKeyViolation    = "23503"
	codeInvalidCatalogName     = "3D000"
)

// ErrDatabaseMissing means that PostgreSQL is reachable but lacks the database in the URL.
var ErrDatabaseMissing = errors.New("database does not exist")

// IsUnavailable reports whether err comes from an unreachable, restarting or overloaded PostgreSQL,
// so that the same call can succeed later.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, classConnectionException) ||
			strings.HasPrefix(serverError.Code, classInsufficientResources) ||
			strings.HasPrefix(serverError.Code, classOperatorIntervention)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

// IsForeignKeyViolation reports whether err comes from a reference to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == codeForeignKeyViolation
}

// newConnectError replaces the multi-line error of pgx with one line that names the remedy.
func newConnectError(config *pgx.ConnConfig, err error) error {
	address := fmt.Sprintf("%s:%d", config.Host, config.Port)
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isServerError:
		cause, _, _ := strings.Cut(err.Error()[strings.LastIndex(err.Error(), ": ")+1:], "\n")
		return fmt.Errorf("cannot connect to PostgreSQL at %s (%s): start it, or set DATABASE_URL to its address",
			address, strings.TrimSpace(cause))
	case serverError.Code == codeInvalidCatalogName:
		return fmt.Errorf("%w: create %q at %s, or correct DATABASE_URL", ErrDatabaseMissing, config.Database, address)
	default:
		return fmt.Errorf("PostgreSQL at %s refused the connection (%s): check the user and password in DATABASE_URL",
			address, serverError.Message)
	}
}
