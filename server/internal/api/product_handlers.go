package api

import (
	"context"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/catalog"
	"oskastund/server/internal/model"
)

// PreviewLink reads a product page. An unreadable page is not an error.
func (s *Server) PreviewLink(ctx context.Context, request openapi.PreviewLinkRequestObject) (openapi.PreviewLinkResponseObject, error) {
	preview, err := s.LinkPreviews.GetPreview(ctx, request.Body.URL)
	return openapi.PreviewLink200JSONResponse{
		URL:      preview.URL,
		Name:     toNullable(preview.Name),
		Shop:     toNullable(preview.Shop),
		PriceISK: toNullable(preview.PriceISK),
		ImageKey: toNullable(preview.ImageKey),
	}, err
}

// GetProductByBarcode looks a barcode up in the product table.
func (s *Server) GetProductByBarcode(ctx context.Context, request openapi.GetProductByBarcodeRequestObject) (openapi.GetProductByBarcodeResponseObject, error) {
	product, err := s.Catalog.FindProduct(ctx, request.Code)
	response := openapi.GetProductByBarcode200JSONResponse{Barcode: product.Barcode, Name: product.Name}
	response.Brand.SetNull()
	if product.Brand != "" {
		response.Brand.Set(product.Brand)
	}
	return response, err
}

// GetIdeas returns the matching gift ideas in the caller's language.
func (s *Server) GetIdeas(ctx context.Context, request openapi.GetIdeasRequestObject) (openapi.GetIdeasResponseObject, error) {
	ideas, err := s.Catalog.ListIdeas(ctx, catalog.IdeaQuery{
		Locale:    getSession(ctx).user.Locale,
		Occasion:  model.Occasion(toText(request.Params.Occasion)),
		AgeBand:   toText(request.Params.Age),
		PriceBand: toText(request.Params.Price),
	})
	return openapi.GetIdeas200JSONResponse{Ideas: mapSlice(ideas, s.toIdeaResponse)}, err
}

func (s *Server) toIdeaResponse(idea catalog.Idea) openapi.Idea {
	return openapi.Idea{
		ID:        idea.ID,
		Name:      idea.Name,
		Shop:      idea.Shop,
		URL:       idea.URL,
		PriceISK:  idea.PriceISK,
		ImageKey:  idea.ImageKey,
		ImageURL:  s.PublicURL + "/media/" + idea.ImageKey,
		Category:  openapi.IdeaCategory(idea.Category),
		Occasions: mapSlice(idea.Occasions, func(occasion model.Occasion) openapi.Occasion { return openapi.Occasion(occasion) }),
		AgeMin:    idea.AgeMin,
		AgeMax:    idea.AgeMax,
	}
}
