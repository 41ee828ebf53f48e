import { StyleSheet } from 'react-native';
import { Glyph } from '../../theme/Glyph.jsx';
import { useTone } from '../../theme/index.js';

/** A decorative icon from theme/icons.js, coloured by a text `tone` or an exact `color`. */
export function Icon({ name, size = 22, tone, color, style }) {
  const toneColor = useTone(tone);
  return <Glyph name={name} size={size} color={color ?? toneColor} style={[styles.icon, style]} />;
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, position: 'relative' },
});
