// Package page implements keyset pagination. A query orders by a sort value and the
// row id, skips rows up to the cursor and fetches Request.FetchCount rows:
//
//	WHERE sqlc.narg(after_id)::uuid IS NULL
//	   OR (created_at, id) < (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid)
//	ORDER BY created_at DESC, id DESC LIMIT @fetch_count
package page

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"oblo/internal/apperror"
)

const defaultSize = 50

// SortValue is the type of the column by which a list is ordered.
type SortValue interface {
	time.Time | string
}

// Request is a decoded cursor with the page size.
type Request[V SortValue] struct {
	// AfterValue and AfterID identify the last row of the previous page. AfterID is nil on the first page.
	AfterValue V
	AfterID    *uuid.UUID
	size       int
}

// Parse decodes the cursor and limit query parameters. The contract bounds limit.
func Parse[V SortValue](cursor *string, limit *int) (Request[V], error) {
	request := Request[V]{size: defaultSize}
	if limit != nil {
		request.size = *limit
	}
	if cursor == nil {
		return request, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &request) != nil || request.AfterID == nil ||
		strings.ContainsRune(fmt.Sprint(request.AfterValue), 0) {
		return Request[V]{}, apperror.Invalid("cursor", "cursor is not the nextCursor of this list")
	}
	return request, nil
}

// FetchCount is the query's LIMIT: one row more than the page shows whether another page follows.
func (r Request[V]) FetchCount() int {
	return r.size + 1
}

// Trim cuts rows to the page size and returns the next page's cursor, or nil on the last page.
func Trim[V SortValue, Row any](request Request[V], rows []Row, getSortKey func(Row) (V, uuid.UUID)) ([]Row, *string) {
	if len(rows) <= request.size {
		return rows, nil
	}
	rows = rows[:request.size]
	value, id := getSortKey(rows[len(rows)-1])
	// Marshal fails only for a year above 9999, which no RFC 3339 request can store.
	encoded, _ := json.Marshal(Request[V]{AfterValue: value, AfterID: &id})
	return rows, new(base64.RawURLEncoding.EncodeToString(encoded))
}

// Map converts rows to API items. The result is never nil, so that it encodes as [].
func Map[Row, Item any](rows []Row, toItem func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = toItem(row)
	}
	return items
}

// MapWithError is Map for a conversion that can fail. It returns the first error.
func MapWithError[Row, Item any](rows []Row, toItem func(Row) (Item, error)) ([]Item, error) {
	items := make([]Item, len(rows))
	for index, row := range rows {
		var err error
		if items[index], err = toItem(row); err != nil {
			return nil, err
		}
	}
	return items, nil
}
