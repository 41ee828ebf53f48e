import { StyleSheet, View } from 'react-native';
import { layout, radius, space, useTheme, withAlpha } from '../../theme/index.js';
import { Gradient } from '../surfaces/Gradient.jsx';
import { Cover } from './Cover.jsx';

// From left to right: the first game stands in the middle, and is the largest.
const PLACES = [3, 1, 0, 2, 4];
const WIDTHS = [10, 7.5, 7.5, 5.5, 5.5];

/**
 * Up to five covers on a shelf, hidden from screen readers as decoration.
 * `isLoading` draws placeholders in the empty slots, for covers that are still to arrive.
 */
export function CoverShelf({ games, isLoading, style }) {
  const { colors } = useTheme();
  const clear = withAlpha(colors.primary, 0);
  const placeholderColors = { backgroundColor: colors.panel, borderColor: colors.border };
  return (
    <View aria-hidden style={style}>
      <View style={styles.covers}>
        {PLACES.map((place) => (
          <View key={place} style={{ flex: WIDTHS[place] }}>
            {games[place] ? (
              <Cover game={games[place]} align="bottom" />
            ) : (
              isLoading && <View style={[styles.placeholder, placeholderColors]} />
            )}
          </View>
        ))}
      </View>
      <Gradient colors={[clear, colors.primary, clear]} style={styles.board} />
    </View>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  placeholder: { aspectRatio: layout.coverRatio, borderWidth: 1 },
  board: { height: 2, marginTop: space.sm, borderRadius: radius.pill },
});
