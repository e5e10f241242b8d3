package sms

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptrace"
	"regexp"
	"sync/atomic"
	"time"
)

const (
	gatewayTimeout   = 15 * time.Second
	maxResponseBytes = 64 << 10
)

// GatewayConfig describes a gateway's HTTP interface. docs/operation.md describes each variable.
type GatewayConfig struct {
	URL            string `env:"SMS_GATEWAY_URL,notEmpty"`
	SuccessPattern string `env:"SMS_GATEWAY_SUCCESS_PATTERN,notEmpty"`
	Method         string `env:"SMS_GATEWAY_METHOD"`
	Header         string `env:"SMS_GATEWAY_HEADER"`
	JSONBody       string `env:"SMS_GATEWAY_JSON_BODY"`
	FormBody       string `env:"SMS_GATEWAY_FORM_BODY"`
}

// Gateway sends messages through an HTTP gateway.
type Gateway struct {
	template       requestTemplate
	successPattern *regexp.Regexp
	client         *http.Client
}

// NewGateway validates config. Its errors name variables and quote no secret.
func NewGateway(config GatewayConfig) (*Gateway, error) {
	template, err := parseRequestTemplate(config)
	if err != nil {
		return nil, err
	}
	successPattern, err := regexp.Compile(config.SuccessPattern)
	if err != nil {
		return nil, fmt.Errorf("correct SMS_GATEWAY_SUCCESS_PATTERN: %w", err)
	}
	client := &http.Client{
		Timeout: gatewayTimeout,
		// Following a redirect would send the URL as Referer.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Gateway{template: template, successPattern: successPattern, client: client}, nil
}

// Send succeeds if the response has a 2xx status and its body matches the success pattern.
func (g *Gateway) Send(ctx context.Context, phone, message string) error {
	_, err := g.SendAndReadResponse(ctx, phone, message)
	return err
}

// SendAndReadResponse is Send that also returns the response's body, even with an error. The body
// can echo the request, so it must not be logged.
func (g *Gateway) SendAndReadResponse(ctx context.Context, phone, message string) ([]byte, error) {
	var hasConnected atomic.Bool
	trace := &httptrace.ClientTrace{GotConn: func(httptrace.GotConnInfo) { hasConnected.Store(true) }}
	status, body, err := g.callGateway(httptrace.WithClientTrace(ctx, trace), phone, message)
	switch {
	case status == http.StatusGatewayTimeout:
		return body, fmt.Errorf("%w: SMS gateway answered with status %d", ErrUnconfirmed, status)
	case status >= http.StatusMultipleChoices:
		return body, fmt.Errorf("SMS gateway answered with status %d", status)
	case err != nil && hasConnected.Load():
		return body, fmt.Errorf("%w: %w", ErrUnconfirmed, redactError(err))
	case err != nil:
		return body, redactError(err)
	case !g.successPattern.Match(body):
		return body, fmt.Errorf("SMS gateway's response with status %d does not match SMS_GATEWAY_SUCCESS_PATTERN", status)
	}
	return body, nil
}

func (g *Gateway) callGateway(ctx context.Context, phone, message string) (status int, body []byte, err error) {
	request, err := g.template.newRequest(ctx, phone, message)
	if err != nil {
		return 0, nil, err
	}
	response, err := g.client.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, body, err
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
