package community

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"treadle/server/internal/apperror"
	"treadle/server/internal/database"
	"treadle/server/internal/events"
	"treadle/server/internal/outbox"
)

// SendReportNoticeJob is handled by Service.SendReportNotice. Its subject is a post ID.
const SendReportNoticeJob outbox.Kind = "send_report_notice"

// hidingReportCount is the number of open reports that hides a post.
const hidingReportCount = 3

const reportNoticeFormat = `Post %[1]s has been reported. %[2]s

Read it:    treadle admin reports list
Keep it:    treadle admin reports keep %[1]s
Remove it:  treadle admin reports remove %[1]s
`

var errOwnPostReport = apperror.New(apperror.Forbidden, "You cannot report your own post.")

// report hides a post for its reporter permanently. It is open until an operator decides.
type report struct {
	UserID string `gorm:"primaryKey"`
	PostID string `gorm:"primaryKey"`
	IsOpen bool
}

// ReportPost is idempotent. The operator is notified of a post's first open report and of the one
// that hides it. It returns NotFound, or Forbidden for the user's own post.
func (s *Service) ReportPost(ctx context.Context, userID, postID string) error {
	var isNewlyHidden bool
	var authorID string
	err := s.changePost(ctx, userID, postID, func(tx *gorm.DB, post Post) (err error) {
		if authorID = post.AuthorID; authorID == userID {
			return errOwnPostReport
		}
		isNewlyHidden, err = insertReport(tx, userID, post)
		return err
	})
	if err == nil && isNewlyHidden {
		// The author still sees a hidden post.
		s.Events.Publish(ctx, events.Event{Type: events.PostRemoved, PostID: postID, ExcludedUserID: authorID})
		s.Events.Publish(ctx, events.Event{Type: events.PostChanged, PostID: postID, UserID: authorID})
	}
	return err
}

// SendReportNotice e-mails the operator. The message omits the post's text, which would otherwise
// outlive the deletion of the post.
func (s *Service) SendReportNotice(ctx context.Context, postID string) error {
	post, err := database.FindByID[Post](s.DB.WithContext(ctx), postID, errPostNotFound)
	if errors.Is(err, errPostNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	subject, visibility := "A post was reported", "Other users can still see it."
	if post.IsHidden {
		subject, visibility = "A reported post is hidden", "It is hidden until you decide."
	}
	return s.Mail.Send(s.OperatorEmail, subject, fmt.Sprintf(reportNoticeFormat, postID, visibility))
}

// insertReport returns true if the report hides the post.
func insertReport(tx *gorm.DB, userID string, post Post) (bool, error) {
	isInserted, err := database.InsertIfAbsent(tx, &report{UserID: userID, PostID: post.ID, IsOpen: true})
	if err != nil || !isInserted || post.IsHidden {
		return false, err
	}
	openCount, err := countOpenReports(tx, post.ID)
	if err != nil {
		return false, err
	}
	shouldHide := openCount >= hidingReportCount
	if shouldHide {
		if err := tx.Model(&post).Update("is_hidden", true).Error; err != nil {
			return false, fmt.Errorf("hide post %s: %w", post.ID, err)
		}
	}
	if shouldHide || openCount == 1 {
		return shouldHide, outbox.Add(tx, outbox.Job{Kind: SendReportNoticeJob, SubjectID: post.ID})
	}
	return false, nil
}

func countOpenReports(db *gorm.DB, postID string) (int64, error) {
	var openCount int64
	if err := db.Model(&report{}).Where("is_open = TRUE AND post_id = ?", postID).Count(&openCount).Error; err != nil {
		return 0, fmt.Errorf("count the open reports of post %s: %w", postID, err)
	}
	return openCount, nil
}
