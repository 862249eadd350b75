package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"oskastund/server/internal/store/storetest"
)

func writeProductFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "products.csv")
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		t.Fatal(err)
	}
	return path
}

func TestImportProductsCanBeRepeatedWithOnlyDatabaseURL(t *testing.T) {
	databaseURL := storetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("SESSION_SECRET", "")
	path := writeProductFile(t, "barcode,name\n2000000000008,Vase\n")

	for range 2 {
		if err := runImportProducts(t.Context(), []string{path}); err != nil {
			t.Fatal(err)
		}
	}

	var rowCount int
	if err := storetest.Connect(t, databaseURL).Get(&rowCount, `SELECT COUNT(*) FROM products`); err != nil || rowCount != 1 {
		t.Fatalf("products has %d rows (%v), expected 1", rowCount, err)
	}
}

func TestImportProductsSavesValidRowsAndReportsTheOthers(t *testing.T) {
	database := storetest.OpenIsolated(t)
	path := writeProductFile(t, "barcode,name\n2000000000009,Bowl\n2000000000008,Vase\n")
	var output strings.Builder

	if err := importProducts(t.Context(), database, path, &output); err == nil {
		t.Error("importProducts returned nil, expected an error for the rejected row")
	}

	const expected = "line 2: barcode \"2000000000009\" has an incorrect check digit\n1 imported, 1 rejected\n"
	if output.String() != expected {
		t.Errorf("output is %q, expected %q", output.String(), expected)
	}
	if _, err := database.FindProduct(t.Context(), "02000000000008"); err != nil {
		t.Errorf("FindProduct of the valid row returned %v", err)
	}
}

func TestImportProductsRequiresOneFile(t *testing.T) {
	for _, arguments := range [][]string{nil, {"--help"}, {"a.csv", "b.csv"}} {
		if err := runImportProducts(t.Context(), arguments); err == nil || !strings.HasPrefix(err.Error(), "usage:") {
			t.Errorf("runImportProducts(%q) returned %v, expected the usage", arguments, err)
		}
	}
}
