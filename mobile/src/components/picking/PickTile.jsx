import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme/index.js';
import { Touchable } from '../controls/Touchable.jsx';
import { Cover } from '../games/Cover.jsx';
import { Gradient } from '../surfaces/Gradient.jsx';
import { Text } from '../text/Text.jsx';

/** A game in the grid. Once picked, a ring goes around its cover and its `order` under it. */
export const PickTile = memo(function PickTile({ game, order, coverSize, onToggle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPicked = order > 0;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      aria-label={isPicked ? t('onboarding.pick', { name: game.name, order }) : game.name}
      onPress={() => onToggle(game)}
      style={styles.tile}
    >
      <View style={[styles.ring, isPicked && { borderColor: colors.primary }]}>
        <Cover game={game} size={coverSize} />
      </View>
      <View style={styles.caption}>
        {isPicked && (
          <Gradient style={styles.order}>
            <Text preset="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.2}>
              {order}
            </Text>
          </Gradient>
        )}
        <Text preset="caption" numberOfLines={4} maxFontSizeMultiplier={1.5} style={styles.name}>
          {game.name}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: space.xs,
    marginHorizontal: 2,
    marginBottom: space.sm,
    borderRadius: radius.small,
  },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.small },
  caption: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingLeft: space.xs,
  },
  order: {
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  name: { flex: 1, marginTop: 2 },
});
