package harness

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
)

// FakeSMSGateway accepts every message over HTTP and keeps it.
type FakeSMSGateway struct {
	*httptest.Server
	mutex    sync.Mutex
	codes    map[string]string
	messages []string
}

func startFakeSMSGateway() *FakeSMSGateway {
	gateway := &FakeSMSGateway{codes: map[string]string{}}
	gateway.Server = httptest.NewServer(http.HandlerFunc(gateway.recordMessage))
	return gateway
}

func (g *FakeSMSGateway) recordMessage(w http.ResponseWriter, r *http.Request) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.codes[r.FormValue("phone")], _, _ = strings.Cut(r.FormValue("message"), " ")
	g.messages = append(g.messages, r.FormValue("message"))
	_, _ = w.Write([]byte("accepted"))
}

// HasMessageWith reports whether any message so far contains text.
func (g *FakeSMSGateway) HasMessageWith(text string) bool {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.ContainsFunc(g.messages, func(message string) bool { return strings.Contains(message, text) })
}

// GetCode returns the last code sent to a number in E.164 form.
func (g *FakeSMSGateway) GetCode(phone string) string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.codes[phone]
}
