package account

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"treadle/server/internal/activity"
	"treadle/server/internal/database"
	"treadle/server/internal/media"
	"treadle/server/internal/validation"
)

// ProfileUpdate holds the profile fields to change. A nil field keeps its value.
// openapi.yaml limits the numbers and the units.
type ProfileUpdate struct {
	DisplayName *string
	// AvatarID is the ID of the user's own upload. The empty string removes the avatar.
	AvatarID               *string
	WeightKg               *float64
	StrideCm               *float64
	Units                  *string
	GoalSteps              *int
	GoalMinutes            *int
	LeaderboardOptIn       *bool
	CommunityRulesAccepted *bool
}

// UpdateProfile applies update and returns the changed user. It returns InvalidRequest.
func (s *Service) UpdateProfile(ctx context.Context, userID string, update ProfileUpdate) (User, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(normalizeDisplayName(*update.DisplayName))
		if err := validation.CheckValue("displayName", *update.DisplayName, "max=40", "Use a name of at most 40 characters."); err != nil {
			return User{}, err
		}
	}
	var user User
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if user, err = LockUser(tx, userID); err != nil {
			return err
		}
		previous := user
		update.applyTo(&user)
		if err := s.propagateProfileChange(tx, previous, user); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&user).Error; err != nil {
			return fmt.Errorf("update user %s: %w", userID, err)
		}
		return nil
	})
	return user, err
}

// propagateProfileChange updates the rows of other tables that depend on a changed field.
func (s *Service) propagateProfileChange(tx *gorm.DB, previous, user User) error {
	if err := replaceAvatar(tx, user.ID, previous.AvatarID, user.AvatarID); err != nil {
		return err
	}
	if user.DisplayName != previous.DisplayName || user.AvatarID != previous.AvatarID {
		if err := s.AfterPublicProfileChange(tx, user); err != nil {
			return err
		}
	}
	if user.LeaderboardOptIn != previous.LeaderboardOptIn {
		return activity.SetWeeksListed(tx, user.ID, user.LeaderboardOptIn)
	}
	return nil
}

// normalizeDisplayName returns name on one line, without the control characters that would hide or
// reorder the text that other users see.
func normalizeDisplayName(name string) string {
	visible := strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(r) {
			return -1
		}
		return r
	}, name)
	return strings.Join(strings.Fields(visible), " ")
}

func replaceAvatar(tx *gorm.DB, userID, previousID, nextID string) error {
	if nextID == previousID {
		return nil
	}
	if err := media.Attach(tx, userID, nextID, "avatarUrl"); err != nil {
		return err
	}
	return media.Delete(tx, previousID)
}

func (u ProfileUpdate) applyTo(user *User) {
	assignIfSet(&user.DisplayName, u.DisplayName)
	assignIfSet(&user.AvatarID, u.AvatarID)
	assignIfSet(&user.WeightKg, u.WeightKg)
	assignIfSet(&user.StrideCm, u.StrideCm)
	assignIfSet(&user.Units, u.Units)
	assignIfSet(&user.GoalSteps, u.GoalSteps)
	assignIfSet(&user.GoalMinutes, u.GoalMinutes)
	assignIfSet(&user.LeaderboardOptIn, u.LeaderboardOptIn)
	assignIfSet(&user.CommunityRulesAccepted, u.CommunityRulesAccepted)
}

func assignIfSet[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
