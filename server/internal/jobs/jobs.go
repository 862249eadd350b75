// Package jobs runs the scheduled clean-ups. Each is idempotent, so every server runs all of them.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/media"
	"oskastund/server/internal/store"
)

// Cleaner deletes the data that has expired.
type Cleaner struct {
	Store  *store.Store
	Media  *media.Library
	Logger *slog.Logger
}

// Run runs the clean-ups on their schedule, in UTC, until ctx ends.
func (c Cleaner) Run(ctx context.Context) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(c.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithLogger(cronLogger),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	jobs := []struct {
		name     string
		schedule string
		run      func(context.Context, time.Time) error
	}{
		{"delete expired rows", "17 * * * *", c.DeleteExpiredRows},
		{"delete unreferenced images", "43 4 * * *", c.DeleteUnreferencedImages},
	}
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx, time.Now()); err != nil {
				c.Logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// DeleteExpiredRows deletes sign-in codes, sessions, invites, password attempts and cached link previews.
func (c Cleaner) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	return errors.Join(
		c.Store.DeleteExpiredSignInCodes(ctx, now),
		c.Store.DeleteExpiredSessions(ctx, now),
		c.Store.DeleteOldInvites(ctx, now),
		c.Store.DeleteExpiredPasswordAttempts(ctx),
		c.Store.DeleteLinkPreviewsFetchedBefore(ctx, now.Add(-linkpreview.CacheLifetime)),
	)
}

// DeleteUnreferencedImages deletes the images that nothing has referenced for media.UnreferencedRetention.
func (c Cleaner) DeleteUnreferencedImages(ctx context.Context, now time.Time) error {
	referencedKeys, err := c.Store.FindReferencedImageKeys(ctx)
	if err != nil {
		return err
	}
	deletedCount, err := c.Media.DeleteUnreferenced(ctx, referencedKeys, now)
	c.Logger.Info("deleted unreferenced images", "deleted_count", deletedCount)
	return err
}
