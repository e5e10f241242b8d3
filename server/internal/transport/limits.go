package transport

import "time"

const (
	// MaxMessageBytes limits a JSON body or a socket message. A full ping batch has about 110 kB.
	MaxMessageBytes = 256 << 10
	// CallTimeout limits the work for one request or socket event.
	CallTimeout = 20 * time.Second
	// UploadTimeout replaces CallTimeout for a photo upload, which is slow on a weak signal.
	UploadTimeout = 2 * time.Minute
)
