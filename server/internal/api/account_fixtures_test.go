package api_test

import (
	"net/http"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func sendCredentials(server *apitest.Server, path, email, password string) apitest.Response {
	return server.NewClient().Send(http.MethodPost, path, contract.Credentials{Email: email, Password: password})
}

func signInAgain(server *apitest.Server, user *apitest.Client) *apitest.Client {
	response := sendCredentials(server, "/auth/login", user.User.Email, apitest.Password)
	client := server.NewClient()
	client.Token = apitest.Decode[contract.AuthSession](response, http.StatusOK).Token
	return client
}

func patchProfile(user *apitest.Client, fields map[string]any) contract.User {
	return apitest.Decode[contract.User](user.Send(http.MethodPatch, "/me", fields), http.StatusOK)
}

func requestPasswordReset(server *apitest.Server, email string) apitest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/password-reset", contract.PasswordResetRequest{Email: email})
}

func getProfile(user *apitest.Client) contract.User {
	return apitest.Decode[contract.User](user.Send(http.MethodGet, "/me", nil), http.StatusOK)
}

func registerUsers(server *apitest.Server, userCount int) []*apitest.Client {
	users := make([]*apitest.Client, userCount)
	for i := range users {
		users[i] = server.RegisterUser()
	}
	return users
}

func sendAccountDeletion(user *apitest.Client) apitest.Response {
	return user.Send(http.MethodDelete, "/account", contract.AccountDeletion{Password: apitest.Password})
}

func deleteAccount(user *apitest.Client) {
	sendAccountDeletion(user).RequireStatus(http.StatusNoContent)
}
