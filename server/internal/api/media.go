package api

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"

	"kilopost/internal/contract"
	"kilopost/internal/media"
	"kilopost/internal/store"
)

// mediaWriteTimeout also bounds how long a slow viewer keeps a segment in memory after its eviction.
const mediaWriteTimeout = 30 * time.Second

var (
	errCameraOutsideArea = newProblem(http.StatusForbidden, contract.ProblemCodeOutsideArea, "camera is not in the account's areas")
	errMediaNotFound     = newProblem(http.StatusNotFound, contract.ProblemCodeNotFound, "camera has no such media")
	errCameraUnavailable = newProblem(http.StatusBadGateway, contract.ProblemCodeCameraUnavailable, "camera gave no usable response")
)

// setMediaHeaders wraps every media response, refusals included. The player page has an opaque
// origin, and must be able to read the status of a refusal.
func setMediaHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Cache-Control", "no-store")
		header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
		header.Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

// mountMediaRoutes expects the router to have verified the media token for the camera of the path.
func (s *Server) mountMediaRoutes(router chi.Router) {
	router.Get("/media/{cameraId}/stream.m3u8", s.serveMedia(s.getCameraPlaylist))
	router.Get("/media/{cameraId}/resources/{resourceId}", s.serveMedia(s.getCameraResource))
	router.Get("/media/{cameraId}/image", s.serveMedia(s.getCameraImage))
}

func (s *Server) getCameraPlaylist(r *http.Request, camera store.GetCameraSourceRow) (media.Response, error) {
	if camera.StreamURL == nil {
		return media.Response{}, errMediaNotFound
	}
	stream := media.Source{CameraID: camera.ID, URL: *camera.StreamURL}
	return s.relay.GetPlaylist(r.Context(), stream, r.URL.Query().Get("token"))
}

func (s *Server) getCameraResource(r *http.Request, camera store.GetCameraSourceRow) (media.Response, error) {
	if camera.StreamURL == nil {
		return media.Response{}, errMediaNotFound
	}
	stream := media.Source{CameraID: camera.ID, URL: *camera.StreamURL}
	query := r.URL.Query()
	reference := media.Reference{ID: chi.URLParam(r, "resourceId"), Query: query.Get("query")}
	return s.relay.GetResource(r.Context(), stream, reference, query.Get("token"))
}

func (s *Server) getCameraImage(r *http.Request, camera store.GetCameraSourceRow) (media.Response, error) {
	if camera.LastImageURL == nil {
		return media.Response{}, errMediaNotFound
	}
	return s.relay.GetImage(r.Context(), media.Source{CameraID: camera.ID, URL: *camera.LastImageURL})
}

func (s *Server) serveMedia(getMedia func(*http.Request, store.GetCameraSourceRow) (media.Response, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		camera, err := s.findCameraSource(r)
		if err != nil {
			s.writeError(w, r, err)
			return
		}

		response, err := getMedia(r, camera)
		switch {
		case errors.Is(err, media.ErrUnknownResource):
			s.writeError(w, r, errMediaNotFound)
		case errors.Is(err, media.ErrCameraUnavailable):
			s.logger.Warn("camera fetch failed", "cameraId", camera.ID, "error", err)
			s.writeError(w, r, errCameraUnavailable)
		case err != nil:
			s.writeError(w, r, err)
		default:
			// The server's WriteTimeout stays in force if the deadline cannot be renewed.
			_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(mediaWriteTimeout))
			w.Header().Set("Content-Type", response.ContentType)
			http.ServeContent(w, r, "", time.Time{}, bytes.NewReader(response.Body))
		}
	}
}

// findCameraSource applies the account's current areas, so that losing an area stops its video.
func (s *Server) findCameraSource(r *http.Request) (store.GetCameraSourceRow, error) {
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()

	camera, err := s.queries.GetCameraSource(ctx, store.GetCameraSourceParams{
		CameraID:  getCameraID(r),
		AreaCodes: getPrincipal(ctx).AreaCodes,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return camera, errCameraOutsideArea
	}
	if err != nil {
		return camera, fmt.Errorf("get camera source: %w", err)
	}
	return camera, nil
}

// getCameraID reads the decoded path, since chi.URLParam is decoded for some requests and not for
// others. An id contains no slash, and the token has been verified for this same id.
func getCameraID(r *http.Request) string {
	cameraID, _, _ := strings.Cut(strings.TrimPrefix(r.URL.Path, mediaPathPrefix), "/")
	return cameraID
}
