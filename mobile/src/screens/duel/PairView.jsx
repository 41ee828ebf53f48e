import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Arena } from '../../components/duels/Arena.jsx';
import { useSide } from '../../components/duels/useSide.js';
import { WeeklyOffer } from '../../components/glance/WeeklyOffer.jsx';
import { Button, SyncStatus } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { LastDuel } from './LastDuel.jsx';
import { NotPlayedButton } from './NotPlayedButton.jsx';

export function PairView({ pair, winnerId, canUndo, answer, skip, undo, passOver }) {
  const { t } = useTranslation();
  const sides = [useSide(pair.aId), useSide(pair.bId)];
  const poolSides = sides.filter(
    ({ game, position }) => pair.newIds.includes(game.id) && !position,
  );

  return (
    <>
      <Arena key={pair.id} sides={sides} winnerId={winnerId} onPick={answer} />
      <View>
        <View style={styles.buttons}>
          <Button
            kind="quiet"
            icon="undo"
            label={t('common.undo')}
            disabled={!canUndo}
            onPress={undo}
            style={styles.button}
          />
          <Button
            kind="quiet"
            icon="skip-next"
            label={t('duel.skip')}
            onPress={skip}
            style={styles.button}
          />
        </View>
        {poolSides.map(({ game }) => (
          <NotPlayedButton key={game.id} game={game} onPassOver={passOver} />
        ))}
      </View>
      <SyncStatus />
      <WeeklyOffer />
      <LastDuel />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  button: { flex: 1, maxWidth: 150 },
});
