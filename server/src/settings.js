import envSchema from 'env-schema';
import { catalogueSettings } from './services/catalogue/settings.js';
import { signInSettings } from './services/sign-in/settings.js';

/** A fault that the operator can mend, so it is shown as a plain message without a stack. */
export class SettingsError extends Error {}

const PROXY_PATTERN = String.raw`(loopback|linklocal|uniquelocal|(\d+(\.\d+){3}|\w*:[\w:.]+)(/\d+)?)`;

const count = (fallback, minimum = 1) => ({ type: 'integer', minimum, default: fallback });

const serverSettings = {
  required: ['DATABASE_URL'],
  properties: {
    DATABASE_URL: {
      type: 'string',
      pattern: '^postgres(ql)?://',
      description: 'a URL such as postgres://user:password@host/database',
    },
    // The catalogue sync holds one connection for its lock.
    DATABASE_CONNECTIONS: count(10, 2),
    DATABASE_LOCK_SECONDS: { ...count(15), maximum: 3600 },
    HOST: { type: 'string', default: '0.0.0.0' },
    PORT: { ...count(3000), maximum: 65535 },
    PUBLIC_URL: {
      type: 'string',
      pattern: '^https?://',
      description: 'a URL such as https://api.example.com',
    },
    TRUSTED_PROXIES: {
      type: 'string',
      pattern: `^${PROXY_PATTERN}(, *${PROXY_PATTERN})*$`,
      description: 'IP addresses or ranges, separated by commas',
      default: 'loopback, uniquelocal',
    },
    REQUESTS_PER_MINUTE: count(1200),
    SIGN_INS_PER_MINUTE: count(300),
    DISCOVER_PER_MINUTE: count(120),
    LOG_LEVEL: { enum: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' },
  },
};

const GROUPS = [serverSettings, catalogueSettings, signInSettings];

function formatValidationError({ params, instancePath, message }, { properties }) {
  if (params.missingProperty) return `${params.missingProperty} is not set`;
  const name = instancePath.slice(1);
  const expected = properties[name].description ?? params.allowedValues?.join(' or ');
  return expected ? `${name} must be ${expected}` : `${name} ${message}`;
}

/**
 * Checks the environment and fills in the defaults. An empty value counts as not set.
 * @throws {SettingsError} Naming every setting that is missing or wrong.
 */
export function readSettings(environment) {
  const schema = {
    type: 'object',
    required: GROUPS.flatMap((group) => group.required),
    properties: Object.assign({}, ...GROUPS.map((group) => group.properties)),
  };
  const data = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  try {
    return envSchema({ schema, data, env: false });
  } catch (error) {
    if (!error.errors) throw error;
    const faults = error.errors.map((fault) => `  - ${formatValidationError(fault, schema)}`);
    throw new SettingsError(['Check these settings:', ...new Set(faults)].join('\n'));
  }
}
