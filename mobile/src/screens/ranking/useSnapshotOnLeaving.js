import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { takeSnapshot } from '../../store/account/record.js';

/**
 * Makes the order that the player last saw the one that arrows compare with, when they switch tab
 * or leave the app from Ranking. A screen opened over the tabs, such as a game's, is not leaving.
 */
export function useSnapshotOnLeaving(rows) {
  const dispatch = useDispatch();
  const isInView = useIsFocused();
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index].name === 'Ranking');
  const seen = useRef(null);

  const leave = useEffectEvent(() => {
    if (seen.current) dispatch(takeSnapshot(seen.current.map(({ gameId }) => gameId)));
  });

  useEffect(() => {
    if (isInView) seen.current = rows;
  }, [isInView, rows]);

  useEffect(() => {
    if (!isCurrentTab) leave();
  }, [isCurrentTab]);

  useEffect(() => {
    if (!isInView) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leave();
    });
    return () => subscription.remove();
  }, [isInView]);
}
