package auth

import (
	"math"
	"strings"
	"time"

	"github.com/go-chi/httprate"
)

// ThrottleWindow is the period over which the failed logins of one username from one address are counted.
const ThrottleWindow = 5 * time.Minute

const (
	maxFailuresPerUsername = 5
	// A mobile carrier puts many phones behind one address, so this limit is high and its window is short.
	maxFailuresPerAddress = 60
	addressWindow         = time.Minute
)

// loginThrottle limits failed logins. Every key includes the client address, so failures from one address never lock
// an account for another address.
type loginThrottle struct {
	byUsername *failureCounter
	byAddress  *failureCounter
}

func newLoginThrottle() *loginThrottle {
	return &loginThrottle{
		byUsername: newFailureCounter(maxFailuresPerUsername, ThrottleWindow),
		byAddress:  newFailureCounter(maxFailuresPerAddress, addressWindow),
	}
}

func (t *loginThrottle) isThrottled(username, clientAddress string) bool {
	usernameKey, addressKey := buildThrottleKeys(username, clientAddress)
	return t.byUsername.isAtLimit(usernameKey) || t.byAddress.isAtLimit(addressKey)
}

func (t *loginThrottle) recordFailure(username, clientAddress string) {
	usernameKey, addressKey := buildThrottleKeys(username, clientAddress)
	t.byUsername.incrementCount(usernameKey)
	t.byAddress.incrementCount(addressKey)
}

func buildThrottleKeys(username, clientAddress string) (usernameKey, addressKey string) {
	// An IPv6 client controls a whole /64, which CanonicalizeIP reduces to one key.
	addressKey = httprate.CanonicalizeIP(clientAddress)
	return addressKey + " " + strings.ToLower(username), addressKey
}

// failureCounter is a sliding-window limiter that separates checking from counting, so that a successful login is
// not counted.
type failureCounter struct {
	limiter *httprate.RateLimiter
	limit   int
	window  time.Duration
}

func newFailureCounter(limit int, window time.Duration) *failureCounter {
	// With an explicit counter, httprate aligns its windows to the wall clock, which incrementCount relies on.
	counter := httprate.WithLimitCounter(httprate.NewLocalLimitCounter(window))
	return &failureCounter{limiter: httprate.NewRateLimiter(limit, window, counter), limit: limit, window: window}
}

func (c *failureCounter) isAtLimit(key string) bool {
	_, failureCount, _ := c.limiter.Status(key) // The local counter returns no error.
	return int(math.Ceil(failureCount)) >= c.limit
}

func (c *failureCounter) incrementCount(key string) {
	_ = c.limiter.Counter().Increment(key, time.Now().UTC().Truncate(c.window)) // The local counter returns no error.
}
