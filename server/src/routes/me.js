import { profile, settingsChanges } from '../schemas/account.js';
import { loadProfile } from '../services/account/load.js';
import { recordOrRefuse } from '../services/account/record.js';

const tags = ['account'];

export default async function profileRoutes(app, { db }) {
  app.get(
    '/me',
    { schema: { summary: 'The account and its settings', tags, response: { 200: profile } } },
    ({ uid }) => loadProfile(db, uid),
  );

  app.put(
    '/me',
    {
      schema: {
        summary: 'Change the settings given, and keep the others',
        tags,
        body: settingsChanges,
        response: { 200: profile },
      },
    },
    async ({ uid, body }) => {
      await recordOrRefuse(db, uid, [{ type: 'settings', changes: body }]);
      return loadProfile(db, uid);
    },
  );
}
