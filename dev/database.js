import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { SettingsError } from '@laurel/server/src/settings.js';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432';

function buildDatabaseUrl(database) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${database}`;
  // pg defaults to $USER, which is unset in containers. psql uses the operating system's user.
  url.username ||= process.env.PGUSER || userInfo().username;
  return url.href;
}

async function administer(work) {
  let client;
  try {
    client = new pg.Client({
      connectionString: buildDatabaseUrl('postgres'),
      connectionTimeoutMillis: 20_000,
    });
    await client.connect();
    return await work(client);
  } catch (error) {
    throw new SettingsError(
      `PostgreSQL is not usable (${error.message || error.code}). Start it, or set DATABASE_URL ` +
        'to a user who may create databases, such as postgres://user:password@localhost:5432',
    );
  } finally {
    await client?.end();
  }
}

// Not `with (force)`, which only a superuser may use while autovacuum is running in that database.
function dropDatabase(name) {
  return administer(async (client) => {
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    await client.query(`drop database ${pg.escapeIdentifier(name)}`);
  });
}

/**
 * Creates the database `<name in DATABASE_URL, or laurel>_<suffix>` unless it is there already.
 * @returns {Promise<{url: string, drop: () => Promise<void>}>}
 */
export function ensureDatabase(suffix) {
  return administer(async (client) => {
    const name = `${new URL(SERVER_URL).pathname.slice(1) || 'laurel'}_${suffix}`;
    const quoted = pg.escapeIdentifier(name);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${quoted} encoding 'UTF8' template template0`);
    }
    return { url: buildDatabaseUrl(name), drop: () => dropDatabase(name) };
  });
}

/** A database of its own for one test file or benchmark. */
export function createScratchDatabase() {
  return ensureDatabase(`scratch_${randomBytes(6).toString('hex')}`);
}
