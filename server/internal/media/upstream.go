package media

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

var defaultPorts = map[string]string{"http": "80", "https": "443"}

// fetchRequest describes one download on behalf of a camera.
type fetchRequest struct {
	// source defines the allowed origin and the credentials.
	source   Source
	target   resource
	maxBytes int64
	timeout  time.Duration
}

type fetchResult struct {
	body []byte
	// finalURL is the address after redirects, without the camera's credentials.
	finalURL     *url.URL
	isRedirected bool
}

// upstreamClient downloads from cameras within the relay's limits.
type upstreamClient struct {
	transport    http.RoundTripper
	allowedHosts []string
	// downloadBudget bounds the bytes that all unfinished downloads hold.
	downloadBudget *semaphore.Weighted
	// cameraSlots maps a camera id to a *semaphore.Weighted. Many cameras can share one host, so a
	// limit per host would let a hanging camera delay the others.
	cameraSlots sync.Map
}

func newUpstreamClient(allowedHosts []string, maxDownloadBytes int64) *upstreamClient {
	return &upstreamClient{
		transport: &http.Transport{
			DialContext:            (&net.Dialer{Timeout: connectTimeout}).DialContext,
			TLSHandshakeTimeout:    connectTimeout,
			IdleConnTimeout:        30 * time.Second,
			MaxIdleConns:           512,
			MaxIdleConnsPerHost:    64,
			MaxResponseHeaderBytes: 64 << 10,
		},
		allowedHosts:   allowedHosts,
		downloadBudget: semaphore.NewWeighted(maxDownloadBytes),
	}
}

// fetch returns only errors made by newCameraError.
func (c *upstreamClient) fetch(request fetchRequest) (fetchResult, error) {
	ctx, cancel := context.WithTimeout(context.Background(), request.timeout)
	defer cancel()

	result, err := c.fetchWithContext(ctx, request)
	urlError, isURLError := errors.AsType[*url.Error](err)
	_, isCertificateError := errors.AsType[*tls.CertificateVerificationError](err)
	switch {
	case err == nil:
		return result, nil
	case isURLError && errors.Is(err, ErrCameraUnavailable):
		return fetchResult{}, urlError.Err
	case errors.Is(err, ErrCameraUnavailable):
		return fetchResult{}, err
	case ctx.Err() != nil:
		return fetchResult{}, newCameraError("no complete response within %s", request.timeout)
	case isCertificateError:
		return fetchResult{}, newCameraError("TLS certificate is untrusted, expired or issued for another host")
	default:
		return fetchResult{}, newCameraError("connection failed")
	}
}

func (c *upstreamClient) fetchWithContext(ctx context.Context, request fetchRequest) (fetchResult, error) {
	cameraURL, err := url.Parse(request.source.URL)
	if err != nil {
		return fetchResult{}, newCameraError("malformed URL")
	}
	stored, _ := c.cameraSlots.LoadOrStore(request.source.CameraID, semaphore.NewWeighted(maxFetchesPerCamera))
	slots := stored.(*semaphore.Weighted)
	if err := slots.Acquire(ctx, 1); err != nil {
		return fetchResult{}, err
	}
	defer slots.Release(1)

	response, err := c.sendRequest(ctx, request.target, cameraURL)
	if err != nil {
		return fetchResult{}, err
	}
	defer func() { _ = response.Body.Close() }()

	body, err := c.readBody(response, request)
	if err != nil {
		return fetchResult{}, err
	}
	finalURL := *response.Request.URL
	if isSameOrigin(&finalURL, cameraURL) {
		finalURL.User = nil
	}
	return fetchResult{body: body, finalURL: &finalURL, isRedirected: response.Request.Response != nil}, nil
}

func (c *upstreamClient) sendRequest(ctx context.Context, target resource, cameraURL *url.URL) (*http.Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, target.URL, nil)
	if err != nil {
		return nil, newCameraError("malformed URL")
	}
	if selected := target.Range; selected.Length > 0 {
		httpRequest.Header.Set("Range", fmt.Sprintf("bytes=%d-%d", selected.Offset, selected.Offset+selected.Length-1))
	}
	if err := c.authorizeRequest(httpRequest, cameraURL); err != nil {
		return nil, err
	}

	client := http.Client{
		Transport: c.transport,
		CheckRedirect: func(next *http.Request, previous []*http.Request) error {
			if len(previous) > maxRedirects {
				return newCameraError("more than %d redirects", maxRedirects)
			}
			return c.authorizeRequest(next, cameraURL)
		},
	}
	return client.Do(httpRequest)
}

// authorizeRequest refuses a host that is not allowed, and sends the camera's credentials only to
// the camera's own origin.
func (c *upstreamClient) authorizeRequest(request *http.Request, cameraURL *url.URL) error {
	request.Header.Del("Authorization")
	request.Header.Del("Referer")

	if isSameOrigin(request.URL, cameraURL) {
		if user := cameraURL.User; user != nil {
			password, _ := user.Password()
			request.SetBasicAuth(user.Username(), password)
		}
		return nil
	}
	isAllowed := slices.ContainsFunc(c.allowedHosts, func(host string) bool {
		return strings.EqualFold(host, request.URL.Hostname()) || strings.EqualFold(host, getHostPort(request.URL))
	})
	if !isAllowed {
		return newCameraError("host is neither the camera's origin nor in MEDIA_ALLOWED_HOSTS")
	}
	return nil
}

func (c *upstreamClient) readBody(response *http.Response, request fetchRequest) ([]byte, error) {
	selected := request.target.Range
	isPartial := response.StatusCode == http.StatusPartialContent && selected.Length > 0
	if response.StatusCode != http.StatusOK && !isPartial {
		return nil, newCameraError("status %d", response.StatusCode)
	}
	// A server that ignores the Range header answers 200 with the whole file.
	if !isPartial {
		if _, err := io.CopyN(io.Discard, response.Body, selected.Offset); err != nil {
			return nil, err
		}
	}

	reader := &budgetReader{reader: response.Body, budget: c.downloadBudget}
	defer reader.releaseBudget()
	readLimit := request.maxBytes + 1
	if selected.Length > 0 {
		readLimit = min(readLimit, selected.Length)
	}
	body, err := io.ReadAll(io.LimitReader(reader, readLimit))
	switch {
	case err != nil:
		return nil, err
	case int64(len(body)) > request.maxBytes:
		return nil, newCameraError("response exceeds %d bytes", request.maxBytes)
	case int64(len(body)) < selected.Length:
		return nil, newCameraError("byte range has %d bytes, expected %d", len(body), selected.Length)
	}
	return body, nil
}

// budgetReader charges bytes as they arrive, so a hanging camera holds only what it has sent.
type budgetReader struct {
	reader       io.Reader
	budget       *semaphore.Weighted
	chargedBytes int64
}

func (r *budgetReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.reader.Read(buffer)
	if !r.budget.TryAcquire(int64(byteCount)) {
		return 0, newCameraError("unfinished downloads exceed the relay's memory budget")
	}
	r.chargedBytes += int64(byteCount)
	return byteCount, err
}

func (r *budgetReader) releaseBudget() {
	r.budget.Release(r.chargedBytes)
}

func getHostPort(address *url.URL) string {
	return net.JoinHostPort(address.Hostname(), cmp.Or(address.Port(), defaultPorts[address.Scheme]))
}

func isSameOrigin(first, second *url.URL) bool {
	return first.Scheme == second.Scheme && strings.EqualFold(getHostPort(first), getHostPort(second))
}
