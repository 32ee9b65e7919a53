-- On tables that outbox items write, a rule for one column is in its type. A
-- connection parses a domain's CHECK once and tests only the columns that a
-- statement sets; a table's CHECKs are all parsed and tested by every statement.
CREATE DOMAIN display_name AS text CHECK (char_length(VALUE) BETWEEN 1 AND 100);

CREATE TABLE companies (
    id             text PRIMARY KEY DEFAULT gen_random_uuid(),
    name           display_name NOT NULL,
    created_at     timestamptz NOT NULL DEFAULT now(),
    updated_at     timestamptz NOT NULL DEFAULT now(),
    -- No record of the company has a later updated_at. Every write locks this
    -- row to advance it, which puts the timestamps in commit order.
    last_change_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
    id            text PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_id       text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    company_id    text NOT NULL REFERENCES companies,
    name          text NOT NULL DEFAULT '' CHECK (char_length(name) <= 100),
    email         text NOT NULL CHECK (char_length(email) <= 254),
    role          text NOT NULL CHECK (role IN ('installer', 'lead')),
    active        boolean NOT NULL DEFAULT true,
    -- NULL while an invite is pending, and after removal.
    password_hash text,
    updated_at    timestamptz NOT NULL,
    UNIQUE (company_id, email),
    CHECK (active OR password_hash IS NULL)
);
-- A removed member's row stays for history, and frees the address.
CREATE UNIQUE INDEX users_active_email_key ON users (email) WHERE active;
CREATE INDEX ON users (company_id, updated_at);

CREATE TABLE sessions (
    id         text PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    text NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Whatever deletes a session, every instance closes its WebSockets.
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revoked', OLD.id);
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_session_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

CREATE TABLE password_tokens (
    token_hash bytea PRIMARY KEY,
    user_id    text NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_tokens (user_id);
