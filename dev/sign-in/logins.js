import { createHash } from 'node:crypto';

/** The test logins on the stand-in's page. Any other name can be typed there too. */
export const TEST_LOGINS = ['Ada', 'Bruno', 'Carmen'];

/** A name always gives the same user id, so its account is still there after a restart. */
export function userIdOf(login) {
  return createHash('sha256').update(login.toLowerCase()).digest().readUIntBE(0, 5);
}
