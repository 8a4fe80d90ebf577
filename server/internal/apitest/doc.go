// Package apitest tests the HTTP API through the real router and PostgreSQL, on the
// harness in package testkit.
package apitest
