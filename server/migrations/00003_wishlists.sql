-- +goose Up
CREATE TABLE wish_lists (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    occasion text NOT NULL CHECK (occasion IN (
        'birthday', 'child_birthday', 'wedding', 'engagement', 'baby_shower', 'christmas',
        'housewarming', 'school_start', 'confirmation', 'communion', 'youth_ceremony',
        'anniversary', 'myself'
    )),
    mood text NOT NULL DEFAULT '' CHECK (char_length(mood) <= 40),
    message text NOT NULL DEFAULT '' CHECK (char_length(message) <= 1000),
    event_date date,
    time_zone text NOT NULL,
    reveal_at timestamptz,
    share_token text NOT NULL UNIQUE CHECK (char_length(share_token) = 21),
    -- Validates the item cache. It is random rather than a counter, so that no value repeats after
    -- a restore from backup or when a client reuses the id of a deleted list.
    items_version uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (event_date IS NULL OR reveal_at IS NOT NULL)
);
CREATE INDEX ON wish_lists (owner_id);

-- A row grants access to the list. Resetting the share token deletes the rows of guests.
CREATE TABLE memberships (
    list_id uuid NOT NULL REFERENCES wish_lists ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'cohost', 'guest')),
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (list_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (list_id) WHERE role = 'cohost';
CREATE UNIQUE INDEX memberships_one_owner ON memberships (list_id) WHERE role = 'owner';

CREATE TABLE cohost_invites (
    id uuid PRIMARY KEY,
    list_id uuid NOT NULL REFERENCES wish_lists ON DELETE CASCADE,
    token text NOT NULL UNIQUE CHECK (char_length(token) = 21),
    created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    used_at timestamptz,
    used_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON cohost_invites (list_id);
CREATE INDEX ON cohost_invites (created_by);
CREATE INDEX ON cohost_invites (used_by);

CREATE TABLE items (
    id uuid PRIMARY KEY,
    list_id uuid NOT NULL REFERENCES wish_lists ON DELETE CASCADE,
    added_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_added_by_guest boolean NOT NULL DEFAULT false,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
    image_name text REFERENCES images,
    price_amount numeric(12, 2) CHECK (price_amount >= 0),
    currency text CHECK (currency ~ '^[A-Z]{3}$'),
    source_url text CHECK (char_length(source_url) <= 4096),
    note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 300),
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 99),
    position integer NOT NULL CHECK (position >= 0),
    is_top_wish boolean NOT NULL DEFAULT false,
    is_archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (id, list_id),
    -- DEFERRABLE moves the check to the end of the statement, which lets one UPDATE shift a range.
    UNIQUE (list_id, position) DEFERRABLE
);
CREATE INDEX ON items (added_by);
CREATE INDEX ON items (image_name) WHERE image_name IS NOT NULL;

-- Triggers rather than application code renew items_version, so that cascades renew it too.
-- +goose StatementBegin
CREATE FUNCTION renew_items_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE wish_lists SET items_version = gen_random_uuid()
    WHERE id = ANY (ARRAY(SELECT DISTINCT list_id FROM changed_items));
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER items_inserted AFTER INSERT ON items REFERENCING NEW TABLE AS changed_items
    FOR EACH STATEMENT EXECUTE FUNCTION renew_items_version();
CREATE TRIGGER items_updated AFTER UPDATE ON items REFERENCING NEW TABLE AS changed_items
    FOR EACH STATEMENT EXECUTE FUNCTION renew_items_version();
CREATE TRIGGER items_deleted AFTER DELETE ON items REFERENCING OLD TABLE AS changed_items
    FOR EACH STATEMENT EXECUTE FUNCTION renew_items_version();

CREATE TABLE reservations (
    id uuid PRIMARY KEY,
    item_id uuid NOT NULL,
    list_id uuid NOT NULL,
    -- NULL once the account is deleted; hosts then see "a guest".
    user_id uuid REFERENCES users ON DELETE SET NULL,
    qty integer NOT NULL CHECK (qty BETWEEN 1 AND 99),
    is_bought boolean NOT NULL DEFAULT false,
    is_thanked boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (item_id, list_id) REFERENCES items (id, list_id) ON DELETE CASCADE
);
CREATE INDEX ON reservations (list_id, item_id);
CREATE INDEX ON reservations (user_id, list_id);

-- Tells a guest that an item they reserved has changed.
CREATE TABLE notices (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    list_id uuid NOT NULL REFERENCES wish_lists ON DELETE CASCADE,
    item_id uuid REFERENCES items ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN (
        'item_deleted', 'item_archived', 'title_changed', 'link_changed', 'note_changed',
        'quantity_reduced'
    )),
    item_title text NOT NULL,
    previous_title text CHECK ((previous_title IS NOT NULL) = (kind = 'title_changed')),
    created_at timestamptz NOT NULL,
    UNIQUE (item_id, user_id, kind)
);
CREATE INDEX ON notices (user_id);
CREATE INDEX ON notices (list_id);

-- +goose Down
DROP TABLE notices, reservations, items, cohost_invites, memberships, wish_lists;
DROP FUNCTION renew_items_version;
