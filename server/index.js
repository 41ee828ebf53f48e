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
  const cannotListen = ['listen', 'getaddrinfo'].includes(error.syscall);
  if (!(error instanceof SettingsError) && !cannotListen) throw error;
  const advice = cannotListen ? '. Check HOST and PORT.' : '';
  console.error(`Laurel cannot start. ${error.message}${advice}`);
  process.exit(1);
}
