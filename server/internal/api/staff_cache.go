package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"kilopost/internal/contract"
	"kilopost/internal/events"
	"kilopost/internal/store"
)

const (
	// staffCacheLifetime bounds the age of an entry while change notifications are not arriving.
	staffCacheLifetime = 10 * time.Second

	maxStaffResponseBytes = 16 << 20
	maxStaffRowBytes      = 64 << 20
)

// The kinds of change that invalidate a list.
var (
	deviceListKinds = []contract.ChangeKind{contract.ChangeKindSites, contract.ChangeKindEquipment, contract.ChangeKindCameras}
	cameraListKinds = []contract.ChangeKind{contract.ChangeKindSites, contract.ChangeKindCameras}

	changeKindsByListPath = map[string][]contract.ChangeKind{
		"/staff/home": deviceListKinds,
		"/systems":    deviceListKinds,
		"/sites":      deviceListKinds,
		"/cameras":    cameraListKinds,
		"/alerts":     append([]contract.ChangeKind{contract.ChangeKindAlerts}, deviceListKinds...),
	}
)

// errUncacheableResponse accompanies a problem response, which is sent but not stored.
var errUncacheableResponse = errors.New("response status is not 200")

// staffCache holds staff lists until their data changes. One change makes every phone of an area refetch at once, and
// a national list costs tens of milliseconds to build. Every key includes the areas that the query was filtered by,
// and authentication is never cached.
type staffCache struct {
	responses  *revisionCache[*bufferedResponse]
	siteRows   *revisionCache[searchableRows[store.ListSitesRow]]
	cameraRows *revisionCache[searchableRows[store.ListCamerasRow]]
}

func newStaffCache(hub *events.Hub, now func() time.Time) staffCache {
	return staffCache{
		responses:  newRevisionCache[*bufferedResponse](maxStaffResponseBytes, hub, now),
		siteRows:   newRevisionCache[searchableRows[store.ListSitesRow]](maxStaffRowBytes, hub, now),
		cameraRows: newRevisionCache[searchableRows[store.ListCamerasRow]](maxStaffRowBytes, hub, now),
	}
}

// removeExpired frees the lists that nobody requests any more.
func (c staffCache) removeExpired() {
	c.responses.entries.RemoveExpired()
	c.siteRows.entries.RemoveExpired()
	c.cameraRows.entries.RemoveExpired()
}

// cacheStaffLists serves the encoded staff lists from the cache. It must run after authentication.
func (s *Server) cacheStaffLists(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		kinds, isList := changeKindsByListPath[r.URL.Path]
		// Few callers share a text filter, so its response would only evict the whole lists.
		if query := r.URL.Query(); !isList || query.Has("q") || query.Has("road") {
			next.ServeHTTP(w, r)
			return
		}
		isGzip := isGzipAccepted(r)
		key := fmt.Sprintf("%q %t %s", r.URL.RequestURI(), isGzip, s.describeAudience(r))
		changes := events.ChangeFilter{Kinds: kinds}
		if !isAllSitesRequest(r) {
			changes.AreaCodes = getPrincipal(r.Context()).AreaCodes
		}
		response, err := s.staffCache.responses.getOrLoad(r.Context(), key, changes, func(ctx context.Context) (*bufferedResponse, int, error) {
			response := recordResponse(next, r.WithContext(ctx))
			if response.status != http.StatusOK {
				return response, 0, errUncacheableResponse
			}
			if isGzip {
				response.compressBody(perRequestCompressor)
			}
			return response, cap(response.body) + responseHeaderBytes, nil
		})
		if response == nil {
			s.writeError(w, r, err)
			return
		}
		response.writeTo(w, r)
	})
}

// describeAudience returns everything about the caller that a list's content depends on.
func (s *Server) describeAudience(r *http.Request) string {
	principal := getPrincipal(r.Context())
	switch {
	case r.URL.Path == "/cameras":
		return fmt.Sprintf("%q %s %s", principal.AreaCodes, principal.SessionID, s.auth.NewMediaSigner(principal).ExpiresAt)
	case isAllSitesRequest(r):
		return ""
	default:
		return fmt.Sprintf("%q", principal.AreaCodes)
	}
}

func isAllSitesRequest(r *http.Request) bool {
	return r.URL.Path == "/sites" && r.URL.Query().Get("scope") == string(contract.ListSitesParamsScopeAll)
}
