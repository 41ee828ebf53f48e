import { buildApp } from './app.js';
import { connect, migrate } from './db/connection.js';
import { createLog } from './log.js';
import { SettingsError } from './settings.js';

async function requireDatabase(db) {
  try {
    await db.raw('select 1');
  } catch (error) {
    await db.destroy();
    throw new SettingsError(
      `PostgreSQL did not answer (${error.message || error.code}). Check DATABASE_URL.`,
    );
  }
}

/**
 * Connects, migrates and builds the server. `listen` then opens the port and starts the services'
 * background work, and `close` lets requests finish before it stops everything.
 * @param {object} settings From `readSettings`.
 * @param {(context: {db: object, settings: object, log: object}) => object} createServices
 */
export async function createServer(settings, createServices) {
  const log = createLog(settings);
  const db = connect(settings, log);
  await requireDatabase(db);
  await migrate(db);

  const services = await createServices({ db, settings, log });
  const app = await buildApp({ db, settings, log, ...services });
  const tellServices = (step) => Object.values(services).map((service) => service[step]?.());

  return {
    app,
    db,
    services,
    async listen() {
      await app.listen({ host: settings.HOST, port: settings.PORT });
      await Promise.all(tellServices('start'));
    },
    async close() {
      await app.close();
      await Promise.all(tellServices('stop'));
      await db.destroy();
    },
  };
}
