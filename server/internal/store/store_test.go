package store_test

import (
	"slices"
	"strings"
	"testing"

	"golang.org/x/sync/errgroup"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
	"oskastund/server/internal/store/storetest"
)

func TestOpenMigratesOneDatabaseFromSeveralProcessesAtOnce(t *testing.T) {
	databaseURL := storetest.CreateDatabase(t)
	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			database, err := store.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			defer database.Close()
			_, err = database.FindOrCreateUser(t.Context(), "anna@example.com", model.LocaleEnglish)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		t.Fatal(err)
	}
}

func TestParseDatabaseURLDecodesThePassword(t *testing.T) {
	driverConfig, err := store.ParseDatabaseURL("mysql://app:p%40ss%2Fword@db.example/gifts?tls=true")
	if err != nil {
		t.Fatal(err)
	}
	actual := []string{driverConfig.User, driverConfig.Passwd, driverConfig.Addr, driverConfig.DBName, driverConfig.TLSConfig}
	if expected := []string{"app", "p@ss/word", "db.example:3306", "gifts", "true"}; !slices.Equal(actual, expected) {
		t.Fatalf("got %q, expected %q", actual, expected)
	}
}

func TestParseDatabaseURLKeepsThePasswordOutOfItsError(t *testing.T) {
	_, err := store.ParseDatabaseURL("mysql://app:secret%zz@db.example/gifts")
	if err == nil || strings.Contains(err.Error(), "secret") {
		t.Fatalf("got %v, expected an error without the password", err)
	}
}

func TestOnListChangeReportsCommittedWritesOnly(t *testing.T) {
	database := storetest.Open(t)
	list := storetest.CreateList(t, database, model.GiftList{})
	var changedListIDs []string
	database.OnListChange(func(listID string) { changedListIDs = append(changedListIDs, listID) })

	storetest.CreateItem(t, database, list, model.Item{})
	if _, err := database.CreateItem(t.Context(), list.OwnerID, model.Item{ListID: list.ID}); err == nil {
		t.Fatal("CreateItem accepted an item without a name")
	}

	if !slices.Equal(changedListIDs, []string{list.ID}) {
		t.Fatalf("listener received %v, expected [%s]", changedListIDs, list.ID)
	}
}
