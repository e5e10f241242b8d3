// Command server runs the production AkuHire server. docs/operation.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"akuhire/server/internal/app"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/sms"
)

// defaultMemoryLimitBytes keeps the process within 512 MB. Without a limit, the garbage collector
// lets the heap grow to twice the size of a decoded photo.
const defaultMemoryLimitBytes = 432 << 20

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		// pgx reports each address that it tried on a line of its own.
		fmt.Fprintln(os.Stderr, "akuhire:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return runServer(ctx, environment, output)
	}
	switch arguments[0] {
	case "send-test-sms":
		return sendTestSMS(ctx, environment, strings.Join(arguments[1:], " "), output)
	default:
		return errors.New("usage: server [send-test-sms PHONE]")
	}
}

func runServer(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	config, err := app.LoadConfig(environment)
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: config.LogLevel})))
	sender, err := sms.NewGateway(config.SMSGateway)
	if err != nil {
		return err
	}
	if environment["GOMEMLIMIT"] == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	return app.RunProcess(ctx, app.Dependencies{
		Config:     config,
		Clock:      clock.System{},
		Logger:     slog.Default(),
		Sender:     sender,
		Router:     routing.NewValhallaRouter(config.ValhallaURL),
		CodeLimits: auth.NewDefaultLimits(),
		RateLimits: ratelimit.NewDefaultLimits(),
	})
}
