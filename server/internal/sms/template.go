package sms

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"
)

var (
	phonePlaceholderPattern = regexp.MustCompile(`\{phone(_digits|_national)?\}`)
	headerPattern           = regexp.MustCompile(`^([\w-]+): *([[:print:]]+)$`)
)

// requestTemplate is a gateway's HTTP request, with placeholders in its URL and body.
type requestTemplate struct {
	method          string
	url             string
	header          http.Header
	body            string
	escapeBodyValue func(string) string
}

func parseRequestTemplate(config GatewayConfig) (requestTemplate, error) {
	if err := validateTemplates(config); err != nil {
		return requestTemplate{}, err
	}
	template := requestTemplate{
		method:          cmp.Or(config.Method, http.MethodGet),
		url:             config.URL,
		header:          http.Header{},
		escapeBodyValue: escapeURLValue,
	}
	if template.method != http.MethodGet && template.method != http.MethodPost {
		return requestTemplate{}, fmt.Errorf("SMS_GATEWAY_METHOD is %q; it must be GET or POST", config.Method)
	}
	switch {
	case config.JSONBody != "":
		template.method, template.body, template.escapeBodyValue = http.MethodPost, config.JSONBody, escapeJSONValue
		template.header.Set("Content-Type", "application/json")
		template.header.Set("Accept", "application/json")
	case config.FormBody != "":
		template.method, template.body = http.MethodPost, config.FormBody
		template.header.Set("Content-Type", "application/x-www-form-urlencoded")
	}
	if config.Header != "" {
		match := headerPattern.FindStringSubmatch(config.Header)
		if match == nil {
			return requestTemplate{}, errors.New(`SMS_GATEWAY_HEADER must have the form "Name: value"`)
		}
		template.header.Set(match[1], match[2])
	}
	return template, nil
}

func validateTemplates(config GatewayConfig) error {
	allTemplates := config.URL + config.JSONBody + config.FormBody
	parsedURL, urlErr := url.Parse(config.URL)
	sampleJSON := fillPlaceholders(config.JSONBody, escapeJSONValue, "+94771234567", "sample message")
	switch {
	case urlErr != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https"):
		return errors.New("SMS_GATEWAY_URL must be an absolute http or https URL")
	case !phonePlaceholderPattern.MatchString(allTemplates) || !strings.Contains(allTemplates, "{message}"):
		return errors.New("SMS_GATEWAY_URL or the body must contain {message}, and {phone}, {phone_digits} or {phone_national}")
	case config.JSONBody != "" && config.FormBody != "":
		return errors.New("only one of SMS_GATEWAY_JSON_BODY and SMS_GATEWAY_FORM_BODY can be set")
	case config.JSONBody != "" && !json.Valid([]byte(sampleJSON)):
		return errors.New("SMS_GATEWAY_JSON_BODY must be valid JSON, with each placeholder inside a string")
	}
	return nil
}

func (t requestTemplate) newRequest(ctx context.Context, phone, message string) (*http.Request, error) {
	body := strings.NewReader(fillPlaceholders(t.body, t.escapeBodyValue, phone, message))
	request, err := http.NewRequestWithContext(ctx, t.method, fillPlaceholders(t.url, escapeURLValue, phone, message), body)
	if err != nil {
		return nil, err
	}
	request.Header = t.header.Clone()
	// net/http repeats a GET that fails on a reused connection, which could send the message twice.
	request.Close = true
	return request, nil
}

func fillPlaceholders(template string, escapeValue func(string) string, phone, message string) string {
	return strings.NewReplacer(
		"{phone}", escapeValue(phone),
		"{phone_digits}", escapeValue(strings.TrimPrefix(phone, "+")),
		"{phone_national}", escapeValue("0"+strings.TrimPrefix(phone, "+94")),
		"{message}", escapeValue(message),
	).Replace(template)
}

// escapeURLValue encodes a space as %20, which is valid in a path, a query and a form.
func escapeURLValue(value string) string {
	return strings.ReplaceAll(url.QueryEscape(value), "+", "%20")
}

// escapeJSONValue returns value as a JSON string without the enclosing quotes.
func escapeJSONValue(value string) string {
	quoted, _ := json.Marshal(value) // Marshalling a string cannot fail.
	return string(quoted[1 : len(quoted)-1])
}
