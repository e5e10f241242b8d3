package httpapi

import (
	"cmp"
	"maps"
	"net/http"
)

// dropEmptyParameters makes a query parameter without a value, as in "?status=", mean absent.
func dropEmptyParameters(next http.Handler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		query := r.URL.Query()
		maps.DeleteFunc(query, func(_ string, values []string) bool { return cmp.Or(values...) == "" })
		r.URL.RawQuery = query.Encode()
		next.ServeHTTP(w, r)
	}
}
