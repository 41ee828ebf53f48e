import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { space } from '../../theme/index.js';
import { ListHeader } from './ListHeader.jsx';
import { RankingRow } from './RankingRow.jsx';
import { SettlingLine } from './SettlingLine.jsx';
import { glideFrom, useGlides } from './useGlides.js';
import { useRankingScroll } from './useRankingScroll.js';

const HEADER = <ListHeader offersMore />;
const SETTLING_LINE = { gameId: 'settling' };
/** Each batch of the first render costs a layout pass, and the default batch is two rows. */
const INITIAL_BATCH = { initialDrawBatchSize: 4 };

const keyOf = ({ gameId }) => String(gameId);

function typeOf(item) {
  if (item === SETTLING_LINE) return 'line';
  return item.position === 1 ? 'champion' : 'row';
}

function withSettlingLine(rows) {
  const first = rows.findIndex(({ entry }) => entry.state === 'settling');
  return first < 0 ? rows : [...rows.slice(0, first), SETTLING_LINE, ...rows.slice(first)];
}

/** The whole ranking, one game a row. */
export const RankingList = memo(function RankingList({ rows, filterValue, onLongPress }) {
  const { navigate } = useNavigation();
  const scroll = useRankingScroll(filterValue);
  const items = useMemo(() => withSettlingLine(rows), [rows]);
  const shifts = useGlides(rows, filterValue);
  const open = useCallback(({ gameId }) => navigate('Game', { gameId }), [navigate]);
  const leadsList = rows[0].position === 1 && items[0] === SETTLING_LINE;

  function renderItem({ item }) {
    if (item === SETTLING_LINE) return <SettlingLine leadsList={leadsList} style={styles.item} />;
    const shift = shifts.get(item.gameId);
    return (
      <Animated.View style={[styles.item, shift && glideFrom(shift)]}>
        <RankingRow {...item} onPress={open} onLongPress={onLongPress} />
      </Animated.View>
    );
  }

  return (
    <FlashList
      {...scroll}
      testID="ranking-list"
      data={items}
      overrideProps={INITIAL_BATCH}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={HEADER}
    />
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: space.sm },
});
