import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import drawnLeft from '../../../assets/showcase-1.jpg';
import drawnMiddle from '../../../assets/showcase-2.jpg';
import drawnRight from '../../../assets/showcase-3.jpg';
import { Cover, Reveal, useColumnWidth } from '../../components/index.js';
import { layout, motion, space } from '../../theme/index.js';

// Second, first and third, as on a podium.
const PODIUM = [
  { place: 1, scale: 0.74, drawn: drawnLeft },
  { place: 0, scale: 1, drawn: drawnMiddle },
  { place: 2, scale: 0.74, drawn: drawnRight },
];

/**
 * Three well-known covers, or drawn ones when the server has none to give. They shrink on a short
 * screen, to keep the buttons in view.
 */
export function Showcase({ games, style }) {
  const { height: windowHeight } = useWindowDimensions();
  const width = Math.min(useColumnWidth() * 0.37, Math.max(72, (windowHeight - 380) * 0.34));

  return (
    <View aria-hidden style={[styles.podium, { height: width / layout.coverRatio }, style]}>
      {games &&
        PODIUM.map(({ place, scale, drawn }) => (
          <Reveal key={place} rise={space.lg * scale} duration={motion.slow}>
            {games[place] ? (
              <Cover game={games[place]} size="full" width={width * scale} />
            ) : (
              <Image
                source={drawn}
                accessibilityLabel=""
                contentFit="contain"
                style={{ width: width * scale, aspectRatio: layout.coverRatio }}
              />
            )}
          </Reveal>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
});
