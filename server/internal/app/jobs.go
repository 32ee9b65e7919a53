package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"amptap/server/internal/httpapi"
)

// runScheduledJobs runs each job at start-up and then at its interval, until
// ctx is cancelled. Every job is safe on several instances at once.
func runScheduledJobs(ctx context.Context, services httpapi.Services) {
	jobs := []struct {
		interval time.Duration
		run      func(context.Context) error
	}{
		{10 * time.Second, services.Mail.DeliverDue},
		{time.Hour, services.Mail.PurgeExpired},
		{time.Hour, services.Auth.PurgeExpired},
	}

	cronLogger := cron.PrintfLogger(slog.NewLogLogger(services.Logger.Handler(), slog.LevelError))
	// In the other order, a panic would leave its job marked as running.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		entryID := scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				services.Logger.Error("scheduled job failed", "error", err)
			}
		}))
		scheduler.Entry(entryID).WrappedJob.Run()
	}

	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
