import plugin from 'fastify-plugin';
import { Refusal } from '../refusal.js';

const CODES = { 413: 'too_large', 415: 'unsupported_type' };

// PostgreSQL's classes for a lost connection, exhausted resources and shutdown; socket errors.
const OUTAGE_CODE = /^(08|53|57P|55000|E[A-Z_]+$)/;
const OUTAGE_MESSAGE = /connection (terminated|error|ended)|timeout acquiring/i;

function isOutage({ code = '', syscall, severity, message }) {
  return (Boolean(syscall ?? severity) && OUTAGE_CODE.test(code)) || OUTAGE_MESSAGE.test(message);
}

/** Answers any failure as `{code, message}`, and keeps the details of a fault in the log. */
export function replyWithProblem(error, request, reply) {
  const send = (status, code, message) => reply.status(status).send({ code, message });
  const { statusCode, message } = error;

  if (error instanceof Refusal) return send(statusCode, error.code, message);
  if (statusCode < 500) return send(statusCode, CODES[statusCode] ?? 'bad_request', message);

  request.log.error(error);
  if (!isOutage(error)) return send(500, 'server_error', 'Something went wrong on the server.');
  reply.header('retry-after', 2);
  return send(503, 'unavailable', 'The database is not answering. Try again shortly.');
}

export const errors = plugin(async (app) => {
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(async () => {
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
});
