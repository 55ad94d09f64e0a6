package api_test

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
)

func TestReportedPostsAreListedWithHiddenOnesFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	patchProfile(author, map[string]any{"displayName": "Ada"})
	reported, hidden := createPost(author, "Rude"), createPhotoPost(author)
	createPost(author, "Polite")
	addReports(server, reported, 1)
	addReports(server, hidden, 3)

	expected := [][]string{
		{hidden.ID, "3", "true", "/media/" + path.Base(*hidden.ImageURL), `"Ada"`, `"My`, `desk"`},
		{reported.ID, "1", "false", "-", `"Ada"`, `"Rude"`},
	}
	assert.Equal(t, expected, splitTable(server.RequireAdmin("reports", "list")))
}

func TestControlCharactersInAReportedPostAreEscaped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	addReports(server, createPost(registerAuthor(server), "a\x1b[2J\n\tb"), 1)

	assert.Contains(t, server.RequireAdmin("reports", "list"), `"a\x1b[2J\n\tb"`)
}

func TestAKeptPostIsVisibleAgainExceptToItsReporters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Harmless")
	reporters := addReports(server, post, 3)

	server.RequireAdmin("reports", "keep", post.ID)

	assert.Equal(t, []contract.Post{post}, listPosts(server.RegisterUser()))
	assert.Empty(t, listPosts(reporters[0]))
}

func TestTheReportsOfAKeptPostNoLongerCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Harmless")
	reporters := addReports(server, post, 3)
	server.RequireAdmin("reports", "keep", post.ID)

	reportPost(reporters[0], post)
	addReports(server, post, 2)

	assert.Equal(t, []string{post.ID, "2", "false"}, splitTable(server.RequireAdmin("reports", "list"))[0][:3])
}

func TestARemovedPostIsDeletedWithItsPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPhotoPost(author)
	addReports(server, post, 1)

	server.RequireAdmin("reports", "remove", strings.ToUpper(post.ID))

	assert.Empty(t, listPosts(author))
	runJobsUntilObjectsAreDeleted(t, server, *post.ImageURL)
}
