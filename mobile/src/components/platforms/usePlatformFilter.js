import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/account/selectors.js';
import { selectPlatforms, selectPlatformsById } from '../../store/catalogue/selectors.js';
import { preferencesChanged, selectPreferences } from '../../store/preferences.js';

const SUGGESTED = 4;

/** Ties keep the order of `platforms`, which is by popularity in the catalogue. */
function getCommonPlatformIds(games, platforms) {
  const counts = new Map();
  for (const { platformIds } of games) {
    for (const id of platformIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return platforms
    .map(({ id }) => id)
    .filter((id) => counts.has(id))
    .sort((a, b) => counts.get(b) - counts.get(a))
    .slice(0, SUGGESTED);
}

/**
 * The one platform filter that Ranking, Top 100 and Waiting share. Its `value` is `all`, `mine` or
 * a platform's id. It offers the player's platforms, or without any, the commonest among `games`.
 */
export function usePlatformFilter(games) {
  const dispatch = useDispatch();
  const chosen = useSelector((state) => selectPreferences(state).platformFilter);
  const ownedIds = useSelector((state) => selectSettings(state).platformIds);
  const platforms = useSelector(selectPlatforms);
  const platformsById = useSelector(selectPlatformsById);

  return useMemo(() => {
    const hasOwned = ownedIds.length > 0;
    const isAvailable = chosen === 'mine' ? hasOwned : chosen in platformsById;
    const value = isAvailable ? chosen : 'all';
    const wantedIds = value === 'mine' ? ownedIds : [value];
    const offeredIds = new Set([
      ...(hasOwned ? ownedIds : getCommonPlatformIds(games, platforms)),
      value,
    ]);
    const choose = (platformFilter) => dispatch(preferencesChanged({ platformFilter }));

    return {
      value,
      hasOwned,
      isActive: value !== 'all',
      platforms: [...offeredIds].flatMap((id) => platformsById[id] ?? []),
      matches: (game) => value === 'all' || game.platformIds.some((id) => wantedIds.includes(id)),
      choose,
      clear: () => choose('all'),
    };
  }, [chosen, dispatch, games, ownedIds, platforms, platformsById]);
}
