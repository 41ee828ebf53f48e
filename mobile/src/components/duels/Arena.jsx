import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../theme/index.js';
import { useColumnWidth } from '../navigation/useColumnWidth.js';
import { Reveal } from '../surfaces/Reveal.jsx';
import { Contender } from './Contender.jsx';

/** How long a pick stays on screen. A burst of taps within it counts once. */
export const PICK_SHOWN_MS = 340;

const GAP = space.lg;
const WIDEST_SHARE_OF_HEIGHT = 0.26;

function poseOf(gameId, winnerId) {
  if (!winnerId) return 'open';
  return gameId === winnerId ? 'won' : 'lost';
}

/** The width of each cover in a duel. */
export function useArenaCoverWidth() {
  const { height } = useWindowDimensions();
  return Math.floor(Math.min((useColumnWidth() - GAP) / 2, height * WIDEST_SHARE_OF_HEIGHT));
}

/**
 * Two whole covers to choose between. Give it a new `key` for each duel.
 * @param {object} props
 * @param {{game: object, position?: number}[]} props.sides A game without a position is new.
 * @param {number | null} props.winnerId
 * @param {(gameId: number) => void} props.onPick
 */
export function Arena({ sides, winnerId, onPick, style }) {
  const { t } = useTranslation();
  const coverWidth = useArenaCoverWidth();

  function pick(gameId) {
    if (winnerId) return;
    onPick(gameId);
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  return (
    <Reveal rise={space.sm} style={[styles.arena, style]}>
      {sides.map(({ game, position }) => {
        const place = position ? t('common.position', { position }) : t('common.new');
        return (
          <Contender
            key={game.id}
            game={game}
            caption={[place, game.year].filter(Boolean).join(' · ')}
            isNew={!position}
            pose={poseOf(game.id, winnerId)}
            coverWidth={coverWidth}
            onPress={() => pick(game.id)}
          />
        );
      })}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  arena: { flexDirection: 'row', gap: GAP, paddingTop: space.lg },
});
