package mission

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func FuzzDecodeCursor(f *testing.F) {
	f.Add(cursor{Epoch: uuid.New(), ScopeID: uuid.New(), Sequence: 42, CutoffMillis: 1_800_000_000_000}.encode())
	f.Add(cursor{Sequence: -1}.encode())
	f.Add(cursor{CutoffMillis: maxCutoffMillis + 1}.encode())
	f.Add("2027-01-10T09:00:00Z")

	f.Fuzz(func(t *testing.T, encoded string) {
		decoded, isValid := decodeCursor(encoded)
		if !isValid {
			return
		}
		require.GreaterOrEqual(t, decoded.Sequence, int64(0))
		require.LessOrEqual(t, decoded.CutoffMillis, int64(maxCutoffMillis))

		actual, isValid := decodeCursor(decoded.encode())
		require.True(t, isValid)
		require.Equal(t, decoded, actual)
	})
}
