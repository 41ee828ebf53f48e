import { StyleSheet, View } from 'react-native';
import { Cover, Panel, Tag, Text, Touchable, Wreath } from '../../components/index.js';
import { radius, space } from '../../theme/index.js';

/** No. 1's row: a `GameRow` writ large, with the wreath for its position. */
export function ChampionCard({
  game,
  position: _position,
  caption,
  tag,
  trailing,
  testID,
  style,
  ...touchableProps
}) {
  return (
    <View testID={testID} style={style}>
      <Touchable {...touchableProps} style={styles.target}>
        <Panel lit style={styles.card}>
          <Cover game={game} width={90} />
          <View style={styles.words}>
            <View style={styles.crown}>
              <Wreath size={46} />
              {trailing}
            </View>
            <Text testID="game-name" preset="title" numberOfLines={4} maxFontSizeMultiplier={1.5}>
              {game.name}
            </Text>
            {caption && (
              <Text preset="caption" tone="muted" maxFontSizeMultiplier={1.5}>
                {caption}
              </Text>
            )}
            {tag && <Tag label={tag} style={styles.tag} />}
          </View>
        </Panel>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.panel },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
  crown: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tag: { alignSelf: 'flex-start' },
});
