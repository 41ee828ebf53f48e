import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CoverShelf, Screen, StatTile, TileRow } from '../../components/index.js';
import { selectAccount, selectGameCount, selectRows } from '../../store/account/selectors.js';
import { space } from '../../theme/index.js';
import { ExportCard } from './ExportCard.jsx';

/** Takes the ranking out for a spreadsheet, or the whole account for keeping. */
export function ExportScreen({ navigation }) {
  const { t } = useTranslation();
  const { waiting, duelCount } = useSelector(selectAccount);
  const gameCount = useSelector(selectGameCount);
  const topGames = useSelector(selectRows)
    .slice(0, 5)
    .map(({ game }) => game);

  return (
    <Screen
      scroll
      title={t('transfer.export.title')}
      subtitle={t('transfer.export.subtitle')}
      onBack={navigation.goBack}
    >
      {topGames.length > 0 && <CoverShelf games={topGames} style={styles.shelf} />}
      <TileRow>
        <StatTile value={gameCount} label={t('you.games', { count: gameCount })} />
        <StatTile value={Object.keys(waiting).length} label={t('common.tabs.waiting')} />
        <StatTile value={duelCount} label={t('you.duels', { count: duelCount })} />
      </TileRow>
      <ExportCard format="csv" icon="podium-gold" kind="gradient" />
      <ExportCard format="json" icon="history" kind="quiet" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelf: { marginTop: space.sm, marginBottom: space.xs },
});
