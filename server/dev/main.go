// Command dev runs the API and the worker in one process, and needs only MySQL.
package main

import (
	"context"
	"encoding/json"
	"errors"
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
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment := standin.ReadEnvironment()
	if err := standin.PrepareDatabase(environment["DATABASE_URL"]); err != nil {
		return err
	}
	services, err := standin.Start(ctx, environment, mediaDirectory)
	if err != nil {
		return err
	}
	defer services.Close()
	settings, err := config.Load(services.Environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(settings, logger, time.Now)
	if err != nil {
		return err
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
