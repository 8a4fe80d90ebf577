package notification

// GetRetryDelay is exported to the external tests.
var GetRetryDelay = getRetryDelay

// HasPendingWake reports whether the immediate queue will run without waiting for its next poll.
func (s *Service) HasPendingWake() bool {
	return len(s.immediateQueue.wakeSignal) > 0
}
