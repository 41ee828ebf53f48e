import { useTranslation } from 'react-i18next';
import { Tag } from './Tag.jsx';

/** A movement in words, for a screen reader; undefined when the game has not moved. */
export function describeMovement(t, movement) {
  if (!movement) return undefined;
  if (movement === 'new') return t('common.new');
  return t(movement > 0 ? 'common.movedUp' : 'common.movedDown', { count: Math.abs(movement) });
}

/** @param {{movement: number | 'new' | null}} props Places risen, negative for a fall. */
export function MovementPill({ movement, style }) {
  const { t } = useTranslation();
  if (!movement) return null;
  if (movement === 'new') return <Tag tone="fresh" label={t('common.new')} style={style} />;
  return (
    <Tag
      role="img"
      aria-label={describeMovement(t, movement)}
      tone={movement > 0 ? 'success' : 'danger'}
      icon={movement > 0 ? 'arrow-up-bold' : 'arrow-down-bold'}
      label={Math.abs(movement)}
      style={style}
    />
  );
}
