package harness

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
)

// FakeSMSGateway accepts every message over HTTP and keeps the last code sent to each number.
type FakeSMSGateway struct {
	*httptest.Server
	mutex sync.Mutex
	codes map[string]string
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
	_, _ = w.Write([]byte("accepted"))
}

// GetCode returns the last code sent to a number in E.164 form.
func (g *FakeSMSGateway) GetCode(phone string) string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.codes[phone]
}
