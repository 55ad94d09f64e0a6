package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestRegistrationReturnsTheDefaultProfile(t *testing.T) {
	t.Parallel()
	actual := apitest.NewServer(t).RegisterUser().User

	expected := contract.User{
		ID: actual.ID, Email: actual.Email, CreatedAt: actual.CreatedAt, UpdatedAt: actual.CreatedAt,
		WeightKg: 70, StrideCm: 70, Units: contract.UnitsKm, GoalSteps: 6000, GoalMinutes: 60,
	}
	assert.Equal(t, expected, actual)
}

func TestEmailAddressesIgnoreCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendCredentials(server, "/auth/register", " Ada@Treadle.test ", apitest.Password).RequireStatus(http.StatusCreated)

	response := sendCredentials(server, "/auth/login", "ADA@treadle.test\n", apitest.Password)

	assert.Equal(t, "ada@treadle.test", apitest.Decode[contract.AuthSession](response, http.StatusOK).User.Email)
}

func TestRegistrationRefusesATakenAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.RegisterUser().User.Email

	sendCredentials(server, "/auth/register", strings.ToUpper(email), apitest.Password).RequireError(http.StatusConflict, apperror.EmailTaken)
}

func TestRegistrationNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct{ name, email, password, expectedField string }{
		{"empty address", " ", apitest.Password, "email"},
		{"address without a domain", "ada", apitest.Password, "email"},
		{"address with a line break", "ada@treadle.test\r\nBcc: bob@treadle.test", apitest.Password, "email"},
		{"address with a non-ASCII local part", "rené@treadle.test", apitest.Password, "email"},
		{"address with a non-ASCII domain", "ada@bücher.test", apitest.Password, "email"},
		{"address over 254 characters", strings.Repeat("a", 250) + "@treadle.test", apitest.Password, "email"},
		{"password of 7 characters", "ada@treadle.test", "ééééééé", "password"},
		{"password of 75 bytes in 25 characters", "ada@treadle.test", strings.Repeat("歩", 25), "password"},
	}
	for _, c := range cases {
		actual := sendCredentials(server, "/auth/register", c.email, c.password).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

		assert.Equal(t, &c.expectedField, actual.Field, c.name)
	}
}

func TestLoginAnswersTheSameForAWrongPasswordAndAnUnknownAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.RegisterUser().User.Email

	wrongPassword := sendCredentials(server, "/auth/login", email, "wrong password")
	unknownAddress := sendCredentials(server, "/auth/login", "nobody@treadle.test", apitest.Password)

	assert.Equal(t,
		wrongPassword.RequireError(http.StatusForbidden, apperror.InvalidCredentials),
		unknownAddress.RequireError(http.StatusForbidden, apperror.InvalidCredentials))
}

func TestLoginRefusesAPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("a", 72)
	sendCredentials(server, "/auth/register", "ada@treadle.test", password).RequireStatus(http.StatusCreated)

	sendCredentials(server, "/auth/login", "ada@treadle.test", password+"b").RequireError(http.StatusForbidden, apperror.InvalidCredentials)
}
