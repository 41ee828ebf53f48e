import { buildApp } from './app.js';
import { connect, migrate } from './db/connection.js';
import { createLog } from './log.js';
import { SettingsError } from './settings.js';

async function prepareDatabase(db) {
  const { rows } = await db.raw('show server_encoding').catch(({ message, code }) => {
    throw new SettingsError(`PostgreSQL did not answer (${message || code}). Check DATABASE_URL.`);
  });
  const [{ server_encoding: encoding }] = rows;
  if (encoding !== 'UTF8') {
    throw new SettingsError(`The database in DATABASE_URL must be in UTF8, not ${encoding}.`);
  }
  await migrate(db).catch(({ message }) => {
    throw new SettingsError(
      `The database could not be migrated, and is unchanged. It must belong to the user in ` +
        `DATABASE_URL, and not to a later version of Laurel.\n${message}`,
    );
  });
}

async function buildAppAndServices(context, createServices) {
  try {
    const services = await createServices(context);
    const app = await buildApp({ ...context, ...services });
    await prepareDatabase(context.db);
    return { app, services };
  } catch (error) {
    await context.db.destroy();
    throw error;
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
  const { app, services } = await buildAppAndServices({ db, settings, log }, createServices);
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
