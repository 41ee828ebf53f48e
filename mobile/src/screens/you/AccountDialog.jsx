import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, ConfirmDialog } from '../../components/index.js';
import { PROVIDER_NAMES } from '../../services/signIn.js';
import { selectUnsent } from '../../store/account/selectors.js';

/** Each step's wording. `atACost` is a second way forward that loses something. */
const QUESTIONS = {
  signOut: (t, flow) => ({
    title: t('you.signOut.title'),
    message: t('you.signOut.message'),
    confirmLabel: t('you.signOut.action'),
    onConfirm: flow.leave,
  }),

  keep: (t, flow) => ({
    title: t('you.keep.title'),
    message: t('you.keep.message'),
    confirmLabel: t('you.link.title'),
    onConfirm: flow.askToLink,
    atACost: {
      label: flow.step.isSwitch ? t('you.keep.switch') : t('you.keep.signOut'),
      onPress: flow.leave,
    },
  }),

  unsent(t, flow, { duels, changes }) {
    // The connection came back while the player was deciding.
    if (duels + changes === 0) return QUESTIONS.signOut(t, flow);
    const count = duels + changes;
    return {
      title: changes > 0 ? t('you.unsent.changes', { count }) : t('you.unsent.duels', { count }),
      message: t('you.unsent.message', { count }),
      confirmLabel: t('common.retry'),
      onConfirm: flow.leave,
      atACost: { label: t('you.unsent.discard'), onPress: flow.discard },
      cancelLabel: t('you.unsent.stay'),
    };
  },

  merge: (t, { step: { provider, existing }, merge }) => ({
    title: t('you.merge.title', { provider: PROVIDER_NAMES[provider] }),
    message: t('you.merge.message', {
      games: t('common.games', { count: existing.games }),
      duels: t('common.duels', { count: existing.duels }),
    }),
    confirmLabel: t('you.merge.bring'),
    onConfirm: merge,
    cancelLabel: t('you.merge.stay'),
  }),

  delete: (t, flow) => ({
    title: t('you.delete.title'),
    message: t('you.delete.message'),
    confirmLabel: t('you.delete.confirm'),
    onConfirm: flow.deleteData,
    danger: true,
  }),
};

export function AccountDialog({ flow }) {
  const { t } = useTranslation();
  const { atACost, ...question } = QUESTIONS[flow.step.name](t, flow, useSelector(selectUnsent));
  return (
    <ConfirmDialog visible busy={flow.busy} onCancel={flow.cancel} {...question}>
      {atACost && <Button kind="danger" disabled={flow.busy} {...atACost} />}
    </ConfirmDialog>
  );
}
