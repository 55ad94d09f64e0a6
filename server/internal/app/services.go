package app

import (
	"log/slog"

	"gorm.io/gorm"

	"treadle/server/internal/account"
	"treadle/server/internal/api"
	"treadle/server/internal/community"
	"treadle/server/internal/config"
	"treadle/server/internal/events"
	"treadle/server/internal/jobs"
	"treadle/server/internal/mail"
	"treadle/server/internal/media"
	"treadle/server/internal/outbox"
	"treadle/server/internal/reward"
	"treadle/server/internal/workout"
)

// wireServices sets Handler and Worker.
func (a *App) wireServices(settings config.Config, logger *slog.Logger, queue string) error {
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	server := &api.Server{
		Config:  settings,
		Logger:  logger,
		DB:      a.DB,
		Redis:   a.redis,
		Limiter: a.limiter,
		Hub:     a.hub,
		Accounts: &account.Service{
			DB:                       a.DB,
			Events:                   a.publisher,
			Mail:                     sender,
			Secret:                   []byte(settings.JWTSecret),
			BcryptCost:               settings.BcryptCost,
			AfterPublicProfileChange: community.CopyAuthorProfile,
			BeforeDelete: []func(*gorm.DB, string) error{
				community.SubtractUserLikes, community.SchedulePostRemovalEvents, media.DeleteUserUploads, reward.RestorePendingStock,
			},
		},
		Workouts:  &workout.Service{DB: a.DB},
		Community: &community.Service{DB: a.DB, Events: a.publisher, Mail: sender, OperatorEmail: settings.OperatorEmail},
		Rewards:   &reward.Service{DB: a.DB, Events: a.publisher, Mail: sender, OperatorEmail: settings.OperatorEmail},
		Media:     media.NewService(a.DB, settings.S3, logger),
	}
	a.Worker = &jobs.Worker{
		DB:           a.DB,
		Redis:        a.redis,
		Queue:        queue,
		PollInterval: settings.JobPollInterval,
		Logger:       logger,
		Handlers: map[outbox.Kind]jobs.Handler{
			account.SendResetCodeJob:      server.Accounts.SendResetCode,
			community.SendReportNoticeJob: server.Community.SendReportNotice,
			events.PublishEventJob:        a.publisher.PublishEncoded,
			media.DeleteUploadJob:         server.Media.DeleteUnattachedUpload,
			reward.SendDecisionJob:        server.Rewards.SendDecision,
			reward.SendOperatorNoticeJob:  server.Rewards.SendOperatorNotice,
			reward.SendReceiptJob:         server.Rewards.SendReceipt,
		},
	}
	a.Handler, err = api.NewHandler(server)
	return err
}
