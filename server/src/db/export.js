/** An account's recommendations in every state, oldest first. */
export function readEveryRecommendation(db, uid) {
  return db('recommendations')
    .select('id', 'game_id as gameId', 'reason', 'state', 'created_at as createdAt')
    .where({ uid })
    .orderBy(['created_at', 'game_id']);
}

/** The account's provider identity, or null for an anonymous account. */
export async function readIdentity(db, uid) {
  return (await db('identities').where({ uid }).first('provider', 'subject', 'name')) ?? null;
}
