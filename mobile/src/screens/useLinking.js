import {
  findFocusedRoute,
  getActionFromState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../services/context.js';
import { pathOf } from '../services/glance/links.js';
import { useSession } from '../store/session/SessionProvider.jsx';
import { linking, stateForPath } from './linking.js';

/**
 * The props that make the signed-in container follow links. One that waited, through a cold start
 * or through sign-in, gives the first screen; later ones are navigated to.
 */
export function useLinking({ needsOnboarding }) {
  const { links } = useServices();
  const { uid } = useSession().session;
  const store = useStore();
  const ref = useNavigationContainerRef();
  const options = useMemo(
    () => ({
      ...linking,
      getStateFromPath: (path) => stateForPath(path, { state: store.getState(), uid }),
    }),
    [store, uid],
  );

  const [initialState] = useState(() => {
    const state = options.getStateFromPath(pathOf(links.readPendingUrl() ?? ''));
    const isEmptyRanking = needsOnboarding && state && findFocusedRoute(state).name === 'Ranking';
    return isEmptyRanking ? undefined : state;
  });

  useEffect(
    () =>
      links.subscribe((url) => {
        const state = options.getStateFromPath(pathOf(url));
        if (state) ref.dispatch(getActionFromState(state, options.config));
      }),
    [links, options, ref],
  );

  return { ref, initialState, linking: options };
}
