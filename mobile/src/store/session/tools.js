import { LIMITS } from '@laurel/rules';
import { randomUUID } from 'expo-crypto';
import { i18n } from '../../locales/index.js';
import { createApi } from '../../services/api.js';
import { showToast } from '../../services/toast.js';

/** What `openAccount` needs to run a session on this phone. */
export function toolsFor({ uid, sessionToken }, services, onUnauthorized) {
  return {
    uid,
    services,
    api: createApi({ apiUrl: services.apiUrl, sessionToken, onUnauthorized }),
    newId: randomUUID,
    now: Date.now,
    random: Math.random,
    notify: (problem) =>
      showToast({ kind: 'error', message: i18n.t(`app.problems.${problem}`, LIMITS) }),
  };
}
