package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"layby/internal/company"
	"layby/internal/geo"
	"layby/internal/problem"
)

// ListTechnicians implements GET /technicians.
func (s *Server) ListTechnicians(ctx context.Context, request ListTechniciansRequestObject) (ListTechniciansResponseObject, error) {
	account := getAccount(ctx)
	if err := account.RequireDispatchModule(); err != nil {
		return nil, err
	}
	lat, lng := request.Params.Lat, request.Params.Lng
	if lat == nil && lng != nil {
		return nil, problem.NewInvalidField("lat", "is required with lng")
	}
	if lat != nil && lng == nil {
		return nil, problem.NewInvalidField("lng", "is required with lat")
	}

	users, err := s.Companies.ListTechnicians(ctx, account.Company.ID)
	if err != nil {
		return nil, err
	}
	response := newTechniciansResponse(users)
	if lat != nil {
		s.setRoadDistances(getGinContext(ctx).Request.Context(), response.Technicians, geo.Coordinates{Lat: *lat, Lng: *lng})
	}
	return ListTechnicians200JSONResponse{response}, nil
}

// ListPlatformTechnicians implements GET /platform/technicians.
func (s *Server) ListPlatformTechnicians(ctx context.Context, _ ListPlatformTechniciansRequestObject) (ListPlatformTechniciansResponseObject, error) {
	users, err := s.Companies.ListTechnicians(ctx, getCaller(ctx).companyID)
	if err != nil {
		return nil, err
	}
	return ListPlatformTechnicians200JSONResponse{newTechniciansResponse(users)}, nil
}

func newTechniciansResponse(users []company.User) TechniciansJSONResponse {
	technicians := make([]Technician, len(users))
	for index, user := range users {
		technicians[index] = Technician{
			ID:           user.ID,
			DisplayName:  user.DisplayName,
			Availability: user.Availability,
			LastLocation: toNullable(user.LastLocation),
			LastOnlineAt: toNullable(user.LastOnlineAt),
			RoadDistance: nullable.NewNullNullable[RoadDistance](),
		}
	}
	return TechniciansJSONResponse{Technicians: technicians}
}

// setRoadDistances leaves every distance null when OSRM fails; the app then shows straight lines.
func (s *Server) setRoadDistances(ctx context.Context, technicians []Technician, destination geo.Coordinates) {
	var located []*Technician
	var origins []geo.Coordinates
	for index := range technicians {
		if position, err := technicians[index].LastLocation.Get(); err == nil {
			located = append(located, &technicians[index])
			origins = append(origins, geo.Coordinates{Lat: position.Lat, Lng: position.Lng})
		}
	}
	distances, err := s.RoadRouter.GetRoadDistances(ctx, origins, destination)
	if err != nil {
		s.logGeoFailure(ctx, err)
		return
	}
	for index, distance := range distances {
		located[index].RoadDistance = toNullable((*RoadDistance)(distance))
	}
}

func toNullable[T any](pointer *T) nullable.Nullable[T] {
	if pointer == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*pointer)
}
