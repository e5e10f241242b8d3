package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"akuhire/server/internal/apperror"
)

// localClient has its own Transport because the default one would apply HTTP_PROXY.
var localClient = &http.Client{Transport: &http.Transport{}, Timeout: 30 * time.Second}

// apiClient calls this server over HTTP with one bearer token.
type apiClient struct {
	baseURL string
	token   string
}

// sendRequest encodes body and decodes into result unless they are nil. A refusal is an *apperror.Error.
func (c apiClient) sendRequest(ctx context.Context, method, path string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &content)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.token)
	request.Header.Set("Content-Type", "application/json")
	response, err := localClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusBadRequest {
		refusal := &apperror.Error{}
		if err := json.NewDecoder(response.Body).Decode(refusal); err != nil {
			return fmt.Errorf("%s %s: status %d", method, path, response.StatusCode)
		}
		return fmt.Errorf("%s %s: %w", method, path, refusal)
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}
