// Package faulttest holds the tests that run the production binary under contention, kill it, and
// restart PostgreSQL under it. It has no code besides the tests.
package faulttest
