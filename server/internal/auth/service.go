// Package auth signs drivers in with one-time codes and verifies their session tokens.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/internal/cache"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/sms"
)

type tokenHash = [sha256.Size]byte

// Disconnector closes the sockets of a driver whose session has ended.
type Disconnector interface {
	DisconnectDriver(driverID uuid.UUID)
}

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool         *pgxpool.Pool
	Clock        clock.Clock
	Sender       sms.Sender
	Disconnector Disconnector
	// Secret signs tokens and keys the stored hashes. Changing it ends every session.
	Secret string
	Limits Limits
}

// Service is safe for concurrent use. It caches sessions, so one process may use a database.
type Service struct {
	Dependencies
	queries *db.Queries
	// sessions maps each current token to its account, which saves a query on every request.
	sessions *cache.Map[tokenHash, uuid.UUID]
	// reservationMutex makes checking the limits and recording a send atomic. Unlike a database
	// lock, it occupies no pooled connection while a flood of requests waits.
	reservationMutex sync.Mutex
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		queries:      db.New(dependencies.Pool),
		sessions:     cache.NewMap[tokenHash, uuid.UUID](),
	}
}

// HashPhone returns the keyed hash of a number in E.164 form.
func (s *Service) HashPhone(number string) []byte {
	return s.computeHash("phone", number)
}

// computeHash is keyed because codes, phone numbers and addresses are few enough to enumerate.
func (s *Service) computeHash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, []byte(s.Secret))
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}
