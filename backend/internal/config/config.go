// Package config reads the server's settings from the environment.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"layby/internal/text"
)

const minJWTSecretBytes = 32

// Database holds the one setting that the operator's subcommands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `layby serve`.
type Config struct {
	Database
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	JWTSecret          string   `env:"JWT_SECRET,notEmpty"`
	StorageURL         string   `env:"STORAGE_URL,notEmpty"`
	SMTPURL            string   `env:"SMTP_URL,notEmpty"`
	MailFrom           string   `env:"MAIL_FROM,notEmpty"`
	PublicURL          string   `env:"PUBLIC_URL,notEmpty"`
	HTTPAddress        string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress     string   `env:"METRICS_ADDRESS"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	NominatimURL       string   `env:"NOMINATIM_URL"`
	OSRMURL            string   `env:"OSRM_URL"`
	CardTerminalURL    string   `env:"CARD_TERMINAL_URL"`
	CardTerminalAPIKey string   `env:"CARD_TERMINAL_API_KEY"`
}

// Load reads and checks the settings of `layby serve`.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; it needs at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	if !text.IsHTTPURL(config.PublicURL) {
		return Config{}, fmt.Errorf("PUBLIC_URL %q is not an http or https URL", config.PublicURL)
	}
	return config, nil
}

// LoadDatabase reads DATABASE_URL alone.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}
