// Package systemtest runs the production binary as real processes and injects faults
// around it: kills, lost database connections and an SMTP server that fails.
//
// Only the tests that wait for a timeout or decode for seconds run in parallel, because each takes up to 10 database connections.
package systemtest
