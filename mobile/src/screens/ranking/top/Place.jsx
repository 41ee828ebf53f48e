import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover, describeMovement, Icon, Touchable } from '../../../components/index.js';
import { layout, useTheme } from '../../../theme/index.js';
import { hasCrossedCutoff } from './places.js';

function describePlace(t, row) {
  const { game, entry, position, movement } = row;
  return [
    t('common.position', { position }),
    game.name,
    describeMovement(t, movement),
    hasCrossedCutoff(row) && t('top.justIn'),
    entry.state === 'settling' && t('common.stillSettling'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A place's cover with its words below. An open place shows an empty slot that leads to more games. */
export function Place({ row, width, coverSize, onLongPress, style, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { game, gameId, position } = row;

  if (!game) {
    return (
      <Touchable
        aria-label={t('top.fillPlace', { position })}
        onPress={() => navigation.navigate('AddMore')}
        style={[{ width }, style]}
      >
        <View style={[styles.slot, { borderColor: colors.outline }]}>
          <Icon name="plus" size={24} tone="muted" />
        </View>
        {children}
      </Touchable>
    );
  }
  return (
    <Touchable
      testID="top-place"
      aria-label={describePlace(t, row)}
      onPress={() => navigation.navigate('Game', { gameId })}
      accessibilityActions={[{ name: 'longpress', label: t('ranking.actions.open') }]}
      onAccessibilityAction={() => onLongPress(row)}
      onLongPress={() => onLongPress(row)}
      style={[{ width }, style]}
    >
      <Cover game={game} width={width} size={coverSize} align="bottom" />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    aspectRatio: layout.coverRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    opacity: 0.6,
  },
});
