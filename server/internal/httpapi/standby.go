package httpapi

import (
	"net/http"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// RejectAsStandby answers any request, probes included, while this process is not the active one.
func RejectAsStandby(w http.ResponseWriter) {
	writeErrorResponse(w, apperror.New(api.ErrorCodeServiceUnavailable, "this process is a standby, or cannot reach its database"))
}
