import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { connectionChanged } from '../status.js';
import { syncWanted } from './loop.js';

/**
 * Syncs on launch, on coming back to the app and on reconnecting. Also on leaving it, since timers
 * stop in the background and the last answers would wait for the next visit.
 */
export function useSyncTriggers() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(syncWanted());
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') dispatch(syncWanted());
    });

    let wasOnline = true;
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      const online = isConnected !== false;
      dispatch(connectionChanged(online));
      if (online && !wasOnline) dispatch(syncWanted());
      wasOnline = online;
    });

    return () => {
      appState.remove();
      stopWatching();
    };
  }, [dispatch]);
}
