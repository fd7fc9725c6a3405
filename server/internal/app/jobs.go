package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/go-co-op/gocron/v2"
)

const (
	deliveryInterval = 15 * time.Second
	cleanupInterval  = time.Hour
)

// job is periodic work. Every instance runs every job, so each must be safe to run concurrently.
type job struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

func (a *App) listJobs() []job {
	return []job{
		{"send due reminders", deliveryInterval, a.Services.Reminders.SendDue},
		{"sweep sockets", deliveryInterval, a.Services.Live.Sweep},
		{"delete expired codes and sessions", cleanupInterval, a.Services.Auth.DeleteExpired},
		{"delete expired invites", cleanupInterval, a.Services.Wishlists.DeleteExpiredInvites},
		{"delete expired reminders", cleanupInterval, a.Services.Reminders.DeleteExpired},
		{"delete unreferenced images", cleanupInterval, a.Services.Images.Sweep},
	}
}

// RunJobs runs every periodic job once.
func (a *App) RunJobs(ctx context.Context) error {
	var failures []error
	for _, job := range a.listJobs() {
		if err := job.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", job.name, err))
		}
	}
	return errors.Join(failures...)
}

func (a *App) startScheduler() (gocron.Scheduler, error) {
	scheduler, err := gocron.NewScheduler(gocron.WithGlobalJobOptions(
		gocron.WithSingletonMode(gocron.LimitModeReschedule),
		gocron.WithStartAt(gocron.WithStartImmediately()),
	))
	if err != nil {
		return nil, fmt.Errorf("create scheduler: %w", err)
	}
	for _, job := range a.listJobs() {
		task := gocron.NewTask(func(ctx context.Context) {
			// The scheduler cancels ctx at shutdown.
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				a.logger.ErrorContext(ctx, "job failed", "job", job.name, "error", err)
			}
		})
		if _, err := scheduler.NewJob(gocron.DurationJob(job.interval), task); err != nil {
			return nil, errors.Join(fmt.Errorf("schedule job %q: %w", job.name, err), scheduler.Shutdown())
		}
	}
	scheduler.Start()
	return scheduler, nil
}
