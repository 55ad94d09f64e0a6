package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
)

const oneDay = 24 * time.Hour

func TestOnlyThePublicOperationsWorkWithoutAToken(t *testing.T) {
	t.Parallel()
	publicOperations := []string{
		"getLiveness", "getReadiness", "register", "login", "requestPasswordReset", "confirmPasswordReset",
		"downloadMedia", "streamEvents",
	}
	guest := apitest.NewServer(t).NewClient()
	spec, err := contract.GetSpec()
	require.NoError(t, err)

	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			response := guest.Send(method, strings.ReplaceAll(path, "{id}", uuid.NewString()), nil)

			isRefused := response.Status == http.StatusUnauthorized
			assert.Equal(t, !slices.Contains(publicOperations, operation.OperationID), isRefused, "%s %s", method, path)
		}
	}
}

func TestTokensThatTheServerDidNotIssueAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	secret := []byte(server.Services.Environment["JWT_SECRET"])
	claims := jwt.MapClaims{"sub": user.User.ID, "exp": server.Now().Add(time.Hour).Unix()}
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	tokens := map[string]string{
		"malformed":      "not a token",
		"another secret": signToken(jwt.SigningMethodHS256, claims, []byte("another secret")),
		"unsigned":       signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":      signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": user.User.ID}, secret),
	}
	for name, token := range tokens {
		user.Token = token

		assert.Equal(t, http.StatusUnauthorized, user.Send(http.MethodGet, "/me", nil).Status, name)
	}
}

func TestAnUnusedTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	server.AdvanceClock(90 * oneDay)

	user.Send(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, apperror.Unauthorized)
}

func TestARenewedTokenLastsAnother90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	server.AdvanceClock(89 * oneDay)

	user.Token = user.Send(http.MethodGet, "/me", nil).Header.Get("X-Renewed-Token")
	server.AdvanceClock(89 * oneDay)

	user.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
}

func TestANewTokenIsNotRenewed(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	assert.Empty(t, user.Send(http.MethodGet, "/me", nil).Header.Get("X-Renewed-Token"))
}

func TestTheTokenOfADeletedAccountIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	deleteAccount(user)

	user.Send(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, apperror.AccountDeleted)
}

func TestADatabaseOutageIsNotReportedAsAnInvalidToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()

	require.NoError(t, database.Close(server.DB))

	user.Send(http.MethodGet, "/me", nil).RequireError(http.StatusInternalServerError, apperror.Internal)
}
