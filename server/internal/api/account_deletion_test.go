package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/account"
	"treadle/server/internal/api/contract"
	"treadle/server/internal/apitest"
	"treadle/server/internal/apperror"
)

func TestAccountDeletionRemovesTheUsersCommunityAndRewardRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, other := registerUserWithPoints(server, 10), registerAuthor(server)
	patchProfile(user, map[string]any{"communityRulesAccepted": true})
	ownPost, otherPost := createPhotoPost(user), createPost(other, "Hello")
	for actor, post := range map[*apitest.Client]contract.Post{user: otherPost, other: ownPost} {
		likePost(actor, post)
		reportPost(actor, post)
	}
	blockUser(user, other)
	blockUser(other, user)
	redeemReward(user, addReward(server, 5, 1))

	deleteAccount(user)

	assert.Equal(t, 1, server.CountRows("posts"))
	for _, table := range []string{"likes", "reports", "blocks", "redemptions", "uploads", "points_entries"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestAccountDeletionDeletesTheUsersObjects(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerAuthor(server)
	mediaURLs := []string{*createPhotoPost(user).ImageURL, setNewAvatar(user), uploadPhoto(user)}

	deleteAccount(user)

	runJobsUntilObjectsAreDeleted(t, server, mediaURLs...)
}

func TestAccountDeletionCancelsTheUsersPendingNotices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := registerUserWithPoints(server, 10)
	server.RequireAdmin("redemptions", "fulfil", redeemReward(user, addReward(server, 5, 1)).ID)

	deleteAccount(user)
	server.StartWorker()
	server.WaitForJobs()

	assert.Empty(t, server.ListMail(user.User.Email))
}

func TestAccountDeletionSubtractsTheUsersLikes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, user := registerAuthor(server), server.RegisterUser()
	likedPost, otherPost := createPost(author, "Liked by both"), createPost(author, "Liked by the author")
	likePost(user, likedPost)
	likePost(author, likedPost)
	likePost(author, otherPost)

	deleteAccount(user)

	actual := listPosts(author)
	assert.Equal(t, []int{1, 1}, []int{actual[0].LikeCount, actual[1].LikeCount})
}

func TestTheReportOfADeletedAccountNoLongerCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Spam")

	deleteAccount(addReports(server, post, 2)[0])
	addReports(server, post, 1)

	assert.Equal(t, []string{post.ID, "2", "false"}, splitTable(server.RequireAdmin("reports", "list"))[0][:3])
}

func TestAHiddenPostStillAwaitsTheOperatorAfterItsReportersAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(registerAuthor(server), "Spam")

	for _, reporter := range addReports(server, post, 3) {
		deleteAccount(reporter)
	}

	assert.Equal(t, []string{post.ID, "0", "true"}, splitTable(server.RequireAdmin("reports", "list"))[0][:3])
}

func TestAccountDeletionRestoresTheStockOfPendingRedemptionsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rewardID := registerUserWithPoints(server, 10), addReward(server, 1, 10)
	redeemReward(user, rewardID)
	redeemReward(user, rewardID)
	server.RequireAdmin("redemptions", "fulfil", redeemReward(user, rewardID).ID)

	deleteAccount(user)

	assert.Equal(t, 9, listRewards(server.RegisterUser())[0].Stock)
}

func TestUsersWhoLikedEachOthersPostsCanBeDeletedConcurrently(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	remainingUser, users := registerAuthor(server), registerUsers(server, 8)
	posts := []contract.Post{createPost(remainingUser, "Hello")}
	for _, user := range users {
		patchProfile(user, map[string]any{"communityRulesAccepted": true})
		posts = append(posts, createPost(user, "Hello"))
	}
	for _, user := range users {
		blockUser(user, remainingUser)
		for _, post := range posts {
			likePost(user, post)
		}
	}

	responses := apitest.SendConcurrently(len(users), func(i int) apitest.Response { return sendAccountDeletion(users[i]) })

	assert.Equal(t, map[int]int{http.StatusNoContent: len(users)}, apitest.CountStatuses(responses))
	assert.Equal(t, posts[:1], listPosts(remainingUser))
}

func TestAccountDeletionWithAWrongPasswordKeepsTheUserSignedIn(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).RegisterUser()

	user.Send(http.MethodDelete, "/account", contract.AccountDeletion{Password: "wrong password"}).RequireError(http.StatusForbidden, apperror.InvalidCredentials)

	user.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
}

func TestAccountDeletionLeavesNoRowInAnyTable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.RegisterUser()
	user.UploadWorkouts(newGoalWorkouts(1, 7)...)
	deleteWorkout(user, uuid.NewString())
	require.NoError(t, server.App.Worker.Handlers[account.SendResetCodeJob](t.Context(), user.User.ID))
	requestPasswordReset(server, user.User.Email).RequireStatus(http.StatusNoContent)

	deleteAccount(user)

	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Contains(t, tables, "workouts")
	for _, table := range tables {
		if table != "migrations" {
			assert.Zero(t, server.CountRows(table), table)
		}
	}
}

func TestAccountDeletionKeepsOtherUsersData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, other := server.RegisterUser(), server.RegisterUser()
	other.UploadWorkouts(newShortWorkout(1))

	deleteAccount(user)

	assert.Len(t, listChanges(other, "").Workouts, 1)
}
