import { StyleSheet, View } from 'react-native';
import { ACCENTS, colorsFor, withAlpha } from '../../theme/index.js';
import { Wreath } from '../brand/Wreath.jsx';

const PALETTES = Object.values(ACCENTS).map(colorsFor);

/** A bookplate for a game with no art. Its colour goes by the game, so neighbours differ. */
export function CoverPlaceholder({ game }) {
  const colors = PALETTES[(game?.id ?? 0) % PALETTES.length];
  return (
    <View testID="cover-placeholder" style={[styles.plate, { backgroundColor: colors.glow }]}>
      <View style={[styles.rule, { borderColor: withAlpha(colors.primary, 0.3) }]} />
      <Wreath size="72%" icon="controller" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  rule: {
    position: 'absolute',
    top: '4.5%',
    bottom: '4.5%',
    left: '6%',
    right: '6%',
    borderWidth: 1,
  },
});
