import { useTranslation } from 'react-i18next';
import { MovementPill, Tag } from '../../components/index.js';

/** Settling games sit under ranked ones whoever won, which must not pass for a win or a loss. */
export function Verdict({ won, from, to, state }) {
  const { t } = useTranslation();
  if (!from) return <MovementPill movement="new" />;
  const movement = from - to;
  if (won)
    return <MovementPill movement={state === 'settling' ? Math.max(movement, 0) : movement} />;
  if (movement > 0 && state === 'ranked')
    return <Tag tone="companion" label={t('duel.nowRanked')} />;
  return <MovementPill movement={Math.min(movement, 0)} />;
}
