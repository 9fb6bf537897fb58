package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/testdb"
)

func TestUUIDParametersKeepTheirValue(t *testing.T) {
	t.Parallel()
	pool, id := testdb.New(t), uuid.New()
	for _, testCase := range []struct {
		parameter any
		expected  string
	}{
		{id, id.String()},
		{&id, id.String()},
		{uuid.Nil, uuid.Nil.String()},
		{uuid.NullUUID{UUID: id, Valid: true}, id.String()},
		{uuid.NullUUID{}, "null"},
		{(*uuid.UUID)(nil), "null"},
	} {
		var actual string
		err := pool.QueryRow(t.Context(), `SELECT coalesce($1::uuid::text, 'null')`, testCase.parameter).Scan(&actual)

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual)
	}
}
