import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const LIBRARY = path.dirname(require.resolve('expo-widgets/package.json'));

/** Bundles the runtime that expo-widgets ships in the widget, as its Xcode script does, and runs it. */
export function startWidgetRuntime() {
  const folder = mkdtempSync(path.join(tmpdir(), 'laurel-widget-'));
  const bundle = path.join(folder, 'runtime.js');
  const entry = path.join(LIBRARY, 'bundle/index.ts');
  const flags = ['--platform', 'ios', '--dev', 'false', '--skip-server'];
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...flags,
      '--entry-file',
      entry,
      '--bundle-output',
      bundle,
    ],
    {
      cwd: path.join(__dirname, '../..'),
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        API_URL: 'https://api.example.com',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: path.join(LIBRARY, 'metro.config.js'),
      },
    },
  );
  const context = vm.createContext();
  vm.runInContext(readFileSync(bundle, 'utf8'), context);
  rmSync(folder, { recursive: true });

  const call = (name) => (layout, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context[name](props, environment);
  };
  return { render: call('__expoWidgetRender'), press: call('__expoWidgetHandlePress') };
}
