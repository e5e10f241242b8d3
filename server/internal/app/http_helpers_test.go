package app_test

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"path"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/transport"
)

type object = map[string]any

type rawBody struct {
	contentType string
	content     string
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func newRawJSON(content string) rawBody {
	return rawBody{"application/json", content}
}

func newForm(t testing.TB, fields map[string]string, photo []byte) rawBody {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	if photo != nil {
		file, err := writer.CreateFormFile("photo", "vehicle.jpg")
		require.NoError(t, err)
		_, err = file.Write(photo)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return rawBody{writer.FormDataContentType(), buffer.String()}
}

func encodeJSON(t testing.TB, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

// sendRequest makes a request with no body, a rawBody or a JSON value, and checks the response against
// the OpenAPI file.
func (s *testServer) sendRequest(t testing.TB, token, method, target string, body any) response {
	t.Helper()
	raw, isRaw := body.(rawBody)
	if !isRaw && body != nil {
		raw = newRawJSON(encodeJSON(t, body))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, s.url+target, strings.NewReader(raw.content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", raw.contentType)
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	received, err := s.client.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	if received.Header.Get("Content-Type") == "application/json" {
		schema := findResponseSchema(request, received.StatusCode)
		var value any
		require.NoError(t, json.Unmarshal(content, &value))
		require.NoError(t, schema.Value.VisitJSON(value, transport.WithFormats), "%s %s", method, target)
		schemaName := path.Base(schema.Ref)
		s.responses[schemaName] = append(s.responses[schemaName], value)
	}
	return response{received.StatusCode, received.Header, content}
}

// callAPI is sendRequest for a request that must succeed.
func (s *testServer) callAPI(t testing.TB, token, method, target string, body any) response {
	t.Helper()
	actual := s.sendRequest(t, token, method, target, body)
	require.Less(t, actual.status, 300, "%s %s: %s", method, target, actual.body)
	return actual
}

func decodeBody[Body any](t testing.TB, actual response) Body {
	t.Helper()
	var body Body
	require.NoError(t, json.Unmarshal(actual.body, &body))
	return body
}

func requireErrorCode(t testing.TB, actual response, expectedStatus int, expectedCode api.ErrorCode) api.Error {
	t.Helper()
	require.Equal(t, expectedStatus, actual.status, "%s", actual.body)
	apiErr := decodeBody[api.Error](t, actual)
	require.Equal(t, expectedCode, apiErr.Code)
	return apiErr
}

// getOperations returns the operations of the OpenAPI file by route pattern.
var getOperations = sync.OnceValue(func() map[string]*openapi3.Operation {
	operations := map[string]*openapi3.Operation{}
	for template, item := range transport.GetSpec().Paths.Map() {
		for method, operation := range item.Operations() {
			operations[method+" "+template] = operation
		}
	}
	return operations
})

var getPatternMatcher = sync.OnceValue(func() *http.ServeMux {
	mux := http.NewServeMux()
	for pattern := range getOperations() {
		mux.Handle(pattern, http.NotFoundHandler())
	}
	return mux
})

func findResponseSchema(request *http.Request, status int) *openapi3.SchemaRef {
	declared := transport.GetSpec().Components.Responses["Failure"]
	if _, pattern := getPatternMatcher().Handler(request); pattern != "" {
		declared = cmp.Or(getOperations()[pattern].Responses.Status(status), declared)
	}
	return declared.Value.Content["application/json"].Schema
}
