DROP TABLE password_tokens, sessions, users, companies;
DROP FUNCTION notify_session_revoked;
DROP DOMAIN display_name;
