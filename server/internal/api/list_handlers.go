package api

import (
	"cmp"
	"context"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/model"
)

// GetLists returns the caller's lists without their items.
func (s *Server) GetLists(ctx context.Context, _ openapi.GetListsRequestObject) (openapi.GetListsResponseObject, error) {
	lists, err := s.Store.FindMemberLists(ctx, getUserID(ctx))
	return openapi.GetLists200JSONResponse{Lists: mapSlice(lists, s.toListResponse)}, err
}

// GetList returns a list with its items.
func (s *Server) GetList(ctx context.Context, request openapi.GetListRequestObject) (openapi.GetListResponseObject, error) {
	detail, err := s.loadListDetail(ctx, request.ListID)
	return openapi.GetList200JSONResponse{GiftListDetailJSONResponse: detail}, err
}

// CreateList creates a list that the caller owns.
func (s *Server) CreateList(ctx context.Context, request openapi.CreateListRequestObject) (openapi.CreateListResponseObject, error) {
	body := request.Body
	eventDate, err := model.ParseEventDate(toPointer(body.EventDate))
	if err != nil {
		return nil, err
	}
	passwordHash, err := hashOptionalPassword(ctx, toPointer(body.Password))
	if err != nil {
		return nil, err
	}
	list := model.GiftList{
		ID:            cmp.Or(model.NormalizeID(toText(body.ID)), model.NewID()),
		OwnerID:       getUserID(ctx),
		Title:         body.Title,
		Greeting:      toPointer(body.Greeting),
		Occasion:      model.Occasion(body.Occasion),
		EventDate:     eventDate,
		Theme:         model.Theme(body.Theme),
		GuestLocale:   model.Locale(body.GuestLocale),
		PasswordHash:  passwordHash,
		BankAccount:   toPointer(body.BankAccount),
		BankKennitala: toPointer(body.BankKennitala),
		BankNote:      toPointer(body.BankNote),
		Status:        model.ListActive,
	}
	if err := s.Store.CreateList(ctx, list); err != nil {
		return nil, err
	}
	detail, err := s.loadListDetail(ctx, list.ID)
	return openapi.CreateList201JSONResponse{GiftListDetailJSONResponse: detail}, err
}

// UpdateList changes the given fields of a list.
func (s *Server) UpdateList(ctx context.Context, request openapi.UpdateListRequestObject) (openapi.UpdateListResponseObject, error) {
	patch := request.Body
	eventDate, err := model.ParseEventDate(toPointer(patch.EventDate))
	if err != nil {
		return nil, err
	}
	passwordHash, err := hashOptionalPassword(ctx, toPointer(patch.Password))
	if err != nil {
		return nil, err
	}
	err = s.Store.UpdateList(ctx, request.ListID, getUserID(ctx), func(list *model.GiftList) {
		assignIfPresent(&list.Title, patch.Title)
		assignIfPresent(&list.Occasion, (*model.Occasion)(patch.Occasion))
		assignIfPresent(&list.Theme, (*model.Theme)(patch.Theme))
		assignIfPresent(&list.GuestLocale, (*model.Locale)(patch.GuestLocale))
		assignIfPresent(&list.Status, (*model.ListStatus)(patch.Status))
		assignIfSpecified(&list.Greeting, patch.Greeting)
		assignIfSpecified(&list.BankAccount, patch.BankAccount)
		assignIfSpecified(&list.BankKennitala, patch.BankKennitala)
		assignIfSpecified(&list.BankNote, patch.BankNote)
		if patch.EventDate.IsSpecified() {
			list.EventDate = eventDate
		}
		if patch.Password.IsSpecified() {
			list.PasswordHash = passwordHash
		}
	})
	if err != nil {
		return nil, err
	}
	detail, err := s.loadListDetail(ctx, request.ListID)
	return openapi.UpdateList200JSONResponse{GiftListDetailJSONResponse: detail}, err
}

// DeleteList deletes a list that the caller owns.
func (s *Server) DeleteList(ctx context.Context, request openapi.DeleteListRequestObject) (openapi.DeleteListResponseObject, error) {
	return openapi.DeleteList204Response{}, s.Store.DeleteList(ctx, request.ListID, getUserID(ctx))
}

// DuplicateList creates a copy that the caller owns.
func (s *Server) DuplicateList(ctx context.Context, request openapi.DuplicateListRequestObject) (openapi.DuplicateListResponseObject, error) {
	copyID, err := s.Store.DuplicateList(ctx, request.ListID, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	detail, err := s.loadListDetail(ctx, copyID)
	return openapi.DuplicateList201JSONResponse{GiftListDetailJSONResponse: detail}, err
}

func (s *Server) loadListDetail(ctx context.Context, listID string) (openapi.GiftListDetailJSONResponse, error) {
	detail, err := s.Store.FindMemberListDetail(ctx, listID, getUserID(ctx))
	return openapi.GiftListDetailJSONResponse(s.toListDetailResponse(detail)), err
}

func hashOptionalPassword(ctx context.Context, password *string) (*string, error) {
	if password == nil {
		return nil, nil
	}
	if err := model.ValidatePassword(*password); err != nil {
		return nil, err
	}
	hash, err := auth.HashPassword(ctx, *password)
	return &hash, err
}
