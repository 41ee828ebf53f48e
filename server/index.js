import closeWithGrace from 'close-with-grace';
import { createServer } from './src/server.js';
import { createServices } from './src/services/index.js';
import { readSettings, SettingsError } from './src/settings.js';

try {
  const server = await createServer(readSettings(process.env), createServices);
  closeWithGrace({ delay: 15_000 }, async ({ err }) => {
    if (err) server.app.log.error(err);
    await server.close();
  });
  await server.listen();
} catch (error) {
  if (!(error instanceof SettingsError) && error.syscall !== 'listen') throw error;
  console.error(`Laurel cannot start. ${error.message}`);
  process.exit(1);
}
