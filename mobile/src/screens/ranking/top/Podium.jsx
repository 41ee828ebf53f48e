import { StyleSheet, View } from 'react-native';
import { MovementPill, Panel, Text, Wreath } from '../../../components/index.js';
import { layout, space } from '../../../theme/index.js';
import { Place } from './Place.jsx';
import { PlaceName } from './PlaceName.jsx';

const GAP = space.sm;

/** From left to right: which of the three stands there, its share of the width, and its drop. */
const STEPS = [
  { index: 1, share: 0.305, drop: 20 },
  { index: 0, share: 0.39, drop: 0 },
  { index: 2, share: 0.305, drop: 36 },
];

/** The first three rows. Plinths grow together with the longest title, so the steps stay in order. */
export function Podium({ rows, width, onLongPress, style }) {
  const widthOf = ({ share }) => (width - 2 * GAP) * share;
  const tallestCover = widthOf(STEPS[1]) / layout.coverRatio;

  return (
    <View testID="podium" style={[styles.podium, style]}>
      {STEPS.map((step) => {
        const row = rows[step.index];
        if (!row) return null;
        const marginTop = tallestCover - widthOf(step) / layout.coverRatio + step.drop;
        return (
          <Place
            key={step.index}
            row={row}
            width={widthOf(step)}
            coverSize="full"
            onLongPress={onLongPress}
            style={[styles.step, { marginTop }]}
          >
            <Panel lit={row.position === 1} style={styles.plinth}>
              {row.position === 1 ? (
                <Wreath size={52} />
              ) : (
                <Text
                  preset="figure"
                  tone={row.game ? 'accent' : 'muted'}
                  maxFontSizeMultiplier={1.3}
                >
                  {row.position}
                </Text>
              )}
              <PlaceName row={row} center />
              <MovementPill movement={row.movement} />
            </Panel>
          </Place>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
  step: { gap: GAP },
  plinth: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: space.md,
  },
});
