package realtime

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/geo"
)

// React Native cannot observe protocol-level pongs, so the phone's heartbeat is a JSON message.
var pongMessage = []byte(`{"type":"pong"}`)

type serverMessage struct {
	Type EventType `json:"type"`
	Data struct {
		MissionID uuid.UUID `json:"missionId"`
	} `json:"data"`
}

type clientMessage struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// parseClientMessage returns the zero message for invalid input. An unknown or malformed message
// is ignored and keeps the socket open, so a newer app works with an older server.
func parseClientMessage(payload []byte) clientMessage {
	var message clientMessage
	if err := json.Unmarshal(payload, &message); err != nil {
		return clientMessage{}
	}
	return message
}

// getPosition returns nil unless the message is a location or mission event with valid coordinates.
func (m clientMessage) getPosition() *company.Position {
	if m.Type != "location" && m.Type != "mission:event" {
		return nil
	}
	var data struct {
		Lat *float64  `json:"lat"`
		Lng *float64  `json:"lng"`
		At  time.Time `json:"at"`
	}
	if err := json.Unmarshal(m.Data, &data); err != nil || data.Lat == nil || data.Lng == nil {
		return nil
	}
	// This covers a missing time, and one whose negative UTC year would fail every response that holds it.
	if data.At.Unix() < 0 {
		return nil
	}
	coordinates := geo.Coordinates{Lat: *data.Lat, Lng: *data.Lng}
	if !coordinates.IsValid() {
		return nil
	}
	return &company.Position{Lat: coordinates.Lat, Lng: coordinates.Lng, At: data.At}
}
