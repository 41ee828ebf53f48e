import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { WREATH_LEAVES, WREATH_NUMERAL, WREATH_SIZE } from './wreathGeometry.js';

/** Laurel's mark: a wreath around a 1, or around an `icon`. `size` may be a percentage. */
export function Wreath({ size = 48, color, icon, style }) {
  const { colors } = useTheme();
  const fill = color ?? colors.primary;
  return (
    <View aria-hidden style={[styles.mark, { width: size }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WREATH_SIZE} ${WREATH_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={icon ? WREATH_LEAVES : WREATH_LEAVES + WREATH_NUMERAL}
          fill={fill}
          opacity={icon ? 0.45 : 1}
        />
      </Svg>
      {icon && <Icon name={icon} size="34%" color={fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
