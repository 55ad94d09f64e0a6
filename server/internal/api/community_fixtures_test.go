package api_test

import (
	"net/http"

	"github.com/google/uuid"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

// registerAuthor returns a user who has accepted the community rules.
func registerAuthor(server *apitest.Server) *apitest.Client {
	user := server.RegisterUser()
	patchProfile(user, map[string]any{"communityRulesAccepted": true})
	return user
}

func sendPost(author *apitest.Client, text string) apitest.Response {
	return author.Send(http.MethodPost, "/posts", contract.NewPost{ID: uuid.New(), Text: text})
}

func sendPhotoPost(author *apitest.Client, imageURL string) apitest.Response {
	return author.Send(http.MethodPost, "/posts", contract.NewPost{ID: uuid.New(), Text: "My desk", ImageURL: &imageURL})
}

func createPost(author *apitest.Client, text string) contract.Post {
	return apitest.Decode[contract.Post](sendPost(author, text), http.StatusCreated)
}

func createPhotoPost(author *apitest.Client) contract.Post {
	return apitest.Decode[contract.Post](sendPhotoPost(author, uploadPhoto(author)), http.StatusCreated)
}

func deletePost(author *apitest.Client, post contract.Post) {
	author.Send(http.MethodDelete, "/posts/"+post.ID, nil).RequireStatus(http.StatusNoContent)
}

func getFeedPage(user *apitest.Client, query string) contract.PostPage {
	return apitest.Decode[contract.PostPage](user.Send(http.MethodGet, "/posts?"+query, nil), http.StatusOK)
}

func listPosts(user *apitest.Client) []contract.Post {
	return getFeedPage(user, "").Posts
}

func likePost(user *apitest.Client, post contract.Post) contract.LikeState {
	return apitest.Decode[contract.LikeState](user.Send(http.MethodPost, "/posts/"+post.ID+"/like", nil), http.StatusOK)
}

func unlikePost(user *apitest.Client, post contract.Post) contract.LikeState {
	return apitest.Decode[contract.LikeState](user.Send(http.MethodDelete, "/posts/"+post.ID+"/like", nil), http.StatusOK)
}

func reportPost(user *apitest.Client, post contract.Post) {
	user.Send(http.MethodPost, "/posts/"+post.ID+"/report", nil).RequireStatus(http.StatusNoContent)
}

// addReports has reporterCount new users report post, and returns them.
func addReports(server *apitest.Server, post contract.Post, reporterCount int) []*apitest.Client {
	reporters := registerUsers(server, reporterCount)
	for _, reporter := range reporters {
		reportPost(reporter, post)
	}
	return reporters
}

func blockUser(user, blocked *apitest.Client) {
	user.Send(http.MethodPut, "/blocks/"+blocked.User.ID, nil).RequireStatus(http.StatusNoContent)
}
