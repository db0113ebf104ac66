package api

import (
	"context"

	"kilopost/internal/contract"
)

// GetTraffic returns a point's latest complete hour and its history.
func (s *Server) GetTraffic(ctx context.Context, request contract.GetTrafficRequestObject) (contract.GetTrafficResponseObject, error) {
	detail, err := s.catalog.GetTraffic(ctx, request.ID)
	return contract.GetTraffic200JSONResponse(detail), err
}

// GetFlood returns a point's latest flood reading and its history.
func (s *Server) GetFlood(ctx context.Context, request contract.GetFloodRequestObject) (contract.GetFloodResponseObject, error) {
	detail, err := s.catalog.GetFlood(ctx, request.ID)
	return contract.GetFlood200JSONResponse(detail), err
}

// GetAir returns a point's latest air reading and its history.
func (s *Server) GetAir(ctx context.Context, request contract.GetAirRequestObject) (contract.GetAirResponseObject, error) {
	detail, err := s.catalog.GetAir(ctx, request.ID)
	return contract.GetAir200JSONResponse(detail), err
}

// GetSign returns the latest check of a message sign.
func (s *Server) GetSign(ctx context.Context, request contract.GetSignRequestObject) (contract.GetSignResponseObject, error) {
	detail, err := s.catalog.GetSign(ctx, request.ID)
	return contract.GetSign200JSONResponse(detail), err
}

// GetSignal returns a signal junction.
func (s *Server) GetSignal(ctx context.Context, request contract.GetSignalRequestObject) (contract.GetSignalResponseObject, error) {
	detail, err := s.catalog.GetSignal(ctx, request.ID)
	return contract.GetSignal200JSONResponse(detail), err
}

// GetLighting returns a lighting cabinet.
func (s *Server) GetLighting(ctx context.Context, request contract.GetLightingRequestObject) (contract.GetLightingResponseObject, error) {
	detail, err := s.catalog.GetLighting(ctx, request.ID)
	return contract.GetLighting200JSONResponse(detail), err
}
