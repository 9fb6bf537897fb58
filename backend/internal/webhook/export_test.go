package webhook

import "time"

// SetRequestTimeout must not be called while a request is in flight.
func (s *Sender) SetRequestTimeout(timeout time.Duration) {
	s.httpClient.Timeout = timeout
}
