package main

import (
	"context"
	"fmt"
	"os"

	"oskastund/server/internal/catalog"
	"oskastund/server/internal/config"
	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/media"
	"oskastund/server/internal/store"
)

func runRefreshIdeas(ctx context.Context, arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("refresh-ideas reads DATABASE_URL and MEDIA_DIRECTORY from the environment and takes no arguments, got %q", arguments)
	}
	settings, err := config.LoadStorage(os.Environ())
	if err != nil {
		return err
	}
	// A directory that no server has created would receive images that no server can serve.
	if _, err := os.Stat(settings.MediaDirectory); err != nil {
		return fmt.Errorf("set MEDIA_DIRECTORY to the directory that the servers use: %w", err)
	}
	library, err := media.NewLibrary(settings.MediaDirectory, catalog.Illustrations())
	if err != nil {
		return fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	giftCatalog, err := catalog.New(database)
	if err != nil {
		return err
	}
	return giftCatalog.RefreshIdeas(ctx, linkpreview.NewFetcher(library, settings.LinkFetchAllowedCIDRs), os.Stdout)
}
