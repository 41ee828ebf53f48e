import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text } from 'react-native';

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

/**
 * Text filled with a gradient. The second copy gives the size, and is what a screen reader finds.
 * The gradient covers it, since Android would draw transparent text in black.
 */
export function GradientText({ colors, ...textProps }) {
  return (
    <MaskedView maskElement={<Text {...textProps} aria-hidden />}>
      <Text {...textProps} />
      <LinearGradient colors={colors} start={START} end={END} style={styles.fill} />
    </MaskedView>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
