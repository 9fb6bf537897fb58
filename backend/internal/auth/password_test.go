package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/auth"
)

func TestHashPasswordLimitsBytesNotCharacters(t *testing.T) {
	_, err := auth.HashPassword(strings.Repeat("é", 37))

	assert.ErrorContains(t, err, "at most 72 bytes")
}

func TestHashPasswordRefusesShortPassword(t *testing.T) {
	_, err := auth.HashPassword("1234567")

	assert.ErrorContains(t, err, "at least 8 characters")
}

func TestIsPasswordCorrectRefusesBytesPastTheLimit(t *testing.T) {
	password := strings.Repeat("a", 72)
	hash, err := auth.HashPassword(password)
	require.NoError(t, err)

	assert.True(t, auth.IsPasswordCorrect(hash, password))
	assert.False(t, auth.IsPasswordCorrect(hash, password+"b"))
}
