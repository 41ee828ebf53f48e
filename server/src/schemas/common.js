const LARGEST_INTEGER_COLUMN = 2 ** 31 - 1;

export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const text = { type: 'string' };
export const noContent = { type: 'null' };

export const gameId = { ...integer, minimum: 1, maximum: LARGEST_INTEGER_COLUMN };

// The patterns narrow each format to the spellings that PostgreSQL and `Date` both read.
export const uuid = {
  type: 'string',
  format: 'uuid',
  pattern: '^[0-9a-fA-F-]{36}$',
  description: 'a UUID',
};
export const timestamp = {
  type: 'string',
  format: 'date-time',
  pattern: '^[1-8]\\d{3}-.{5}T.{6}[0-5]\\d(\\.\\d{1,9})?(Z|[+-]\\d\\d:\\d\\d)$',
  description: 'an ISO 8601 time with a zone, such as 2027-01-04T19:00:00Z',
};

/** An object schema in which every property is required, bar those in `optional`. */
export function object(properties, optional = {}) {
  return {
    type: 'object',
    required: Object.keys(properties),
    additionalProperties: false,
    properties: { ...properties, ...optional },
  };
}

export function list(items, constraints) {
  return { type: 'array', items, ...constraints };
}

export function choice(values) {
  return { type: 'string', enum: values };
}

export function nullable(schema) {
  return { ...schema, nullable: true };
}

export const problem = object({ code: text, message: text });
