import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover, Wreath } from '../../../components/index.js';
import { layout } from '../../../theme/index.js';
import { pixels } from './measures.js';
import { PosterText } from './PosterText.jsx';

/** The widest slot, in pixels, that a list-size cover fills sharply. */
const LIST_COVER_WIDTH = 264;

/**
 * A cover, its position and its title, `width` pixels wide. Once the art's `ratio` is known its
 * frame takes that shape, so it is whole however the capture fits a picture to its frame.
 */
export const PosterPlace = memo(function PosterPlace({
  row: { game, position },
  width,
  ratio,
  onSettled,
  style,
}) {
  const aspectRatio = ratio ?? layout.coverRatio;
  const nameSize = Math.round(10 + width * 0.055);

  return (
    <View style={[styles.place, { width: pixels(width) }, style]}>
      <View style={[styles.slot, { marginBottom: pixels(nameSize / 2) }]}>
        <Cover
          game={game}
          size={width > LIST_COVER_WIDTH ? 'full' : 'list'}
          width={pixels(width * Math.min(1, aspectRatio / layout.coverRatio))}
          onSettled={(art) => onSettled(game.id, art ? art.width / art.height : null)}
          style={{ aspectRatio }}
        />
      </View>
      {position === 1 ? (
        <Wreath size={pixels(120)} />
      ) : (
        <PosterText size={nameSize * 1.5} weight="bold" tone="accent">
          {position}
        </PosterText>
      )}
      <PosterText
        size={nameSize}
        weight={width > LIST_COVER_WIDTH ? 'semibold' : 'regular'}
        center
        numberOfLines={3}
        style={styles.name}
      >
        {game.name}
      </PosterText>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  slot: {
    width: '100%',
    aspectRatio: layout.coverRatio,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { alignSelf: 'stretch' },
});
