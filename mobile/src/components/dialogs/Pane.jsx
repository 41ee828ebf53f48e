import { use, useLayoutEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useTheme } from '../../theme/index.js';
import { Glass } from '../surfaces/Glass.jsx';
import { Reveal } from '../surfaces/Reveal.jsx';
import { ModalHostContext } from './ModalHost.jsx';

/** A pane of glass over the dimmed screen. */
export function Pane({ label, placement, maxWidth, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tellHost = use(ModalHostContext);
  useLayoutEffect(() => tellHost({ label, onClose }), [tellHost, label, onClose]);

  const frame = {
    justifyContent: placement,
    paddingTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.md,
  };

  return (
    // Flattened away, the frame would not hear VoiceOver's escape gesture.
    <View collapsable={false} style={[styles.frame, frame]} onAccessibilityEscape={onClose}>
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
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', paddingHorizontal: space.md },
  pane: { width: '100%', flexShrink: 1, zIndex: 1 },
  glass: { flexShrink: 1, borderRadius: radius.sheet },
});
