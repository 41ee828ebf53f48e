import { useTranslation } from 'react-i18next';
import { MovementPill, Tag, Text } from '../../components/index.js';

/** Settling games sit under ranked ones whoever won, which must not pass for a win or a loss. */
export function Verdict({ won, from, to, state, isCompact }) {
  const { t } = useTranslation();
  if (!from) return <MovementPill movement="new" />;
  const movement = from - to;
  if (won)
    return <MovementPill movement={state === 'settling' ? Math.max(movement, 0) : movement} />;
  if (movement > 0 && state === 'ranked') {
    const label = t('duel.nowRanked');
    if (!isCompact) return <Tag tone="companion" label={label} />;
    return (
      <Text preset="small" tone="companion" weight="semibold" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    );
  }
  return <MovementPill movement={Math.min(movement, 0)} />;
}
