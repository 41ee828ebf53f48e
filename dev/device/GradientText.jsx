import { StyleSheet, Text } from 'react-native';

/** masked-view draws only its mask in a browser, so the gradient is clipped by CSS here. */
export function GradientText({ colors, style, ...textProps }) {
  const backgroundImage = `linear-gradient(90deg, ${colors.join(', ')})`;
  return <Text {...textProps} style={[style, styles.clipped, { backgroundImage }]} />;
}

const styles = StyleSheet.create({
  clipped: { backgroundClip: 'text', WebkitTextFillColor: 'transparent' },
});
