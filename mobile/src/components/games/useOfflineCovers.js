import { useEffect } from 'react';
import { useServices } from '../../services/context.js';
import { storeCovers } from '../../services/covers.js';

/** Keeps these games' covers on disk, picking up where it left off whenever the phone is online. */
export function useOfflineCovers(games, isOnline) {
  const { apiUrl } = useServices();
  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    storeCovers(apiUrl, games, controller.signal);
    return () => controller.abort();
  }, [apiUrl, games, isOnline]);
}
