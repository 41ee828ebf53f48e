import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, GameRow } from '../../components/index.js';

export function NotMeasuredRow({ row: { game, gameId, entry }, style }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const place = entry.state === 'pending' && (
    <Button
      compact
      kind="quiet"
      label={t('ranking.notMeasured.place')}
      aria-label={t('ranking.notMeasured.placeGame', { name: game.name })}
      onPress={() => navigate('Series', { gameId, source: entry.source })}
    />
  );
  return (
    <GameRow
      game={game}
      caption={game.year}
      actions={place}
      onPress={() => navigate('Game', { gameId })}
      style={style}
    />
  );
}
