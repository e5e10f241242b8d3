package httpapi

import (
	"crypto/sha256"
	"crypto/subtle"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// The names under securitySchemes in the OpenAPI file.
const (
	driverScheme    = "driverToken"
	passengerScheme = "passengerKey"
	operatorScheme  = "operatorKey"
)

// authorizeRequest checks the bearer token against the operation's security and applies the caller's rate
// limit. Only an explicit `security: []` makes an operation public.
func (s *server) authorizeRequest(operation *openapi3.Operation, r *http.Request) error {
	token := getBearerToken(r)
	switch {
	case operation.Security != nil && len(*operation.Security) == 0:
		return s.addressLimiter.TakeToken(getRequestState(r.Context()).clientAddress)
	case token == "":
		return apperror.New(api.ErrorCodeUnauthorized, "the Authorization header has no bearer token")
	case acceptsScheme(operation, operatorScheme) && matchesKey(token, s.OperatorAPIKey),
		acceptsScheme(operation, passengerScheme) && matchesKey(token, s.PassengerAPIKey):
		return nil
	case acceptsScheme(operation, driverScheme):
		return s.authorizeDriver(r, token)
	default:
		return apperror.New(api.ErrorCodeUnauthorized, "the bearer token is not valid for this operation")
	}
}

func (s *server) authorizeDriver(r *http.Request, token string) error {
	driverID, err := s.Auth.AuthenticateToken(r.Context(), token)
	if err != nil {
		return err
	}
	getRequestState(r.Context()).driverID = driverID
	s.Dispatch.RecordPacket(driverID)
	return s.driverLimiter.TakeToken(driverID)
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func acceptsScheme(operation *openapi3.Operation, scheme string) bool {
	return operation.Security != nil && slices.ContainsFunc(*operation.Security, func(requirement openapi3.SecurityRequirement) bool {
		_, ok := requirement[scheme]
		return ok
	})
}

// matchesKey compares digests, so its duration reveals neither the key nor the key's length.
func matchesKey(token, key string) bool {
	tokenDigest, keyDigest := sha256.Sum256([]byte(token)), sha256.Sum256([]byte(key))
	return subtle.ConstantTimeCompare(tokenDigest[:], keyDigest[:]) == 1
}
