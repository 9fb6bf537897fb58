package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"layby/internal/company"
	"layby/internal/mission"
)

// PullMissions implements GET /missions.
func (s *Server) PullMissions(ctx context.Context, request PullMissionsRequestObject) (PullMissionsResponseObject, error) {
	account := getAccount(ctx)
	s.Presence.Record(account.User.ID, nil)
	page, err := s.Missions.Pull(ctx, mission.GetScope(account), getValue(request.Params.Since), getValue(request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return pullResponse{Page: page, User: &account.User, Company: &account.Company, isCompressed: acceptsGzip(ctx)}, nil
}

// getValue returns an optional parameter, or its zero value.
func getValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// pullResponse answers both pulls. It copies the stored JSON of the missions into the body, where
// encoding/json would scan every byte again.
type pullResponse struct {
	mission.Page
	User    *company.User    `json:"user,omitempty"`
	Company *company.Company `json:"company,omitempty"`

	isCompressed bool
}

func (r pullResponse) VisitPullMissionsResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r pullResponse) VisitPullPlatformMissionsResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r pullResponse) write(w http.ResponseWriter) error {
	records := r.Missions
	r.Missions = nil
	envelope, err := json.Marshal(r)
	if err != nil {
		return fmt.Errorf("encode pull response: %w", err)
	}

	const prefix = `{"missions":[`
	size := len(prefix) + len(envelope) + 1
	for _, record := range records {
		size += len(record) + 1
	}
	body := append(make([]byte, 0, size), prefix...)
	for index, record := range records {
		if index > 0 {
			body = append(body, ',')
		}
		body = append(body, record...)
	}
	body = append(append(body, "],"...), envelope[len("{"):]...)

	if r.isCompressed {
		body = compressBody(body)
		w.Header().Set("Content-Encoding", "gzip")
	}
	w.Header().Set("Content-Type", "application/json")
	_, err = w.Write(body)
	return err
}
