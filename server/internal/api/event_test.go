package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
)

func TestAPostOnOneInstanceReachesAClientOfAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	socket := server.StartInstance().ConnectEvents(server.RegisterUser())

	post := createPost(author, "Hello")

	assert.Equal(t, events.Event{Type: events.PostCreated, PostID: post.ID, AuthorID: author.User.ID}, socket.ReadEvent())
}

func TestOnlyActionsThatChangeAPostSendAnEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPost(author, "Hello")
	socket := server.ConnectEvents(author)

	author.Send(http.MethodPost, "/posts", contract.NewPost{ID: uuid.MustParse(post.ID), Text: "Hello"}).RequireStatus(http.StatusCreated)
	likePost(author, post)
	likePost(author, post)
	addReports(server, post, 1)
	deletePost(author, post)

	assert.Equal(t, events.Event{Type: events.PostChanged, PostID: post.ID}, socket.ReadEvent())
	assert.Equal(t, events.Event{Type: events.PostRemoved, PostID: post.ID}, socket.ReadEvent())
}

func TestHidingAPostSendsItsRemoval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Spam")
	socket := server.ConnectEvents(server.RegisterUser())

	addReports(server, post, 3)

	assert.Equal(t, events.Event{Type: events.PostRemoved, PostID: post.ID}, socket.ReadEvent())
}

func TestHidingAPostSendsItsAuthorAChangeAndNoRemoval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPost(author, "Spam")
	socket := server.ConnectEvents(author)

	addReports(server, post, 3)

	assert.Equal(t, events.Event{Type: events.PostChanged, PostID: post.ID}, socket.ReadEvent())
}

func TestAccountDeletionSendsTheRemovalOfTheUsersNewestPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := registerAuthor(server)
	post := createPost(author, "Hello")
	socket := server.ConnectEvents(server.RegisterUser())

	deleteAccount(author)
	server.StartWorker()

	assert.Equal(t, events.Event{Type: events.PostRemoved, PostID: post.ID}, socket.ReadEvent())
}

func TestOnlyItsOwnerReceivesTheEventOfARedemption(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 10)
	ownSocket, otherSocket := server.ConnectEvents(user), server.ConnectEvents(server.RegisterUser())

	redeemReward(user, addReward(server, 5, 1))

	assert.Equal(t, events.Event{Type: events.RedemptionsChanged}, ownSocket.ReadEvent())
	assert.Equal(t, events.Event{Type: events.RewardsChanged}, otherSocket.ReadEvent())
}

func TestTheWorkerSendsTheEventsOfAnOperatorsDecision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 10)
	redemption := redeemReward(user, addReward(server, 5, 1))
	server.StartWorker()
	server.WaitForJobs()
	socket := server.ConnectEvents(user)

	server.RequireAdmin("redemptions", "reject", redemption.ID)

	expected := []events.Event{{Type: events.RedemptionsChanged}, {Type: events.RewardsChanged}}
	assert.ElementsMatch(t, expected, []events.Event{socket.ReadEvent(), socket.ReadEvent()})
}

func TestEventsResumeWithReadyAfterARedisOutage(t *testing.T) {
	t.Parallel()
	server, redisProxy := apitest.NewServerWithProxy(t, "REDIS_URL")
	author := registerAuthor(server)
	socket := server.ConnectEvents(author)
	redisProxy.StartOutage()
	createPost(author, "During the outage")

	redisProxy.EndOutage()

	require.Equal(t, events.Ready, socket.ReadEvent().Type)
	assert.Equal(t, createPost(author, "After the outage").ID, socket.ReadEvent().PostID)
}

func TestASocketWithoutAValidTokenIsClosed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedCodes := map[string]int{
		`{}`:                       events.CloseUnauthorized,
		`{"token": "not a token"}`: events.CloseUnauthorized,
		`not JSON`:                 websocket.ClosePolicyViolation,
	}
	for message, expectedCode := range expectedCodes {
		socket, _ := server.DialEvents(nil)

		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, expectedCode, socket.ReadCloseCode(), message)
	}
}

func TestTheSocketOfADeletedAccountIsClosed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	socket := server.ConnectEvents(user)

	deleteAccount(user)

	assert.Equal(t, events.CloseUnauthorized, socket.ReadCloseCode())
}

func TestAPasswordResetClosesTheSocketsOfEarlierTokens(t *testing.T) {
	t.Parallel()
	reset := startPasswordReset(t)
	socket := reset.server.ConnectEvents(reset.user)

	reset.sendConfirmation(reset.code, newPassword).RequireStatus(http.StatusOK)

	assert.Equal(t, events.CloseUnauthorized, socket.ReadCloseCode())
}

func TestADatabaseOutageDoesNotCloseASocketAsUnauthorized(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	socket, _ := server.DialEvents(nil)
	require.NoError(t, database.Close(server.DB))

	require.NoError(t, socket.WriteJSON(map[string]string{"token": user.Token}))

	assert.Equal(t, websocket.CloseInternalServerErr, socket.ReadCloseCode())
}

func TestOnlyTheServersOwnAndTheAllowedOriginsCanOpenASocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Env{"ALLOWED_ORIGINS": "https://preview.treadle.test", "PUBLIC_URL": "https://treadle.test/api"})
	expectedStatuses := map[string]int{
		server.URL:                     http.StatusSwitchingProtocols,
		"https://treadle.test":         http.StatusSwitchingProtocols,
		"https://preview.treadle.test": http.StatusSwitchingProtocols,
		"https://other.test":           http.StatusForbidden,
	}
	for origin, expected := range expectedStatuses {
		_, actual := server.DialEvents(http.Header{"Origin": {origin}})

		assert.Equal(t, expected, actual, origin)
	}
}
