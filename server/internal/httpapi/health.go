package httpapi

import (
	"context"
	"errors"
	"fmt"
	"os"
	"sync"
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

const (
	// healthCacheDuration bounds the writes that callers without a token can cause.
	healthCacheDuration = time.Second
	healthCheckTimeout  = 5 * time.Second
	probeFileBytes      = 64 << 10
	// probeSQL allocates a page. An UPDATE would reuse one, and succeed on a full disk.
	probeSQL = "CREATE TEMPORARY TABLE health_probe ON COMMIT DROP AS SELECT 1"
)

type healthCache struct {
	mutex     sync.Mutex
	checkedAt time.Time
	err       error
}

func (s *server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	s.health.mutex.Lock()
	defer s.health.mutex.Unlock()
	if s.Clock.Now().Sub(s.health.checkedAt).Abs() >= healthCacheDuration {
		s.health.err = s.checkWrites(ctx)
		s.health.checkedAt = s.Clock.Now()
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, s.health.err
}

// checkWrites writes to every location that the server needs to write to.
func (s *server) checkWrites(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if _, err := s.Pool.Exec(ctx, probeSQL); err != nil {
		return newWriteError("the database", err)
	}
	if err := writeProbeFile(s.PhotoDirectory); err != nil {
		return newWriteError("PHOTO_DIRECTORY", err)
	}
	if err := writeProbeFile(os.TempDir()); err != nil {
		return newWriteError("the temporary directory", err)
	}
	return nil
}

func writeProbeFile(directory string) error {
	file, err := os.CreateTemp(directory, ".health-*")
	if err != nil {
		return err
	}
	// An unlinked file still allocates space, and a backup or a crash never finds it.
	removeErr := os.Remove(file.Name())
	_, writeErr := file.Write(make([]byte, probeFileBytes))
	return errors.Join(removeErr, writeErr, file.Close())
}

// newWriteError names location in the response, and adds cause for the log.
func newWriteError(location string, cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeServiceUnavailable, "%s is not writable", location), cause)
}
