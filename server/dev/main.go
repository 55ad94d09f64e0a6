// Command dev runs the API and the worker in one process, and needs only MySQL.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"treadle/server/dev/standin"
	"treadle/server/internal/account"
	"treadle/server/internal/app"
	"treadle/server/internal/config"
)

// mediaDirectory is relative to server/ and ignored by Git.
const mediaDirectory = "dev/data"

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and media directory, and remove both on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	run := runWithPersistentData
	if *isTemporary {
		run = runWithTemporaryData
	}
	err := run(ctx, standin.ReadEnvironment())
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithTemporaryData(ctx context.Context, environment map[string]string) error {
	services, cleanUp, err := standin.StartTemporary(ctx, environment)
	if err != nil {
		return err
	}
	return errors.Join(runServer(ctx, services), cleanUp())
}

func runWithPersistentData(ctx context.Context, environment map[string]string) error {
	if err := standin.PrepareDatabase(environment["DATABASE_URL"]); err != nil {
		return err
	}
	services, err := standin.Start(ctx, environment, mediaDirectory)
	if err != nil {
		return err
	}
	defer services.Close()
	return runServer(ctx, services)
}

func runServer(ctx context.Context, services *standin.Services) error {
	settings, err := config.Load(services.Environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(settings, logger, time.Now)
	if err != nil {
		return err
	}
	if err := loadDemoRewards(ctx, server.DB); err != nil {
		return errors.Join(err, server.Close())
	}
	mux := http.NewServeMux()
	mux.Handle("/", server.Handler)
	if services.Mailbox != nil {
		exposeMailbox(mux, services.Mailbox)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Worker.Run(ctx) })
	group.Go(func() error { return app.Serve(ctx, settings.ListenAddress(), mux, logger) })
	return errors.Join(group.Wait(), server.Close())
}

// exposeMailbox prints each e-mail, and serves GET /dev/mail?to=ADDRESS to loopback clients.
func exposeMailbox(mux *http.ServeMux, mailbox *standin.Mailbox) {
	mailbox.OnReceive(func(message standin.Message) error {
		fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
		return nil
	})
	mux.HandleFunc("GET /dev/mail", func(response http.ResponseWriter, request *http.Request) {
		client, err := netip.ParseAddrPort(request.RemoteAddr)
		if err != nil || !client.Addr().IsLoopback() {
			http.Error(response, "/dev/mail is served only to loopback clients", http.StatusForbidden)
			return
		}
		response.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(response).Encode(mailbox.ListMessages(account.NormalizeEmail(request.URL.Query().Get("to"))))
	})
}
