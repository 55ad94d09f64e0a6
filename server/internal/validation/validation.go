// Package validation checks the input rules that openapi.yaml cannot express.
package validation

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/go-playground/validator/v10"

	"treadle/server/internal/apperror"
)

var validate = newValidator()

func newValidator() *validator.Validate {
	v := validator.New(validator.WithRequiredStructEnabled())
	v.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("json") })
	return v
}

// CheckValue returns an InvalidRequest error with message if value breaks the validator rules.
func CheckValue(field string, value any, rules, message string) error {
	if validate.Var(value, rules) != nil {
		return apperror.NewInvalidField(field, message)
	}
	return nil
}

// CheckStruct returns an InvalidRequest error for the first field that breaks its `validate` tag.
// The error names the field by its `json` tag.
func CheckStruct(value any) error {
	err := validate.Struct(value)
	failures, isFieldFailure := errors.AsType[validator.ValidationErrors](err)
	if !isFieldFailure {
		return err
	}
	failure := failures[0]
	return apperror.NewInvalidField(failure.Field(), failure.Field()+" must "+describeRule(failure))
}

func describeRule(failure validator.FieldError) string {
	bound := "be"
	if failure.Kind() == reflect.String || failure.Kind() == reflect.Slice {
		bound = "have a length of"
	}
	switch failure.Tag() {
	case "min":
		return fmt.Sprintf("%s at least %s", bound, failure.Param())
	case "max":
		return fmt.Sprintf("%s at most %s", bound, failure.Param())
	case "oneof":
		return "be one of: " + failure.Param()
	case "uuid_rfc4122":
		return "be a UUID"
	case "required":
		return "not be empty"
	default:
		return "be a valid " + failure.Tag()
	}
}
