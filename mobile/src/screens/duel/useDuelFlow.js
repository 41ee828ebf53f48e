import { createPairChooser } from '@laurel/rules';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { PICK_SHOWN_MS } from '../../components/duels/Arena.jsx';
import { useServices } from '../../services/context.js';
import { prefetchCovers } from '../../services/covers.js';
import { record } from '../../store/account/record.js';
import { selectEntries, selectGameCount } from '../../store/account/selectors.js';
import { isSeriesAnswer, reopenSeries } from '../../store/account/series.js';
import { selectDuelPool, selectGame } from '../../store/catalogue/selectors.js';
import { selectLastAnswer, selectPair, selectWinnerId } from '../../store/duel/selectors.js';
import { pairShown, pairSkipped, visitEnded } from '../../store/duel/slice.js';
import { answerPair, choosePair, showNotifiedPair, undoAnswer } from '../../store/duel/thunks.js';

// Late enough for the pick to be drawn first, early enough for the next covers to load.
const CHOOSE_AFTER_MS = 80;

/** Keeps a pair on the Duel tab, and gives what a player can do with it. */
export function useDuelFlow() {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { apiUrl } = useServices();
  const { focus, pair: notified } = useRoute().params ?? {};
  const [chooser] = useState(createPairChooser);
  const pair = useSelector(selectPair);
  const winnerId = useSelector(selectWinnerId);
  const lastAnswer = useSelector(selectLastAnswer);
  const pool = useSelector(selectDuelPool);
  const gameCount = useSelector(selectGameCount);
  const entriesOnLeaving = useRef(null);

  const choose = () => dispatch(choosePair(chooser, focus));
  const showNext = () => dispatch(pairShown(choose()));

  // A pair waits for the player's return, unless the ranking changed while they were away.
  const arrive = useEffectEvent(() => {
    if (notified && dispatch(showNotifiedPair(notified))) return;
    const isUnchanged = entriesOnLeaving.current === selectEntries(store.getState());
    if (focus || !isUnchanged || pair?.newIds.length > 0) showNext();
  });
  useLayoutEffect(() => {
    if (isFocused) arrive();
  }, [isFocused, focus, notified?.id]);

  const hasParams = Boolean(focus ?? notified);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        entriesOnLeaving.current = selectEntries(store.getState());
        if (hasParams) navigation.replaceParams({});
        dispatch(visitEnded());
      }),
    [navigation, store, dispatch, hasParams],
  );

  const fillEmptyArena = useEffectEvent(() => selectPair(store.getState()) || showNext());
  useLayoutEffect(() => {
    if (isFocused && !pair) fillEmptyArena();
  }, [isFocused, pair, pool, gameCount]);

  const chooseAhead = useEffectEvent(() => {
    const next = choose();
    const games = [next?.aId, next?.bId].map((gameId) => selectGame(store.getState(), gameId));
    prefetchCovers(apiUrl, games, 'full');
    return next;
  });
  useLayoutEffect(() => {
    if (winnerId === null) return undefined;
    let next;
    const timers = [
      setTimeout(() => (next = chooseAhead()), CHOOSE_AFTER_MS),
      setTimeout(() => dispatch(pairShown(next)), PICK_SHOWN_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [winnerId, dispatch]);

  return {
    pair,
    winnerId,
    focus,
    canUndo: Boolean(lastAnswer),
    answer: (gameId) => dispatch(answerPair(pair.id, gameId)),
    skip() {
      if (winnerId !== null) return;
      dispatch(pairSkipped());
      showNext();
    },
    undo() {
      if (isSeriesAnswer(lastAnswer)) navigation.navigate('Series', dispatch(reopenSeries()));
      else dispatch(undoAnswer());
    },
    passOver(gameId) {
      dispatch(record({ type: 'unplayed', gameId }));
      showNext();
    },
  };
}
