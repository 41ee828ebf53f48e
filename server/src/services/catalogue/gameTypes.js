/** The values of IGDB's `game_type` that Laurel tells apart. */
export const GAME_TYPE = {
  main: 0,
  bundle: 3,
  standalone: 4,
  remake: 8,
  remaster: 9,
  expanded: 10,
};

/** Games in their own right, as opposed to add-ons, bundles, mods and ports. */
export const FULL_GAME_TYPES = Object.values(GAME_TYPE).filter((type) => type !== GAME_TYPE.bundle);

/** What needs another game to be played: DLC, expansions, mods, episodes, seasons, packs, updates. */
export const ADD_ON_TYPES = [1, 2, 5, 6, 7, 13, 14];
