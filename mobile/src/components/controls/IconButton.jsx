import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, radius, useTone } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** An icon alone. `label` is what a screen reader says. */
export function IconButton({ icon, label, tone, size = 24, busy, style, ...rest }) {
  const color = useTone(tone);
  return (
    <Touchable aria-label={label} aria-busy={busy} {...rest} style={[styles.target, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={size} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
