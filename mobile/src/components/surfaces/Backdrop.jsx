import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { motion, useTheme } from '../../theme/index.js';
import { Glow } from './Glow.jsx';
import { Reveal } from './Reveal.jsx';

/** The accent's glow behind a screen. A new accent fades in over the last. */
export const Backdrop = memo(function Backdrop() {
  const { colors } = useTheme();
  const [{ current, previous }, setShown] = useState({ current: colors, previous: null });
  if (colors !== current) setShown({ current: colors, previous: current });

  return (
    <View aria-hidden style={styles.backdrop}>
      <Glow colors={previous ?? current} />
      {previous && (
        <Reveal key={current.primary} duration={motion.slow} style={StyleSheet.absoluteFill}>
          <Glow colors={current} />
        </Reveal>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
