package api

import (
	"context"

	"kilopost/internal/contract"
)

// CheckLiveness succeeds while the process runs.
func (s *Server) CheckLiveness(context.Context, contract.CheckLivenessRequestObject) (contract.CheckLivenessResponseObject, error) {
	return contract.CheckLiveness200JSONResponse{Status: contract.HealthStatusOk}, nil
}

// CheckReadiness succeeds from the first snapshot until shutdown. It ignores the database's state: during an outage
// the snapshot is the only source of flood reports, so the instance must stay in rotation.
func (s *Server) CheckReadiness(context.Context, contract.CheckReadinessRequestObject) (contract.CheckReadinessResponseObject, error) {
	if s.catalog.GetSnapshot() == nil || s.isDraining.Load() {
		return nil, errNotReady
	}
	return contract.CheckReadiness200JSONResponse{Status: contract.HealthStatusOk}, nil
}
