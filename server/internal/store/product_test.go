package store_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func TestSaveProductsReplacesProductWithSameBarcode(t *testing.T) {
	database := storetest.Open(t)
	expected := model.Product{Barcode: "02000000000008", Name: "Púði 🎁", Brand: ""}
	for _, product := range []model.Product{{Barcode: expected.Barcode, Name: "Cushion", Brand: "Old"}, expected} {
		if err := database.SaveProducts(t.Context(), []model.Product{product}); err != nil {
			t.Fatal(err)
		}
	}

	product, err := database.FindProduct(t.Context(), expected.Barcode)
	if err != nil || product != expected {
		t.Fatalf("FindProduct returned %+v, %v, expected %+v", product, err, expected)
	}
}

func createProducts(prefix string, count int) []model.Product {
	products := make([]model.Product, count)
	for index := range products {
		products[index] = model.Product{Barcode: fmt.Sprintf("%s%011d", prefix, index), Name: "Vase"}
	}
	return products
}

func TestSaveProductsStoresSeveralBatches(t *testing.T) {
	database := storetest.Open(t)
	products := createProducts("021", 2500)

	if err := database.SaveProducts(t.Context(), products); err != nil {
		t.Fatal(err)
	}

	if _, err := database.FindProduct(t.Context(), products[2499].Barcode); err != nil {
		t.Fatalf("FindProduct of the last product returned %v", err)
	}
}

func TestSaveProductsStoresNothingWhenLaterBatchFails(t *testing.T) {
	database := storetest.Open(t)
	products := createProducts("022", 1500)
	products[1499].Name = strings.Repeat("x", model.MaxItemNameLength+1)

	if err := database.SaveProducts(t.Context(), products); err == nil {
		t.Fatal("SaveProducts accepted a name that exceeds the column")
	}

	if _, err := database.FindProduct(t.Context(), products[0].Barcode); !errors.Is(err, model.ErrNotFound) {
		t.Fatalf("FindProduct of the first product returned %v, expected ErrNotFound", err)
	}
}
