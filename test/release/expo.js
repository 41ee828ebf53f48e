import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { cp, mkdir, mkdtemp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');

const CLI = createRequire(path.join(MOBILE, 'package.json')).resolve('expo/bin/cli');

/** Runs Expo's command line in a project, offline. */
export function expo(cwd, args, env = { API_URL: 'https://api.example.com' }) {
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** A git-ignored directory, deleted on exit. It is inside the repository so that packages resolve. */
export async function createScratchDirectory() {
  await mkdir(path.join(ROOT, '.cache'), { recursive: true });
  const directory = await mkdtemp(path.join(ROOT, '.cache', 'release-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Generates a native project in a copy of the app, since prebuild also edits package.json. */
export async function prebuild(platform) {
  const project = await createScratchDirectory();
  for (const name of ['app.config.js', 'package.json', 'assets', 'native', 'src']) {
    await cp(path.join(MOBILE, name), path.join(project, name), { recursive: true });
  }
  await expo(project, ['prebuild', '--platform', platform, '--no-install']);
  return project;
}
