package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestTwoReportsHideAPostOnlyFromItsReporters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Spam")

	reporters := addReports(server, post, 2)

	assert.Empty(t, listPosts(reporters[0]))
	assert.Len(t, listPosts(server.RegisterUser()), 1)
}

func TestThreeConcurrentReportersHideAPostFromEveryoneElse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, reporters := createPost(registerAuthor(server), "Spam"), registerUsers(server, 3)

	apitest.SendConcurrently(3, func(i int) apitest.Response {
		return reporters[i].Send(http.MethodPost, "/posts/"+post.ID+"/report", nil)
	})

	assert.Empty(t, listPosts(server.RegisterUser()))
}

func TestTheAuthorSeesAHiddenPostMarkedAsReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)

	addReports(server, createPost(author, "Spam"), 3)

	assert.True(t, listPosts(author)[0].Reported)
}

func TestRepeatedReportsByOneUserCountOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post, reporter := createPost(registerAuthor(server), "Spam"), server.RegisterUser()

	for range 3 {
		reportPost(reporter, post)
	}

	assert.Len(t, listPosts(server.RegisterUser()), 1)
}

func TestCannotReportOnesOwnPost(t *testing.T) {
	t.Parallel()
	author := registerAuthor(apitest.NewServer(t))
	post := createPost(author, "Hello")

	author.Send(http.MethodPost, "/posts/"+post.ID+"/report", nil).RequireError(http.StatusForbidden, apperror.Forbidden)
}

func TestTheOperatorIsNotifiedOfTheFirstReportAndOfTheHidingOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartWorker()
	post := createPost(registerAuthor(server), "Spam")

	addReports(server, post, 1)
	server.WaitForJobs()
	addReports(server, post, 3)
	server.WaitForJobs()

	actual := server.ListOperatorMail()
	require.Len(t, actual, 2)
	assert.ElementsMatch(t, []string{"A post was reported", "A reported post is hidden"}, []string{actual[0].Subject, actual[1].Subject})
	assert.Contains(t, actual[0].Text, "treadle admin reports remove "+post.ID)
}

func TestNoNoticeIsSentForAPostThatIsAlreadyDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPost(author, "Spam")
	addReports(server, post, 1)
	deletePost(author, post)

	server.StartWorker()
	server.WaitForJobs()

	assert.Empty(t, server.ListOperatorMail())
}
