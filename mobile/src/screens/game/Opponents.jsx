import { recordOf } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Cover, Text, Touchable } from '../../components/index.js';
import { selectRows } from '../../store/account/selectors.js';
import { layout, space, useHasLargeText } from '../../theme/index.js';

const COVER_WIDTH = 84;
const LARGE_TEXT_COVER_WIDTH = 126;

const selectOpponents = createSelector(
  [selectRows, (state) => state.account.wins, (_, gameId) => gameId],
  (rows, wins, gameId) => {
    const { beat, lostTo } = recordOf(wins, gameId);
    const rowsOf = (gameIds) => rows.filter((row) => gameIds.includes(row.gameId));
    return { beat: rowsOf(beat), lostTo: rowsOf(lostTo) };
  },
);

function Shelf({ title, rows, testID }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useHasLargeText() ? LARGE_TEXT_COVER_WIDTH : COVER_WIDTH;
  if (rows.length === 0) return null;

  const renderItem = ({ item: { gameId, game, position } }) => (
    <Touchable onPress={() => navigation.push('Game', { gameId })} style={{ width }}>
      <Cover game={game} align="bottom" />
      <Text preset="caption" weight="semibold" maxFontSizeMultiplier={1.5} style={styles.position}>
        {t('common.position', { position })}
      </Text>
      <Text preset="caption" tone="muted" numberOfLines={3} maxFontSizeMultiplier={1.5}>
        {game.name}
      </Text>
    </Touchable>
  );
  return (
    <View testID={testID} style={styles.shelf}>
      <Text role="heading" aria-level={2} preset="subtitle">
        {title}
      </Text>
      <FlatList
        horizontal
        data={rows}
        renderItem={renderItem}
        keyExtractor={({ gameId }) => String(gameId)}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.items}
      />
    </View>
  );
}

/** Whom a game has beaten and lost to, in ranking order. */
export function Opponents({ gameId }) {
  const { t } = useTranslation();
  const { beat, lostTo } = useSelector((state) => selectOpponents(state, gameId));
  return (
    <>
      <Shelf testID="beat" title={t('game.beat', { count: beat.length })} rows={beat} />
      <Shelf testID="lost-to" title={t('game.lostTo', { count: lostTo.length })} rows={lostTo} />
    </>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: space.sm, marginTop: space.sm },
  list: { marginHorizontal: -layout.gutter },
  items: { gap: space.md, paddingHorizontal: layout.gutter },
  position: { marginTop: space.xs },
});
