package geo

import (
	"context"
	"slices"
	"strconv"
	"strings"
)

const (
	// OSRM snaps a position to the nearest road at any distance, even from outside its map.
	maxSnapDistanceMeters = 2000
	// Bounds the URL length of a table request, and fits OSRM's default max-table-size.
	maxTableSources = 100
)

// RoadDistance is the length and driving time of a route.
type RoadDistance struct {
	DistanceMeters  float64 `json:"distanceMeters"`
	DurationSeconds float64 `json:"durationSeconds"`
}

// Route is a driving route with its simplified geometry.
type Route struct {
	RoadDistance
	Path []Coordinates `json:"path"`
}

// Router is an OSRM client.
type Router struct {
	client serviceClient
}

// NewRouter returns a client of the OSRM server at baseURL. With an empty baseURL every call
// returns ErrUnavailable.
func NewRouter(baseURL string) *Router {
	return &Router{client: newServiceClient("OSRM", baseURL)}
}

// GetRoute returns the fastest driving route from origin to destination.
func (r *Router) GetRoute(ctx context.Context, origin, destination Coordinates) (Route, error) {
	var response struct {
		Code      string         `json:"code"`
		Waypoints []osrmWaypoint `json:"waypoints"`
		Routes    []struct {
			Distance float64 `json:"distance"`
			Duration float64 `json:"duration"`
			Geometry struct {
				Coordinates [][2]float64 `json:"coordinates"`
			} `json:"geometry"`
		} `json:"routes"`
	}
	path := "/route/v1/driving/" + formatCoordinateList(origin, destination) + "?overview=simplified&geometries=geojson"
	if err := r.client.getJSON(ctx, path, &response); err != nil {
		return Route{}, err
	}
	if err := r.checkResponseCode(response.Code); err != nil {
		return Route{}, err
	}
	if len(response.Routes) == 0 || slices.ContainsFunc(response.Waypoints, osrmWaypoint.isOffMap) {
		return Route{}, ErrNoResult
	}

	fastest := response.Routes[0]
	route := Route{
		RoadDistance: RoadDistance{DistanceMeters: fastest.Distance, DurationSeconds: fastest.Duration},
		Path:         make([]Coordinates, len(fastest.Geometry.Coordinates)),
	}
	for index, point := range fastest.Geometry.Coordinates {
		route.Path[index] = Coordinates{Lng: point[0], Lat: point[1]}
	}
	return route, nil
}

// GetRoadDistances returns the distance from each origin to destination, in the order of origins.
// The element of an origin that has no route is nil.
func (r *Router) GetRoadDistances(ctx context.Context, origins []Coordinates, destination Coordinates) ([]*RoadDistance, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()

	distances := make([]*RoadDistance, 0, len(origins))
	for sources := range slices.Chunk(origins, maxTableSources) {
		column, err := r.getTableColumn(ctx, sources, destination)
		if err != nil {
			return nil, err
		}
		distances = append(distances, column...)
	}
	return distances, nil
}

// getTableColumn checks snap distances itself, because with the radiuses option one source
// outside the map fails the whole table.
func (r *Router) getTableColumn(ctx context.Context, sources []Coordinates, destination Coordinates) ([]*RoadDistance, error) {
	sourceIndexes := make([]string, len(sources))
	for index := range sources {
		sourceIndexes[index] = strconv.Itoa(index + 1)
	}
	path := "/table/v1/driving/" + formatCoordinateList(destination) + ";" + formatCoordinateList(sources...) +
		"?sources=" + strings.Join(sourceIndexes, ";") + "&destinations=0&annotations=duration,distance"

	var response struct {
		Code         string         `json:"code"`
		Distances    [][1]*float64  `json:"distances"`
		Durations    [][1]*float64  `json:"durations"`
		Sources      []osrmWaypoint `json:"sources"`
		Destinations []osrmWaypoint `json:"destinations"`
	}
	if err := r.client.getJSON(ctx, path, &response); err != nil {
		return nil, err
	}
	if err := r.checkResponseCode(response.Code); err != nil {
		return nil, err
	}
	rowCount := len(sources)
	if len(response.Distances) != rowCount || len(response.Durations) != rowCount || len(response.Sources) != rowCount {
		return nil, r.client.newUnavailableError("returned a table with an unexpected row count")
	}
	if slices.ContainsFunc(response.Destinations, osrmWaypoint.isOffMap) {
		return nil, ErrNoResult
	}

	column := make([]*RoadDistance, rowCount)
	for index := range column {
		distance, duration := response.Distances[index][0], response.Durations[index][0]
		if distance != nil && duration != nil && !response.Sources[index].isOffMap() {
			column[index] = &RoadDistance{DistanceMeters: *distance, DurationSeconds: *duration}
		}
	}
	return column, nil
}

func (r *Router) checkResponseCode(code string) error {
	switch code {
	case "Ok":
		return nil
	case "NoRoute", "NoSegment", "NoTable":
		return ErrNoResult
	default:
		return r.client.newUnavailableError("returned code " + strconv.Quote(code))
	}
}

type osrmWaypoint struct {
	SnapDistanceMeters float64 `json:"distance"`
}

func (w osrmWaypoint) isOffMap() bool {
	return w.SnapDistanceMeters > maxSnapDistanceMeters
}

// formatCoordinateList writes OSRM's longitude-first notation.
func formatCoordinateList(positions ...Coordinates) string {
	pairs := make([]string, len(positions))
	for index, position := range positions {
		pairs[index] = formatDegrees(position.Lng) + "," + formatDegrees(position.Lat)
	}
	return strings.Join(pairs, ";")
}
