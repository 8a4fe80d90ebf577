package httpapi

import (
	"context"

	"oblo/api"
)

func (h *handlers) CreateFault(ctx context.Context, request api.CreateFaultRequestObject) (api.CreateFaultResponseObject, error) {
	form := newFaultForm()
	defer form.deletePhotoFile()
	input, err := form.parseInput(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.Fault.CreateReport(ctx, getUserID(ctx), input)
	return api.CreateFault201JSONResponse(report), err
}

func (h *handlers) ListFaults(ctx context.Context, request api.ListFaultsRequestObject) (api.ListFaultsResponseObject, error) {
	reports, err := h.Fault.ListOwnReports(ctx, getUserID(ctx), request.Params)
	return api.ListFaults200JSONResponse(reports), err
}

func (h *handlers) GetFault(ctx context.Context, request api.GetFaultRequestObject) (api.GetFaultResponseObject, error) {
	report, err := h.Fault.GetReport(ctx, getUserID(ctx), request.ID)
	return api.GetFault200JSONResponse(report), err
}

func (h *handlers) UpdateFault(ctx context.Context, request api.UpdateFaultRequestObject) (api.UpdateFaultResponseObject, error) {
	report, err := h.Fault.UpdateStatus(ctx, getUserID(ctx), request.ID, request.Body.Status)
	return api.UpdateFault200JSONResponse(report), err
}

func (h *handlers) GetFaultPhoto(ctx context.Context, request api.GetFaultPhotoRequestObject) (api.GetFaultPhotoResponseObject, error) {
	file, err := h.Fault.OpenPhoto(ctx, getUserID(ctx), request.ID)
	// The generated response closes Body.
	return api.GetFaultPhoto200ImageJpegResponse{Body: file}, err
}

func (h *handlers) ListBuildingFaults(ctx context.Context, request api.ListBuildingFaultsRequestObject) (api.ListBuildingFaultsResponseObject, error) {
	reports, err := h.Fault.ListBuildingReports(ctx, getUserID(ctx), request.ID, request.Params)
	return api.ListBuildingFaults200JSONResponse(reports), err
}

func (h *handlers) ResolveApplianceFaults(
	ctx context.Context, request api.ResolveApplianceFaultsRequestObject,
) (api.ResolveApplianceFaultsResponseObject, error) {
	return api.ResolveApplianceFaults204Response{}, h.Fault.ResolveAppliance(ctx, getUserID(ctx), request.ID)
}
