package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"golang.org/x/sync/errgroup"

	"oskastund/server/internal/api"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/catalog"
	"oskastund/server/internal/clientip"
	"oskastund/server/internal/config"
	"oskastund/server/internal/guest"
	"oskastund/server/internal/httpserver"
	"oskastund/server/internal/jobs"
	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/mail"
	"oskastund/server/internal/media"
	"oskastund/server/internal/store"
)

func runServe(ctx context.Context, arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("serve reads its settings from the environment and takes no arguments, got %q", arguments)
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	library, err := media.NewLibrary(settings.MediaDirectory, catalog.Illustrations())
	if err != nil {
		return fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	apiServer, guestServer, err := createServers(settings, database, library, logger)
	if err != nil {
		return err
	}
	router := httpserver.NewRouter(httpserver.RouterOptions{
		API: apiServer, Guest: guestServer, Store: database, AppLinks: settings.AppLinks, Logger: logger,
	})
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())

	// The end of ctx also closes the guests' event streams, which the HTTP shutdown would otherwise wait for.
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, listener, router, logger) })
	group.Go(func() error { return jobs.Cleaner{Store: database, Media: library, Logger: logger}.Run(ctx) })
	guestServer.Run(ctx)
	return group.Wait()
}

func createServers(settings config.Config, database *store.Store, library *media.Library, logger *slog.Logger) (*api.Server, *guest.Server, error) {
	signer := auth.NewSigner(settings.SessionSecret)
	clientIP := clientip.Resolver{TrustedProxies: settings.TrustedProxyCIDRs}
	mailSender, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return nil, nil, err
	}
	giftCatalog, err := catalog.New(database)
	if err != nil {
		return nil, nil, err
	}
	apiServer, err := api.NewServer(api.Options{
		Store:        database,
		Signer:       signer,
		Mail:         mailSender,
		Media:        library,
		LinkPreviews: linkpreview.NewService(linkpreview.NewFetcher(library, settings.LinkFetchAllowedCIDRs), database, logger),
		Catalog:      giftCatalog,
		ClientIP:     clientIP,
		Logger:       logger,
		PublicURL:    settings.PublicURL,
	})
	if err != nil {
		return nil, nil, err
	}
	guestServer := guest.NewServer(guest.Options{
		Store: database, Signer: signer, ClientIP: clientIP, Logger: logger, PublicURL: settings.PublicURL,
	})
	return apiServer, guestServer, nil
}
