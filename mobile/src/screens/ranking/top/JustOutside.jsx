import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GameRow, MovementPill, SectionTitle } from '../../../components/index.js';
import { space } from '../../../theme/index.js';
import { hasCrossedCutoff } from './places.js';

/** The games next in line, and the duels that could get them in. A filter may leave no rows. */
export function JustOutside({ rows, onLongPress, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View testID="just-outside" style={[styles.section, style]}>
      {rows.length > 0 && <SectionTitle>{t('top.outside')}</SectionTitle>}
      {rows.map((row) => (
        <GameRow
          key={row.gameId}
          game={row.game}
          position={row.position}
          caption={hasCrossedCutoff(row) && t('top.justOut')}
          tag={row.entry.state === 'settling' && t('common.stillSettling')}
          trailing={<MovementPill movement={row.movement} />}
          onPress={() => navigation.navigate('Game', { gameId: row.gameId })}
          onLongPress={() => onLongPress(row)}
        />
      ))}
      <Button
        icon="sword-cross"
        label={t('top.duelForLast')}
        onPress={() => navigation.navigate('Duel', { focus: 'cutoff' })}
        style={styles.duel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  duel: { marginTop: space.xs },
});
