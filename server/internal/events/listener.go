// Package events receives PostgreSQL change notifications and distributes them to staff event streams.
package events

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Wildcard is the Table or Scope of a change that is not limited to one table or scope.
const Wildcard = "*"

const (
	idlePingInterval = 5 * time.Second
	commandTimeout   = 3 * time.Second
	reconnectDelay   = 500 * time.Millisecond
)

// Change is a parsed "table:scope" notification payload.
type Change struct {
	Table string
	// Scope is an area code, a session id for the sessions table, or Wildcard.
	Scope string
}

// Listen calls onChange for each notification on channel until ctx ends. It uses a dedicated connection and
// reconnects after any failure. PostgreSQL keeps no notifications for a disconnected listener, so each new
// connection starts with a change whose Table and Scope are Wildcard. onChange must not block.
func Listen(ctx context.Context, config *pgx.ConnConfig, channel string, logger *slog.Logger, onChange func(Change)) {
	isFailureLogged := false
	for ctx.Err() == nil {
		conn, err := openListenConnection(ctx, config, channel)
		if err == nil {
			onChange(Change{Table: Wildcard, Scope: Wildcard})
			logger.Info("change listener connected")
			isFailureLogged = false
			err = receiveChanges(ctx, conn, onChange)
			closeConnection(conn)
		}
		if ctx.Err() == nil && !isFailureLogged {
			logger.Warn("change listener disconnected", "error", err)
			isFailureLogged = true
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func openListenConnection(ctx context.Context, config *pgx.ConnConfig, channel string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()

	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("connect: %w", err)
	}
	if _, err := conn.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
		closeConnection(conn)
		return nil, fmt.Errorf("listen on channel %q: %w", channel, err)
	}
	return conn, nil
}

// receiveChanges returns when the connection fails. After silent packet loss no read ever fails, so it pings an
// idle connection.
func receiveChanges(ctx context.Context, conn *pgx.Conn, onChange func(Change)) error {
	for {
		waitCtx, cancel := context.WithTimeout(ctx, idlePingInterval)
		notification, err := conn.WaitForNotification(waitCtx)
		cancel()

		switch {
		case err == nil:
			onChange(parseChange(notification.Payload))
		case pgconn.Timeout(err) && ctx.Err() == nil:
			if err := pingConnection(ctx, conn); err != nil {
				return fmt.Errorf("ping: %w", err)
			}
		default:
			return fmt.Errorf("wait for notification: %w", err)
		}
	}
}

func pingConnection(ctx context.Context, conn *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	return conn.Ping(ctx)
}

func closeConnection(conn *pgx.Conn) {
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	_ = conn.Close(ctx) // The socket is closed even when the Terminate message cannot be sent.
}

func parseChange(payload string) Change {
	table, scope, hasScope := strings.Cut(payload, ":")
	if !hasScope {
		scope = Wildcard
	}
	return Change{Table: table, Scope: scope}
}
