package routing

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/paulmach/orb"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
)

// maxClosureCount leaves a route two exclusions for each closure.
const maxClosureCount = maxExclusionCount / 2

var sriLankaBound = orb.Bound{Min: orb.Point{79.4, 5.8}, Max: orb.Point{82, 10}}

// ListRoadClosures returns the unexpired closures, oldest first.
func (s *Service) ListRoadClosures(ctx context.Context) ([]api.RoadClosure, error) {
	s.closuresMutex.Lock()
	defer s.closuresMutex.Unlock()
	return s.loadActiveClosures(ctx)
}

// CreateRoadClosure stores a closure and broadcasts the new list. A repeated body returns the stored
// closure, because a duplicate would keep the road closed after the operator has deleted one.
func (s *Service) CreateRoadClosure(ctx context.Context, body api.CreateRoadClosureBody) (api.RoadClosure, error) {
	if err := s.validateClosureBody(body); err != nil {
		return api.RoadClosure{}, err
	}

	s.closuresMutex.Lock()
	defer s.closuresMutex.Unlock()
	closures, err := s.loadActiveClosures(ctx)
	if err != nil {
		return api.RoadClosure{}, err
	}
	if index := slices.IndexFunc(closures, func(closure api.RoadClosure) bool { return matchesBody(closure, body) }); index >= 0 {
		s.replaceClosures(closures)
		return closures[index], nil
	}
	if len(closures) >= maxClosureCount {
		return api.RoadClosure{}, apperror.New(api.ErrorCodeInvalidValue,
			"at most %d road closures can be active; delete one first", maxClosureCount)
	}
	s.invalidateClosures()
	row, err := s.queries.CreateRoadClosure(ctx, db.CreateRoadClosureParams{
		ID:        uuid.New(),
		Lat:       body.Location.Lat,
		Lng:       body.Location.Lng,
		RadiusM:   body.RadiusM,
		Label:     strings.TrimSpace(body.Label),
		CreatedAt: s.Clock.Now(),
		ExpiresAt: body.ExpiresAt,
	})
	if err != nil {
		return api.RoadClosure{}, fmt.Errorf("create road closure: %w", err)
	}
	closure := convertClosure(row)
	s.replaceClosures(append(closures, closure))
	return closure, nil
}

// DeleteRoadClosure removes a closure and broadcasts the new list.
func (s *Service) DeleteRoadClosure(ctx context.Context, id uuid.UUID) error {
	s.closuresMutex.Lock()
	defer s.closuresMutex.Unlock()
	closures, err := s.loadActiveClosures(ctx)
	if err != nil {
		return err
	}
	s.invalidateClosures()
	deletedCount, err := s.queries.DeleteRoadClosure(ctx, id)
	if err != nil {
		return fmt.Errorf("delete road closure: %w", err)
	}
	if deletedCount == 0 {
		return apperror.New(api.ErrorCodeNotFound, "road closure %s does not exist", id)
	}
	s.replaceClosures(slices.DeleteFunc(closures, func(closure api.RoadClosure) bool { return closure.ID == id }))
	return nil
}

// validateClosureBody checks what the API's schema cannot express.
func (s *Service) validateClosureBody(body api.CreateRoadClosureBody) error {
	// This catches swapped coordinates, and a ring across longitude 180, with which every route fails.
	if !sriLankaBound.Contains(orb.Point{body.Location.Lng, body.Location.Lat}) {
		return apperror.NewForField(api.ErrorCodeInvalidValue, "location", "location must be in Sri Lanka")
	}
	label := strings.TrimSpace(body.Label)
	if label == "" || strings.ContainsFunc(label, unicode.IsControl) {
		return apperror.NewForField(api.ErrorCodeInvalidValue, "label", "label must be one line of visible text")
	}
	if !body.ExpiresAt.After(s.Clock.Now()) {
		return apperror.NewForField(api.ErrorCodeInvalidValue, "expiresAt", "expiresAt must be in the future")
	}
	return nil
}

// matchesBody compares the expiry at PostgreSQL's precision.
func matchesBody(closure api.RoadClosure, body api.CreateRoadClosureBody) bool {
	return closure.Location == body.Location && closure.RadiusM == body.RadiusM &&
		closure.Label == strings.TrimSpace(body.Label) && closure.ExpiresAt.Equal(body.ExpiresAt.Truncate(time.Microsecond))
}

// loadActiveClosures returns a new slice. The caller holds closuresMutex.
func (s *Service) loadActiveClosures(ctx context.Context) ([]api.RoadClosure, error) {
	now := s.Clock.Now()
	if s.closures == nil {
		rows, err := s.queries.ListActiveRoadClosures(ctx, now)
		if err != nil {
			return nil, fmt.Errorf("list road closures: %w", err)
		}
		s.closures = make([]api.RoadClosure, len(rows))
		for index, row := range rows {
			s.closures[index] = convertClosure(row)
		}
	}
	isExpired := func(closure api.RoadClosure) bool { return !closure.ExpiresAt.After(now) }
	return slices.DeleteFunc(slices.Clone(s.closures), isExpired), nil
}

// invalidateClosures precedes each write, because one that returns an error may still have committed.
func (s *Service) invalidateClosures() {
	s.closures = nil
}

// replaceClosures broadcasts while the caller holds closuresMutex, so that lists arrive in order.
func (s *Service) replaceClosures(closures []api.RoadClosure) {
	s.closures = closures
	s.Publisher.Broadcast(events.RoadClosuresUpdate, api.RoadClosureList{RoadClosures: closures})
}

func convertClosure(row db.RoadClosure) api.RoadClosure {
	return api.RoadClosure{
		ID:        row.ID,
		Location:  api.Location{Lat: row.Lat, Lng: row.Lng},
		RadiusM:   row.RadiusM,
		Label:     row.Label,
		ExpiresAt: row.ExpiresAt,
	}
}
