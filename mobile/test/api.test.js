import { ApiFailure } from '../src/services/api.js';

test.each([
  ['timeout', 'ETIMEDOUT', 'The request timed out.'],
  ['timeout', 'ERR_NETWORK', 'timeout'],
  ['offline', 'ERR_NETWORK', 'Unable to resolve host'],
])('the kind is %s for %s with the native message "%s"', (kind, code, responseText) => {
  expect(new ApiFailure({ code, request: { responseText } }).kind).toBe(kind);
});
