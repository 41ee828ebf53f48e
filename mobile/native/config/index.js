import path from 'node:path';
import { fileURLToPath } from 'node:url';

const APP_ID = 'app.laurel.games';
const GROUND = '#0C0F09';
const MOBILE = fileURLToPath(new URL('../..', import.meta.url));

/**
 * The Expo config that the release and the dev project share.
 * @param {{projectRoot: string, apiUrl: string}} options
 */
export function laurelConfig({ projectRoot, apiUrl }) {
  const asset = (name) => `./${path.relative(projectRoot, path.join(MOBILE, 'assets', name))}`;
  return {
    name: 'Laurel',
    slug: 'laurel',
    scheme: 'laurel',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: GROUND,
    icon: asset('icon.png'),
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        monochromeImage: asset('adaptive-icon-mono.png'),
        backgroundColor: GROUND,
      },
    },
    extra: { apiUrl: apiUrl.replace(/\/+$/, '') },
  };
}
