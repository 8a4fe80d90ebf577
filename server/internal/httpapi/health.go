package httpapi

import (
	"context"

	"oblo/api"
	"oblo/internal/apperror"
)

func (h *handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, apperror.New(api.ErrorCodeServiceUnavailable, "database is unreachable").WithCause(err)
	}
	return api.GetReadiness200Response{}, nil
}
