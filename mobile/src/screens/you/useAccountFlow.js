import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showAccountFailure } from '../../components/sign-in/showAccountFailure.js';
import { useServices } from '../../services/context.js';
import { createSignInApi, PROVIDER_NAMES } from '../../services/signIn.js';
import { showToast } from '../../services/toast.js';
import { sendUnsent } from '../../store/session/sendUnsent.js';
import { useSession } from '../../store/session/SessionProvider.jsx';

/**
 * Linking, switching, signing out and deleting, as one question at a time. `step` is null, a choice
 * of provider (link, switch) or a dialog (signOut, keep, unsent, merge, delete).
 */
export function useAccountFlow() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { apiUrl } = useServices();
  const { session, ...lifecycle } = useSession();
  const [step, setStep] = useState(null);
  const [busy, setBusy] = useState(false);
  const isAnonymous = session.provider === 'anonymous';

  const ask = (name, details) => setStep({ name, ...details });

  function fail(failure, message) {
    setStep(null);
    showAccountFailure(failure, message);
  }

  const whileBusy = (work) => async () => {
    setBusy(true);
    await work().catch((failure) => fail(failure, t('you.failed')));
    setBusy(false);
  };

  async function leave(next) {
    // An anonymous player has already agreed to lose everything, sent or not.
    if (isAnonymous || (await dispatch(sendUnsent()))) await lifecycle.end({ next });
    else ask('unsent', { next });
  }

  return {
    step,
    busy,
    isAnonymous,
    fail,
    askToLink: () => ask('link'),
    askToSwitch: () => (isAnonymous ? ask('keep', { isSwitch: true }) : ask('switch')),
    askToSignOut: () => ask(isAnonymous ? 'keep' : 'signOut'),
    askToDelete: () => ask('delete'),

    cancel() {
      if (step.next) lifecycle.abandon(step.next);
      if (step.name === 'merge') lifecycle.declineMerge();
      setStep(null);
    },

    async link(proof) {
      const { provider, existing } = await lifecycle.link(proof);
      if (existing) return ask('merge', { provider, existing });
      setStep(null);
      const message = t('you.link.done', { provider: PROVIDER_NAMES[provider] });
      showToast({ kind: 'success', message });
    },

    merge: whileBusy(async () => {
      if (!(await dispatch(sendUnsent()))) return fail({ kind: 'offline' });
      await lifecycle.merge();
      showToast({ kind: 'success', message: t('you.merge.done') });
    }),

    /** The other account signs in first, so cancelling at its provider costs nothing. */
    switchTo: (proof) => createSignInApi(apiUrl).openSession(proof, i18n.language).then(leave),
    leave: whileBusy(async () => (step.isSwitch ? ask('switch') : leave(step.next))),
    discard: whileBusy(() => lifecycle.end({ next: step.next })),

    deleteData: whileBusy(async () => {
      await lifecycle.deleteData();
      showToast({ kind: 'success', message: t('you.delete.done') });
    }),
  };
}
