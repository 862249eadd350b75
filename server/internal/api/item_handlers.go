package api

import (
	"context"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

// CreateItem appends an item to a list.
func (s *Server) CreateItem(ctx context.Context, request openapi.CreateItemRequestObject) (openapi.CreateItemResponseObject, error) {
	body := request.Body
	imageKey, err := s.resolveImageKey(toPointer(body.ImageKey))
	if err != nil {
		return nil, err
	}
	item := model.Item{
		ID:       model.NormalizeID(body.ID),
		ListID:   request.ListID,
		Name:     body.Name,
		URL:      toPointer(body.URL),
		Shop:     toPointer(body.Shop),
		PriceISK: toPointer(body.PriceISK),
		ImageKey: imageKey,
		Barcode:  toPointer(body.Barcode),
		Quantity: body.Quantity,
		Note:     toPointer(body.Note),
		Source:   model.ItemSource(body.Source),
		IdeaID:   toPointer(body.IdeaID),
	}
	item.IsPriceEstimated = item.Source == model.SourceIdea
	assignIfPresent(&item.IsPriceEstimated, body.IsPriceEstimated)
	assignIfPresent(&item.Favourite, body.Favourite)
	item, err = s.Store.CreateItem(ctx, getUserID(ctx), item)
	return openapi.CreateItem201JSONResponse{ItemJSONResponse: openapi.ItemJSONResponse(toItemResponse(item))}, err
}

// UpdateItem changes the given fields of an item.
func (s *Server) UpdateItem(ctx context.Context, request openapi.UpdateItemRequestObject) (openapi.UpdateItemResponseObject, error) {
	patch := request.Body
	imageKey, err := s.resolveImageKey(toPointer(patch.ImageKey))
	if err != nil {
		return nil, err
	}
	item, err := s.Store.UpdateItem(ctx, request.ListID, request.ItemID, getUserID(ctx), func(item *model.Item) {
		assignIfPresent(&item.Name, patch.Name)
		assignIfPresent(&item.Quantity, patch.Quantity)
		assignIfPresent(&item.Favourite, patch.Favourite)
		assignIfSpecified(&item.URL, patch.URL)
		assignIfSpecified(&item.Shop, patch.Shop)
		assignIfSpecified(&item.Barcode, patch.Barcode)
		assignIfSpecified(&item.Note, patch.Note)
		if patch.PriceISK.IsSpecified() {
			item.SetPrice(toPointer(patch.PriceISK))
		}
		if patch.ImageKey.IsSpecified() {
			item.ImageKey = imageKey
		}
	})
	return openapi.UpdateItem200JSONResponse{ItemJSONResponse: openapi.ItemJSONResponse(toItemResponse(item))}, err
}

// DeleteItem responds the same whether or not the item is reserved.
func (s *Server) DeleteItem(ctx context.Context, request openapi.DeleteItemRequestObject) (openapi.DeleteItemResponseObject, error) {
	return openapi.DeleteItem204Response{}, s.Store.DeleteItem(ctx, request.ListID, request.ItemID, getUserID(ctx))
}

// MoveItem changes the position of an item.
func (s *Server) MoveItem(ctx context.Context, request openapi.MoveItemRequestObject) (openapi.MoveItemResponseObject, error) {
	if !request.Body.AfterItemID.IsSpecified() {
		return nil, model.NewFieldError("afterItemId", model.FieldRequired)
	}
	afterItemID := toPointer(request.Body.AfterItemID)
	if afterItemID != nil {
		*afterItemID = model.NormalizeID(*afterItemID)
	}
	err := s.Store.MoveItem(ctx, request.ListID, request.ItemID, getUserID(ctx), afterItemID)
	return openapi.MoveItem204Response{}, err
}

// resolveImageKey returns nil for an unknown image, so that a queued edit is saved even when its image is gone.
func (s *Server) resolveImageKey(imageKey *string) (*string, error) {
	if imageKey == nil {
		return nil, nil
	}
	if exists, err := s.Media.Exists(*imageKey); !exists {
		return nil, err
	}
	return imageKey, nil
}
