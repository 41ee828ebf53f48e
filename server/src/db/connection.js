import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import knex from 'knex';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;
// A connection keeps every statement that it has prepared, so its lifetime is limited.
const CONNECTION_LIFETIME_MS = 10 * 60_000;

/** @returns {import('knex').Knex} */
export function connect({ DATABASE_URL, DATABASE_CONNECTIONS, DATABASE_LOCK_SECONDS = 0 }, log) {
  // PostgreSQL enforces both, so a server that hangs while it holds a lock still loses it.
  const setTimeoutsSql = `set lock_timeout = '${DATABASE_LOCK_SECONDS}s';
    set idle_in_transaction_session_timeout = '${DATABASE_LOCK_SECONDS}s'`;

  return knex({
    client: 'pg',
    connection: {
      connectionString: DATABASE_URL,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    },
    pool: {
      min: 0,
      max: DATABASE_CONNECTIONS,
      maxConnectionLifetimeMillis: CONNECTION_LIFETIME_MS,
      maxConnectionLifetimeJitterMillis: CONNECTION_LIFETIME_MS,
      afterCreate: (connection, done) => connection.query(setTimeoutsSql, done),
    },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    // Bound values may be secrets, so errors quote the query without them.
    compileSqlOnError: false,
    log: { warn: (message) => log.warn(message), error: (message) => log.error(message) },
  });
}

/** Servers that start together take turns. The lock ends with its connection, so it cannot stick. */
export function migrate(db) {
  return db.transaction(async (trx) => {
    await trx.raw('set local lock_timeout = 0; set local idle_in_transaction_session_timeout = 0');
    await trx.raw("select pg_advisory_xact_lock(hashtext('laurel:migrate'))");
    await trx.migrate.latest({ directory: MIGRATIONS });
  });
}

/** Runs a hot query as a prepared statement: planning it would cost more than running it. */
export async function runPrepared(db, sql, bindings) {
  const { rows } = await db.raw(sql, bindings).options({ name: hash('sha1', sql) });
  return rows;
}
