package testkit

import (
	"encoding/hex"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// ListTablesContaining returns the tables in which any column holds value, as text or as bytes.
func (s *Server) ListTablesContaining(value string) []string {
	s.t.Helper()
	rows, err := s.Pool.Query(s.t.Context(), "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
	require.NoError(s.t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)

	var matches []string
	for _, tableName := range tableNames {
		source := pgx.Identifier{tableName}.Sanitize() + " AS entry WHERE strpos(entry::text, $1) > 0 OR strpos(entry::text, $2) > 0"
		if s.CountRows(source, value, hex.EncodeToString([]byte(value))) > 0 {
			matches = append(matches, tableName)
		}
	}
	return matches
}
