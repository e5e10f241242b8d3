// Package apiclient calls a local AkuHire server over HTTP.
package apiclient

import (
	"bytes"
	"cmp"
	"context"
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

// Client calls the server with one bearer token.
type Client struct {
	BaseURL string
	Token   string
	// HTTPClient defaults to LocalHTTPClient.
	HTTPClient *http.Client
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

// SendRequest encodes body and decodes into result unless they are nil.
func (c Client) SendRequest(ctx context.Context, method, path string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, &content)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := cmp.Or(c.HTTPClient, LocalHTTPClient).Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if err := decodeResponse(response, result); err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	return nil
}

func decodeResponse(response *http.Response, result any) error {
	// The connection is reused only if the body is read to its end.
	content, err := io.ReadAll(response.Body)
	switch {
	case err != nil:
		return err
	case response.StatusCode >= http.StatusBadRequest:
		responseErr := &ResponseError{Status: response.StatusCode}
		return errors.Join(responseErr, json.Unmarshal(content, &responseErr.Body))
	case result == nil:
		return nil
	default:
		return json.Unmarshal(content, result)
	}
}
