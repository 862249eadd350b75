DROP TABLE idea_overrides, products;
