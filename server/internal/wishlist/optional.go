package wishlist

import "github.com/oapi-codegen/nullable"

// getOrDefault returns *value, or defaultValue if the request omitted the field.
func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}

// applyNullable returns the value of a nullable column after a PATCH field is applied to current.
func applyNullable[T any](field nullable.Nullable[T], current *T) *T {
	switch {
	case !field.IsSpecified():
		return current
	case field.IsNull():
		return nil
	default:
		return new(field.MustGet())
	}
}
