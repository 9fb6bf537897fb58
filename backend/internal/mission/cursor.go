package mission

import (
	"encoding/base64"
	"encoding/binary"

	"github.com/google/uuid"
)

// cursor is a position in a company's changes. It grants no access, so it needs no signature.
type cursor struct {
	Epoch uuid.UUID
	// ScopeID is the technician's ID, or the company's for a company-wide pull.
	ScopeID  uuid.UUID
	Sequence int64
	// CutoffMillis excludes missions closed earlier. It is zero once the first pull is complete.
	CutoffMillis int64
}

// maxCutoffMillis is the end of the year 9999, which keeps a cutoff in PostgreSQL's range.
const maxCutoffMillis = 253402300799999

func (c cursor) encode() string {
	data, _ := binary.Append(nil, binary.BigEndian, c) // A struct of fixed size always encodes.
	return base64.RawURLEncoding.EncodeToString(data)
}

func decodeCursor(encoded string) (cursor, bool) {
	var decoded cursor
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return cursor{}, false
	}
	byteCount, err := binary.Decode(data, binary.BigEndian, &decoded)
	isInRange := decoded.Sequence >= 0 && decoded.CutoffMillis >= 0 && decoded.CutoffMillis <= maxCutoffMillis
	return decoded, err == nil && byteCount == len(data) && isInRange
}
