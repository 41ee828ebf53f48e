import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { SCHEME } from '../../src/services/glance/links.js';
import { APP_ID } from '../identifiers.js';
import { pluginsFor } from './plugins.js';
import { SYSTEM_STRINGS } from './strings.js';

const GROUND = '#0C0F09';
const ACCENT = '#B1D18A';
const MOBILE = fileURLToPath(new URL('../..', import.meta.url));

/** The server keeps an account's id and its ranking, and uses them for nothing but the app. */
const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: ['UserID', 'OtherUserContent'].map((kind) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // The app's own settings, and those it shares with its widget.
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ],
};

/**
 * The Expo config that the release and the dev project share.
 * @param {{projectRoot: string, apiUrl: string}} options
 */
export function laurelConfig({ projectRoot, apiUrl }) {
  const file = (name) => path.relative(projectRoot, path.join(MOBILE, name));
  return {
    name: 'Laurel',
    slug: 'laurel',
    description: 'Rank your video games by picking a winner between two covers.',
    scheme: SCHEME,
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: GROUND,
    primaryColor: ACCENT,
    icon: file('assets/icon.png'),
    locales: SYSTEM_STRINGS,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      appleTeamId: process.env.APPLE_TEAM_ID,
      // The first version whose widgets have buttons.
      deploymentTarget: '17.0',
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...SYSTEM_STRINGS.en.ios },
      privacyManifests,
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: file('assets/adaptive-icon.png'),
        monochromeImage: file('assets/adaptive-icon-mono.png'),
        backgroundColor: GROUND,
      },
      // A backup would restore a ranking without the session that it belongs to.
      allowBackup: false,
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: pluginsFor({ file, ground: GROUND, accent: ACCENT }),
    experiments: {
      reactCompiler: true,
      inlineModules: { watchedDirectories: [file('native/ios/swift')] },
    },
    extra: {
      apiUrl: apiUrl.replace(/\/+$/, ''),
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
