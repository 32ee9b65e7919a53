import os from 'node:os';

import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://localhost:5432/postgres?sslmode=disable';
const CONNECTION_TIMEOUT_MS = 10000;

const maintenanceUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

// pg defaults to $USER, which containers leave unset; libpq and pgx ask the OS.
pg.defaults.user = os.userInfo().username;

export async function connectToDatabase(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL to a role that may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/postgres?sslmode=disable',
    );
  }
  return client;
}

export async function runQuery(databaseUrl, sql, values) {
  const client = await connectToDatabase(databaseUrl);
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** The URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(maintenanceUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabase(databaseName) {
  await runQuery(
    maintenanceUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName) {
  await runQuery(
    maintenanceUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

/** Resolves with undefined if the database does not exist. */
export async function fetchDatabaseComment(databaseName) {
  const {rows} = await runQuery(
    maintenanceUrl,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  return rows[0]?.comment;
}

export async function setDatabaseComment(databaseName, comment) {
  await runQuery(
    maintenanceUrl,
    `COMMENT ON DATABASE ${pg.escapeIdentifier(databaseName)} IS ${pg.escapeLiteral(comment)}`,
  );
}
