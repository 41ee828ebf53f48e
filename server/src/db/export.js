/** An account's recommendations in every state, oldest first. */
export function readEveryRecommendation(db, uid) {
  return db('recommendations')
    .select('id', 'game_id as gameId', 'reason', 'state', 'created_at as createdAt')
    .where({ uid })
    .orderBy(['created_at', 'game_id']);
}
