import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useTheme } from '../../theme/index.js';
import { Glass } from '../surfaces/Glass.jsx';
import { Reveal } from '../surfaces/Reveal.jsx';

/**
 * A pane of glass over the dimmed screen. It is the system's modal rather than Paper's, which
 * neither holds the keyboard's focus nor closes on Escape.
 */
export function Overlay({ visible, label, placement, maxWidth, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    justifyContent: placement,
    paddingTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.md,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.frame, frame]} onAccessibilityEscape={onClose}>
        <Reveal rise={32} style={[styles.pane, { maxWidth }]}>
          <Glass blurred style={styles.glass}>
            {children}
          </Glass>
        </Reveal>
        <Reveal style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Reveal>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', paddingHorizontal: space.md },
  pane: { width: '100%', flexShrink: 1, zIndex: 1 },
  glass: { flexShrink: 1, borderRadius: radius.sheet },
});
