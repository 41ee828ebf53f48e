import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { motion, radius, space, useTheme } from '../../theme/index.js';
import { Touchable } from '../controls/Touchable.jsx';
import { Cover } from '../games/Cover.jsx';
import { Text } from '../text/Text.jsx';

const LONG_NAME = 26;
const POSES = {
  open: { scale: 1, opacity: 1, lit: 0 },
  won: { scale: 1.04, opacity: 1, lit: 1 },
  lost: { scale: 0.9, opacity: 0.45, lit: 0 },
};

/**
 * One side of a duel. The whole column is its button, so a tap on the title, or beside narrow art,
 * counts. The winner is marked under its cover, never on it.
 * @param {{pose: keyof typeof POSES}} props
 */
export function Contender({ game, caption, isNew, pose, coverWidth, onPress }) {
  const { colors } = useTheme();
  const { scale, opacity, lit } = POSES[pose];
  const posed = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: motion.quick }),
    transform: [{ scale: withSpring(scale, motion.spring) }],
  }));
  const drawn = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(lit, { duration: motion.quick }) }],
  }));

  return (
    <Touchable
      testID="contender"
      aria-label={`${game.name}, ${caption}`}
      aria-busy={pose !== 'open'}
      onPress={onPress}
      style={styles.contender}
    >
      <Animated.View style={[styles.cover, posed]}>
        <Cover game={game} size="full" align="bottom" width={coverWidth} />
      </Animated.View>
      <Animated.View style={[styles.mark, { backgroundColor: colors.primary }, drawn]} />
      <View style={styles.words}>
        <Text
          testID="contender-name"
          preset={game.name.length > LONG_NAME ? 'subtitle' : 'title'}
          tone={pose === 'won' ? 'accent' : 'default'}
          center
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {game.name}
        </Text>
        <Text
          preset="caption"
          tone={isNew ? 'companion' : 'muted'}
          center
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  contender: { flex: 1, alignItems: 'center', gap: space.xs, borderRadius: radius.small },
  cover: { transformOrigin: 'bottom' },
  mark: { width: '60%', height: 3, marginTop: 2, borderRadius: radius.pill },
  // Room for the longest title, so that the buttons below stay under the thumb.
  words: { minHeight: 80, alignSelf: 'stretch', gap: 2 },
});
