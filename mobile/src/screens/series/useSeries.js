import { nextMatch } from '@laurel/rules';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { PICK_SHOWN_MS } from '../../components/duels/Arena.jsx';
import { useServices } from '../../services/context.js';
import { prefetchCovers } from '../../services/covers.js';
import { selectAccount, selectPosition } from '../../store/account/selectors.js';
import { advanceSeries, closeRerank, takeBack } from '../../store/account/series.js';
import { selectGame } from '../../store/catalogue/selectors.js';

/** A game that is in the order is re-ranked; any other is placed. */
function firstStep(state, { gameId, source, recId, duels = [] }) {
  const kind = selectPosition(state, gameId) ? 'rerank' : 'placement';
  const draft = { kind, gameId, source, recId: recId ?? undefined, duels };
  return { draft, match: nextMatch(selectAccount(state), draft) };
}

/**
 * Runs one placement or re-rank. It has a `match` while one is open, a `result` once it is
 * recorded, and neither when the game has nobody to meet.
 */
export function useSeries(start) {
  const store = useStore();
  const dispatch = useDispatch();
  const { apiUrl } = useServices();
  const [first] = useState(() => firstStep(store.getState(), start));
  const [step, setStep] = useState(first);
  const pickTimer = useRef(null);
  const { draft, match } = step;

  useEffect(() => {
    dispatch(advanceSeries(first.draft));
    return () => {
      clearTimeout(pickTimer.current);
      dispatch(closeRerank());
    };
  }, [dispatch, first]);

  function answer(winnerId) {
    if (pickTimer.current) return;
    const duel = { opponentId: match.opponentId, won: winnerId === draft.gameId };
    const next = dispatch(advanceSeries({ ...draft, duels: [...draft.duels, duel] }));
    prefetchCovers(apiUrl, [selectGame(store.getState(), next.match?.opponentId)], 'full');
    setStep({ ...step, winnerId });
    pickTimer.current = setTimeout(() => {
      pickTimer.current = null;
      setStep(next);
    }, PICK_SHOWN_MS);
  }

  function undo() {
    if (pickTimer.current) return;
    if (step.result) dispatch(takeBack(step.result.answers));
    setStep(dispatch(advanceSeries({ ...draft, duels: draft.duels.slice(0, -1) })));
  }

  return { ...step, answer, undo };
}
