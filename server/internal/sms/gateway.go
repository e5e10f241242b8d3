package sms

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const gatewayTimeout = 10 * time.Second

// Gateway sends messages through an HTTP gateway such as Kannel.
type Gateway struct {
	urlTemplate string
	method      string
	client      *http.Client
}

// NewGateway returns a Gateway that calls urlTemplate with {phone} and {message} filled in.
func NewGateway(urlTemplate, method string) (*Gateway, error) {
	if !strings.Contains(urlTemplate, "{phone}") || !strings.Contains(urlTemplate, "{message}") {
		return nil, errors.New("SMS gateway URL must contain {phone} and {message}")
	}
	parsed, err := url.Parse(urlTemplate)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil, errors.New("SMS gateway URL must be an absolute http or https URL")
	}
	if method != http.MethodGet && method != http.MethodPost {
		return nil, fmt.Errorf("SMS gateway method is %q; it must be GET or POST", method)
	}
	client := &http.Client{
		Timeout: gatewayTimeout,
		// Following a redirect would send the URL as Referer, and a login page would count as success.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Gateway{urlTemplate: urlTemplate, method: method, client: client}, nil
}

// Send succeeds if the gateway answers with a 2xx status.
func (g *Gateway) Send(ctx context.Context, phone, message string) error {
	replacer := strings.NewReplacer("{phone}", escapeValue(phone), "{message}", escapeValue(message))
	request, err := http.NewRequestWithContext(ctx, g.method, replacer.Replace(g.urlTemplate), nil)
	if err != nil {
		return redactError(err)
	}
	response, err := g.client.Do(request)
	if err != nil {
		return redactError(err)
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway answered with status %d", response.StatusCode)
	}
	return nil
}

// escapeValue encodes a space as %20, which is valid in both a path and a query.
func escapeValue(value string) string {
	return strings.ReplaceAll(url.QueryEscape(value), "+", "%20")
}

// redactError removes the URL, which holds the gateway's password, the number and the code. Other
// causes are reduced to their type, because they can quote a response that echoes the URL.
func redactError(err error) error {
	if networkErr, ok := errors.AsType[*net.OpError](err); ok {
		return fmt.Errorf("call SMS gateway: %w", networkErr)
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("call SMS gateway: %w", context.DeadlineExceeded)
	}
	return fmt.Errorf("call SMS gateway: no valid HTTP response (%T)", errors.Unwrap(err))
}
