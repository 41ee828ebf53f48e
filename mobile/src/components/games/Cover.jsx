import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useTheme } from '../../theme/index.js';
import { CoverPlaceholder } from './CoverPlaceholder.jsx';
import { useCoverSource } from './useCoverSource.js';

/**
 * A game's art, whole, in a 3:4 slot. It takes no children, since nothing is drawn on art.
 * @param {object} props
 * @param {number} [props.width] Without it, the slot fills its parent's width.
 * @param {'list' | 'full'} [props.size] `full` is for slots wider than about 130 points.
 * @param {'center' | 'bottom' | 'top'} [props.align] Where art that is wider than 3:4 sits.
 * @param {string} [props.label] For a screen reader, where no title is beside the cover.
 * @param {Function} [props.onSettled] Given the art's `{width, height}`, or nothing if it failed.
 */
export const Cover = memo(function Cover({
  game,
  width = '100%',
  size = 'list',
  align = 'center',
  label = '',
  onSettled,
  style,
}) {
  const { colors } = useTheme();
  const { uri, isLoaded, hasFallback, markLoaded, markFailed } = useCoverSource(game, size);
  const holding = uri && !isLoaded && { backgroundColor: game.coverColor ?? colors.panelHigh };

  return (
    <View testID="cover" style={[styles.slot, { width }, holding, style]}>
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          contentFit="contain"
          contentPosition={align}
          cachePolicy="memory-disk"
          loading="eager"
          draggable={false}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          onLoad={({ source }) => {
            markLoaded();
            onSettled?.(source);
          }}
          onError={() => {
            markFailed();
            if (!hasFallback) onSettled?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CoverPlaceholder game={game} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { aspectRatio: layout.coverRatio },
});
