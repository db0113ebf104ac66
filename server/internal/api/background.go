package api

import (
	"context"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"kilopost/internal/catalog"
	"kilopost/internal/events"
	"kilopost/internal/store"
)

const jobTimeout = 2 * time.Minute

// RunBackgroundTasks keeps the snapshot current, forwards database changes to event streams and runs the scheduled
// jobs. It returns after ctx has ended and all of them have stopped.
func (s *Server) RunBackgroundTasks(ctx context.Context) {
	var tasks sync.WaitGroup
	tasks.Go(func() { s.catalog.Run(ctx, s.logger) })
	tasks.Go(func() { events.Listen(ctx, s.pool.Config().ConnConfig, store.ChangeChannel, s.logger, s.handleChange) })
	tasks.Go(func() { s.runScheduledJobs(ctx) })
	tasks.Wait()
}

func (s *Server) handleChange(change events.Change) {
	s.hub.Publish(change)
	if change.Table == events.Wildcard || catalog.IsSourceTable(change.Table) {
		s.catalog.RequestReload()
	}
}

func (s *Server) runScheduledJobs(ctx context.Context) {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	updateBaselines := s.newJob(ctx, "update baselines", s.catalog.UpdateBaselines)
	scheduler.Schedule(cron.Every(15*time.Second), updateBaselines)
	scheduler.Schedule(cron.Every(time.Hour), s.newJob(ctx, "prune sessions", s.pruneSessions))
	scheduler.Schedule(cron.Every(time.Hour), s.newJob(ctx, "prune write log", s.pruneWriteLog))
	scheduler.Schedule(cron.Every(staffCacheLifetime), cron.FuncJob(s.staffCache.removeExpired))
	updateBaselines()
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (s *Server) newJob(ctx context.Context, name string, run func(context.Context) error) cron.FuncJob {
	return func() {
		jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
		defer cancel()
		if err := run(jobCtx); err != nil && ctx.Err() == nil {
			s.logger.Warn("job failed", "job", name, "error", err)
		}
	}
}

func (s *Server) pruneSessions(ctx context.Context) error {
	return store.RunJob(ctx, s.pool, "sessions", func(queries *store.Queries) error {
		return queries.DeleteEndedSessions(ctx, s.now())
	})
}

func (s *Server) pruneWriteLog(ctx context.Context) error {
	return store.RunJob(ctx, s.pool, "write log", func(queries *store.Queries) error {
		return queries.PruneDeviceStatusWrites(ctx)
	})
}
