import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMovement, GameRow, MovementPill } from '../../components/index.js';
import { ChampionCard } from './ChampionCard.jsx';

/** Takes a row's fields as separate props for `memo`, since every duel recreates the row objects. */
export const RankingRow = memo(function RankingRow({ onPress, onLongPress, ...row }) {
  const { t } = useTranslation();
  const { game, entry, position, movement } = row;
  const Row = position === 1 ? ChampionCard : GameRow;
  const tag = entry.state === 'settling' && t('common.stillSettling');
  const caption =
    !tag && [game.year, t('common.duels', { count: entry.duels })].filter(Boolean).join(' · ');
  const spoken = [
    t('common.position', { position }),
    game.name,
    describeMovement(t, movement),
    tag,
  ];

  return (
    <Row
      testID="ranking-row"
      game={game}
      position={position}
      caption={caption}
      tag={tag}
      trailing={movement !== 0 && <MovementPill movement={movement} />}
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('ranking.actions.open') }]}
      onAccessibilityAction={() => onLongPress(row)}
      onPress={() => onPress(row)}
      onLongPress={() => onLongPress(row)}
    />
  );
});
