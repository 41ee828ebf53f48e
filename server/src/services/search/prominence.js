import { ADD_ON_TYPES, GAME_TYPE } from '../catalogue/gameTypes.js';

const EXTRA_TYPES = new Set([...ADD_ON_TYPES, GAME_TYPE.bundle]);
// Many rows have no type, so the title has to tell.
const EXTRA_TITLE =
  / (edition|dlc|pack|bundle|expansion|season pass|soundtrack|demo|goty|director.s cut)\b/i;

function isAddOnOrEdition(game) {
  return (
    EXTRA_TYPES.has(game.game_type) ||
    Boolean(game.version_parent_id) ||
    EXTRA_TITLE.test(game.name)
  );
}

export const isRated = (game) => game.rating_count > 0 || game.rating != null;

/**
 * How likely a game is to be the one meant before anything is typed, on a log scale from about 0
 * to 10. Among unrated games, a fuller record is the only sign of a better-known one.
 */
export function prominenceOf(game) {
  return (
    Math.log1p(game.rating_count) +
    (isRated(game) ? 0.8 : 0) +
    (game.cover_image_id ? 0.3 : 0) +
    (game.year ? 0.2 : 0) +
    0.05 * Math.min(game.platform_ids.length, 5) -
    (isAddOnOrEdition(game) ? 1.5 : 0)
  );
}
