package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"oskastund/server/internal/catalog"
	"oskastund/server/internal/config"
	"oskastund/server/internal/store"
)

func runImportProducts(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 || strings.HasPrefix(arguments[0], "-") {
		return errors.New("usage: oskastund import-products FILE (a CSV file with the columns barcode, name and optionally brand)")
	}
	settings, err := config.LoadStorage(os.Environ())
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	return importProducts(ctx, database, arguments[0], os.Stdout)
}

// importProducts saves the valid rows of the file at path. It returns an error when it rejected
// any row, so that the exit status tells a script about it.
func importProducts(ctx context.Context, database *store.Store, path string, output io.Writer) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	products, rejectedRows, err := catalog.ReadProductCSV(file)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	if err := database.SaveProducts(ctx, products); err != nil {
		return err
	}
	for _, row := range rejectedRows {
		fmt.Fprintln(output, row)
	}
	fmt.Fprintf(output, "%d imported, %d rejected\n", len(products), len(rejectedRows))
	if len(rejectedRows) > 0 {
		return fmt.Errorf("%s: correct the rejected rows and import the file again", path)
	}
	return nil
}
