-- +goose Up
CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    list_id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('d14', 'd3', 'reveal')),
    -- 'sent' means that at least one device has received it.
    state text NOT NULL CHECK (state IN ('scheduled', 'sent', 'cancelled')),
    send_at timestamptz NOT NULL,
    -- From this time on the reminder is out of date, and is neither sent nor shown.
    expires_at timestamptz NOT NULL,
    -- NULL when no device is left to send it to.
    next_attempt_at timestamptz,
    attempt_count integer NOT NULL DEFAULT 0,
    sent_session_ids uuid[] NOT NULL DEFAULT '{}',
    FOREIGN KEY (list_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON reminders (list_id, user_id, kind) WHERE state <> 'cancelled';
CREATE INDEX ON reminders (user_id, list_id);
CREATE INDEX ON reminders (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- Finds the lists whose automatic reveal has just passed.
CREATE INDEX wish_lists_reveal_at_idx ON wish_lists (reveal_at);

-- +goose Down
DROP INDEX wish_lists_reveal_at_idx;
DROP TABLE reminders;
