import { createRequestLimiter } from '../requestLimiter.js';

export const CONCURRENCY = 2;
export const MAX_QUEUE_LENGTH = 64;
export const MAX_PER_ACCOUNT = 4;

/** Discover sheds load first: while `isUnderPressure()` is true, its queue length is 0. */
export function createDiscoverLimiter(isUnderPressure) {
  return createRequestLimiter({
    name: 'discover',
    concurrency: CONCURRENCY,
    getMaxQueueLength: () => (isUnderPressure() ? 0 : MAX_QUEUE_LENGTH),
    maxPerAccount: MAX_PER_ACCOUNT,
  });
}
