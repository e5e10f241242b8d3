package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) ListRoadClosures(ctx context.Context, _ api.ListRoadClosuresRequestObject) (api.ListRoadClosuresResponseObject, error) {
	closures, err := s.Routing.ListRoadClosures(ctx)
	return api.ListRoadClosures200JSONResponse{RoadClosures: closures}, err
}

func (s *server) CreateRoadClosure(ctx context.Context, request api.CreateRoadClosureRequestObject) (api.CreateRoadClosureResponseObject, error) {
	closure, err := s.Routing.CreateRoadClosure(ctx, *request.Body)
	return api.CreateRoadClosure201JSONResponse(closure), err
}

func (s *server) DeleteRoadClosure(ctx context.Context, request api.DeleteRoadClosureRequestObject) (api.DeleteRoadClosureResponseObject, error) {
	return api.DeleteRoadClosure204Response{}, s.Routing.DeleteRoadClosure(ctx, request.ID)
}
