import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useHasLargeText } from '../../theme/index.js';

/** A row of equal-width tiles. With large text, each is as wide as its label and the row wraps. */
export function TileRow({ style, children, ...viewProps }) {
  const cellStyle = useHasLargeText() ? styles.contentWidth : styles.equalWidth;
  return (
    <View {...viewProps} style={[styles.row, style]}>
      {Children.map(children, (tile) => tile && <View style={cellStyle}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1 },
});
