// Package catalog holds the gift ideas and the barcode table: data that is bundled with the
// server, combined with what the operator's commands have stored in the database.
package catalog

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"strings"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

var (
	//go:embed data/ideas.csv
	ideasCSV string
	//go:embed data/products.csv
	productsCSV string
	//go:embed illustrations/*.webp
	illustrationFiles embed.FS
)

// Catalog answers idea queries and barcode lookups. It is safe for concurrent use.
type Catalog struct {
	store             *store.Store
	ideas             []bundledIdea
	productsByBarcode map[string]model.Product
}

// New parses the bundled data.
func New(database *store.Store) (*Catalog, error) {
	ideas, err := parseIdeas(ideasCSV)
	if err != nil {
		return nil, fmt.Errorf("parse data/ideas.csv: %w", err)
	}
	productsByBarcode, err := indexProducts(productsCSV)
	if err != nil {
		return nil, fmt.Errorf("parse data/products.csv: %w", err)
	}
	return &Catalog{store: database, ideas: ideas, productsByBarcode: productsByBarcode}, nil
}

// Illustrations returns the pictures of the ideas, each as "<name>.webp".
func Illustrations() fs.FS {
	files, err := fs.Sub(illustrationFiles, "illustrations")
	if err != nil {
		panic(err) // fs.Sub fails only for a malformed path.
	}
	return files
}

// FindProduct looks up a GTIN of 8 to 14 digits. An imported product takes precedence over a
// bundled one. It returns model.ErrNotFound for an unknown code, and a validation error for an
// invalid one.
func (c *Catalog) FindProduct(ctx context.Context, code string) (model.Product, error) {
	digits, isValid := model.ParseBarcode(code)
	if !isValid {
		return model.Product{}, model.NewFieldError("barcode", model.FieldInvalid)
	}
	barcode := model.PadToGTIN14(digits)
	product, err := c.store.FindProduct(ctx, barcode)
	if bundledProduct, isBundled := c.productsByBarcode[barcode]; isBundled && errors.Is(err, model.ErrNotFound) {
		return bundledProduct, nil
	}
	return product, err
}

func indexProducts(text string) (map[string]model.Product, error) {
	products, rejectedRows, err := ReadProductCSV(strings.NewReader(text))
	if err != nil {
		return nil, err
	}
	if len(rejectedRows) > 0 {
		return nil, errors.New(rejectedRows[0].String())
	}
	productsByBarcode := make(map[string]model.Product, len(products))
	for _, product := range products {
		productsByBarcode[product.Barcode] = product
	}
	return productsByBarcode, nil
}
