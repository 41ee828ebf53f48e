import { TOP_PLACES } from '@laurel/rules';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice, useColumnWidth, useListPadding } from '../../../components/index.js';
import { space } from '../../../theme/index.js';
import { JustOutside } from './JustOutside.jsx';
import { OpenPlaces } from './OpenPlaces.jsx';
import { inLines, PODIUM_STEPS, splitTop } from './places.js';
import { PlacesFilled } from './PlacesFilled.jsx';
import { Podium } from './Podium.jsx';
import { WallTile } from './WallTile.jsx';

const GAP = space.md;
/** The least that holds a position and its arrow side by side. */
const TILE_MIN_WIDTH = 73;
const NO_ANCHORING = { disabled: true };

/** Fills up a line with the open places that follow the last game. They have no `game`. */
function withOpenPlaces(line, length) {
  const first = line[0].position;
  const count = Math.min(length, TOP_PLACES - first + 1);
  return Array.from({ length: count }, (_, index) => line[index] ?? { position: first + index });
}

/**
 * The podium, the wall of covers down to No. 100, and the games just outside.
 * @param {object} props
 * @param {object[]} props.rows Standings with their true positions, after the platform filter.
 * @param {number} props.total The length of the whole ranking.
 */
export function TopView({ rows, total, header, onLongPress }) {
  const { t } = useTranslation();
  const padding = useListPadding();
  const width = useColumnWidth();
  const { fontScale } = useWindowDimensions();
  const columns = Math.min(
    5,
    Math.floor((width + GAP) / (TILE_MIN_WIDTH * Math.min(Math.max(fontScale, 1), 1.5) + GAP)),
  );
  const tileWidth = (width + GAP) / columns - GAP;

  const { podium, lines, outside } = useMemo(() => {
    const top = splitTop(rows);
    const lines = inLines(top.wall, [columns]);
    if (rows.length < total) return { ...top, lines };
    return {
      ...top,
      podium: withOpenPlaces(top.podium, PODIUM_STEPS),
      lines: lines.map((line) => withOpenPlaces(line, columns)),
    };
  }, [rows, total, columns]);

  const renderLine = useCallback(
    ({ item: line }) => (
      <View style={styles.line}>
        {/* Keyed by column, so that a recycled line keeps its tiles. */}
        {line.map((row, column) => (
          <WallTile key={column} row={row} width={tileWidth} onLongPress={onLongPress} />
        ))}
      </View>
    ),
    [tileWidth, onLongPress],
  );

  return (
    <FlashList
      testID="top-view"
      data={lines}
      renderItem={renderLine}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={NO_ANCHORING}
      ListHeaderComponent={
        <>
          {header}
          {podium.length > 0 ? (
            <Podium rows={podium} width={width} onLongPress={onLongPress} />
          ) : (
            <Notice icon="filter-off-outline" message={t('top.noneOnPlatform')} />
          )}
          <PlacesFilled filled={Math.min(total, TOP_PLACES)} style={styles.filled} />
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {total > TOP_PLACES && <JustOutside rows={outside} onLongPress={onLongPress} />}
          <OpenPlaces count={Math.max(0, TOP_PLACES - total)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP, paddingBottom: space.lg },
  filled: { marginVertical: space.md },
  footer: { gap: space.xl },
});
