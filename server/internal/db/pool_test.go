package db_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/internal/db"
)

func TestPoolSizeIs16UnlessTheURLSetsIt(t *testing.T) {
	for databaseURL, expectedSize := range map[string]int32{
		"postgres://127.0.0.1/oblo":                  16,
		"postgres://127.0.0.1/oblo?pool_max_conns=3": 3,
	} {
		pool, err := db.NewPool(t.Context(), databaseURL)
		require.NoError(t, err)
		t.Cleanup(pool.Close)

		assert.Equal(t, expectedSize, pool.Config().MaxConns, databaseURL)
	}
}
