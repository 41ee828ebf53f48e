import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, useAnnouncement } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { GameList } from './GameList.jsx';
import { LoadingRows } from './LoadingRows.jsx';

export function Results({ results: { query, games }, isLoadingMore, onEndReached, onChosen }) {
  const { t } = useTranslation();
  const nothing = t('search.nothing', { query });
  useAnnouncement(games.length > 0 ? t('search.found', { name: games[0].name }) : nothing);

  return (
    <GameList
      testID="search-results"
      games={games}
      onChosen={onChosen}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      ListFooterComponent={isLoadingMore ? <LoadingRows count={2} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={nothing}
          message={t('search.nothingMessage')}
          style={styles.empty}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: space.xl },
});
