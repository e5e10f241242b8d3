// Package apiclient calls a local AkuHire server through a client generated from api/openapi.yaml.
// Only the dev commands import it.
package apiclient

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"akuhire/server/internal/apperror"
)

// LocalHTTPClient has its own Transport because the default one would apply HTTP_PROXY.
var LocalHTTPClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 256}, Timeout: 30 * time.Second}

// NewAPIClient returns a client whose calls go through sender. Each operation has two methods:
// XWithResponse decodes the body, and X suits DiscardResponse.
func NewAPIClient(baseURL string, sender Sender) *ClientWithResponses {
	return &ClientWithResponses{&Client{Server: baseURL, Client: sender}}
}

// Sender sends the requests of a generated client with one bearer token.
type Sender struct {
	Token string
	// HTTPClient defaults to LocalHTTPClient.
	HTTPClient *http.Client
}

// Do implements HttpRequestDoer. It returns an error status as a *ResponseError.
func (s Sender) Do(request *http.Request) (*http.Response, error) {
	request.Header.Set("Authorization", "Bearer "+s.Token)
	response, err := cmp.Or(s.HTTPClient, LocalHTTPClient).Do(request)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return response, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err == nil {
		responseErr := &ResponseError{Status: response.StatusCode}
		err = errors.Join(responseErr, json.Unmarshal(content, &responseErr.Body))
	}
	return nil, fmt.Errorf("%s %s: %w", request.Method, request.URL.Path, err)
}

// DiscardResponse takes the results of a call. It reads the body to its end, so that the connection
// is reused.
func DiscardResponse(response *http.Response, err error) error {
	if err != nil {
		return err
	}
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

// ResponseError is an error response, or a socket acknowledgement with an error.
type ResponseError struct {
	Status int
	Body   apperror.Error
}

func (e *ResponseError) Error() string {
	return fmt.Sprintf("status %d: %s", e.Status, &e.Body)
}

func (e *ResponseError) Unwrap() error {
	return &e.Body
}

// GetStatus returns the status of the ResponseError in err's chain, or 0 if the chain has none.
func GetStatus(err error) int {
	if responseErr, ok := errors.AsType[*ResponseError](err); ok {
		return responseErr.Status
	}
	return 0
}
