import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useFocusedSelector, useOfflineCovers } from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { refreshCards, refreshIfDue } from '../../store/discover/refresh.js';
import {
  selectCards,
  selectDealtCards,
  selectIsRunningLow,
  selectRequest,
} from '../../store/discover/selectors.js';
import { selectOnline } from '../../store/status.js';

const RETRY_CHECK_MS = 250;

const idsOf = (cards) => cards.map(({ id }) => id).join();

/** The cards, kept fresh while the screen is in view. Out of view it asks the server nothing. */
export function useDeck() {
  const { t } = useTranslation();
  const store = useStore();
  const dispatch = useDispatch();
  const cards = useFocusedSelector(selectCards);
  const isRunningLow = useFocusedSelector(selectIsRunningLow);
  const wasDealt = useSelector((state) => state.discover.dealtAt !== null);
  const { isLoading, problem, retryAt } = useSelector(selectRequest);
  const isOnline = useSelector(selectOnline);
  const mayAsk = useIsFocused() && isOnline;

  const dealt = useSelector(selectDealtCards);
  const games = useMemo(() => dealt.map(({ game }) => game), [dealt]);
  useOfflineCovers(games, isOnline);

  useEffect(() => {
    if (!mayAsk) return undefined;
    dispatch(refreshIfDue());
    const timer = problem && setInterval(() => dispatch(refreshIfDue()), RETRY_CHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, mayAsk, problem, isRunningLow]);

  async function refresh() {
    const isUnchanged =
      (await dispatch(refreshCards())) && idsOf(selectCards(store.getState())) === idsOf(cards);
    if (isUnchanged) showToast({ kind: 'success', message: t('discover.upToDate') });
  }

  return {
    cards,
    refresh,
    retryAt,
    isLoading,
    isExpectingCards: isLoading || isRunningLow || !wasDealt,
    problem: isOnline ? problem : 'offline',
  };
}
