import { TOP_PLACES } from '@laurel/rules';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice, useColumnWidth } from '../../../components/index.js';
import { space } from '../../../theme/index.js';
import { SettlingLine } from '../SettlingLine.jsx';
import { useRankingScroll } from '../useRankingScroll.js';
import { JustOutside } from './JustOutside.jsx';
import { OpenPlaces } from './OpenPlaces.jsx';
import { arrangeTop, SETTLING_LINE } from './places.js';
import { PlacesFilled } from './PlacesFilled.jsx';
import { Podium } from './Podium.jsx';
import { WallTile } from './WallTile.jsx';

const GAP = space.md;
/** The least that holds a position and its arrow side by side. */
const TILE_MIN_WIDTH = 73;
const MAX_COLUMNS = 5;
const MAX_TEXT_SCALE = 1.5;

// These are items, not the list's header and footer, so that it draws only what is near the view.
const PODIUM = 'podium';
const ENDING = 'ending';

const typeOf = (item) => (Array.isArray(item) ? 'line' : item);

/**
 * The podium, the wall of covers down to No. 100, and the games just outside.
 * @param {object} props
 * @param {object[]} props.rows Standings with their true positions, after the platform filter.
 * @param {number} props.total The length of the whole ranking.
 */
export const TopView = memo(function TopView({ rows, total, filterValue, header, onLongPress }) {
  const { t } = useTranslation();
  const scroll = useRankingScroll(filterValue);
  const width = useColumnWidth();
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const fitting = Math.floor((width + GAP) / (TILE_MIN_WIDTH * textScale + GAP));
  const columns = Math.min(fitting, MAX_COLUMNS);
  const tileWidth = (width + GAP) / columns - GAP;

  const { podium, wall, outside, isAllSettling } = useMemo(
    () => arrangeTop(rows, total, columns),
    [rows, total, columns],
  );
  const items = useMemo(() => [PODIUM, ...wall, ENDING], [wall]);

  function renderItem({ item }) {
    if (item === PODIUM) {
      return (
        <>
          {podium.length > 0 ? (
            <Podium rows={podium} width={width} onLongPress={onLongPress} />
          ) : (
            <Notice icon="filter-off-outline" message={t('top.noneOnPlatform')} />
          )}
          <PlacesFilled filled={Math.min(total, TOP_PLACES)} style={styles.filled} />
        </>
      );
    }
    if (item === SETTLING_LINE) {
      return <SettlingLine leadsList={isAllSettling} style={styles.line} />;
    }
    if (item === ENDING) {
      return (
        <View style={styles.ending}>
          {total > TOP_PLACES && <JustOutside rows={outside} onLongPress={onLongPress} />}
          <OpenPlaces count={Math.max(0, TOP_PLACES - total)} />
        </View>
      );
    }
    return (
      <View style={styles.line}>
        {/* Keyed by column, so that a recycled line keeps its tiles. */}
        {item.map((row, column) => (
          <WallTile key={column} row={row} width={tileWidth} onLongPress={onLongPress} />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      {...scroll}
      testID="top-view"
      data={items}
      getItemType={typeOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP, paddingBottom: space.lg },
  filled: { marginVertical: space.md },
  ending: { gap: space.xl },
});
