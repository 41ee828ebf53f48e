import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, SectionTitle, useFocusedSelector } from '../../components/index.js';
import { selectEntries } from '../../store/account/selectors.js';
import { selectDuelPool, selectPoolById } from '../../store/catalogue/selectors.js';
import { space } from '../../theme/index.js';
import { GameList } from './GameList.jsx';
import { RecentSearches } from './RecentSearches.jsx';

const POPULAR_GAMES = 30;

const selectPopular = createSelector(
  [selectDuelPool, selectPoolById, selectEntries],
  (ids, games, entries) =>
    ids
      .filter((id) => !entries[id])
      .slice(0, POPULAR_GAMES)
      .map((id) => games[id]),
);

/** What shows before typing. It all comes from the phone, so it works offline. */
export function Suggestions({ onSearch, onChosen }) {
  const { t } = useTranslation();
  const popular = useFocusedSelector(selectPopular);
  return (
    <GameList
      games={popular}
      onChosen={onChosen}
      ListHeaderComponent={
        <View style={styles.header}>
          <RecentSearches onSearch={onSearch} />
          {popular.length > 0 && <SectionTitle>{t('search.popular')}</SectionTitle>}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('search.invite')} message={t('search.inviteMessage')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.sm },
});
