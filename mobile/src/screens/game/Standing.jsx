import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile, Text } from '../../components/index.js';
import { space } from '../../theme/index.js';

const NONE = '–';

export function Standing({ entry, position }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          testID="game-position"
          label={t('game.position')}
          value={position ? t('common.position', { position }) : NONE}
        />
        <StatTile testID="game-elo" label={t('game.elo')} value={String(Math.round(entry.elo))} />
        <StatTile testID="game-duels" label={t('game.duels')} value={entry.duels} />
      </View>
      {entry.state !== 'ranked' && (
        <Text preset="caption" tone="muted" center>
          {t(`game.state.${entry.state}`)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});
