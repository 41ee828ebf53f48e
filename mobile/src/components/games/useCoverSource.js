import { addEventListener } from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/context.js';
import { coverUrl } from '../../services/covers.js';

const NONE = [];

/**
 * The best address for a game's art that has not failed, or undefined. The list size stands in
 * for the full one, since that is the copy kept for offline use. All state is held by address,
 * so none of it carries over when a row is recycled for another game.
 */
export function useCoverSource(game, size) {
  const { apiUrl } = useServices();
  const [failed, setFailed] = useState(NONE);
  const [loaded, setLoaded] = useState(null);
  const hasFailed = failed.length > 0;

  useEffect(() => {
    if (!hasFailed) return undefined;
    let wasOffline = false;
    return addEventListener(({ isConnected }) => {
      if (isConnected && wasOffline) setFailed(NONE);
      wasOffline = isConnected === false;
    });
  }, [hasFailed]);

  const candidates = new Set([coverUrl(apiUrl, game, size), coverUrl(apiUrl, game, 'list')]);
  const [uri, fallback] = [...candidates].filter((url) => url && !failed.includes(url));
  return {
    uri,
    isLoaded: loaded === uri,
    hasFallback: Boolean(fallback),
    markLoaded: () => setLoaded(uri),
    markFailed: () => setFailed((urls) => [...urls.filter((url) => candidates.has(url)), uri]),
  };
}
