import { StyleSheet, View } from 'react-native';
import { radius, space, useHasLargeText, useTheme, withAlpha } from '../../theme/index.js';
import { Touchable } from '../controls/Touchable.jsx';
import { Text } from '../text/Text.jsx';
import { Cover } from './Cover.jsx';
import { Tag } from './Tag.jsx';

/**
 * A game in a list. Its fill is flat rather than a `Panel`'s gradient, to keep long lists cheap.
 * @param {object} props
 * @param {string} [props.tag] A dashed label under the title, such as "still settling".
 * @param {import('react').ReactNode} [props.trailing] Shown at the end, as part of the row.
 * @param {import('react').ReactNode} [props.actions] Buttons, kept outside the row's own button.
 * @param {boolean} [props.lit] Picks the row out in the accent.
 */
export function GameRow({
  game,
  position,
  caption,
  tag,
  trailing,
  actions,
  lit,
  coverWidth = 48,
  nameLines = 3,
  onPress,
  style,
  testID = 'game-row',
  ...rest
}) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText() && Boolean(actions);
  const Body = onPress ? Touchable : View;
  const surface = lit
    ? {
        backgroundColor: withAlpha(colors.primary, 0.12),
        borderColor: withAlpha(colors.primary, 0.6),
      }
    : { backgroundColor: colors.panel, borderColor: colors.border };

  return (
    <View testID={testID} style={[styles.row, isStacked && styles.stackedRow, surface, style]}>
      <Body
        accessible
        {...rest}
        {...(onPress && { onPress })}
        style={[styles.body, isStacked && styles.stackedBody]}
      >
        {position != null && (
          <Text
            preset={position > 99 ? 'label' : 'title'}
            weight="bold"
            tone={lit ? 'accent' : 'default'}
            center
            maxFontSizeMultiplier={1.3}
            style={styles.position}
          >
            {position}
          </Text>
        )}
        <Cover game={game} width={coverWidth} />
        <View style={styles.words}>
          <Text
            testID="game-name"
            preset="subtitle"
            numberOfLines={nameLines}
            maxFontSizeMultiplier={1.5}
          >
            {game.name}
          </Text>
          {Boolean(caption) && (
            <Text preset="caption" tone="muted" maxFontSizeMultiplier={1.5}>
              {caption}
            </Text>
          )}
          {Boolean(tag) && <Tag label={tag} style={styles.tag} />}
        </View>
        {trailing}
      </Body>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radius.panel, borderWidth: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
  },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: space.xs },
  stackedBody: { minWidth: '100%' },
  position: { minWidth: 24 },
  words: { flex: 1, gap: 2 },
  tag: { alignSelf: 'flex-start' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.sm,
    paddingRight: space.md,
  },
});
