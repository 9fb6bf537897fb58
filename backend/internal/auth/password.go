package auth

import (
	"crypto/rand"
	"fmt"
	"sync"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"layby/internal/problem"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72
)

// getDecoyHash gives an unknown address the same bcrypt cost as a known one.
var getDecoyHash = sync.OnceValues(func() (string, error) { return HashPassword(rand.Text()) })

// HashPassword checks a new password, reporting faults on the field "password", and hashes it.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", problem.NewInvalidField("password", "must have at least %d characters", minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return "", problem.NewInvalidField("password", "must have at most %d bytes", maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// IsPasswordCorrect compares password with hash. bcrypt alone would ignore bytes past the limit.
func IsPasswordCorrect(hash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}
