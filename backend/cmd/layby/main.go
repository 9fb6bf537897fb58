// Command layby runs the Layby server and its operator tasks.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/config"
	"layby/internal/postgres"
)

// invocation is one run of a subcommand.
type invocation struct {
	flags     *flag.FlagSet
	arguments []string
	stdin     io.Reader
	stdout    io.Writer
}

type subcommand struct {
	name    string
	summary string
	run     func(context.Context, invocation) error
}

var subcommands = []subcommand{
	{"serve", "Run the API, the WebSocket and the background jobs", runServe},
	{"migrate", "Apply database migrations", runMigrate},
	{"company create", "Create a company and print its platform API key", runCompanyCreate},
	{"company update", "Rotate a company's API key or set its webhook", runCompanyUpdate},
	{"user create", "Create a user; the password is read from standard input", runUserCreate},
	{"user update", "Set a user's card terminal", runUserUpdate},
	{"restore finalize", "Prepare a restored database; run it before serving", runRestoreFinalize},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)

	err := run(ctx, os.Args[1:], os.Stdin, os.Stdout)
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "layby:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, stdin io.Reader, stdout io.Writer) error {
	for _, command := range subcommands {
		words := strings.Fields(command.name)
		if len(arguments) >= len(words) && slices.Equal(arguments[:len(words)], words) {
			flags := flag.NewFlagSet("layby "+command.name, flag.ContinueOnError)
			return command.run(ctx, invocation{flags: flags, arguments: arguments[len(words):], stdin: stdin, stdout: stdout})
		}
	}
	if len(arguments) == 1 && slices.Contains([]string{"help", "-h", "--help"}, arguments[0]) {
		_, err := fmt.Fprintln(stdout, formatUsage())
		return err
	}
	return fmt.Errorf("missing or unknown subcommand\n\n%s", formatUsage())
}

func formatUsage() string {
	lines := []string{"Usage: layby SUBCOMMAND [--help] [flags]", ""}
	for _, command := range subcommands {
		lines = append(lines, fmt.Sprintf("  %-18s%s", command.name, command.summary))
	}
	return strings.Join(lines, "\n")
}

// parseFlags parses the arguments and fails when one of requiredNames is absent.
func (i invocation) parseFlags(requiredNames ...string) error {
	if err := i.flags.Parse(i.arguments); err != nil {
		return err
	}
	if i.flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q", i.flags.Arg(0))
	}
	for _, name := range requiredNames {
		if !i.hasFlag(name) {
			return fmt.Errorf("--%s is required", name)
		}
	}
	return nil
}

func (i invocation) hasFlag(name string) bool {
	isSet := false
	i.flags.Visit(func(visited *flag.Flag) { isSet = isSet || visited.Name == name })
	return isSet
}

func (i invocation) printJSON(result map[string]any) error {
	return json.NewEncoder(i.stdout).Encode(result)
}

// openDatabase connects to DATABASE_URL, whatever the state of its schema.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, settings.DatabaseURL)
}

// openMigratedDatabase is openDatabase for commands that refuse an out-of-date schema.
func openMigratedDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	pool, err := openDatabase(ctx)
	if err != nil {
		return nil, err
	}
	if err := postgres.CheckSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}
