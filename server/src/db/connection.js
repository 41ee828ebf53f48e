import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import knex from 'knex';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;

/** @returns {import('knex').Knex} */
export function connect({ DATABASE_URL, DATABASE_CONNECTIONS }, log) {
  return knex({
    client: 'pg',
    connection: {
      connectionString: DATABASE_URL,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    },
    pool: { min: 0, max: DATABASE_CONNECTIONS },
    acquireConnectionTimeout: 2 * CONNECT_TIMEOUT_MS,
    // Bound values may be secrets, so errors quote the query without them.
    compileSqlOnError: false,
    migrations: { directory: MIGRATIONS },
    log: { warn: (message) => log.warn(message), error: (message) => log.error(message) },
  });
}

/** Servers that start together take turns. The lock ends with its connection, so it cannot stick. */
export function migrate(db) {
  return db.transaction(async (trx) => {
    await trx.raw("select pg_advisory_xact_lock(hashtext('laurel:migrate'))");
    await db.migrate.latest();
  });
}

/** Runs a hot query as a prepared statement: planning it would cost more than running it. */
export async function runPrepared(db, sql, bindings) {
  const { rows } = await db.raw(sql, bindings).options({ name: hash('sha1', sql) });
  return rows;
}
