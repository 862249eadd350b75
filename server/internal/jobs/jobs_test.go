package jobs

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/jpeg"
	"log/slog"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

const day = 24 * time.Hour

func createCleaner(t *testing.T) (Cleaner, *sqlx.DB) {
	t.Helper()
	databaseURL := storetest.CreateDatabase(t)
	library, err := media.NewLibrary(t.TempDir(), nil)
	if err != nil {
		t.Fatal(err)
	}
	cleaner := Cleaner{Store: storetest.OpenURL(t, databaseURL), Media: library, Logger: slog.New(slog.DiscardHandler)}
	return cleaner, storetest.Connect(t, databaseURL)
}

func saveImage(t *testing.T, library *media.Library) *string {
	t.Helper()
	var encoded bytes.Buffer
	encodeError := jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8)), nil)
	imageKey, err := library.SaveUpload(t.Context(), &encoded)
	if err := errors.Join(encodeError, err); err != nil {
		t.Fatal(err)
	}
	return &imageKey
}

func TestDeleteExpiredRowsKeepsEachRowForItsLifetime(t *testing.T) {
	cleaner, db := createCleaner(t)
	database, now := cleaner.Store, time.Now()
	list := storetest.CreateList(t, database, model.GiftList{})
	storetest.CreateInvite(t, database, list, storetest.NewEmail())
	_, sessionError := database.CreateSession(t.Context(), list.OwnerID)
	if err := errors.Join(
		sessionError,
		database.CreateSignInCode(t.Context(), storetest.NewEmail(), "mac", model.LocaleEnglish),
		database.SaveLinkPreview(t.Context(), model.LinkPreview{URL: "https://shop.example/1", Name: new("Teapot")}, now),
	); err != nil {
		t.Fatal(err)
	}

	for _, row := range []struct {
		table    string
		lifetime time.Duration
	}{{"sign_in_codes", 10 * time.Minute}, {"link_previews", day}, {"invites", 44 * day}, {"sessions", 400 * day}} {
		for expectedDeletedCount, age := range []time.Duration{row.lifetime - 5*time.Minute, row.lifetime + 5*time.Minute} {
			var deletedCount int
			err := errors.Join(cleaner.DeleteExpiredRows(t.Context(), now.Add(age)), db.Get(&deletedCount, `SELECT 1 - COUNT(*) FROM `+row.table))
			if err != nil || deletedCount != expectedDeletedCount {
				t.Errorf("%s after %s: %d rows deleted, %v; expected %d", row.table, age, deletedCount, err, expectedDeletedCount)
			}
		}
	}
}

func TestDeleteUnreferencedImagesKeepsEveryImageInUse(t *testing.T) {
	cleaner, db := createCleaner(t)
	database, library := cleaner.Store, cleaner.Media
	list := storetest.CreateList(t, database, model.GiftList{})
	item := storetest.CreateItem(t, database, list, model.Item{ImageKey: saveImage(t, library)})
	deletedItem := storetest.CreateItem(t, database, list, model.Item{ImageKey: saveImage(t, library)})
	preview := model.LinkPreview{URL: "https://shop.example/1", Name: new("Teapot"), ImageKey: saveImage(t, library)}
	ideaImageKey, unusedImageKey := saveImage(t, library), saveImage(t, library)
	db.MustExec(`INSERT INTO idea_overrides (url_hash, url, image_key, refreshed_at) VALUES ('', '', ?, UTC_TIMESTAMP())`, ideaImageKey)

	if err := errors.Join(
		database.SaveLinkPreview(t.Context(), preview, time.Now()),
		database.DeleteItem(t.Context(), list.ID, deletedItem.ID, list.OwnerID),
		cleaner.DeleteUnreferencedImages(t.Context(), time.Now().Add(31*day)),
	); err != nil {
		t.Fatal(err)
	}

	for _, example := range []struct {
		name     string
		imageKey *string
		isKept   bool
	}{
		{"item", item.ImageKey, true},
		{"link preview", preview.ImageKey, true},
		{"idea", ideaImageKey, true},
		{"deleted item, which its guests still see", deletedItem.ImageKey, true},
		{"unused", unusedImageKey, false},
	} {
		if exists, err := library.Exists(*example.imageKey); err != nil || exists != example.isKept {
			t.Errorf("%s image: exists = %t, %v; expected %t", example.name, exists, err, example.isKept)
		}
	}
}

func TestRunAcceptsItsSchedulesAndStopsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	if err := (Cleaner{Logger: slog.New(slog.DiscardHandler)}).Run(ctx); err != nil {
		t.Fatal(err)
	}
}
