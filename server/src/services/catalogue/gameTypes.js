/** The values of IGDB's `game_type` that Laurel tells apart. */
export const GAME_TYPE = { main: 0, standalone: 4, remake: 8, remaster: 9, expanded: 10 };

/** Games in their own right, as opposed to add-ons, bundles, mods and ports. */
export const FULL_GAME_TYPES = Object.values(GAME_TYPE);
