package mission

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"layby/internal/company"
	"layby/internal/problem"
	"layby/internal/text"
)

// Input holds the details of a new mission.
type Input struct {
	Reference   string                       `json:"reference"`
	Type        Type                         `json:"type"`
	Member      Member                       `json:"member"`
	Vehicle     Vehicle                      `json:"vehicle"`
	Pickup      Pickup                       `json:"pickup"`
	Destination *Destination                 `json:"destination"`
	Notes       string                       `json:"notes"`
	CreatedAt   *time.Time                   `json:"createdAt"`
	AssigneeID  nullable.Nullable[uuid.UUID] `json:"assigneeId"`
	// RepairMissionID is checked by Store.CheckRepairLink.
	RepairMissionID *uuid.UUID `json:"repairMissionId"`
}

// Origin says who creates a mission, and for whom.
type Origin struct {
	Source Source
	// Status is StatusAssigned, or StatusAccepted when the creator takes the mission.
	Status Status
	// Creator is nil for the platform.
	Creator *company.User
	// Assignee is nil for an unassigned mission.
	Assignee *company.User
	EventID  uuid.UUID
}

// Create validates and normalises input, and sets c.Mission with its `created` event.
func (c *Change) Create(input Input, origin Origin) error {
	m := &Mission{
		ID:              c.missionID,
		CompanyID:       c.companyID,
		Reference:       text.NormalizeLine(input.Reference),
		Source:          origin.Source,
		Type:            input.Type,
		Status:          origin.Status,
		RepairMissionID: input.RepairMissionID,
		Member:          input.Member,
		Vehicle:         input.Vehicle,
		Pickup:          input.Pickup,
		Destination:     input.Destination,
		Notes:           input.Notes,
		TypeData:        map[string]any{},
		CreatedAt:       c.Now,
		Version:         initialVersion,
		Media:           []Media{},
		Documents:       []Document{},
		Payments:        []Payment{},
		Transfers:       []Transfer{},
		holderIDs:       []uuid.UUID{},
		fieldVersions:   map[string]int{},
	}
	if err := m.normalizeDetails(); err != nil {
		return err
	}
	if input.CreatedAt != nil {
		m.CreatedAt = input.CreatedAt.UTC()
	}

	event := c.NewEvent(origin.Creator)
	event.ID, event.Type, event.ToStatus, event.At = origin.EventID, EventCreated, &origin.Status, m.CreatedAt
	m.CreatedBy = event.UserID
	if origin.Assignee != nil {
		m.SetAssignee(*origin.Assignee)
		if origin.Status == StatusAssigned {
			event.TargetName = origin.Assignee.DisplayName
		}
	}
	m.AssignmentVersion = 1
	m.Events = []Event{event}
	c.Mission = m
	return nil
}

// normalizeDetails replaces the details with their normal form and checks the required ones. It
// writes through no pointer, so it is safe on a shallow copy.
func (m *Mission) normalizeDetails() error {
	var fields problem.FieldErrors
	m.Reference = text.RequireLine(m.Reference, "reference", &fields)
	m.Member = Member{
		Name:  text.RequireLine(m.Member.Name, "member.name", &fields),
		Phone: text.NormalizeLine(m.Member.Phone),
		Email: text.NormalizeOptionalEmail(m.Member.Email, "member.email", &fields),
	}
	m.Vehicle = Vehicle{
		Plate: text.RequireLine(text.NormalizePlate(m.Vehicle.Plate), "vehicle.plate", &fields),
		Make:  text.NormalizeLine(m.Vehicle.Make),
		Model: text.NormalizeLine(m.Vehicle.Model),
		VIN:   normalizeVIN(m.Vehicle.VIN),
	}

	m.Pickup.Address = text.NormalizeLine(m.Pickup.Address)
	checkCoordinates(m.Pickup.Lat, m.Pickup.Lng, "pickup", &fields)
	if m.Pickup.Address == "" && m.Pickup.Lat == nil {
		fields.Add("pickup.address", "is required without a position")
	}

	switch {
	case m.Type == TypeRepair:
		m.Destination = nil
	case m.Destination == nil:
		fields.Add("destination.garageName", "is required")
	default:
		checkCoordinates(m.Destination.Lat, m.Destination.Lng, "destination", &fields)
		m.Destination = &Destination{
			GarageName: text.RequireLine(m.Destination.GarageName, "destination.garageName", &fields),
			Address:    text.NormalizeLine(m.Destination.Address),
			Lat:        m.Destination.Lat,
			Lng:        m.Destination.Lng,
			Email:      text.NormalizeOptionalEmail(m.Destination.Email, "destination.email", &fields),
		}
	}
	return fields.Err()
}

func normalizeVIN(input *string) *string {
	if input == nil || text.NormalizeLine(*input) == "" {
		return nil
	}
	return new(text.NormalizePlate(*input))
}

func checkCoordinates(lat, lng *float64, parent string, fields *problem.FieldErrors) {
	if lat == nil && lng != nil {
		fields.Add(parent+".lat", "is required with lng")
	}
	if lat != nil && lng == nil {
		fields.Add(parent+".lng", "is required with lat")
	}
}
