import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { expo, MOBILE, scratchFolder } from './expo.js';

/** The repository's own files in a release bundle, by their paths from its root. */
async function bundledFiles(platform) {
  const output = await scratchFolder();
  // Hermes's compiler is not built for every machine, and it adds no file to a bundle.
  const flags = ['--platform', platform, '--source-maps', '--no-bytecode', '--output-dir', output];
  await expo(MOBILE, ['export', ...flags]);
  const map = (await readdir(output, { recursive: true })).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(output, map), 'utf8'));
  return sources.filter((source) => !source.includes('/node_modules/'));
}

for (const [platform, other] of [
  ['ios', 'android'],
  ['android', 'ios'],
]) {
  test(`the ${platform} release bundle holds the app and nothing from dev/`, async () => {
    const files = await bundledFiles(platform);

    assert.ok(files.includes('/mobile/src/App.jsx'));
    assert.ok(files.includes(`/mobile/native/${platform}/DuelWidget.jsx`));
    const stray = new RegExp(`^/(dev|test|bench|server|mobile/test|mobile/native/${other})/`);
    assert.deepEqual(
      files.filter((file) => stray.test(file)),
      [],
    );
  });
}
