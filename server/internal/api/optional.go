package api

import "github.com/oapi-codegen/nullable"

// toPointer returns nil for a field that is absent or null.
func toPointer[T any](field nullable.Nullable[T]) *T {
	if !field.IsSpecified() || field.IsNull() {
		return nil
	}
	return new(field.MustGet())
}

// toNullable returns an explicit null for nil.
func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// assignIfPresent copies an optional field to target.
func assignIfPresent[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// assignIfSpecified copies an optional, nullable field to target; null clears target.
func assignIfSpecified[T any](target **T, field nullable.Nullable[T]) {
	if field.IsSpecified() {
		*target = toPointer(field)
	}
}

// toText returns "" for an absent parameter.
func toText[T ~string](parameter *T) string {
	if parameter == nil {
		return ""
	}
	return string(*parameter)
}
