const json = (reply, body) => reply.type('application/json').send(body);

const FAULTS = {
  down: (reply) => reply.hijack().raw.destroy(),
  stall: (reply) => reply.hijack(),
  408: (reply) => reply.code(408).send({ message: 'Request Timeout' }),
  429: (reply) => reply.code(429).send({ message: 'Too Many Requests' }),
  500: (reply) => reply.code(500).send({ message: 'Internal server error' }),
  html: (reply) => reply.type('text/html').send('<html><h1>Back soon</h1></html>'),
  truncated: (reply) => json(reply, '[{"id":1,"name":"Half a'),
  'wrong-shape': (reply) => json(reply, '[{"id":"seven"},null,42]'),
  empty: (reply) => json(reply, '[]'),
};

const FAULT_KINDS = Object.keys(FAULTS);

/** Makes the stand-in misbehave on demand, and returns the switch. */
export function addFaults(app) {
  let fault = null;

  app.addHook('preHandler', (request, reply, done) => {
    if (!fault || !request.url.includes(fault.path)) return done();
    fault.seen += 1;
    if (fault.seen <= fault.after || fault.seen > fault.after + fault.times) return done();
    FAULTS[fault.kind](reply);
  });

  /**
   * @param {?string} kind one of `FAULT_KINDS`, or null to behave again
   * @param {object} [options]
   * @param {string} [options.path] only requests whose address contains this
   * @param {number} [options.after] let this many through first
   * @param {number} [options.times] fail this many, then behave again
   */
  return function setFault(kind, { path = '/', after = 0, times = Infinity } = {}) {
    if (kind && !FAULTS[kind]) throw new Error(`Choose a fault from: ${FAULT_KINDS.join(', ')}`);
    fault = kind && { kind, path, after, times, seen: 0 };
  };
}
