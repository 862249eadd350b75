package store

import (
	"context"
	"slices"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/model"
)

const productBatchSize = 1000

// FindProduct returns the imported product with the GTIN-14 barcode, or model.ErrNotFound.
func (s *Store) FindProduct(ctx context.Context, barcode string) (model.Product, error) {
	var product model.Product
	err := s.db.GetContext(ctx, &product, `SELECT barcode, name, brand FROM products WHERE barcode = ?`, barcode)
	return product, wrapFindError("find product", err, model.ErrNotFound)
}

// SaveProducts inserts products in one transaction, replacing the rows that have the same barcode.
func (s *Store) SaveProducts(ctx context.Context, products []model.Product) error {
	const query = `
		INSERT INTO products (barcode, name, brand) VALUES (:barcode, :name, :brand)
		ON DUPLICATE KEY UPDATE name = VALUES(name), brand = VALUES(brand)`
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		for batch := range slices.Chunk(products, productBatchSize) {
			if _, err := tx.NamedExecContext(ctx, query, batch); err != nil {
				return wrapError("save products", err)
			}
		}
		return nil
	})
}
