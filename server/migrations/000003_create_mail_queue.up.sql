-- A row holds no link: its token is created as the email is sent.
CREATE TABLE mail_queue (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind            text NOT NULL CHECK (kind IN ('invite', 'reset')),
    recipient       text NOT NULL,
    inviter_name    text NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON mail_queue (next_attempt_at);
CREATE INDEX ON mail_queue (recipient);
