package geo

import (
	"cmp"
	"context"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"layby/internal/text"
)

// maxAddressLength is the API's limit on single-line text, in characters.
const maxAddressLength = 300

// Location is an address with its coordinates.
type Location struct {
	Address string
	Coordinates
}

// Geocoder is a Nominatim client.
type Geocoder struct {
	client serviceClient
}

// NewGeocoder returns a client of the Nominatim server at baseURL. With an empty baseURL every
// call returns ErrUnavailable.
func NewGeocoder(baseURL string) *Geocoder {
	return &Geocoder{client: newServiceClient("Nominatim", baseURL)}
}

// ReverseGeocode returns the address nearest to position. The result keeps position as its
// coordinates: the nearest indexed object can be far from a vehicle on an open road.
func (g *Geocoder) ReverseGeocode(ctx context.Context, position Coordinates) (Location, error) {
	query := url.Values{
		"format":         {"jsonv2"},
		"addressdetails": {"1"},
		"lat":            {formatDegrees(position.Lat)},
		"lon":            {formatDegrees(position.Lng)},
	}
	var result nominatimResult
	if err := g.client.getJSON(ctx, "/reverse?"+query.Encode(), &result); err != nil {
		return Location{}, err
	}
	address := result.formatAddress()
	if result.Error != "" || address == "" {
		return Location{}, ErrNoResult
	}
	return Location{Address: address, Coordinates: position}, nil
}

// ForwardGeocode returns the best match for a typed address.
func (g *Geocoder) ForwardGeocode(ctx context.Context, address string) (Location, error) {
	address = text.NormalizeLine(address)
	if address == "" {
		return Location{}, ErrNoResult
	}
	query := url.Values{"format": {"jsonv2"}, "addressdetails": {"1"}, "limit": {"1"}, "q": {address}}
	var results []nominatimResult
	if err := g.client.getJSON(ctx, "/search?"+query.Encode(), &results); err != nil {
		return Location{}, err
	}
	if len(results) == 0 {
		return Location{}, ErrNoResult
	}

	lat, latErr := strconv.ParseFloat(results[0].Lat, 64)
	lng, lngErr := strconv.ParseFloat(results[0].Lon, 64)
	position := Coordinates{Lat: lat, Lng: lng}
	if latErr != nil || lngErr != nil || !position.IsValid() {
		return Location{}, g.client.newUnavailableError("returned invalid coordinates")
	}
	return Location{Address: results[0].formatAddress(), Coordinates: position}, nil
}

type nominatimResult struct {
	// Error is a string for "no result". A refused request has an object here and fails to decode.
	Error       string `json:"error"`
	Lat         string `json:"lat"`
	Lon         string `json:"lon"`
	Name        string `json:"name"`
	DisplayName string `json:"display_name"`
	Address     struct {
		HouseNumber  string `json:"house_number"`
		Road         string `json:"road"`
		Hamlet       string `json:"hamlet"`
		Village      string `json:"village"`
		Town         string `json:"town"`
		City         string `json:"city"`
		Municipality string `json:"municipality"`
		County       string `json:"county"`
		Postcode     string `json:"postcode"`
	} `json:"address"`
}

// formatAddress returns "name, 12 Road, Town POSTCODE" with the parts that exist. DisplayName
// lists every administrative area up to the country, so it is only the fallback.
func (r nominatimResult) formatAddress() string {
	address := r.Address
	locality := cmp.Or(address.Village, address.Town, address.City, address.Hamlet, address.Municipality, address.County)

	var parts []string
	if r.Name != address.Road && r.Name != locality && r.Name != address.Postcode {
		parts = append(parts, r.Name)
	}
	if address.Road != "" {
		parts = append(parts, strings.TrimSpace(address.HouseNumber+" "+address.Road))
	}
	parts = append(parts, strings.TrimSpace(locality+" "+address.Postcode))
	parts = slices.DeleteFunc(parts, func(part string) bool { return part == "" })

	characters := []rune(cmp.Or(strings.Join(parts, ", "), r.DisplayName))
	return string(characters[:min(len(characters), maxAddressLength)])
}
