package catalog

import (
	"errors"
	"testing"

	"oskastund/server/internal/model"
)

func TestFindProductTreatsEveryFormOfUPCAlike(t *testing.T) {
	catalog := openBundledCatalog(t)
	expected := model.Product{Barcode: "00824968717912", Name: "Ticket to Ride board game"}
	for _, code := range []string{"824968717912", "0824968717912", "00824968717912", "8 24968 71791 2"} {
		if product, err := catalog.FindProduct(t.Context(), code); err != nil || product != expected {
			t.Errorf("FindProduct(%q) returned %+v, %v, expected %+v", code, product, err, expected)
		}
	}
}

func TestFindProductReturnsNotFoundForUnknownBarcode(t *testing.T) {
	if _, err := openBundledCatalog(t).FindProduct(t.Context(), "2000000000008"); !errors.Is(err, model.ErrNotFound) {
		t.Fatalf("FindProduct returned %v, expected ErrNotFound", err)
	}
}

func TestFindProductRejectsIncorrectCheckDigit(t *testing.T) {
	_, err := openBundledCatalog(t).FindProduct(t.Context(), "824968717913")
	if modelErr, isModelErr := errors.AsType[*model.Error](err); !isModelErr || modelErr.Code != model.CodeValidationFailed {
		t.Fatalf("FindProduct returned %v, expected a validation error", err)
	}
}

func TestFindProductPrefersImportedProductToBundledOne(t *testing.T) {
	catalog := openBundledCatalog(t)
	expected := model.Product{Barcode: "06411920004445", Name: "Aalto vasi, glær", Brand: "Iittala"}
	if _, isBundled := catalog.productsByBarcode[expected.Barcode]; !isBundled {
		t.Fatalf("barcode %s is not bundled", expected.Barcode)
	}
	if err := catalog.store.SaveProducts(t.Context(), []model.Product{expected}); err != nil {
		t.Fatal(err)
	}

	if product, err := catalog.FindProduct(t.Context(), "6411920004445"); err != nil || product != expected {
		t.Fatalf("FindProduct returned %+v, %v, expected %+v", product, err, expected)
	}
}
