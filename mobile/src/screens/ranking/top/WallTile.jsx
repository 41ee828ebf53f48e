import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MovementPill, Text } from '../../../components/index.js';
import { space } from '../../../theme/index.js';
import { Place } from './Place.jsx';
import { PlaceName } from './PlaceName.jsx';

export const WallTile = memo(function WallTile({ row, width, onLongPress }) {
  return (
    <Place row={row} width={width} onLongPress={onLongPress} style={styles.tile}>
      <View style={styles.standing}>
        <Text
          preset="subtitle"
          weight="bold"
          tone={row.game ? 'default' : 'muted'}
          maxFontSizeMultiplier={1.4}
        >
          {row.position}
        </Text>
        {Boolean(row.movement) && <MovementPill movement={row.movement} style={styles.pill} />}
      </View>
      <PlaceName row={row} />
    </Place>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.xs },
  standing: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  pill: { paddingHorizontal: 6 },
});
