// Package systemtest runs the production binary as real processes and injects faults
// around it: kills, lost database connections and an SMTP server that fails.
package systemtest
