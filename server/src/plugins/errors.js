import plugin from 'fastify-plugin';
import { isTransientError } from '../db/transientErrors.js';
import { Refusal } from '../refusal.js';

function toRefusal(error) {
  const { statusCode, message } = error;
  if (error instanceof Refusal) return error;
  if (statusCode === 413) return new Refusal(413, 'too_large', message);
  if (statusCode === 415) {
    return new Refusal(415, 'unsupported_type', 'Send JSON, with Content-Type: application/json.');
  }
  if (statusCode < 500) return new Refusal(statusCode, 'bad_request', message);
  if (isTransientError(error)) {
    return new Refusal(503, 'unavailable', 'The database is not answering. Try again shortly.', {
      retryAfter: 2,
    });
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server.');
}

/** Answers any failure as `{code, message}`, and keeps the details of a fault in the log. */
export function replyWithProblem(error, request, reply) {
  const refusal = toRefusal(error);
  const { statusCode, code, message, retryAfter } = refusal;
  if (refusal !== error && statusCode >= 500) request.log.error(error);
  if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  return reply.status(statusCode).send({ code, message });
}

export const errors = plugin(async (app) => {
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(async () => {
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
});
