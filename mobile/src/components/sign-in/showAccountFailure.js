import { LIMITS } from '@laurel/rules';
import { i18n } from '../../locales/index.js';
import { showToast } from '../../services/toast.js';

const REASONS = {
  offline: 'offline',
  timeout: 'offline',
  busy: 'busy',
  already_linked: 'alreadyLinked',
  no_merge_offer: 'offerLapsed',
  collection_full: 'tooManyGames',
  waiting_full: 'tooManyWaiting',
};

/** Says why signing in, linking or leaving failed, or else `fallback`. */
export function showAccountFailure(failure, fallback = i18n.t('signIn.failures.other')) {
  // The return to Sign-in has a toast of its own.
  if (failure.kind === 'unauthorized') return;
  const reason = REASONS[failure.code] ?? REASONS[failure.kind];
  const message = reason ? i18n.t(`signIn.failures.${reason}`, LIMITS) : fallback;
  showToast({ kind: 'error', message });
}
