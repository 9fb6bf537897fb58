package main

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/company"
	"layby/internal/mail/mailtest"
	"layby/internal/testdb"
)

const typedPassword = "correct horse battery\n"

func setEnvironment(t *testing.T, databaseURL string) {
	for name, value := range map[string]string{
		"DATABASE_URL": databaseURL,
		"REDIS_URL":    testdb.GetRedisURL(),
		"JWT_SECRET":   strings.Repeat("s", 32),
		"STORAGE_URL":  "file://" + t.TempDir(),
		"SMTP_URL":     mailtest.NewServer(t).URL,
		"MAIL_FROM":    "layby@example.com",
		"PUBLIC_URL":   "https://layby.example.com",
		"HTTP_ADDRESS": "127.0.0.1:0",
	} {
		t.Setenv(name, value)
	}
}

func tryCommand(t *testing.T, commandLine string) ([]byte, error) {
	var stdout bytes.Buffer
	err := run(t.Context(), strings.Fields(commandLine), strings.NewReader(typedPassword), &stdout)
	return stdout.Bytes(), err
}

func runCommand(t *testing.T, commandLine string) map[string]any {
	t.Helper()
	output, err := tryCommand(t, commandLine)
	require.NoError(t, err)
	var result map[string]any
	require.NoError(t, json.Unmarshal(output, &result))
	return result
}

func TestOperatorCommands(t *testing.T) {
	databaseURL := testdb.Create(t)
	setEnvironment(t, databaseURL)
	companies := company.NewStore(testdb.Open(t, databaseURL), true)
	created := runCommand(t, "company create --name Northway --currency gbp --platform-email Desk@Example.com")
	companyID, firstKey := created["id"].(string), created["platformApiKey"].(string)
	formatUserCreate := func(email string) string {
		return "user create --company-id " + companyID + " --name Alex --role admin --email " + email
	}

	t.Run("creates a company with every module on", func(t *testing.T) {
		actual, err := companies.GetCompanyByPlatformKey(t.Context(), firstKey)

		require.NoError(t, err)
		assert.Equal(t, company.Modules{Payments: true, Dispatch: true, Sketches: true, PaperForm: true}, actual.Modules)
		assert.Equal(t, "desk@example.com", actual.PlatformEmail)
	})

	t.Run("invalidates the previous key on rotation", func(t *testing.T) {
		key := runCommand(t, "company update --rotate-api-key --id "+companyID)["platformApiKey"].(string)

		_, err := companies.GetCompanyByPlatformKey(t.Context(), key)
		require.NoError(t, err)
		_, err = companies.GetCompanyByPlatformKey(t.Context(), firstKey)
		assert.Error(t, err)
	})

	t.Run("prints the webhook's secret", func(t *testing.T) {
		result := runCommand(t, "company update --webhook-url https://example.com/hook --id "+companyID)

		assert.Regexp(t, `^whsec_.{44}$`, result["webhookSecret"])
	})

	t.Run("gives a terminal to one user only", func(t *testing.T) {
		firstID := runCommand(t, formatUserCreate("first@example.com"))["id"].(string)
		secondID := runCommand(t, formatUserCreate("second@example.com"))["id"].(string)
		runCommand(t, "user update --card-terminal-id T100 --id "+firstID)

		_, err := tryCommand(t, "user update --card-terminal-id T100 --id "+secondID)

		assert.ErrorContains(t, err, "assigned to another user")
	})

	t.Run("changes the epoch after a restore", func(t *testing.T) {
		previousEpoch := runCommand(t, "restore finalize")["epoch"]

		assert.NotEqual(t, previousEpoch, runCommand(t, "restore finalize")["epoch"])
	})

	t.Run("names the cause of a refusal", func(t *testing.T) {
		runCommand(t, formatUserCreate("taken@example.com"))
		for commandLine, expected := range map[string]string{
			"company create --name Northway":                                  "--currency is required",
			"company create --name N --currency ZZZ --platform-email a@b.com": "ISO 4217",
			"company update --rotate-api-key --id " + uuid.NewString():        "company not found",
			formatUserCreate("TAKEN@example.com"):                             "already has an account",
			"serv":                                                            "unknown subcommand",
		} {
			_, err := tryCommand(t, commandLine)

			assert.ErrorContains(t, err, expected)
		}
	})
}

func TestServeRefusesOutOfDateSchema(t *testing.T) {
	setEnvironment(t, testdb.CreateEmpty(t))

	_, err := tryCommand(t, "serve")

	assert.ErrorContains(t, err, "run `layby migrate`")
}

func TestServeRefusesShortSecret(t *testing.T) {
	setEnvironment(t, testdb.CreateEmpty(t))
	t.Setenv("JWT_SECRET", "short")

	_, err := tryCommand(t, "serve")

	assert.ErrorContains(t, err, "JWT_SECRET")
}

func TestMigrateCanBeRepeated(t *testing.T) {
	setEnvironment(t, testdb.CreateEmpty(t))

	for range 2 {
		_, err := tryCommand(t, "migrate")
		require.NoError(t, err)
	}
}

// closeSignalListener reports when the server stops accepting connections.
type closeSignalListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignalListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsRunningRequestFinish(t *testing.T) {
	socket, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignalListener{Listener: socket, closed: make(chan struct{})}
	ctx, shutDown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		shutDown()
		<-listener.closed
		w.WriteHeader(http.StatusNoContent)
	})
	serveResult := make(chan error)
	go func() { serveResult <- serveHTTP(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+socket.Addr().String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
