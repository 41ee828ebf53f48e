import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Gradient, Icon, Text, useBarClearance } from '../../components/index.js';
import { layout, radius, space, useTheme } from '../../theme/index.js';

const DISC = 88;
const RIPPLE_MS = 1800;
const RIPPLE = {
  animationName: {
    from: { opacity: 0.35, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.9 }] },
  },
  animationDuration: RIPPLE_MS,
  animationTimingFunction: 'ease-out',
  animationIterationCount: 'infinite',
};

/** Fills the screen until the first words are heard. It is not announced: the microphone is open. */
export function Listening() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const paddingBottom = useBarClearance();

  return (
    <View style={[styles.stage, { paddingBottom }]}>
      <View style={styles.microphone}>
        {[0, RIPPLE_MS / 2].map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[
              styles.disc,
              { backgroundColor: colors.primary },
              !isStill && { ...RIPPLE, animationDelay },
            ]}
          />
        ))}
        <Gradient style={styles.disc}>
          <Icon name="microphone" size={40} tone="onAccent" />
        </Gradient>
      </View>
      <Text preset="figure" center>
        {t('search.voice.listening')}
      </Text>
      <Text tone="muted" center>
        {t('search.voice.prompt')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: layout.gutter,
  },
  microphone: { width: DISC, height: DISC, marginBottom: DISC / 2 },
  disc: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
