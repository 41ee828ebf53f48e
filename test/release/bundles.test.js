import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { fonts } from '@laurel/mobile/src/theme/tokens.js';
import { expo, MOBILE, createScratchDirectory } from './expo.js';

// The Hermes compiler ships for macOS, and for x64 elsewhere.
const HAS_HERMES_COMPILER = process.platform === 'darwin' || process.arch === 'x64';

/** Exports a release bundle. `sources` are paths from the repository's root. */
async function exportBundle(platform) {
  const outputDirectory = await createScratchDirectory();
  const flags = ['--platform', platform, '--source-maps', '--dump-assetmap'];
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');
  await expo(MOBILE, ['export', ...flags, '--output-dir', outputDirectory]);

  const outputFiles = await readdir(outputDirectory, { recursive: true });
  const readJson = async (name) => JSON.parse(await readFile(path.join(outputDirectory, name)));
  const { sources } = await readJson(outputFiles.find((name) => name.endsWith('.map')));
  return { outputFiles, sources, assets: Object.values(await readJson('assetmap.json')) };
}

for (const [platform, otherPlatform] of [
  ['ios', 'android'],
  ['android', 'ios'],
]) {
  describe(`the ${platform} release bundle`, () => {
    let bundle;
    before(async () => {
      bundle = await exportBundle(platform);
    });

    test('holds the app and nothing from dev/', () => {
      assert.ok(bundle.sources.includes('/mobile/src/App.jsx'));
      assert.ok(bundle.sources.includes(`/mobile/native/${platform}/DuelWidget.jsx`));
      const forbiddenPath = new RegExp(
        `^/(dev|test|bench|server|mobile/(test|native/${otherPlatform}))/`,
      );
      assert.deepEqual(
        bundle.sources.filter((source) => forbiddenPath.test(source)),
        [],
      );
    });

    test('holds only the theme’s fonts', () => {
      const bundledFonts = bundle.assets.filter(({ type }) => ['ttf', 'otf'].includes(type));
      assert.deepEqual(bundledFonts.map(({ name }) => name).sort(), Object.values(fonts).sort());
    });

    test('compiles to Hermes bytecode', { skip: !HAS_HERMES_COMPILER }, () => {
      assert.ok(bundle.outputFiles.some((name) => name.endsWith('.hbc')));
    });
  });
}
