import { useTranslation } from 'react-i18next';
import { StatTile, Text, TileRow } from '../../components/index.js';

const NONE = '–';

export function Standing({ entry, position }) {
  const { t } = useTranslation();
  return (
    <>
      <TileRow>
        <StatTile
          testID="game-position"
          label={t('game.position')}
          value={position ? t('common.position', { position }) : NONE}
        />
        <StatTile testID="game-elo" label={t('game.elo')} value={String(Math.round(entry.elo))} />
        <StatTile testID="game-duels" label={t('game.duels')} value={entry.duels} />
      </TileRow>
      {entry.state !== 'ranked' && (
        <Text preset="caption" tone="muted" center>
          {t(`game.state.${entry.state}`)}
        </Text>
      )}
    </>
  );
}
