// Runs before `npm test`, so that an unusable PostgreSQL is reported once instead of by every test.
import { createScratchDatabase } from '@laurel/dev/database.js';

try {
  const database = await createScratchDatabase();
  await database.drop();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
