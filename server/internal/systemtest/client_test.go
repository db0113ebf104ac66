package systemtest

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

// httpClient's timeout also bounds the reading of an event stream.
var httpClient = &http.Client{Timeout: waitTimeout}

type apiClient struct {
	url string
}

// apiResponse has status 0 and the error as its body when the request failed, so that any goroutine can send requests.
type apiResponse struct {
	status int
	body   string
}

func (c apiClient) get(path, accessToken string) apiResponse {
	return readResponse(c.sendRequest(http.MethodGet, path, accessToken, nil))
}

func (c apiClient) post(path string, body any) apiResponse {
	encoded, err := json.Marshal(body)
	if err != nil {
		return apiResponse{body: err.Error()}
	}
	return readResponse(c.sendRequest(http.MethodPost, path, "", encoded))
}

func (c apiClient) sendRequest(method, path, accessToken string, body []byte) (*http.Response, error) {
	request, err := http.NewRequest(method, c.url+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return httpClient.Do(request)
}

func readResponse(response *http.Response, err error) apiResponse {
	if err != nil {
		return apiResponse{body: err.Error()}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return apiResponse{body: err.Error()}
	}
	return apiResponse{status: response.StatusCode, body: string(body)}
}

func decodeBody[T any](t *testing.T, response apiResponse) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.status, response.body)
	var value T
	require.NoError(t, json.Unmarshal([]byte(response.body), &value))
	return value
}

func (c apiClient) logIn(t *testing.T) contract.Session {
	t.Helper()
	return decodeBody[contract.Session](t, c.post("/auth/login", staffCredentials))
}

// waitForBody waits until path answers 200 with a body that contains text.
func (c apiClient) waitForBody(t *testing.T, path, accessToken, text string) {
	t.Helper()
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		response := c.get(path, accessToken)
		assert.Equal(collector, http.StatusOK, response.status)
		assert.Contains(collector, response.body, text)
	}, waitTimeout, pollInterval, path)
}

type eventStream struct {
	lines *bufio.Scanner
}

// openEventStream returns a stream whose first event has been read.
func (c apiClient) openEventStream(t *testing.T, accessToken string) eventStream {
	t.Helper()
	response, err := c.sendRequest(http.MethodGet, "/staff/events", accessToken, nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	stream := eventStream{bufio.NewScanner(response.Body)}
	stream.waitForChange(t, contract.ChangeKindAll)
	return stream
}

func (s eventStream) waitForChange(t *testing.T, kind contract.ChangeKind) {
	t.Helper()
	for s.lines.Scan() {
		if strings.Contains(s.lines.Text(), `"kind":"`+string(kind)+`"`) {
			return
		}
	}
	require.FailNow(t, "the event stream ended", "expected kind %s, got error %v", kind, s.lines.Err())
}

// waitForEnd requires that the server ends the stream, rather than the client's timeout.
func (s eventStream) waitForEnd(t *testing.T) {
	t.Helper()
	for s.lines.Scan() {
		continue
	}
	require.NoError(t, s.lines.Err())
}
