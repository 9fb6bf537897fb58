package mission

import (
	"maps"
	"slices"

	"github.com/oapi-codegen/nullable"

	"layby/internal/problem"
)

// initialVersion is the version of a new mission, and of each field that was never patched.
const initialVersion = 1

// MemberPatch holds the changed fields of a Member.
type MemberPatch struct {
	Name  *string                   `json:"name,omitempty"`
	Phone nullable.Nullable[string] `json:"phone,omitempty"`
	Email nullable.Nullable[string] `json:"email,omitempty"`
}

// VehiclePatch holds the changed fields of a Vehicle.
type VehiclePatch struct {
	Plate *string                   `json:"plate,omitempty"`
	Make  nullable.Nullable[string] `json:"make,omitempty"`
	Model nullable.Nullable[string] `json:"model,omitempty"`
	VIN   nullable.Nullable[string] `json:"vin,omitempty"`
}

// Patch holds the changed fields of a mission. Pickup and Destination are one field each.
type Patch struct {
	Member      MemberPatch                    `json:"member,omitzero"`
	Vehicle     VehiclePatch                   `json:"vehicle,omitzero"`
	Pickup      *Pickup                        `json:"pickup,omitempty"`
	Destination nullable.Nullable[Destination] `json:"destination,omitempty"`
	Notes       nullable.Nullable[string]      `json:"notes,omitempty"`
	TypeData    map[string]any                 `json:"typeData,omitempty"`
}

// ApplyPatch writes each field whose stored version is below version, and returns the paths of the
// others. An edit made on the server passes m.Version + 1. On error the mission is unchanged.
func (m *Mission) ApplyPatch(patch Patch, version int) (supersededFields []string, err error) {
	patched := *m
	patched.TypeData = maps.Clone(m.TypeData)
	merger := &fieldMerger{version: version, fieldVersions: maps.Clone(m.fieldVersions)}

	mergeField(merger, "member.name", &patched.Member.Name, patch.Member.Name)
	mergeTextField(merger, "member.phone", &patched.Member.Phone, patch.Member.Phone)
	mergeTextField(merger, "member.email", &patched.Member.Email, patch.Member.Email)
	mergeField(merger, "vehicle.plate", &patched.Vehicle.Plate, patch.Vehicle.Plate)
	mergeTextField(merger, "vehicle.make", &patched.Vehicle.Make, patch.Vehicle.Make)
	mergeTextField(merger, "vehicle.model", &patched.Vehicle.Model, patch.Vehicle.Model)
	mergeNullableField(merger, "vehicle.vin", &patched.Vehicle.VIN, patch.Vehicle.VIN)
	mergeField(merger, "pickup", &patched.Pickup, patch.Pickup)
	mergeNullableField(merger, "destination", &patched.Destination, patch.Destination)
	mergeTextField(merger, "notes", &patched.Notes, patch.Notes)
	for _, name := range slices.Sorted(maps.Keys(patch.TypeData)) {
		if !slices.ContainsFunc(stepFieldsByType[m.Type], func(field stepField) bool { return field.name == name }) {
			return nil, problem.NewInvalidField("typeData."+name, "is not a field of a %s mission", m.Type)
		}
		if merger.claimField("typeData." + name) {
			patched.TypeData[name] = patch.TypeData[name]
		}
	}
	if err := patched.normalizeDetails(); err != nil {
		return nil, err
	}

	patched.fieldVersions = merger.fieldVersions
	patched.Version = max(m.Version+1, version)
	*m = patched
	return merger.supersededFields, nil
}

type fieldMerger struct {
	version          int
	fieldVersions    map[string]int
	supersededFields []string
}

// claimField reports whether the patch wins the field. On a tie the stored value stays.
func (f *fieldMerger) claimField(path string) bool {
	if f.version <= max(f.fieldVersions[path], initialVersion) {
		f.supersededFields = append(f.supersededFields, path)
		return false
	}
	f.fieldVersions[path] = f.version
	return true
}

func mergeField[T any](merger *fieldMerger, path string, target, value *T) {
	if value != nil && merger.claimField(path) {
		*target = *value
	}
}

func mergeNullableField[T any](merger *fieldMerger, path string, target **T, value nullable.Nullable[T]) {
	if !value.IsSpecified() || !merger.claimField(path) {
		return
	}
	*target = nil
	if !value.IsNull() {
		*target = new(value.MustGet())
	}
}

// mergeTextField stores null as an empty string.
func mergeTextField(merger *fieldMerger, path string, target *string, value nullable.Nullable[string]) {
	if value.IsSpecified() && merger.claimField(path) {
		*target, _ = value.Get()
	}
}
