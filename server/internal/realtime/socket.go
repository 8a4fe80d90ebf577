package realtime

import (
	"time"

	"github.com/gorilla/websocket"
)

const (
	pingInterval = 30 * time.Second
	pongTimeout  = 75 * time.Second
	writeTimeout = 10 * time.Second
	// maxSocketAge bounds how long a socket outlives an expired token or a revocation whose NOTIFY was lost.
	maxSocketAge        = time.Hour
	maxClientFrameBytes = 512
)

// writeEvents is the connection's only writer. It closes the connection when events is closed.
func writeEvents(connection *websocket.Conn, events <-chan []byte) {
	defer func() {
		_ = writeFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
		_ = connection.Close()
	}()
	pingTicks := time.Tick(pingInterval)
	expiry := time.After(maxSocketAge)
	for {
		select {
		case event, isOpen := <-events:
			if !isOpen || writeFrame(connection, websocket.TextMessage, event) != nil {
				return
			}
		case <-pingTicks:
			if writeFrame(connection, websocket.PingMessage, nil) != nil {
				return
			}
		case <-expiry:
			return
		}
	}
}

func writeFrame(connection *websocket.Conn, messageType int, payload []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, payload)
}

// readUntilClosed discards client messages; gorilla handles pong and close frames only while reading.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientFrameBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}
