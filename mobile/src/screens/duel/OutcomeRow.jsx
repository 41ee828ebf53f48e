import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { formatEloChange } from '../../components/duels/formatEloChange.js';
import { GameRow } from '../../components/index.js';
import { selectGame } from '../../store/catalogue/selectors.js';
import { motion } from '../../theme/index.js';
import { Verdict } from './Verdict.jsx';

const OLD_PLACE_SHOWN_MS = 160;

/** A game of the last duel. It starts at its old place, `offset` points away, and glides over. */
export function OutcomeRow({ result, offset }) {
  const { t } = useTranslation();
  const { gameId, elo, change, landed, from, to, won, state } = result;
  const game = useSelector((all) => selectGame(all, gameId));
  const [hasMoved, setHasMoved] = useState(useReducedMotion() || !from || from === to);
  const distance = useSharedValue(offset);

  useEffect(() => {
    distance.set(withDelay(OLD_PLACE_SHOWN_MS, withSpring(0, motion.spring)));
    const timer = setTimeout(() => setHasMoved(true), OLD_PLACE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [distance]);
  const gliding = useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] }));

  const figures = landed
    ? [formatEloChange(change), t('series.placedAt', { position: to })]
    : [Math.round(elo), formatEloChange(change)];
  return (
    <Animated.View style={gliding}>
      <GameRow
        testID="outcome-row"
        game={game}
        coverWidth={39}
        lit={won}
        position={hasMoved ? to : from}
        caption={figures.join(' · ')}
        tag={state === 'settling' ? t('common.stillSettling') : undefined}
        trailing={<Verdict {...result} />}
      />
    </Animated.View>
  );
}
