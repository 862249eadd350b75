package storetest

import (
	"cmp"
	"testing"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

// NewEmail returns an address that no other test uses.
func NewEmail() string { return model.NewID() + "@example.com" }

// CreateUser stores an English-speaking account with a unique address.
func CreateUser(t testing.TB, database *store.Store) model.User {
	t.Helper()
	user, err := database.FindOrCreateUser(t.Context(), NewEmail(), model.LocaleEnglish)
	if err != nil {
		t.Fatalf("create user fixture: %v", err)
	}
	return user
}

// CreateList stores list with defaults for its zero required fields, a new owner included.
func CreateList(t testing.TB, database *store.Store, list model.GiftList) model.GiftList {
	t.Helper()
	if list.OwnerID == "" {
		list.OwnerID = CreateUser(t, database).ID
	}
	list.ID = cmp.Or(list.ID, model.NewID())
	list.Title = cmp.Or(list.Title, "Anna & Jón")
	list.Occasion = cmp.Or(list.Occasion, model.OccasionWedding)
	list.Theme = cmp.Or(list.Theme, model.ThemeElegant)
	list.GuestLocale = cmp.Or(list.GuestLocale, model.LocaleEnglish)
	list.Status = cmp.Or(list.Status, model.ListActive)
	if err := database.CreateList(t.Context(), list); err != nil {
		t.Fatalf("create list fixture: %v", err)
	}
	stored, err := database.FindMemberList(t.Context(), list.ID, list.OwnerID)
	if err != nil {
		t.Fatalf("read list fixture: %v", err)
	}
	return stored.GiftList
}

// CreateItem appends item to list with defaults for its zero required fields.
func CreateItem(t testing.TB, database *store.Store, list model.GiftList, item model.Item) model.Item {
	t.Helper()
	item.ListID = list.ID
	item.ID = cmp.Or(item.ID, model.NewID())
	item.Name = cmp.Or(item.Name, "Teapot")
	item.Quantity = cmp.Or(item.Quantity, 1)
	item.Source = cmp.Or(item.Source, model.SourceManual)
	stored, err := database.CreateItem(t.Context(), list.OwnerID, item)
	if err != nil {
		t.Fatalf("create item fixture: %v", err)
	}
	return stored
}

// CreateInvite stores a pending invite from the owner of list to email.
func CreateInvite(t testing.TB, database *store.Store, list model.GiftList, email string) model.InviteDetail {
	t.Helper()
	invite, _, err := database.CreateInvite(t.Context(), list.ID, list.OwnerID, email)
	if err != nil {
		t.Fatalf("create invite fixture: %v", err)
	}
	return invite
}

// AddCoManager makes user a co-manager of list.
func AddCoManager(t testing.TB, database *store.Store, list model.GiftList, user model.User) {
	t.Helper()
	if _, err := database.AcceptInvite(t.Context(), CreateInvite(t, database, list, user.Email).Token, user); err != nil {
		t.Fatalf("accept invite fixture: %v", err)
	}
}
