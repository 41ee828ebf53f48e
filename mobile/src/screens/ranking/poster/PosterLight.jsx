import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Gradient } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { pixels, POSTER_WIDTH } from './measures.js';

const HEIGHT = 2000;
/** The middle of No. 1's cover. */
const SOURCE = { cx: POSTER_WIDTH / 2, cy: 680, r: 1300 };
const RAY_COUNT = 28;
const DOWNWARDS = { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } };

function rayEnd(turn) {
  const angle = (2 * Math.PI * turn) / RAY_COUNT;
  return [SOURCE.cx + SOURCE.r * Math.sin(angle), SOURCE.cy - SOURCE.r * Math.cos(angle)];
}

const RAYS = Array.from(
  { length: RAY_COUNT },
  (_, ray) => `M${SOURCE.cx} ${SOURCE.cy}L${rayEnd(ray - 0.25)}L${rayEnd(ray + 0.25)}Z`,
).join('');

/** The poster's ground: the accent shines out from behind the winner. */
export const PosterLight = memo(function PosterLight() {
  const { colors } = useTheme();
  return (
    <View style={styles.ground}>
      <Gradient
        {...DOWNWARDS}
        colors={[colors.background, colors.background, colors.sideGlow]}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Svg
          width={pixels(POSTER_WIDTH)}
          height={pixels(HEIGHT)}
          viewBox={`0 0 ${POSTER_WIDTH} ${HEIGHT}`}
        >
          <Defs>
            <RadialGradient id="posterLight" gradientUnits="userSpaceOnUse" {...SOURCE}>
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.75} />
              <Stop offset={0.4} stopColor={colors.primaryContainer} stopOpacity={0.5} />
              <Stop offset={1} stopColor={colors.primaryContainer} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={POSTER_WIDTH} height={HEIGHT} fill="url(#posterLight)" />
          <Path d={RAYS} fill="url(#posterLight)" opacity={0.35} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // It bleeds past the edges, since a capture rounds its size up to whole points.
  ground: { position: 'absolute', inset: -1, alignItems: 'center', overflow: 'hidden' },
});
