// Command amptap-server runs and administers the Amptap server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `Usage:
  amptap-server serve
  amptap-server migrate [--force VERSION]
  amptap-server create-company --name NAME --lead-email EMAIL
  amptap-server create-invite --company-id ID --email EMAIL --role installer|lead

Settings are environment variables:
  every command   DATABASE_URL
  create-*        also PUBLIC_URL
  serve           also PUBLIC_URL, JWT_SECRET, SMTP_URL and MAIL_FROM;
                  optionally LISTEN_ADDRESS, CORS_ORIGINS and TRUSTED_PROXIES
`

var errUsage = errors.New("invalid arguments")

// invocation is what a command receives from the process.
type invocation struct {
	args        []string
	environment map[string]string
	stdout      io.Writer
	stderr      io.Writer
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)
	os.Exit(run(ctx, invocation{
		args:        os.Args[1:],
		environment: env.ToMap(os.Environ()),
		stdout:      os.Stdout,
		stderr:      os.Stderr,
	}))
}

// run returns the process's exit status.
func run(ctx context.Context, call invocation) int {
	err := dispatchCommand(ctx, call)
	switch {
	case err == nil:
		return 0
	case errors.Is(err, flag.ErrHelp):
		fmt.Fprint(call.stdout, usage)
		return 0
	case errors.Is(err, errUsage):
		fmt.Fprintf(call.stderr, "amptap-server: %v\n\n%s", err, usage)
		return 2
	default:
		fmt.Fprintf(call.stderr, "amptap-server: %v\n", err)
		return 1
	}
}

func dispatchCommand(ctx context.Context, call invocation) error {
	if len(call.args) == 0 {
		return fmt.Errorf("%w: a command is required", errUsage)
	}
	command := call.args[0]
	call.args = call.args[1:]
	switch command {
	case "serve":
		return runServe(ctx, call)
	case "migrate":
		return runMigrate(call)
	case "create-company":
		return runCreateCompany(ctx, call)
	case "create-invite":
		return runCreateInvite(ctx, call)
	case "help", "-h", "--help":
		return flag.ErrHelp
	default:
		return fmt.Errorf("%w: unknown command %q", errUsage, command)
	}
}

// parseFlags parses args into flags and checks that requiredNames have values.
func parseFlags(flags *flag.FlagSet, args []string, requiredNames ...string) error {
	flags.SetOutput(io.Discard) // run prints the error and the usage.
	if err := flags.Parse(args); err != nil {
		return fmt.Errorf("%w: %w", errUsage, err)
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("%w: unexpected argument %q", errUsage, flags.Arg(0))
	}
	for _, name := range requiredNames {
		if flags.Lookup(name).Value.String() == "" {
			return fmt.Errorf("%w: --%s is required", errUsage, name)
		}
	}
	return nil
}
