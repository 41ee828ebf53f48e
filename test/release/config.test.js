import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expo, MOBILE } from './expo.js';

const readConfig = (API_URL) => expo(MOBILE, ['config', '--json'], { API_URL });

for (const address of ['', 'http://api.example.com', 'api.example.com']) {
  test(`a release refuses "${address}" as its server, and says what to set`, async () => {
    await assert.rejects(readConfig(address), /needs the HTTPS address of its server: set API_URL/);
  });
}

test('a release carries the address of its server', async () => {
  const { stdout } = await readConfig('https://api.example.com/');
  assert.equal(JSON.parse(stdout).extra.apiUrl, 'https://api.example.com');
});
