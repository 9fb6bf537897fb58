package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec is pgx's codec, extended to the types of github.com/google/uuid. Without it pgx treats
// each as a driver.Valuer: it formats the text, fails to send that as binary, and parses it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if converted, ok := toPostgresUUID(value); ok {
		return uuidEncodePlan{next: c.UUIDCodec.PlanEncode(types, oid, format, converted)}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	converted, _ := toPostgresUUID(value)
	return p.next.Encode(converted, buffer)
}

func toPostgresUUID(value any) (converted pgtype.UUID, ok bool) {
	switch id := value.(type) {
	case uuid.UUID:
		return pgtype.UUID{Bytes: id, Valid: true}, true
	case uuid.NullUUID:
		return pgtype.UUID{Bytes: id.UUID, Valid: id.Valid}, true
	default:
		return pgtype.UUID{}, false
	}
}
