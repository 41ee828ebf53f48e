import { LIMITS } from '@laurel/rules';
import { randomUUID } from 'expo-crypto';
import { i18n } from '../../locales/index.js';
import { createApi } from '../../services/api.js';
import { showToast } from '../../services/toast.js';

/**
 * The tools that `openAccount` needs to run a session on this phone. After `cut`, no call starts
 * and none settles, so a late reply cannot even raise a toast over the next account.
 */
export function connectSession({ uid, sessionToken }, services, onUnauthorized) {
  let isCut = false;
  const unlessCut = (settle) => (value) => (isCut ? new Promise(() => {}) : settle(value));
  const pass = unlessCut((value) => value);
  const fail = unlessCut((failure) => Promise.reject(failure));

  const api = createApi({ apiUrl: services.apiUrl, sessionToken, onUnauthorized });
  api.interceptors.request.use(pass);
  api.interceptors.response.use(pass, fail);

  return {
    tools: {
      uid,
      services,
      api,
      newId: randomUUID,
      now: Date.now,
      random: Math.random,
      notify: (problem) =>
        showToast({ kind: 'error', message: i18n.t(`app.problems.${problem}`, LIMITS) }),
    },
    cut() {
      isCut = true;
    },
  };
}
