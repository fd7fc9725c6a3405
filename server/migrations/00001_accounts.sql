-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    -- Normalized and verified. NULL when a provider gave no verified address.
    email             text UNIQUE,
    display_name      text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
    language          text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'de')),
    reminders_enabled boolean NOT NULL DEFAULT true,
    created_at        timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- A row outlives its code by a day, because the send and attempt limits count these rows.
CREATE TABLE sign_in_challenges (
    id                   uuid PRIMARY KEY,
    email                text NOT NULL,
    language             text NOT NULL,
    network_hmac         bytea NOT NULL,
    code_hmac            bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    is_used              boolean NOT NULL,
    created_at           timestamptz NOT NULL
);
CREATE INDEX ON sign_in_challenges (email, created_at);
CREATE INDEX ON sign_in_challenges (network_hmac, created_at);

CREATE TABLE identities (
    provider_id text NOT NULL,
    subject     text NOT NULL,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (provider_id, subject)
);
CREATE INDEX ON identities (user_id);

-- A sign-in that waits for the provider's callback. The start limit counts these rows.
CREATE TABLE oauth_requests (
    state_hmac         bytea PRIMARY KEY,
    provider_id        text NOT NULL,
    nonce              text NOT NULL,
    provider_verifier  text NOT NULL,
    app_code_challenge text NOT NULL,
    app_redirect_uri   text NOT NULL,
    language           text NOT NULL,
    network_hmac       bytea NOT NULL,
    is_used            boolean NOT NULL,
    created_at         timestamptz NOT NULL
);
CREATE INDEX ON oauth_requests (network_hmac, created_at);

-- A verified identity that waits for the app to present its PKCE verifier.
CREATE TABLE oauth_grants (
    code_hmac          bytea PRIMARY KEY,
    app_code_challenge text NOT NULL,
    provider_id        text NOT NULL,
    subject            text NOT NULL,
    email              text,
    display_name       text NOT NULL,
    language           text NOT NULL,
    expires_at         timestamptz NOT NULL
);

-- +goose Down
DROP TABLE oauth_grants, oauth_requests, identities, sign_in_challenges, sessions, users;
