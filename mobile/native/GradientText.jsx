import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text } from 'react-native';

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

/** Text filled with a gradient. The clear copy gives the size, and is what a screen reader finds. */
export function GradientText({ colors, style, ...textProps }) {
  return (
    <MaskedView maskElement={<Text {...textProps} aria-hidden style={style} />}>
      <LinearGradient colors={colors} start={START} end={END}>
        <Text {...textProps} style={[style, styles.clear]} />
      </LinearGradient>
    </MaskedView>
  );
}

const styles = StyleSheet.create({
  clear: { color: 'transparent' },
});
