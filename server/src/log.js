import pino from 'pino';

/** Headers and query strings carry tokens, codes and searches, so requests log only their path. */
export function createLog({ LOG_LEVEL }) {
  return pino({
    level: LOG_LEVEL,
    serializers: {
      req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
      err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
    },
  });
}
