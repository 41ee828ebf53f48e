import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/index.js';
import { layout, radius } from '../../theme/index.js';

export function Swatch({ color, label, selected, onPress, style }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.ring, { borderColor: selected ? color : 'transparent' }, style]}
    >
      <View style={[styles.dot, { backgroundColor: color }]}>
        {selected && <Icon name="check" size={20} tone="onAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: layout.touch,
    height: layout.touch,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  dot: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
