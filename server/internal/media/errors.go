package media

import (
	"errors"
	"fmt"
)

var (
	// ErrUnknownResource reports a reference that this relay did not issue for the camera.
	ErrUnknownResource = errors.New("resource reference was not issued for this camera")

	// ErrCameraUnavailable wraps every upstream failure. The text of such an error holds no
	// address or credential, so it is safe to log.
	ErrCameraUnavailable = errors.New("camera unavailable")
)

// newCameraError formats an ErrCameraUnavailable. Never pass it an error of net, net/http or
// net/url: their text contains the camera's address.
func newCameraError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %s", ErrCameraUnavailable, fmt.Sprintf(format, arguments...))
}
