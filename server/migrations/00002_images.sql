-- +goose Up
CREATE TABLE images (
    name        text PRIMARY KEY,
    uploader_id uuid REFERENCES users (id) ON DELETE SET NULL,
    created_at  timestamptz NOT NULL
);

CREATE INDEX images_uploader_id_idx ON images (uploader_id);

-- +goose Down
DROP TABLE images;
