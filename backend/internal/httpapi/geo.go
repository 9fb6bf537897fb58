package httpapi

import (
	"context"
	"errors"

	"layby/internal/geo"
	"layby/internal/problem"
	"layby/internal/text"
)

// ReverseGeocode implements GET /geo/reverse.
func (s *Server) ReverseGeocode(ctx context.Context, request ReverseGeocodeRequestObject) (ReverseGeocodeResponseObject, error) {
	ctx = getGinContext(ctx).Request.Context()
	location, err := s.Geocoder.ReverseGeocode(ctx, geo.Coordinates{Lat: request.Params.Lat, Lng: request.Params.Lng})
	if err != nil {
		return nil, s.convertGeoError(ctx, err)
	}
	return ReverseGeocode200JSONResponse{newGeocodedAddress(location)}, nil
}

// ForwardGeocode implements GET /geo/search.
func (s *Server) ForwardGeocode(ctx context.Context, request ForwardGeocodeRequestObject) (ForwardGeocodeResponseObject, error) {
	ctx = getGinContext(ctx).Request.Context()
	location, err := s.Geocoder.ForwardGeocode(ctx, text.Clean(request.Params.Address))
	if err != nil {
		return nil, s.convertGeoError(ctx, err)
	}
	return ForwardGeocode200JSONResponse{newGeocodedAddress(location)}, nil
}

// GetEta implements GET /geo/eta.
func (s *Server) GetEta(ctx context.Context, request GetEtaRequestObject) (GetEtaResponseObject, error) {
	ctx = getGinContext(ctx).Request.Context()
	origin := geo.Coordinates{Lat: request.Params.FromLat, Lng: request.Params.FromLng}
	destination := geo.Coordinates{Lat: request.Params.ToLat, Lng: request.Params.ToLng}
	route, err := s.RoadRouter.GetRoute(ctx, origin, destination)
	if err != nil {
		return nil, s.convertGeoError(ctx, err)
	}

	path := make([]Coordinates, len(route.Path))
	for index, point := range route.Path {
		path[index] = Coordinates(point)
	}
	return GetEta200JSONResponse{DistanceMeters: route.DistanceMeters, DurationSeconds: route.DurationSeconds, Path: path}, nil
}

func newGeocodedAddress(location geo.Location) GeocodedAddressJSONResponse {
	return GeocodedAddressJSONResponse{Address: location.Address, Lat: &location.Lat, Lng: &location.Lng}
}

// convertGeoError keeps the cause, which can name an internal host, out of the response.
func (s *Server) convertGeoError(ctx context.Context, err error) error {
	if errors.Is(err, geo.ErrNoResult) {
		return problem.New(problem.GeoNoResult, "no address or route matches the request")
	}
	s.logGeoFailure(ctx, err)
	return problem.New(problem.GeoUnavailable, "the map service is not configured or does not answer")
}

func (s *Server) logGeoFailure(ctx context.Context, err error) {
	if ctx.Err() == nil && !errors.Is(err, geo.ErrNoResult) && !errors.Is(err, geo.ErrNotConfigured) {
		s.Logger.WarnContext(ctx, "map service failed", "error", err)
	}
}
