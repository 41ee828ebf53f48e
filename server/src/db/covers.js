/** @returns {Promise<{color: ?string} | undefined>} nothing when no game has this image */
export const findCover = (db, imageId) =>
  db('games')
    .first('cover_color as color')
    .where({ cover_image_id: imageId })
    // Editions can share an image, and each of them needs its colour.
    .orderBy('cover_color', 'asc', 'first');

export const saveCoverColor = (db, imageId, color) =>
  db('games').update({ cover_color: color }).where({ cover_image_id: imageId });

/** Image ids in the top pool that have no colour yet, in the order that newcomers meet them. */
export const findPoolCoversWithoutColor = (db) =>
  db('top_pool')
    .join('games', 'games.id', 'top_pool.game_id')
    .whereNotNull('cover_image_id')
    .whereNull('cover_color')
    .orderBy('starter_rank')
    .pluck('cover_image_id');
