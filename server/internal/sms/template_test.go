package sms_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/sms"
)

const messageWithDelimiters = "குறியீடு 1+1 &to=x #{phone} 100% \"a\\b\"\n"

// sendThroughGateway sends messageWithDelimiters to a gateway that calls inspectRequest and accepts it.
func sendThroughGateway(t *testing.T, config sms.GatewayConfig, inspectRequest func(*http.Request)) {
	t.Helper()
	gateway, _ := startGateway(t, config, func(w http.ResponseWriter, r *http.Request) {
		inspectRequest(r)
		_, _ = w.Write([]byte(successBody))
	})
	require.NoError(t, gateway.Send(t.Context(), number, messageWithDelimiters))
}

func TestQueryValuesAreEscaped(t *testing.T) {
	var actual url.Values

	sendThroughGateway(t, queryConfig, func(r *http.Request) { actual = r.URL.Query() })

	assert.Equal(t, url.Values{"password": {"hunter2"}, "to": {number}, "text": {messageWithDelimiters}}, actual)
}

func TestFormValuesAreEscaped(t *testing.T) {
	var actual url.Values

	sendThroughGateway(t, sms.GatewayConfig{FormBody: "to={phone}&text={message}"}, func(r *http.Request) {
		assert.NoError(t, r.ParseForm())
		actual = r.PostForm
	})

	assert.Equal(t, url.Values{"to": {number}, "text": {messageWithDelimiters}}, actual)
}

func TestJSONValuesAreEscaped(t *testing.T) {
	var actual map[string]string

	sendThroughGateway(t, sms.GatewayConfig{JSONBody: `{"to":"{phone}","text":"{message}"}`}, func(r *http.Request) {
		assert.Equal(t, "POST application/json", r.Method+" "+r.Header.Get("Content-Type"))
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&actual))
	})

	assert.Equal(t, map[string]string{"to": number, "text": messageWithDelimiters}, actual)
}

func TestPlaceholdersGiveEachNumberFormat(t *testing.T) {
	config := sms.GatewayConfig{URL: "/?to={phone}&to={phone_digits}&to={phone_national}&text={message}"}
	var actual []string

	sendThroughGateway(t, config, func(r *http.Request) { actual = r.URL.Query()["to"] })

	assert.Equal(t, []string{"+94771234567", "94771234567", "0771234567"}, actual)
}

func TestRequestHasConfiguredHeader(t *testing.T) {
	config := sms.GatewayConfig{URL: queryConfig.URL, Header: "Authorization: Bearer 12|a:b"}
	var actual string

	sendThroughGateway(t, config, func(r *http.Request) { actual = r.Header.Get("Authorization") })

	assert.Equal(t, "Bearer 12|a:b", actual)
}

func TestRequestHasConfiguredMethod(t *testing.T) {
	config := sms.GatewayConfig{URL: queryConfig.URL, Method: http.MethodPost}
	var actual string

	sendThroughGateway(t, config, func(r *http.Request) { actual = r.Method })

	assert.Equal(t, http.MethodPost, actual)
}

func TestNewGatewayNamesInvalidVariableWithoutQuotingSecrets(t *testing.T) {
	const validURL = "http://gateway.invalid/?password=hunter2&to={phone}&text={message}"
	for config, expected := range map[sms.GatewayConfig]string{
		{URL: "http://gateway.invalid/?password=hunter2&to={phone}"}:                     "SMS_GATEWAY_URL",
		{URL: "http://gateway.invalid/?password=hunter2&to={phone_local}&m={message}"}:   "SMS_GATEWAY_URL",
		{URL: "gateway.invalid/?password=hunter2&to={phone}&text={message}"}:             "SMS_GATEWAY_URL",
		{URL: "http://gateway.invalid:port/?password=hunter2&to={phone}&text={message}"}: "SMS_GATEWAY_URL",
		{URL: validURL, Method: "PUT"}:                                                   "SMS_GATEWAY_METHOD",
		{URL: validURL, Header: "Bearer hunter2"}:                                        "SMS_GATEWAY_HEADER",
		{URL: validURL, JSONBody: `{"key":"hunter2","text":{message}}`}:                  "SMS_GATEWAY_JSON_BODY",
		{URL: validURL, JSONBody: `{}`, FormBody: "key=hunter2"}:                         "SMS_GATEWAY_FORM_BODY",
		{URL: validURL, SuccessPattern: "(sent"}:                                         "SMS_GATEWAY_SUCCESS_PATTERN",
	} {
		_, err := sms.NewGateway(config)

		require.ErrorContains(t, err, expected)
		assert.NotRegexp(t, secretPattern, err.Error())
	}
}
