package api

import (
	"bytes"
	"context"
	"embed"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
	"oskastund/server/internal/render"
)

//go:embed messages
var messageFiles embed.FS

var messages = locale.MustLoadCatalog(messageFiles)

// ReplaceListSlug gives a list a new share URL.
func (s *Server) ReplaceListSlug(ctx context.Context, request openapi.ReplaceListSlugRequestObject) (openapi.ReplaceListSlugResponseObject, error) {
	err := s.Store.UpdateList(ctx, request.ListID, getUserID(ctx), func(list *model.GiftList) { list.Slug = model.NewSlug() })
	if err != nil {
		return nil, err
	}
	detail, err := s.loadListDetail(ctx, request.ListID)
	return openapi.ReplaceListSlug200JSONResponse{GiftListDetailJSONResponse: detail}, err
}

// CreateMemberViewURL returns a short-lived URL of the guest page without reservation state.
func (s *Server) CreateMemberViewURL(ctx context.Context, request openapi.CreateMemberViewURLRequestObject) (openapi.CreateMemberViewURLResponseObject, error) {
	view := auth.MemberView{ListID: request.ListID, UserID: getUserID(ctx)}
	if err := s.Store.CheckMembership(ctx, view.ListID, view.UserID); err != nil {
		return nil, err
	}
	token, err := s.Signer.SignMemberView(view)
	return openapi.CreateMemberViewURL200JSONResponse{URL: s.PublicURL + "/member-view/" + token}, err
}

// GetListCards returns a printable sheet of QR cards.
func (s *Server) GetListCards(ctx context.Context, request openapi.GetListCardsRequestObject) (openapi.GetListCardsResponseObject, error) {
	list, err := s.Store.FindMemberList(ctx, request.ListID, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	card := render.QRCard{
		Theme:       string(list.Theme),
		Title:       list.Title,
		Instruction: messages.Translate(list.GuestLocale, "cards.instruction", nil),
		URL:         list.ShareURL(s.PublicURL),
	}
	if list.EventDate != nil {
		card.Date = locale.FormatDate(list.GuestLocale, *list.EventDate)
	}
	sheet, err := render.EncodeQRCardSheet(card)
	return openapi.GetListCards200ApplicationPdfResponse{Body: bytes.NewReader(sheet), ContentLength: int64(len(sheet))}, err
}
